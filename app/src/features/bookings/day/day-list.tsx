import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import type { Named } from '@resource-booking/domain/contract/schedule.contract';
import { useMemo, type ReactElement } from 'react';
import { CardList } from '@/components/content/card-list';
import { useResources } from '@/features/catalogue/api/catalogue.api';
import { useNow, useToday } from '@/hooks/use-now';
import { BookingRow, underHeadings } from './booking-row';
import { emptyDay } from './day-wording';
import type { DayViewProps } from './day.types';

/** By start, then as the resources are listed, with deleted ones last. */
function inDayOrder(bookings: readonly Booking[], resources: readonly Named[]): Booking[] {
  const places = new Map(resources.map(({ id }, place) => [id, place]));
  const placeOf = ({ resource }: Booking): number => places.get(resource.id) ?? places.size;
  return [...bookings].sort(
    (a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt) || placeOf(a) - placeOf(b),
  );
}

export function DayList({ date, resource, bookings, header, firstStep }: DayViewProps): ReactElement {
  const now = useNow();
  const today = useToday();
  const resources = useResources().data;
  const rows = useMemo(
    () =>
      bookings.data &&
      underHeadings(inDayOrder(bookings.data, resources ?? []), ({ localStart }) => localStart),
    [bookings.data, resources],
  );
  return (
    <CardList
      flush
      query={{ ...bookings, data: rows }}
      header={header}
      card={(row) => <BookingRow {...row} now={now} />}
      empty={firstStep ?? emptyDay(date, today, resource)}
    />
  );
}
