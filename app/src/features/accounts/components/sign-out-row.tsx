import type { ReactElement } from 'react';
import { TileRow } from '@/components/content/row-group';
import { signOut } from '../api/accounts.api';
import { SignOutGuard } from './sign-out-guard';

export function SignOutRow(): ReactElement {
  return (
    <SignOutGuard onSignOut={signOut}>
      {(onPress) => <TileRow icon="log-out-outline" tone="muted" title="Sign out" onPress={onPress} />}
    </SignOutGuard>
  );
}
