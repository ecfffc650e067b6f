import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../../theme/radii';
import { sizes, spacing } from '../../../theme/spacing';
import { LocalImage } from '../../photos/LocalImage';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export function AttachedPhoto({
  photoId,
  onRemove,
}: {
  photoId: string;
  onRemove: () => void;
}): ReactElement {
  const { t } = useTranslation('coach');
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <LocalImage photoId={photoId} style={styles.thumbnail} />
        <Text variant="label" color="textMuted" fill>
          {t('composer.photoAttached')}
        </Text>
        <IconButton
          icon="close"
          variant="plain"
          accessibilityLabel={t('composer.removePhoto')}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  thumbnail: { width: sizes.control, height: sizes.control, borderRadius: radii.small },
});
