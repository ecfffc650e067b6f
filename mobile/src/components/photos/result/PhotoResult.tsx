import type { PlantPhoto } from '@plotling/core/contracts/plantPhotos';
import { formatDate } from '@plotling/core/dates/formatDate';
import { LIKELY_CONFIDENCE } from '@plotling/core/photos/findings';
import { getHealthLevel } from '@plotling/core/photos/weeklyPhoto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EVENT_STYLES } from '../../../theme/eventStyles';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { MediaImage } from '../MediaImage';
import { photoStyles, TONE_BY_HEALTH_LEVEL } from '../photoStyles';
import { FindingCard } from './FindingCard';
import { ScoreRing } from './ScoreRing';

export function PhotoResult({ photo }: { photo: PlantPhoto }): ReactElement {
  const { t } = useTranslation('photos');
  const { key, localDate, score, findings, anomaly } = photo;
  const level = getHealthLevel(photo);
  const isScoreDrop = anomaly && findings.every(({ confidence }) => confidence < LIKELY_CONFIDENCE);
  return (
    <>
      <MediaImage
        mediaKey={key}
        size="full"
        accessibilityLabel={t('result.photo', { date: formatDate(localDate) })}
        style={photoStyles.wide}
      />
      <Card>
        <Row gap="lg">
          <ScoreRing score={score} tone={TONE_BY_HEALTH_LEVEL[level]} />
          <Column fill gap="xs">
            <Text variant="eyebrow" color="textMuted">
              {t('result.estimate')}
            </Text>
            <Text variant="heading" role="heading">
              {t(`result.levels.${level}`)}
            </Text>
          </Column>
        </Row>
      </Card>
      {isScoreDrop && (
        <Banner
          {...EVENT_STYLES.anomaly}
          title={t('result.scoreDrop')}
          message={t('result.scoreDropAdvice')}
        />
      )}
      {findings.length === 0 && level !== 'poor' && (
        <Banner
          tone="primary"
          icon="checkmark-circle"
          title={t('result.noFindings')}
          message={t('result.noFindingsAdvice')}
        />
      )}
      {findings.map((finding) => (
        <FindingCard key={finding.code} finding={finding} />
      ))}
    </>
  );
}
