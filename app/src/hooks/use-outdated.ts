import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { isOutdated, queryCache } from '@/core/query-cache';

const followCache = (onChange: () => void): (() => void) =>
  queryCache.getQueryCache().subscribe(notifyManager.batchCalls(onChange));

export const useIsOutdated = (fetchedAt: number): boolean =>
  useSyncExternalStore(followCache, () => isOutdated(fetchedAt));
