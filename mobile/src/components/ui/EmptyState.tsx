import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/spacing';
import { SpotIllustration, type SpotName } from '../illustrations/SpotIllustration';
import { Button } from './Button';
import { Column } from './Column';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: SpotName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => unknown };
  /** For use inside a card or a sheet. */
  isCompact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="sm" align="center" justify="center" style={!isCompact && styles.fullSize}>
      <SpotIllustration name={illustration} width={isCompact ? 140 : 240} />
      <Text variant={isCompact ? 'bodyStrong' : 'heading'} role="heading" align="center">
        {title}
      </Text>
      <Text variant={isCompact ? 'label' : 'body'} color="textMuted" align="center">
        {message}
      </Text>
      {action && (
        <Button
          {...action}
          variant={isCompact ? 'tinted' : 'filled'}
          isCompact={isCompact}
          style={!isCompact && styles.action}
        />
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  fullSize: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  action: { minWidth: 220, marginTop: spacing.sm },
});
