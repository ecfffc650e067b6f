import type { ReactElement } from 'react';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** Explains, inside a card, why there is nothing to show yet. */
export function HintRow({
  icon,
  tone,
  message,
}: {
  icon: IconName;
  tone: Tone;
  message: string;
}): ReactElement {
  return (
    <Row gap="md">
      <IconTile icon={icon} tone={tone} />
      <Text variant="label" color="textMuted" fill>
        {message}
      </Text>
    </Row>
  );
}
