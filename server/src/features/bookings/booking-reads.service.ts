import { consumerFor } from '@resource-booking/domain/booking/booking-decisions';
import type {
  Booking,
  BookingListQuery,
  Standing,
} from '@resource-booking/domain/contract/bookings.contract';
import type { Page } from '@resource-booking/domain/contract/endpoint';
import { liesWithinHours } from '@resource-booking/domain/schedule/free-times';
import { LIMITS } from '@resource-booking/domain/limits';
import { buildPlan } from '@resource-booking/domain/schedule/plan';
import { notFound } from '@resource-booking/domain/refusal';
import { localDateAt, ZonedDay } from '@resource-booking/domain/zoned-day';
import { noOrganisation, type Member } from '#server/core/caller';
import type { Services } from '#server/core/services';
import { inTurn } from '#server/core/turns';
import { readPlanRecords } from '#server/features/schedule/plan.queries';
import { dayBefore } from '#server/features/schedule/schedule.service';
import { belongsTo, selectBookings, toBookingPage, type Selection } from './booking-lists.queries';
import { readBooker, readBooking, readLastChoice } from './bookings.queries';

function timeSelection({ role, timeZone }: Member, asked: BookingListQuery, now: number): Selection {
  const at = new Date(now);
  if (role === 'manager' && (asked.date || asked.from || asked.to || !asked.when)) {
    const today = localDateAt(timeZone, now);
    const from = asked.date ?? asked.from ?? today;
    const to = asked.date ?? asked.to ?? (asked.from ? undefined : today);
    return {
      startsFrom: new Date(ZonedDay.of(timeZone, from).start),
      startsBefore: to && new Date(ZonedDay.of(timeZone, to).end),
    };
  }
  if (asked.when === 'past') return asked.byTime === 'true' ? { endedBy: at } : { endedOrCancelledBy: at };
  return { endsAfter: at, status: asked.byTime === 'true' ? undefined : 'active' };
}

/** Reads on through the future bookings until a page is full of those that no rule covers. */
async function listOutsideHours(
  { database: { query }, now }: Services,
  member: Member,
  whose: Selection,
  { resource, cursor: firstCursor, limit }: BookingListQuery,
): Promise<Page<Booking>> {
  const { orgId } = member;
  const scope = {
    orgId,
    resourceIds: resource ? [resource] : null,
    capabilityIds: null,
    since: dayBefore(now()),
  };
  const records = await readPlanRecords(query, scope);
  if (!records) throw noOrganisation();
  const plan = await inTurn(orgId, () => buildPlan(records));
  const selection = { ...whose, futureAndActiveAt: new Date(now()) };

  const outside: Booking[] = [];
  let cursor = firstCursor;
  do {
    const page = await selectBookings(query, member, selection, { cursor, limit: LIMITS.largestPageSize });
    outside.push(
      ...(await inTurn(orgId, () => page.items.filter((booking) => !liesWithinHours(plan, booking)))),
    );
    cursor = page.next ?? undefined;
  } while (cursor && outside.length <= limit);
  return toBookingPage(outside, limit);
}

export async function listBookings(
  services: Services,
  member: Member,
  asked: BookingListQuery,
): Promise<Page<Booking>> {
  const { query } = services.database;
  const { resource, capability } = asked;
  const consumer = member.role === 'consumer' ? consumerFor(member, asked.consumer) : asked.consumer;
  for (const kind of ['resource', 'capability', 'consumer'] as const) {
    const id = asked[kind];
    if (id && !(await belongsTo(query, member.orgId, kind, id))) throw notFound(kind);
  }
  const whose = { consumer, resource, capability };
  if (asked.outsideHours === 'true') return listOutsideHours(services, member, whose, asked);
  return selectBookings(query, member, { ...whose, ...timeSelection(member, asked, services.now()) }, asked);
}

export const showBooking = ({ database }: Services, member: Member, id: string): Promise<Booking> =>
  readBooking(database.query, member, id);

export async function readStanding(
  { database, now }: Services,
  member: Member,
  named: string | undefined,
): Promise<Standing> {
  const consumerId = consumerFor(member, named);
  const { futureBookings } = await readBooker(database.query, member.orgId, consumerId, now());
  return { futureBookings, lastChoice: await readLastChoice(database.query, member.orgId, consumerId) };
}
