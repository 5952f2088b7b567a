import AsyncStorage from '@react-native-async-storage/async-storage';
import { dateAtUtc, shiftDate } from '@resource-booking/domain/calendar';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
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

/** A list is kept through a failed fetch, but the failure is not. */
function withoutFailures(stored: PersistedClient): string {
  const queries = stored.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...stored, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'lists',
  serialize: withoutFailures,
  retry: removeOldestQuery,
});

/** A query about one day names it in `meta.date`, and is dropped once that day is over in every zone. */
function isWorthKeeping({ state, meta }: Query): boolean {
  const isOver = typeof meta?.date === 'string' && meta.date < shiftDate(dateAtUtc(serverNow()), -1);
  return state.data !== undefined && !isOver && !meta?.transient;
}

const ownerOf = ({ me }: AccountState): string => (me ? `${me.id} ${me.organisation?.id}` : '');

const storeFor = (owner: string): PersistedQueryClientSaveOptions => ({
  queryClient: queryCache,
  persister,
  buster: owner,
  dehydrateOptions: { shouldDehydrateQuery: isWorthKeeping },
});

/** Restores the stored lists, and keeps them only while the same user is in the same organisation. */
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
