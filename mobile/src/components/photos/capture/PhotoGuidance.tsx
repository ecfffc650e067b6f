import type { PlantPhoto } from '@plotling/core/contracts/plantPhotos';
import { formatDate } from '@plotling/core/dates/formatDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../theme/spacing';
import { SpotIllustration } from '../../illustrations/SpotIllustration';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { MediaImage } from '../MediaImage';
import { photoStyles } from '../photoStyles';

/** The illustration's width relative to the window's height. */
const ILLUSTRATION_RATIO = 0.33;

const TIPS = [
  { name: 'close', icon: 'scan', tone: 'primary' },
  { name: 'light', icon: 'sunny', tone: 'warning' },
  { name: 'angle', icon: 'footsteps', tone: 'info' },
] as const;

export function PhotoGuidance({ lastPhoto }: { lastPhoto?: PlantPhoto }): ReactElement {
  const { t } = useTranslation('photos');
  const { height } = useWindowDimensions();
  return (
    <>
      <Column gap="xs">
        <Text variant="title" role="heading">
          {t('guide.title')}
        </Text>
        <Text color="textMuted">{t(lastPhoto ? 'guide.matchLastPhoto' : 'guide.firstPhoto')}</Text>
      </Column>
      {lastPhoto ? (
        <View>
          <MediaImage
            mediaKey={lastPhoto.key}
            size="full"
            accessibilityLabel={t('result.photo', { date: formatDate(lastPhoto.localDate) })}
            style={photoStyles.large}
          />
          <View style={styles.caption}>
            <Tag label={t('guide.lastPhoto', { date: formatDate(lastPhoto.localDate) })} />
          </View>
        </View>
      ) : (
        <Column align="center" justify="center" style={styles.illustration}>
          <SpotIllustration name="weekly-photo" width={height * ILLUSTRATION_RATIO} />
        </Column>
      )}
      <Card gap="md">
        {TIPS.map(({ name, icon, tone }) => (
          <Row key={name} gap="md">
            <IconTile icon={icon} tone={tone} />
            <Text variant="label" fill>
              {t(`guide.${name}`)}
            </Text>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', left: spacing.sm, top: spacing.sm },
  illustration: { flexGrow: 1 },
});
