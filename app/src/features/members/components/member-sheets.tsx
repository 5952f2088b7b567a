import type { MemberProfile } from '@resource-booking/domain/contract/members.contract';
import type { ReactElement } from 'react';
import { NotLoaded } from '@/components/feedback/loaded';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useMember } from '@/features/organisations/api/member-search.api';
import { allowMember, removeMember } from '../api/members.api';
import { removalText } from '../lib/member-text';

interface MemberSheetProps {
  member: MemberProfile;
  onClose: () => void;
}

/** It reads the member afresh, so that it quotes the bookings that they hold now. */
export function RemoveSheet({ member: { id, displayName: name }, onClose }: MemberSheetProps): ReactElement {
  const reading = useMember(id);
  const isRead = reading.isFetchedAfterMount && reading.isSuccess;
  const current = isRead && reading.data?.status === 'member' ? reading.data : undefined;
  const goneText = isRead ? `${name} is no longer a member.` : undefined;
  return (
    <ConfirmSheet
      title={`Remove ${name}?`}
      text={current ? removalText(current) : goneText}
      no="Not now"
      yes="Remove"
      disabled={!current}
      write={{
        name: 'member',
        wording: { doing: `Removing ${name}`, done: `${name} was removed` },
        send: (call) => removeMember(id, call),
      }}
      onClose={onClose}
    >
      {!isRead && <NotLoaded query={{ ...reading, data: undefined }} />}
    </ConfirmSheet>
  );
}

export function AllowSheet({
  member: { id, displayName: name, email },
  onClose,
}: MemberSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title={`Allow ${name} again?`}
      text={`${email} can then join as anyone can. The cancelled bookings stay cancelled, and no message is sent.`}
      no="Not now"
      yes="Allow"
      look="strong"
      write={{
        name: 'member',
        wording: { doing: `Allowing ${name} again`, done: `${name} can join again` },
        send: (call) => allowMember(id, call),
      }}
      onClose={onClose}
    />
  );
}
