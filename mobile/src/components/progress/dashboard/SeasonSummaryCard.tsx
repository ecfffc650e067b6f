import type { Season } from '@plotling/core/contracts/seasons';
import { preventQuantityBreaks } from '@plotling/core/text/preventQuantityBreaks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSeasonSummaryMutation } from '../../../api/progress';
import { useHasFeature } from '../../../api/snapshot';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { LockedTeaser } from '../../ui/LockedTeaser';
import { Text } from '../../ui/Text';
import { ChartCard } from './ChartCard';
import { SummaryParagraph } from './SummaryParagraph';

/** A summary from before a downgrade stays readable. */
export function SeasonSummaryCard({ season }: { season: Season }): ReactElement {
  const { t } = useTranslation('progress');
  const canWriteSummary = useHasFeature('seasonSummary');
  const mutation = useSeasonSummaryMutation();
  const writeSummary = (): void => mutation.mutate(season.id);

  if (!canWriteSummary && season.summary === null) {
    return (
      <LockedTeaser
        feature="seasonSummary"
        icon="sparkles"
        tone="warning"
        title={t('summary.title')}
        message={t('summary.pitch')}
        onUpgraded={writeSummary}
      />
    );
  }
  return (
    <ChartCard title={t('summary.title')}>
      <Column gap="md">
        {season.summary?.split(/\n{2,}/).map((paragraph, index) => (
          <SummaryParagraph key={index} text={preventQuantityBreaks(paragraph)} />
        ))}
        <Text variant={season.summary ? 'caption' : 'label'} color="textMuted">
          {season.summary ? t('summary.source', { name: season.name }) : t('summary.pitch')}
        </Text>
        <ErrorBanner error={mutation.error} />
        {canWriteSummary && (
          <Button
            label={t(season.summary ? 'summary.rewrite' : 'summary.write')}
            icon="sparkles"
            variant="tinted"
            isCompact
            isLoading={mutation.isPending}
            onPress={writeSummary}
          />
        )}
      </Column>
    </ChartCard>
  );
}
