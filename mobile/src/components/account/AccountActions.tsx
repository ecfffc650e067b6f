import type { ReactElement } from 'react';
import { DeleteAccountCard } from './DeleteAccountCard';
import { SignOutCard } from './SignOutCard';

export function AccountActions(): ReactElement {
  return (
    <>
      <SignOutCard />
      <DeleteAccountCard />
    </>
  );
}
