import type { Capability } from '@resource-booking/domain/contract/catalogue.contract';
import type { ReactElement } from 'react';
import { DeleteRow } from '@/components/content/delete-row';
import { QuestionSheet } from '@/components/sheets/sheet';
import type { ManagerRoutes } from '@/core/route-types';
import { useLeave, useStack } from '@/hooks/use-stack';
import { useWriter } from '@/hooks/use-writer';
import { deleteCapability } from '../api/catalogue-removal.api';

function Confirmation({
  capability: { id, name },
  onClose,
}: {
  capability: Capability;
  onClose: () => void;
}): ReactElement {
  const stack = useStack<ManagerRoutes>();
  const leave = useLeave();
  const write = useWriter({
    name: 'capability',
    wording: { doing: `Deleting ${name}`, done: 'Capability deleted' },
    send: (_: void, call) => deleteCapability(id, call),
    onDone() {
      onClose();
      leave();
    },
  });
  const showBookings = (): void => {
    onClose();
    stack.navigate('UpcomingBookings', { capability: id });
  };
  return (
    <QuestionSheet
      title={`Delete ${name}?`}
      text="It is taken off every rule, and a rule with no other capability goes too. Past bookings keep its name."
      write={write}
      no="Keep it"
      yes={
        write.refusal?.code === 'capability_in_use'
          ? { label: 'Show bookings', onPress: showBookings }
          : { label: 'Delete', look: 'danger', onPress: write.run }
      }
      onClose={onClose}
    />
  );
}

export function DeleteCapabilityRow({ capability }: { capability: Capability }): ReactElement {
  return (
    <DeleteRow
      title="Delete capability"
      sheet={(close) => <Confirmation capability={capability} onClose={close} />}
    />
  );
}
