import type { PlantPhoto } from '@plotling/core/contracts/plantPhotos';
import { getHealthLevel } from '@plotling/core/photos/weeklyPhoto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme/spacing';
import { formatCalendarDate } from '../../garden/plantText';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { MediaImage } from '../MediaImage';
import { photoStyles, TONE_BY_HEALTH_LEVEL } from '../photoStyles';

export function TimelinePhoto({ photo, onPress }: { photo: PlantPhoto; onPress: () => void }): ReactElement {
  const { t } = useTranslation('photos');
  const { key, localDate, score, anomaly } = photo;
  const date = formatCalendarDate(localDate, useToday());
  return (
    <Touchable
      accessibilityLabel={t(anomaly ? 'timeline.flaggedItem' : 'timeline.item', { date, score })}
      onPress={onPress}
      style={styles.item}
    >
      <View>
        <MediaImage
          mediaKey={key}
          size="thumbnail"
          accessibilityLabel={t('result.photo', { date })}
          style={photoStyles.thumbnail}
        />
        <View style={styles.score}>
          <Tag
            label={String(score)}
            icon={anomaly ? 'flag' : undefined}
            tone={TONE_BY_HEALTH_LEVEL[getHealthLevel(photo)]}
          />
        </View>
      </View>
      <Text variant="captionStrong" color="textMuted">
        {date}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', gap: spacing.xs },
  score: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});
