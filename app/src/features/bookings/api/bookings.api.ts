import type { Slot } from '@resource-booking/domain/schedule.contract';
import { bookingEndpoints as api, type Booking } from '@resource-booking/domain/bookings.contract';
import type { Page, RequestOf } from '@resource-booking/domain/endpoint';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Fetched } from '@/components/feedback/loaded';
import { callApi, readAllPages } from '@/core/http-client';
import { BY_CURSOR, CLOCK_REFRESH, fetchAgain, queryCache } from '@/core/query-cache';
import type { OfferIds } from './slots.api';

type Pages = InfiniteData<Page<Booking>>;

/** Every query under this key holds bookings, whole or in pages, and a detail opens from its copy. */
export const BOOKING_LISTS = ['bookings', 'list'] as const;

const detailKey = (id: string): string[] => ['bookings', 'one', id];
const flatten = ({ pages }: Pages): Booking[] => pages.flatMap((page) => page.items);

export type BookingFilter = Omit<RequestOf<typeof api.listBookings>['query'], 'cursor' | 'limit'>;

function usePagedList(
  name: string | BookingFilter,
  filter: BookingFilter,
): UseInfiniteQueryResult<Booking[]> {
  return useInfiniteQuery({
    ...BY_CURSOR,
    ...CLOCK_REFRESH,
    queryKey: [...BOOKING_LISTS, name],
    queryFn: ({ pageParam: cursor }) => callApi(api.listBookings, { query: { ...filter, cursor } }),
    select: flatten,
  });
}

export const useBookingList = (filter: BookingFilter): UseInfiniteQueryResult<Booking[]> =>
  usePagedList(filter, filter);

/** A cancelled booking stays under upcoming until its time is over, so that it is seen. */
export const useMyBookings = (when: 'upcoming' | 'past'): UseInfiniteQueryResult<Booking[]> =>
  usePagedList(when, { when, byTime: 'true' });

export const useDayBookings = (date: string): UseQueryResult<Booking[]> =>
  useQuery({
    queryKey: [...BOOKING_LISTS, date],
    queryFn: () => readAllPages((page) => callApi(api.listBookings, { query: { ...page, date } })),
    meta: { date },
  });

/** The newest copy of a booking that any list holds, so that its detail opens at once and offline. */
function listedCopy(id: string): { booking: Booking; at: number } | undefined {
  return queryCache
    .getQueriesData<Booking[] | Pages>({ queryKey: BOOKING_LISTS })
    .flatMap(([key, list = []]) =>
      (Array.isArray(list) ? list : flatten(list))
        .filter((booking) => booking.id === id)
        .map((booking) => ({ booking, at: queryCache.getQueryState(key)?.dataUpdatedAt ?? 0 })),
    )
    .sort((a, b) => b.booking.version - a.booking.version)[0];
}

export function useBooking(id: string): Fetched<Booking> {
  const query = useQuery({
    queryKey: detailKey(id),
    queryFn: () => callApi(api.readBooking, { params: { id } }),
  });
  const listed = listedCopy(id);
  return listed && listed.booking.version > (query.data?.version ?? -1)
    ? { ...query, data: listed.booking, dataUpdatedAt: listed.at }
    : query;
}

export const readMyUpcoming = (): Promise<Booking[]> =>
  readAllPages((page) => callApi(api.listBookings, { query: { ...page, when: 'upcoming' } }));

/** Even a failed change may have happened, so the lists are read again either way. */
async function applyChange(change: Promise<Booking>): Promise<Booking> {
  try {
    const booking = await change;
    queryCache.setQueryData(detailKey(booking.id), booking);
    return booking;
  } finally {
    void fetchAgain('bookings');
    void fetchAgain('slots');
  }
}

/** One press of Confirm. Sending the same claim again is always safe. */
export interface Claim extends OfferIds {
  slot: Slot;
  key: string;
  note: string;
  moving: Booking | undefined;
}

export function sendClaim({ resourceId, capabilityId, slot, key, note, moving }: Claim): Promise<Booking> {
  const target = { resourceId, capabilityId, startsAt: slot.startsAt };
  return applyChange(
    moving
      ? callApi(api.moveBooking, { params: { id: moving.id }, body: { ...target, version: moving.version } })
      : callApi(api.createBooking, {
          headers: { 'idempotency-key': key },
          body: { ...target, note: note || null },
        }),
  );
}

export const cancelBooking = (id: string): Promise<Booking> =>
  applyChange(callApi(api.cancelBooking, { params: { id }, body: undefined }));
