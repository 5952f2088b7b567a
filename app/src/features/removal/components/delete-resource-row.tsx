import type { Resource } from '@resource-booking/domain/catalogue.contract';
import type { ReactElement } from 'react';
import { DeleteRow } from '@/components/content/delete-row';
import { NotLoaded } from '@/components/feedback/loaded';
import { WriteSheet } from '@/components/sheets/write-sheet';
import { countOf } from '@/core/wording';
import { useFinish } from '@/hooks/use-stack';
import { deleteResource, useFutureBookingCount } from '../api/removal.api';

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
  const finish = useFinish('Resource deleted');
  const count = useFutureBookingCount(id);
  const isCounted = count.data !== undefined;
  return (
    <WriteSheet
      title={`Delete ${name}?`}
      text={isCounted ? lossText(count.data) : undefined}
      no="Keep it"
      yes="Delete"
      disabled={!isCounted}
      send={() => deleteResource(id).then(finish)}
      onClose={onClose}
    >
      {!isCounted && <NotLoaded query={count} />}
    </WriteSheet>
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
