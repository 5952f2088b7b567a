import type { Page } from '@resource-booking/domain/contract/endpoint';
import type { Stale } from '@resource-booking/domain/contract/live.contract';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { refusalOf } from './call-failure';
import { refreshMe } from './refresh-me';

/** A query's key starts with the live topic that makes it stale. */
type Topic = Exclude<Stale['topic'], 'me'>;

/** What a query shows, so that only the events that concern it fetch it again. A field left out means all. */
export type Shows = {
  /** One day. The stored copy is dropped once that day is over. */
  date?: string;
  /** A span of days, both included. */
  from?: string;
  to?: string;
  resourceId?: string;
  /** The kinds of catalogue change that can alter it. */
  about?: readonly NonNullable<Extract<Stale, { topic: 'catalogue' }>['about']>[];
  /** Applies events to the cached data. If it returns nothing or fails, the whole query is fetched. */
  patch?: (events: Stale[]) => Promise<void> | undefined;
  /** After an event about slots, it lets the open day be fetched first. */
  unhurried?: boolean;
  /** Not worth storing. */
  transient?: boolean;
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: Shows;
  }
}

const MEMBERSHIP_REFUSALS: unknown[] = ['wrong_role', 'no_organisation'];

export const queryCache = new QueryClient({
  // The user may have lost their place in the organisation while no event could say so.
  queryCache: new QueryCache({
    onError: (error) => MEMBERSHIP_REFUSALS.includes(refusalOf(error)?.code) && void refreshMe(),
  }),
  defaultOptions: {
    queries: { gcTime: Infinity, retry: false },
  },
});

/** The options of a list that is read a page at a time. */
export const BY_CURSOR = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Pick<Page<unknown>, 'next'>): string | null => page.next,
};

/** The options of a query that follows typing, and is not worth storing. */
export const TRANSIENT = { gcTime: 60_000, meta: { transient: true } };

/** The options of a list that the passing of time changes, for which the server sends no event. */
export const CLOCK_REFRESH = { refetchInterval: 60_000 };

export async function fetchAgain(...queryKey: [] | [Topic, ...string[]]): Promise<void> {
  // A fetch under way may predate the change, so it is repeated. Cancelling it could starve a busy list.
  const joinRunning = { cancelRefetch: false };
  await queryCache.refetchQueries({ queryKey, fetchStatus: 'fetching' }, joinRunning);
  await queryCache.invalidateQueries({ queryKey }, joinRunning);
}

/** Whether the data fetched at this time has been declared out of date since. */
export const isOutdated = (fetchedAt: number): boolean =>
  queryCache
    .getQueryCache()
    .getAll()
    .some(({ state }) => state.isInvalidated && state.dataUpdatedAt === fetchedAt);

/** Slots follow from the catalogue, and bookings carry its names. */
export function catalogueChanged(): void {
  for (const topic of ['catalogue', 'slots', 'bookings'] as const) void fetchAgain(topic);
}
