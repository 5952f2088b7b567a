import type { Slot } from '@resource-booking/domain/availability.contract';
import type { DayCount } from '@resource-booking/domain/bookings.contract';
import { datesFrom, shiftDate } from '@resource-booking/domain/calendar';
import type { Page } from '@resource-booking/domain/endpoint';
import { STRIP_DAYS } from '@resource-booking/domain/limits';
import { freeSlots, freeSpans, lastBookableDate } from '@resource-booking/domain/slots';
import { localDateAt, ZonedDay } from '@resource-booking/domain/zoned-day';
import type { Member } from '../../core/caller';
import type { Query } from '../../core/database';
import type { Services } from '../../core/services';
import { readBooking } from './bookings.queries';
import { readOffer, type CurrentOffer } from './offer.queries';

interface SlotQuery {
  resource: string;
  capability: string;
  moving?: string;
}

async function offerFor(
  query: Query,
  member: Member,
  asked: SlotQuery,
  from: string,
  to: string,
): Promise<CurrentOffer> {
  if (asked.moving) await readBooking(query, member, asked.moving);
  return readOffer(
    query,
    member,
    { resourceId: asked.resource, capabilityId: asked.capability, movingId: asked.moving },
    { start: ZonedDay.of(member.timeZone, from).start, end: ZonedDay.of(member.timeZone, to).end },
  );
}

export async function listSlots(
  { database, now }: Services,
  member: Member,
  asked: SlotQuery & { date: string },
): Promise<Page<Slot>> {
  const offer = await offerFor(database.query, member, asked, asked.date, asked.date);
  return { items: freeSlots(offer, asked.date, now(), offer.booked), next: null };
}

export async function countSlotsByDay(
  { database, now }: Services,
  member: Member,
  asked: SlotQuery & { from?: string },
): Promise<Page<DayCount> & { lastDate: string }> {
  const at = now();
  const from = asked.from ?? localDateAt(member.timeZone, at);
  const offer = await offerFor(database.query, member, asked, from, shiftDate(from, STRIP_DAYS - 1));
  return {
    items: datesFrom(from, STRIP_DAYS).map((date) => ({
      date,
      free: freeSpans(offer, date, at, offer.booked).length,
    })),
    next: null,
    lastDate: lastBookableDate(member.timeZone, at),
  };
}
