import type { Resource } from '@resource-booking/domain/contract/catalogue.contract';
import type { ReactElement } from 'react';
import { DeleteRow } from '@/components/content/delete-row';
import { NotLoaded } from '@/components/feedback/loaded';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { countOf } from '@/core/wording';
import { useLeave } from '@/hooks/use-stack';
import { deleteResource, useFutureBookingCount } from '../api/catalogue-removal.api';

const lossText = (bookings: number): string =>
  bookings === 0
    ? 'It has no future bookings. Past bookings keep its name.'
    : `This cancels ${countOf(bookings, 'future booking')}, and notifies whoever booked. It cannot be undone.`;

function Confirmation({
  resource: { id, name },
  onClose,
}: {
  resource: Resource;
  onClose: () => void;
}): ReactElement {
  const leave = useLeave();
  const count = useFutureBookingCount(id);
  const isCounted = count.data !== undefined;
  return (
    <ConfirmSheet
      title={`Delete ${name}?`}
      text={isCounted ? lossText(count.data) : undefined}
      no="Keep it"
      yes="Delete"
      disabled={!isCounted}
      write={{
        name: 'resource',
        wording: { doing: `Deleting ${name}`, done: 'Resource deleted' },
        send: (call) => deleteResource(id, call),
        onDone: leave,
      }}
      onClose={onClose}
    >
      {!isCounted && <NotLoaded query={count} />}
    </ConfirmSheet>
  );
}

export function DeleteResourceRow({ resource }: { resource: Resource }): ReactElement {
  return (
    <DeleteRow
      title="Delete resource"
      sheet={(close) => <Confirmation resource={resource} onClose={close} />}
    />
  );
}
