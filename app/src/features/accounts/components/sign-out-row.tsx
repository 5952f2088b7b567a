import type { ReactElement } from 'react';
import { TileRow } from '@/components/content/row-group';
import { signOut } from '../api/accounts.api';

export function SignOutRow(): ReactElement {
  return <TileRow icon="log-out-outline" tone="muted" title="Sign out" onPress={signOut} />;
}
