import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii } from '../../../theme/radii';
import { spacing } from '../../../theme/spacing';
import { createStyleHook } from '../../../theme/theme';
import { LocalImage } from '../../photos/LocalImage';
import { MediaImage } from '../../photos/MediaImage';
import { Column } from '../../ui/Column';
import { Text } from '../../ui/Text';

const PHOTO_SIZE = 160;

interface QuestionBubbleProps {
  text: string;
  photoKey?: string | null;
  /** The photo on this phone, while the question is being sent. */
  photoId?: string | null;
}

export function QuestionBubble({ text, photoKey, photoId }: QuestionBubbleProps): ReactElement {
  const { t } = useTranslation('coach');
  const styles = useStyles();
  return (
    <Column gap="xs" align="flex-end" style={styles.message}>
      {photoKey ? (
        <MediaImage
          mediaKey={photoKey}
          size="thumbnail"
          accessibilityLabel={t('photo')}
          style={styles.photo}
        />
      ) : null}
      {photoId ? <LocalImage photoId={photoId} style={styles.photo} /> : null}
      {text !== '' && (
        <View style={styles.bubble}>
          <Text color="onPrimary">{text}</Text>
        </View>
      )}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  message: { paddingLeft: spacing.xxxl },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.card },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.tabBar,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
}));
