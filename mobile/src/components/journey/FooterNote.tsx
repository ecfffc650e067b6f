import type { ReactElement } from 'react';
import { Text } from '../ui/Text';

export function FooterNote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="label" color="textMuted" align="center">
      {text}
    </Text>
  );
}
