import {
  decideCancel,
  decideMove,
  moveTarget,
  type MoveRequest,
} from '@resource-booking/domain/booking/booking-decisions';
import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import { ZonedDay } from '@resource-booking/domain/zoned-day';
import type { Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { memberLocks, withLocks } from '#server/core/locks';
import type { Services } from '#server/core/services';
import { scheduleReader } from '#server/features/schedule/schedule.service';
import { announceChanges, cancelBookings, NO_CHANGES, recordChanges, type Outcome } from './booking-changes';
import { updatePlacement } from './booking-writes.queries';
import { readBooking } from './bookings.queries';

/** `work` gets the booking as it is under its locks, and gives nothing if there is nothing to do. */
async function change(
  services: Services,
  actor: Member,
  rows: { bookingId: string; resourceId?: string },
  work: (query: Query, before: Booking) => Promise<Outcome | undefined>,
): Promise<Booking> {
  const locks = { ...memberLocks(actor, 'shared'), ...rows, repeatable: true };
  const { booking, changes } = await withLocks(services.database, locks, async (query) => {
    const before = await readBooking(query, actor, rows.bookingId);
    return (await work(query, before)) ?? { booking: before, changes: NO_CHANGES };
  });
  announceChanges(services, actor.orgId, changes);
  return booking;
}

export const move = (services: Services, actor: Member, id: string, asked: MoveRequest): Promise<Booking> =>
  change(services, actor, { bookingId: id, resourceId: asked.resourceId }, async (query, before) => {
    const now = services.now();
    const target = moveTarget(before, asked, now);
    if (!target) return undefined;
    const during = ZonedDay.at(actor.timeZone, Date.parse(target.startsAt));
    const question = { ...target, orgId: actor.orgId, consumerId: before.consumer?.id, movingId: id, during };
    const booking = decideMove(await scheduleReader(query)(question, now), before, target, now);
    const [, changes] = await Promise.all([
      updatePlacement(query, booking, now),
      recordChanges(query, actor, { kind: 'rescheduled', bookings: [booking], before }, now),
    ]);
    return { booking, changes };
  });

export const cancel = (
  services: Services,
  actor: Member,
  id: string,
  reason?: string | null,
): Promise<Booking> =>
  change(services, actor, { bookingId: id }, async (query, before) => {
    const now = services.now();
    const cancellation = decideCancel(before, actor.role, reason, now);
    if (!cancellation) return undefined;
    const changes = await cancelBookings(query, actor, { ids: [id], ...cancellation }, now);
    return { booking: changes.touched[0] ?? before, changes };
  });
