import type { ReactElement } from 'react';
import { SettingsScreen } from '@/features/accounts/screens/settings.screen';
import { LeaveRow } from '@/features/members/components/leave-row';
import { PushHint } from '@/features/notifications/components/push-prompts';
import { DeleteAccountRow } from '@/features/removal/components/delete-account-row';

/** Settings, with the rows that later features add to it. */
export function MemberSettings(): ReactElement {
  return <SettingsScreen pushHint={<PushHint />} leave={<LeaveRow />} deleteAccount={<DeleteAccountRow />} />;
}
