import type { ReactElement } from 'react';
import { useTheme } from '../../theme/theme';
import { Logo } from '../illustrations/Logo';
import { Column } from '../ui/Column';

/** Matches `imageWidth` of the native splash screen in app.json. */
const LOGO_SIZE = 160;

/** Shown while stored data loads. At start-up, the native splash screen covers it. */
export function Splash(): ReactElement {
  return (
    <Column fill align="center" justify="center" style={{ backgroundColor: useTheme().colors.background }}>
      <Logo size={LOGO_SIZE} />
    </Column>
  );
}
