import type { ReactElement } from 'react';

// SCAFFOLD: the "or" divider and one button per configured provider.
export function SocialSignInButtons(): ReactElement | null {
  return null;
}
