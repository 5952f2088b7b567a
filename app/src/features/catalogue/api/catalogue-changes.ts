import type { Stale } from '@resource-booking/domain/contract/live.contract';
import { refusalOf } from '@/core/call-failure';
import { live } from '@/core/live-connection';
import { followEvent } from '@/core/live-events';
import { catalogueChanged } from '@/core/query-cache';

/** The record that an edit starts from. A new one has none. */
export type BasedOn = { id: string; version: number } | undefined;

/** The options of a long list. While live events keep it current, each screen that opens need not read it again. */
export const KEPT_CURRENT = {
  refetchOnMount: ({ state }: { state: { isInvalidated: boolean } }): boolean =>
    state.isInvalidated || !live.connected,
};

/** Past this, one read of the whole list is cheaper. */
const MOST_PATCHED = 5;

/** Follows a write's own change without waiting for its live event. A failure may mean that any list is old. */
export async function following<Reply>(
  write: Promise<Reply>,
  changeOf: (reply: Reply) => Stale,
): Promise<Reply> {
  try {
    const reply = await write;
    followEvent(changeOf(reply));
    return reply;
  } catch (error) {
    catalogueChanged();
    throw error;
  }
}

/** For `catch`: a record that has been deleted reads as nothing. */
export function unlessDeleted(error: unknown): undefined {
  if (refusalOf(error)?.code !== 'not_found') throw error;
  return undefined;
}

/** A query's `patch` that reads again only the resources which the events name, if they name a few. */
export const patchByResource =
  (patchOne: (resourceId: string) => Promise<void>) =>
  (events: Stale[]): Promise<void> | undefined => {
    const ids = [...new Set(events.map((event) => ('resourceId' in event ? event.resourceId : undefined)))];
    if (ids.length > MOST_PATCHED || !ids.every((id) => id !== undefined)) return undefined;
    return Promise.all(ids.map(patchOne)).then(() => undefined);
  };
