import { dateAtUtc, shiftDate } from '@resource-booking/domain/calendar';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  removeOldestQuery,
  type PersistedClient,
  type PersistedQueryClientSaveOptions,
} from '@tanstack/react-query-persist-client';
import { useAccount, type AccountState } from '@/store/account.store';
import { serverNow } from '@/store/clock.store';
import { queryCache } from './query-cache';
import { MOST_CHARACTERS, rowStorage } from './row-storage';

/** Raise it when a reply gains a field that screens rely on. Lists in another shape are fetched afresh. */
const SHAPE = 2;
const MOST_QUERIES = 120;

type StoredQuery = DehydratedState['queries'][number];

const isInUse = ({ queryHash }: StoredQuery): boolean =>
  !!queryCache.getQueryCache().get(queryHash)?.isActive();

/** First what screens hold, the nearest days before later ones, and then the most recently fetched. */
function byWorth(queries: StoredQuery[]): StoredQuery[] {
  const dayOf = ({ meta }: StoredQuery): string => meta?.date ?? '';
  return [
    ...queries.filter(isInUse).sort((a, b) => dayOf(a).localeCompare(dayOf(b))),
    ...queries
      .filter((query) => !isInUse(query))
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt),
  ];
}

function serialize({ buster, timestamp, clientState }: PersistedClient): string {
  let room = MOST_CHARACTERS;
  const kept: string[] = [];
  for (const query of byWorth(clientState.queries).slice(0, MOST_QUERIES)) {
    // A list is kept through a failed fetch, but the failure is not.
    const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
    const text = JSON.stringify({ ...query, state });
    if (text.length > room) continue;
    room -= text.length;
    kept.push(text);
  }
  const frame = JSON.stringify({ buster, timestamp, clientState: { mutations: [], queries: [] } });
  return frame.replace('"queries":[]', () => `"queries":[${kept.join()}]`);
}

const persister = createAsyncStoragePersister({
  storage: rowStorage,
  key: 'lists',
  serialize,
  retry: removeOldestQuery,
});

/** A query about one day is dropped once that day is over in every zone. */
function isWorthKeeping({ state, meta }: Query): boolean {
  const isOver = !!meta?.date && meta.date < shiftDate(dateAtUtc(serverNow()), -1);
  return state.data !== undefined && !isOver && !meta?.transient;
}

const ownerOf = ({ me }: AccountState): string => (me ? `${me.id} ${me.organisation?.id} ${me.role}` : '');

const storeFor = (owner: string): PersistedQueryClientSaveOptions => ({
  queryClient: queryCache,
  persister,
  buster: `${SHAPE} ${owner}`,
  dehydrateOptions: { shouldDehydrateQuery: isWorthKeeping },
});

/** Restores the stored lists, and keeps them only while the same user has the same role in the same organisation. */
export async function startStoredCache(): Promise<void> {
  const owner = ownerOf(useAccount.getState());
  // An unreadable cache has been removed by the time this rejects, and the app starts without it.
  await persistQueryClientRestore({ ...storeFor(owner), maxAge: Infinity }).catch(() => undefined);
  let stopSaving = persistQueryClientSubscribe(storeFor(owner));
  useAccount.subscribe((state, before) => {
    if (ownerOf(state) === ownerOf(before)) return;
    stopSaving();
    queryCache.clear();
    const store = storeFor(ownerOf(state));
    // Saving is throttled: the removal acts at once, and the empty save replaces one that still waits.
    void persister.removeClient();
    void persistQueryClientSave(store);
    stopSaving = persistQueryClientSubscribe(store);
  });
}
