import {
  closureEndpoints as api,
  type BookingsChoice,
  type Closure,
  type ClosureExtent,
  type ClosureInput,
  type ClosurePreview,
} from '@resource-booking/domain/contract/closures.contract';
import type { Stale } from '@resource-booking/domain/contract/live.contract';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Fetched } from '@/components/feedback/loaded';
import { refusalOf } from '@/core/call-failure';
import { callApi, readAllPages, type Call } from '@/core/http-client';
import { BY_CURSOR, queryCache, TRANSIENT } from '@/core/query-cache';
import { following, type BasedOn } from '@/features/catalogue/api/catalogue-changes';

// A deleted resource, which is announced with its rules, drops out of its closures.
const meta = { about: ['closures', 'rules'] } as const;
const CURRENT = ['catalogue', 'closures', 'current'];

/** Those that have not ended. They are few, and read whole so that each opens offline. */
export const useClosures = (): UseQueryResult<Closure[]> =>
  useQuery({
    queryKey: CURRENT,
    queryFn: () => readAllPages((page) => callApi(api.listClosures, { query: { ...page, ended: 'false' } })),
    meta,
  });

export const useEndedClosures = (resource: string | undefined): UseInfiniteQueryResult<Closure[]> =>
  useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: ['catalogue', 'closures', 'ended', resource],
    queryFn: ({ pageParam: cursor }) =>
      callApi(api.listClosures, { query: { cursor, resource, ended: 'true' } }),
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    meta,
  });

export const readClosure = (id: string): Promise<Closure> => callApi(api.readClosure, { params: { id } });

/** A list of one closure, which is empty once that is deleted. It starts from the copy of the current list. */
export function useClosure(id: string | undefined): Fetched<Closure[]> {
  const listed = queryCache.getQueryState<Closure[]>(CURRENT);
  const copies = listed?.data?.filter((closure) => closure.id === id);
  const read = (wanted: string): Promise<Closure[]> =>
    readClosure(wanted).then(
      (closure) => [closure],
      (error: unknown) => (refusalOf(error)?.code === 'not_found' ? [] : Promise.reject(error)),
    );
  return useQuery({
    queryKey: ['catalogue', 'closures', 'one', id],
    queryFn: id ? () => read(id) : skipToken,
    initialData: copies?.length ? copies : undefined,
    initialDataUpdatedAt: listed?.dataUpdatedAt,
    gcTime: 0,
    meta: { ...meta, transient: true },
  });
}

/** How many future bookings an unsaved closure covers, kept current. */
export const useCountInside = (extent: ClosureExtent): UseQueryResult<number> =>
  useQuery({
    ...TRANSIENT,
    queryKey: ['bookings', 'inside', extent],
    queryFn: async () => (await callApi(api.previewClosure, { query: { limit: 1 }, body: extent })).count,
  });

/** The bookings themselves. No event changes this list, so an answer is always about what was on screen. */
export const useBookingsInside = (
  extent: ClosureExtent,
  editing: string | undefined,
  round: number,
): UseInfiniteQueryResult<InfiniteData<ClosurePreview>> =>
  useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: ['closure-preview', extent, editing, round],
    queryFn: ({ pageParam: cursor }) =>
      callApi(api.previewClosure, { query: { cursor, editing }, body: extent }),
    staleTime: 'static',
    gcTime: 0,
    meta: TRANSIENT.meta,
  });

const closuresChanged = (): Stale => ({ topic: 'catalogue', about: 'closures' });

export const saveClosure = (
  body: ClosureInput & BookingsChoice,
  call: Call,
  basedOn: BasedOn,
): Promise<Closure> =>
  following(
    basedOn
      ? call(api.editClosure, { params: { id: basedOn.id }, body: { ...body, version: basedOn.version } })
      : call(api.createClosure, { headers: {}, body }),
    closuresChanged,
  );

export const deleteClosure = (id: string, call: Call): Promise<void> =>
  following(call(api.deleteClosure, { params: { id } }), closuresChanged);
