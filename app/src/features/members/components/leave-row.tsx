import { useState, type ReactElement } from 'react';
import { Txt } from '@/components/base/txt';
import { TileRow } from '@/components/content/row-group';
import { Button } from '@/components/controls/button';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { Sheet } from '@/components/sheets/sheet';
import { useManagers } from '@/features/organisations/api/organisations.api';
import { useMembership } from '@/store/account.store';
import { leaveOrganisation } from '../api/members.api';

interface Closable {
  onClose: () => void;
}

function LeaveSheet({ text, onClose }: Closable & { text: string }): ReactElement {
  const { name } = useMembership().organisation;
  return (
    <ConfirmSheet
      title={`Leave ${name}?`}
      text={`${text} Your account stays, and can join any organisation.`}
      no="Stay"
      yes="Leave"
      write={{
        name: 'leaving',
        ends: 'membership',
        wording: { doing: `Leaving ${name}`, done: `You left ${name}` },
        doneText: () => null,
        send: leaveOrganisation,
      }}
      onClose={onClose}
    />
  );
}

function ConsumerQuestion({ onClose }: Closable): ReactElement {
  return (
    <LeaveSheet
      text="Your future bookings are cancelled, and the managers are told of them. You no longer see the past ones."
      onClose={onClose}
    />
  );
}

function ManagerQuestion({ onClose }: Closable): ReactElement {
  const isLast = useManagers().data?.filter(({ waiting }) => !waiting).length === 1;
  if (!isLast)
    return (
      <LeaveSheet
        text="You lose access at once. To manage it again, you must be confirmed again."
        onClose={onClose}
      />
    );
  return (
    <Sheet title="You are the last manager" onClose={onClose}>
      <Txt colour="soft">
        Before you leave, have someone join as a manager with the code, and confirm them. To close the
        organisation instead, delete your account.
      </Txt>
      <Button label="OK" look="quiet" onPress={onClose} />
    </Sheet>
  );
}

export function LeaveRow(): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const Question = useMembership().role === 'manager' ? ManagerQuestion : ConsumerQuestion;
  return (
    <>
      <TileRow
        writes
        icon="exit-outline"
        tone="amber"
        title="Leave organisation"
        onPress={() => setAsking(true)}
      />
      {isAsking && <Question onClose={() => setAsking(false)} />}
    </>
  );
}
