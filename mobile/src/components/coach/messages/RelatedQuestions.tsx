import type { ReactElement } from 'react';
import { sizes, spacing } from '../../../theme/spacing';
import { createStyleHook } from '../../../theme/theme';
import { Column } from '../../ui/Column';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function RelatedQuestions({
  questions,
  onAsk,
}: {
  questions: string[];
  onAsk: (question: string) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Column style={styles.list}>
      {questions.map((question) => (
        <Touchable
          key={question}
          accessibilityLabel={question}
          onPress={() => onAsk(question)}
          style={styles.question}
        >
          <Text variant="labelStrong" color="primary" fill>
            {question}
          </Text>
          <Icon name="arrow-forward" color="primary" size={sizes.iconSmall} />
        </Touchable>
      ))}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  list: { marginBottom: -spacing.sm },
  question: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
