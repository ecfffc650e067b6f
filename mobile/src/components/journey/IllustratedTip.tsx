import { preventQuantityBreaks } from '@plotling/core/text/preventQuantityBreaks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/spacing';
import { SpotIllustration, type SpotName } from '../illustrations/SpotIllustration';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { useIllustrationWidth } from './useIllustrationWidth';

interface IllustratedTipProps {
  illustration: SpotName;
  title: string;
  text: string;
}

/** One row of a `ListCard`. */
export function IllustratedTip({ illustration, title, text }: IllustratedTipProps): ReactElement {
  const illustrationWidth = useIllustrationWidth();
  return (
    <Row gap="md" style={styles.row}>
      <SpotIllustration name={illustration} width={illustrationWidth} />
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="label" color="textMuted">
          {preventQuantityBreaks(text)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
