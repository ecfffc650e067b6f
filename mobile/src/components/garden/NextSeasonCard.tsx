import type { Season } from '@plotling/core/contracts/seasons';
import { getSuccessorSeason } from '@plotling/core/seasons/seasonDates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartSeasonMutation } from '../../api/seasons';
import { useSnapshot } from '../../api/snapshot';
import { useHemisphere } from '../../hooks/useHemisphere';
import { useToday } from '../../hooks/useToday';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { formatCalendarDate } from './plantText';

/** Offers to start the successor of `activeSeason`, after a confirmation. */
export function NextSeasonCard({ activeSeason }: { activeSeason: Season }): ReactElement {
  const { t } = useTranslation('garden');
  const today = useToday();
  const name = getSuccessorSeason(activeSeason, today, useHemisphere())?.name;
  const plannedDate = useSnapshot(
    ({ seasons }) => seasons.find(({ status }) => status === 'planned')?.startDate,
  );
  const mutation = useStartSeasonMutation();
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet(): void {
    setIsOpen(false);
  }

  return (
    <>
      {name !== undefined && (
        <Card>
          <EmptyState
            isCompact
            illustration="seasons"
            title={t('seasons.nextTitle', { name })}
            message={
              plannedDate && plannedDate > today
                ? t('seasons.plannedFor', { date: formatCalendarDate(plannedDate, today) })
                : t('seasons.nextMessage')
            }
            action={{ label: t('seasons.start', { name }), onPress: () => setIsOpen(true) }}
          />
        </Card>
      )}
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        onHidden={mutation.reset}
        title={t('seasons.startTitle')}
        footer={
          <Button
            label={t('seasons.startConfirm')}
            isLoading={mutation.isPending}
            isDisabled={!isOpen}
            onPress={() => mutation.mutate(activeSeason.id, { onSuccess: closeSheet })}
          />
        }
      >
        <Text color="textMuted">{t('seasons.startMessage')}</Text>
        <ErrorBanner error={mutation.error} />
      </Sheet>
    </>
  );
}
