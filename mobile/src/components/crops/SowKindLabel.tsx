import type { SowKind } from '@plotling/core/catalogue/cropSchema';
import type { ReactElement } from 'react';
import { typography, type TextVariant } from '../../theme/typography';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { SOW_KIND_STYLES } from './sowKindStyles';

interface SowKindLabelProps {
  kind: SowKind;
  text: string;
  variant?: TextVariant;
}

export function SowKindLabel({ kind, text, variant = 'label' }: SowKindLabelProps): ReactElement {
  const { icon, color } = SOW_KIND_STYLES[kind];
  return (
    <Row gap="xs">
      <Icon name={icon} color={color} size={typography.label.fontSize} />
      <Text variant={variant} color="textMuted">
        {text}
      </Text>
    </Row>
  );
}
