import { datesFrom } from '@resource-booking/domain/calendar';
import type {
  BookingsChoice,
  ClosureExtent,
  ClosureInput,
  ClosurePreview,
} from '@resource-booking/domain/contract/closures.contract';
import type { PageQuery } from '@resource-booking/domain/contract/endpoint';
import { BOOKING_WINDOW_DAYS } from '@resource-booking/domain/limits';
import { notFound, Refusal } from '@resource-booking/domain/refusal';
import { coveredSpan } from '@resource-booking/domain/schedule/slots';
import { localDateAt, ZonedDay } from '@resource-booking/domain/zoned-day';
import type { Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import type { Services } from '#server/core/services';
import { digestOf } from '#server/core/tokens';
import { cancelBookings, NO_CHANGES, type BookingChanges } from '#server/features/bookings/booking-changes';
import { listBookingsInside, readIdsInside, type ClosedTimes } from './bookings-inside.queries';
import { hasResources, readClosure } from './closures.queries';

/** What a closure takes from the days on which a future booking can lie. */
const closedTimes = ({ timeZone }: Member, closure: ClosureExtent, now: number): ClosedTimes => ({
  resourceIds: closure.resourceIds,
  spans: datesFrom(localDateAt(timeZone, now), BOOKING_WINDOW_DAYS + 1).flatMap(
    (date) => coveredSpan(closure, ZonedDay.of(timeZone, date)) ?? [],
  ),
  now,
});

export async function requireResources(query: Query, orgId: string, ids: string[] | null): Promise<void> {
  if (ids && !(await hasResources(query, orgId, ids))) throw notFound('resource');
}

async function findInside(
  query: Query,
  manager: Member,
  { closure, before }: { closure: ClosureExtent; before?: ClosureExtent },
  now: number,
): Promise<Pick<ClosurePreview, 'count' | 'kept' | 'digest'> & { ids: string[] }> {
  const idsInside = (extent: ClosureExtent): Promise<string[]> =>
    readIdsInside(query, manager.orgId, closedTimes(manager, extent, now));

  await requireResources(query, manager.orgId, closure.resourceIds);
  const ids = await idsInside(closure);
  const keptBefore = new Set(before && (await idsInside(before)));
  return {
    ids,
    count: ids.length,
    kept: ids.filter((id) => keptBefore.has(id)).length,
    digest: digestOf(ids.join()).toString('base64url'),
  };
}

export async function previewClosure(
  { database: { query }, now }: Services,
  manager: Member,
  closure: ClosureExtent,
  { editing, ...page }: PageQuery & { editing?: string },
): Promise<ClosurePreview> {
  const before = editing ? await readClosure(query, manager.orgId, editing) : undefined;
  // The digest is read first, so that it never vouches for a booking that arrived after the list.
  const { count, kept, digest } = await findInside(query, manager, { closure, before }, now());
  const listed = await listBookingsInside(query, manager, closedTimes(manager, closure, now()), page);
  return { ...listed, count, kept, digest };
}

function choiceNeeded(count: number, haveChanged: boolean): Refusal {
  const [bookings, them] =
    count === 1 ? ['1 future booking lies', 'it'] : [`${count} future bookings lie`, 'them'];
  const news = haveChanged ? 'The bookings have changed, so nothing was saved. ' : '';
  const message = `${news}${bookings} inside this closure. Choose whether to cancel or keep ${them}.`;
  return new Refusal(422, 'closure_has_bookings', message, { count });
}

/** Under the exclusive lock: carries out the manager's choice. What was kept before needs no new one. */
export async function applyChoice(
  query: Query,
  manager: Member,
  save: BookingsChoice & { closure: ClosureInput; before?: ClosureExtent },
  now: number,
): Promise<BookingChanges> {
  const { ids, count, kept, digest } = await findInside(query, manager, save, now);
  const isCancelling = save.bookings === 'cancel';
  if (count === (isCancelling ? 0 : kept)) return NO_CHANGES;
  const haveChanged = save.shown !== undefined && save.shown !== digest;
  if (haveChanged || !save.bookings) throw choiceNeeded(count, haveChanged);
  return isCancelling
    ? cancelBookings(query, manager, { ids, reason: save.closure.reason }, now)
    : NO_CHANGES;
}
