import { datesFrom, shiftDate } from '@resource-booking/domain/calendar';
import type { Page } from '@resource-booking/domain/contract/endpoint';
import { countFreeSlots, listFreeSlots } from '@resource-booking/domain/schedule/free-times';
import { STRIP_DAYS } from '@resource-booking/domain/limits';
import { checkSlot } from '@resource-booking/domain/booking/placement';
import type { SlotCheck } from '@resource-booking/domain/contract/bookings.contract';
import { capabilityIn, type Schedule } from '@resource-booking/domain/schedule/plan';
import { notFound } from '@resource-booking/domain/refusal';
import {
  ANY_RESOURCE,
  type DayCount,
  type DaySlots,
} from '@resource-booking/domain/contract/schedule.contract';
import { lastBookableDate } from '@resource-booking/domain/schedule/slots';
import { localDateAt, ZonedDay } from '@resource-booking/domain/zoned-day';
import type { Member } from '#server/core/caller';
import { oneAtATime } from '#server/core/lanes';
import type { Services } from '#server/core/services';
import { inTurn } from '#server/core/turns';
import { isVisibleBooking } from './booked.queries';
import { scheduleReader } from './schedule.service';

interface SlotQuery {
  resource: string;
  capability: string;
  moving?: string;
}

export interface SlotReader {
  list(member: Member, asked: SlotQuery & { date: string }): Promise<DaySlots>;
  countByDay(
    member: Member,
    asked: SlotQuery & { from?: string },
  ): Promise<Page<DayCount> & { lastDate: string }>;
  check(member: Member, asked: SlotQuery & { startsAt: string; endsAt?: string }): Promise<SlotCheck>;
}

export function slotReader({ database, now }: Services): SlotReader {
  const readSchedule = scheduleReader(database.query);

  async function scheduleFor(member: Member, asked: SlotQuery, from: string, to: string): Promise<Schedule> {
    const { orgId, timeZone } = member;
    const { resource: resourceId, capability: capabilityId, moving: movingId } = asked;
    const consumerId = member.role === 'consumer' ? member.userId : undefined;
    if (movingId && !(await isVisibleBooking(database.query, movingId, { orgId, consumerId })))
      throw notFound('booking');
    const during = { start: ZonedDay.of(timeZone, from).start, end: ZonedDay.of(timeZone, to).end };
    return readSchedule({ orgId, resourceId, capabilityId, consumerId, movingId, during }, now());
  }

  const countByDay: SlotReader['countByDay'] = async (member, asked) => {
    const at = now();
    const from = asked.from ?? localDateAt(member.timeZone, at);
    const schedule = await scheduleFor(member, asked, from, shiftDate(from, STRIP_DAYS - 1));
    const capability = capabilityIn(schedule, asked.capability);
    const items = await Promise.all(
      datesFrom(from, STRIP_DAYS).map((date) =>
        inTurn(member.orgId, () => countFreeSlots(schedule, capability, date, at)),
      ),
    );
    return { items, next: null, lastDate: lastBookableDate(member.timeZone, at) };
  };

  return {
    async list(member, asked) {
      const { date, resource } = asked;
      const schedule = await scheduleFor(member, asked, date, date);
      const capability = capabilityIn(schedule, asked.capability);
      return inTurn(member.orgId, () =>
        listFreeSlots(schedule, { capability, date, counted: resource === ANY_RESOURCE }, now()),
      );
    },

    countByDay: (member, asked) =>
      asked.resource === ANY_RESOURCE
        ? oneAtATime(member.orgId, () => countByDay(member, asked))
        : countByDay(member, asked),

    async check(member, asked) {
      const date = localDateAt(member.timeZone, Date.parse(asked.startsAt));
      const schedule = await scheduleFor(member, asked, date, date);
      return inTurn(member.orgId, () =>
        checkSlot(schedule, { ...asked, capabilityId: asked.capability }, now()),
      );
    },
  };
}
