import type { ReactElement, ReactNode } from 'react';
import { sizes } from '../../theme/spacing';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** The header of a tab. `children` are the controls at its end. */
export function TabHeader({
  title,
  eyebrow,
  children,
}: {
  title: string;
  eyebrow?: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <>
      <Column>
        {eyebrow ? (
          <Text variant="eyebrow" color="textMuted" numberOfLines={2}>
            {eyebrow}
          </Text>
        ) : null}
        <Row wrap justify="space-between" gap="none" style={{ minHeight: sizes.touchTarget }}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Row>{children}</Row>
        </Row>
      </Column>
      <ConnectionBanner />
    </>
  );
}
