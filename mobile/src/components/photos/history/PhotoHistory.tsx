import type { PlantPhoto } from '@plotling/core/contracts/plantPhotos';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useLatestValue } from '../../../hooks/useLatestValue';
import { useToday } from '../../../hooks/useToday';
import { SCREEN_MARGIN, spacing } from '../../../theme/spacing';
import { formatCalendarDate } from '../../garden/plantText';
import { Section } from '../../layout/Section';
import { Banner } from '../../ui/Banner';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { PhotoResult } from '../result/PhotoResult';
import { HealthChartCard } from './HealthChartCard';
import { TimelinePhoto } from './TimelinePhoto';

/** The chart and timeline of `photos`, which is sorted newest first. */
export function PhotoHistory({ photos }: { photos: PlantPhoto[] }): ReactElement | null {
  const { t } = useTranslation('photos');
  const today = useToday();
  const [selectedPhoto, setSelectedPhoto] = useState<PlantPhoto | null>(null);
  const sheetPhoto = useLatestValue(selectedPhoto);
  const [latestPhoto] = photos;
  if (!latestPhoto) return null;

  const detailPhoto = sheetPhoto ?? latestPhoto;
  return (
    <>
      {latestPhoto.anomaly && (
        <Banner
          tone="danger"
          icon="flag"
          message={t('health.anomaly')}
          action={{ label: t('health.view'), onPress: () => setSelectedPhoto(latestPhoto) }}
        />
      )}
      <HealthChartCard title={t('health.title')} photos={photos} />
      <Section
        title={t('timeline.title')}
        trailing={
          <Text variant="label" color="textMuted">
            {t('timeline.count', { count: photos.length })}
          </Text>
        }
      >
        <FlatList
          horizontal
          data={photos}
          renderItem={({ item }) => <TimelinePhoto photo={item} onPress={() => setSelectedPhoto(item)} />}
          showsHorizontalScrollIndicator={false}
          style={styles.timeline}
          contentContainerStyle={styles.timelineContent}
        />
      </Section>
      <Sheet
        isOpen={selectedPhoto !== null}
        onClose={() => setSelectedPhoto(null)}
        title={t('result.photo', { date: formatCalendarDate(detailPhoto.localDate, today) })}
      >
        <PhotoResult photo={detailPhoto} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  timeline: { marginHorizontal: -SCREEN_MARGIN },
  timelineContent: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
