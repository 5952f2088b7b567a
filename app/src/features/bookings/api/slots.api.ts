import { bookingEndpoints, type SlotCheck } from '@resource-booking/domain/contract/bookings.contract';
import { shiftDate } from '@resource-booking/domain/calendar';
import type { ReplyOf } from '@resource-booking/domain/contract/endpoint';
import {
  ANY_RESOURCE,
  scheduleEndpoints as api,
  type DayCount,
  type DaySlots,
  type Named,
  type Slot,
} from '@resource-booking/domain/contract/schedule.contract';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Fetched } from '@/components/feedback/loaded';
import { callApi } from '@/core/http-client';
import { live } from '@/core/live-connection';
import { CLOCK_REFRESH, queryCache } from '@/core/query-cache';

/** One capability on one resource, or on any. `moving` is a booking that does not count as in the way. */
export interface Offer {
  resourceId: string;
  capabilityId: string;
  moving?: string;
}

export type OfferedSlot = Offer & { slot: Slot };

const KEPT_MS = 5 * millisecondsInMinute;

/** Free times are current only for as long as a live event would say otherwise. */
const WHILE_WATCHED = {
  ...CLOCK_REFRESH,
  gcTime: KEPT_MS,
  staleTime: () => (live.connected ? KEPT_MS : 0),
  refetchOnWindowFocus: 'always',
} as const;

const FREE_TIMES = { about: ['rules', 'capability', 'closures'], transient: true } as const;

const asQuery = ({
  resourceId,
  capabilityId,
  moving,
}: Offer): { resource: string; capability: string; moving?: string } => ({
  resource: resourceId,
  capability: capabilityId,
  moving,
});

type CountedDays = ReplyOf<typeof api.countSlotsByDay>;

const bookableDays = ({ pages }: InfiniteData<CountedDays>): DayCount[] =>
  pages.flatMap(({ items, lastDate }) => items.filter(({ date }) => date <= lastDate));

const daysQuery = (
  offer: Offer | undefined,
): UseInfiniteQueryOptions<CountedDays, Error, DayCount[], unknown[], string | undefined> => ({
  ...WHILE_WATCHED,
  queryKey: ['slots', 'days', offer],
  queryFn: offer
    ? ({ pageParam: from }) => callApi(api.countSlotsByDay, { query: { ...asQuery(offer), from } })
    : skipToken,
  initialPageParam: undefined,
  getNextPageParam: ({ items, lastDate }) => {
    const last = items.at(-1)?.date;
    return last && last < lastDate ? shiftDate(last, 1) : null;
  },
  select: bookableDays,
  meta: { ...FREE_TIMES, resourceId: offer?.resourceId, unhurried: true },
});

/** Each day is a query of its own, so a late reply can never show under another day. */
const slotsQuery = (offer: Offer | undefined, date: string | undefined): UseQueryOptions<DaySlots> => ({
  ...WHILE_WATCHED,
  queryKey: ['slots', 'times', offer, date],
  queryFn: offer && date ? () => callApi(api.listSlots, { query: { ...asQuery(offer), date } }) : skipToken,
  meta: { ...FREE_TIMES, resourceId: offer?.resourceId, date },
});

export const useFreeDays = (offer: Offer | undefined): UseInfiniteQueryResult<DayCount[]> =>
  useInfiniteQuery(daysQuery(offer));

/** A copy that has gone out of date out of sight is not shown while its successor is on the way. */
export function useFreeSlots(offer: Offer | undefined, date: string | undefined): Fetched<DaySlots> {
  const { data, error, dataUpdatedAt, refetch, isFetching, isStale, isFetchedAfterMount } = useQuery(
    slotsQuery(offer, date),
  );
  const isOutdated = isStale && isFetching && !isFetchedAfterMount;
  return { data: isOutdated ? undefined : data, error, dataUpdatedAt, refetch, isFetching };
}

export const fetchSlotsAhead = (offer: Offer, date: string): Promise<void> =>
  queryCache.prefetchQuery(slotsQuery(offer, date));

/** Fetches what Book opens on: the days, and the times of the first free one. */
export async function fetchOfferAhead(offer: Offer): Promise<void> {
  const days = daysQuery(offer);
  await queryCache.prefetchInfiniteQuery(days);
  const counted = queryCache.getQueryData<InfiniteData<CountedDays>>(days.queryKey);
  const firstFree = counted && bookableDays(counted).find(({ free }) => free > 0);
  if (firstFree) await fetchSlotsAhead(offer, firstFree.date);
}

export const checkSlot = ({ slot: { startsAt, endsAt }, ...offer }: OfferedSlot): Promise<SlotCheck> =>
  callApi(bookingEndpoints.checkSlot, { query: { ...asQuery(offer), startsAt, endsAt } });

/** The resources that have this time free, whichever it was chosen on. */
export function useFreeResources(wanted: OfferedSlot | undefined): UseQueryResult<Named[]> {
  const anywhere = wanted && { ...wanted, resourceId: ANY_RESOURCE };
  return useQuery({
    queryKey: ['slots', 'resources', anywhere],
    queryFn: anywhere ? async () => (await checkSlot(anywhere)).resources : skipToken,
    gcTime: 0,
    meta: { date: wanted?.slot.localDate, transient: true },
  });
}
