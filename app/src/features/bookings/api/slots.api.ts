import {
  scheduleEndpoints as api,
  type DayCount,
  type Slot,
} from '@resource-booking/domain/schedule.contract';
import { shiftDate } from '@resource-booking/domain/calendar';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { callApi } from '@/core/http-client';
import { CLOCK_REFRESH } from '@/core/query-cache';

/** One capability on one resource. */
export interface OfferIds {
  resourceId: string;
  capabilityId: string;
}

/** Free times go out of date quickly, so those that nobody looks at are soon dropped. */
const SHORT_LIVED = { ...CLOCK_REFRESH, gcTime: millisecondsInHour };

export function useFreeDays(
  offer: OfferIds | undefined,
  moving: string | undefined,
): UseInfiniteQueryResult<DayCount[]> {
  const query = offer && { resource: offer.resourceId, capability: offer.capabilityId, moving };
  return useInfiniteQuery({
    ...SHORT_LIVED,
    queryKey: ['slots', offer?.resourceId, 'days', query],
    queryFn: query
      ? ({ pageParam: from }) => callApi(api.countSlotsByDay, { query: { ...query, from } })
      : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ items, lastDate }) => {
      const last = items.at(-1)?.date;
      return last && last < lastDate ? shiftDate(last, 1) : null;
    },
    select: ({ pages }) =>
      pages.flatMap(({ items, lastDate }) => items.filter(({ date }) => date <= lastDate)),
  });
}

/** Each day is a query of its own, so a late reply can never show under another day. */
export function useFreeSlots(
  offer: OfferIds | undefined,
  date: string | undefined,
  moving: string | undefined,
): UseQueryResult<Slot[]> {
  const query = offer && date && { resource: offer.resourceId, capability: offer.capabilityId, date, moving };
  return useQuery({
    ...SHORT_LIVED,
    queryKey: ['slots', offer?.resourceId, 'times', query],
    queryFn: query ? async () => (await callApi(api.listSlots, { query })).items : skipToken,
    meta: { date },
  });
}
