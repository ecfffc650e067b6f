import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../theme/theme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // Switch does not map aria-label to its native view.
          accessibilityLabel={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.textMuted, true: colors.leaf }}
          thumbColor={colors.onArtwork}
          style={{ alignSelf: 'center' }}
        />
      }
    />
  );
}
