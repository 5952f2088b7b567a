// Turns the server's events into as few fetches as keep the screen true.
import type { Stale } from '@resource-booking/domain/contract/live.contract';
import type { Query } from '@tanstack/react-query';
import { queryCache } from './query-cache';
import { refreshMe } from './refresh-me';
import { pause } from './waiting';

const SHORTEST_REST_MS = 200;
const LONGEST_REST_MS = 2000;
const HEAD_START_MS = 500;

/** Slots follow from the catalogue, and bookings carry its names. */
const CATALOGUE_REACHES: unknown[] = ['catalogue', 'slots', 'bookings'];

function concerns(event: Stale, { queryKey: [topic], meta = {} }: Query): boolean {
  if (event.topic === 'catalogue' ? !CATALOGUE_REACHES.includes(topic) : event.topic !== topic) return false;
  const { date, from = date, to = date, resourceId = 'any', about } = meta;
  const isOtherDay =
    'date' in event && event.date && ((from && event.date < from) || (to && event.date > to));
  const isOtherResource =
    'resourceId' in event && event.resourceId && ![event.resourceId, 'any'].includes(resourceId);
  const isOtherKind = 'about' in event && event.about && about && !about.includes(event.about);
  return !isOtherDay && !isOtherResource && !isOtherKind;
}

async function bringUpToDate(query: Query, events: Stale[]): Promise<void> {
  const only = { queryKey: query.queryKey, exact: true };
  const joinRunning = { cancelRefetch: false };
  const { fetchStatus, status, isInvalidated } = query.state;
  // A fetch under way may predate the change, so it is repeated. Cancelling it could starve a busy list.
  if (fetchStatus === 'fetching') await queryCache.refetchQueries(only, joinRunning);
  const isOtherwiseCurrent = fetchStatus === 'idle' && status === 'success' && !isInvalidated;
  const patching = isOtherwiseCurrent && query.isActive() ? query.meta?.patch?.(events) : undefined;
  const isPatched = await patching?.then(
    () => true,
    () => false,
  );
  if (!isPatched) await queryCache.invalidateQueries(only, joinRunning);
}

/** The events that a query has yet to follow, for as long as it is being fetched or rests. */
const backlogs = new WeakMap<Query, Stale[]>();

/** The first event fetches at once. While more keep coming, the rests between fetches grow. */
async function follow(query: Query, event: Stale): Promise<void> {
  const backlog = backlogs.get(query);
  if (backlog) return void backlog.push(event);
  const events = [event];
  backlogs.set(query, events);
  // One that no screen shows is only marked as outdated, which must not wait.
  if (event.topic === 'slots' && query.meta?.unhurried && query.isActive()) await pause(HEAD_START_MS);
  for (let rest = SHORTEST_REST_MS; events.length > 0; rest = Math.min(rest * 2, LONGEST_REST_MS)) {
    await bringUpToDate(query, events.splice(0));
    await pause(rest);
  }
  backlogs.delete(query);
}

export function followEvent(event: Stale): void {
  if (event.topic === 'me' || event.topic === 'organisation') void refreshMe();
  for (const query of queryCache.getQueryCache().getAll())
    if (concerns(event, query)) void follow(query, event);
}
