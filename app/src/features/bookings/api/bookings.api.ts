import {
  bookingEndpoints as api,
  type Booking,
  type Standing,
} from '@resource-booking/domain/contract/bookings.contract';
import type { Page, RequestOf } from '@resource-booking/domain/contract/endpoint';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Fetched } from '@/components/feedback/loaded';
import { callApi, type Call } from '@/core/http-client';
import { live } from '@/core/live-connection';
import { BY_CURSOR, CLOCK_REFRESH, fetchAgain, queryCache } from '@/core/query-cache';
import { wordSettled } from '@/core/writes';
import { useAccount } from '@/store/account.store';
import { useWrites } from '@/store/writes.store';
import { claimMessage } from '../lib/claim-wording';
import type { OfferedSlot } from './slots.api';

type Pages = InfiniteData<Page<Booking>>;

/** Every query under this key holds bookings, whole or in pages, and a detail opens from its copy. */
export const BOOKING_LISTS = ['bookings', 'list'] as const;

const detailKey = (id: string): string[] => ['bookings', 'one', id];
/** A renamed resource brings an event of the bookings topic. */
const ABOUT = ['capability'] as const;
const flatten = ({ pages }: Pages): Booking[] => pages.flatMap((page) => page.items);

type BookingFilter = Omit<RequestOf<typeof api.listBookings>['query'], 'cursor' | 'limit'>;

const listQuery = (
  filter: BookingFilter,
): UseInfiniteQueryOptions<Page<Booking>, Error, Booking[], unknown[], string | undefined> => ({
  ...BY_CURSOR,
  ...CLOCK_REFRESH,
  queryKey: [...BOOKING_LISTS, filter],
  queryFn: ({ pageParam: cursor }) => callApi(api.listBookings, { query: { ...filter, cursor } }),
  select: flatten,
  meta: { about: filter.outsideHours ? undefined : ABOUT },
});

export const useBookingList = (filter: BookingFilter): UseInfiniteQueryResult<Booking[]> =>
  useInfiniteQuery(listQuery(filter));

/** A cancelled booking stays under upcoming until its time is over, so that it is seen. */
const mine = (when: 'upcoming' | 'past'): BookingFilter => ({ when, byTime: 'true' });

export const useMyBookings = (when: 'upcoming' | 'past'): UseInfiniteQueryResult<Booking[]> =>
  useBookingList(mine(when));

/** Asks for the home's list before its screen is drawn, unless a copy is stored. */
export const fetchHomeAhead = (): void =>
  void queryCache.prefetchInfiniteQuery({ ...listQuery(mine('upcoming')), staleTime: 'static' });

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

export const bookingQuery = (id: string): UseQueryOptions<Booking> => ({
  queryKey: detailKey(id),
  queryFn: () => callApi(api.readBooking, { params: { id } }),
  meta: { about: ABOUT },
});

export function useBooking(id: string): Fetched<Booking> {
  const query = useQuery(bookingQuery(id));
  const listed = listedCopy(id);
  return listed && listed.booking.version > (query.data?.version ?? -1)
    ? { ...query, data: listed.booking, dataUpdatedAt: listed.at }
    : query;
}

const standingKey = (consumerId: string | undefined): string[] => [
  'bookings',
  'standing',
  consumerId ?? 'own',
];

/** What a consumer booked last, and how near the cap they are. A manager names the consumer. */
export const useStanding = (consumerId?: string, enabled = true): UseQueryResult<Standing> =>
  useQuery({
    ...CLOCK_REFRESH,
    enabled,
    refetchOnMount: ({ state }) => state.isInvalidated || !live.connected || !!consumerId,
    queryKey: standingKey(consumerId),
    queryFn: () => callApi(api.readStanding, { query: { consumer: consumerId } }),
    // A stored copy would open Book on a choice that another device has overtaken.
    meta: { about: [], transient: true },
  });

/** A slow reply may be older than what the app has been told since. */
function newestOf(replied: Booking): Booking {
  const known = [queryCache.getQueryData<Booking>(detailKey(replied.id)), listedCopy(replied.id)?.booking];
  return known.reduce<Booking>(
    (newest, copy) => (copy && copy.version > newest.version ? copy : newest),
    replied,
  );
}

const organisationId = (): string | undefined => useAccount.getState().me?.organisation?.id;

/** A refusal shows that the lists were out of date, so they are read again either way. */
async function applyChange(change: Promise<Booking>): Promise<Booking> {
  const sentIn = organisationId();
  try {
    const booking = newestOf(await change);
    if (organisationId() === sentIn) queryCache.setQueryData(detailKey(booking.id), booking);
    return booking;
  } finally {
    void fetchAgain('bookings');
    void fetchAgain('slots');
  }
}

/** One press of Confirm. */
export interface Claim extends OfferedSlot {
  note: string;
  consumerId: string | undefined;
  /** Of the booking that moves. */
  version: number | undefined;
}

export const CLAIM_WRITE = 'claim';

wordSettled(CLAIM_WRITE, async (id, { id: movedId }) =>
  claimMessage(await callApi(api.readBooking, { params: { id } }), !!movedId),
);

export async function sendClaim(claim: Claim, call: Call): Promise<Booking> {
  const { resourceId, capabilityId, slot, moving, version, consumerId, note } = claim;
  const target = { resourceId, capabilityId, startsAt: slot.startsAt, endsAt: slot.endsAt };
  if (moving)
    return applyChange(call(api.moveBooking, { params: { id: moving }, body: { ...target, version } }));

  const booking = await applyChange(
    call(api.createBooking, { headers: {}, body: { ...target, consumerId, note: note || null } }),
  );
  // Book may be opened again before the standing has been read.
  queryCache.setQueryData<Standing>(
    standingKey(consumerId),
    (standing) => standing && { ...standing, lastChoice: { resourceId, capabilityId } },
  );
  return booking;
}

/** Whether a move or a cancellation of this booking has been sent from here, and its answer was lost. */
export const useIsInDoubt = (id: string): boolean =>
  useWrites(({ open }) => open.some((write) => write.isUnknown && write.id === id));

export const cancelBooking = (id: string, reason: string, call: Call): Promise<Booking> =>
  applyChange(call(api.cancelBooking, { params: { id }, body: reason ? { reason } : undefined }));
