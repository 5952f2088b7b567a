import type { Slot } from '@resource-booking/domain/availability.contract';
import type { DayCount } from '@resource-booking/domain/bookings.contract';
import { datesFrom, shiftDate } from '@resource-booking/domain/calendar';
import type { Page } from '@resource-booking/domain/endpoint';
import { STRIP_DAYS } from '@resource-booking/domain/limits';
import { freeSlots, freeSpans, lastBookableDate } from '@resource-booking/domain/slots';
import { localDateAt, ZonedDay } from '@resource-booking/domain/zoned-day';
import { batched } from '#server/core/batched';
import type { Member } from '#server/core/caller';
import type { Services } from '#server/core/services';
import { readBooking } from './bookings.queries';
import { readOffers, requireOffer, type CurrentOffer, type OfferQuestion } from './offer.queries';

interface SlotQuery {
  resource: string;
  capability: string;
  moving?: string;
}

export interface SlotReader {
  list(member: Member, asked: SlotQuery & { date: string }): Promise<Page<Slot>>;
  countByDay(
    member: Member,
    asked: SlotQuery & { from?: string },
  ): Promise<Page<DayCount> & { lastDate: string }>;
}

export function slotReader({ database, now }: Services): SlotReader {
  const readOffer = batched((questions: readonly OfferQuestion[]) => readOffers(database.query, questions));

  async function offerFor(member: Member, asked: SlotQuery, from: string, to: string): Promise<CurrentOffer> {
    const { resource: resourceId, capability: capabilityId, moving: movingId } = asked;
    if (movingId) await readBooking(database.query, member, movingId);
    const during = {
      start: ZonedDay.of(member.timeZone, from).start,
      end: ZonedDay.of(member.timeZone, to).end,
    };
    return requireOffer(await readOffer({ member, resourceId, capabilityId, movingId, during }));
  }

  return {
    async list(member, asked) {
      const offer = await offerFor(member, asked, asked.date, asked.date);
      return { items: freeSlots(offer, asked.date, now(), offer.booked), next: null };
    },

    async countByDay(member, asked) {
      const at = now();
      const from = asked.from ?? localDateAt(member.timeZone, at);
      const offer = await offerFor(member, asked, from, shiftDate(from, STRIP_DAYS - 1));
      return {
        items: datesFrom(from, STRIP_DAYS).map((date) => ({
          date,
          free: freeSpans(offer, date, at, offer.booked).length,
        })),
        next: null,
        lastDate: lastBookableDate(member.timeZone, at),
      };
    },
  };
}
