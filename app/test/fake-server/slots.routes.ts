import { datesFrom } from '@resource-booking/domain/calendar';
import { endpoints } from '@resource-booking/domain/contract/endpoints';
import {
  countFreeSlots,
  describeResourceDay,
  listFreeSlots,
} from '@resource-booking/domain/schedule/free-times';
import { STRIP_DAYS } from '@resource-booking/domain/limits';
import { checkSlot } from '@resource-booking/domain/booking/placement';
import { capabilityIn } from '@resource-booking/domain/schedule/plan';
import { ANY_RESOURCE } from '@resource-booking/domain/contract/schedule.contract';
import { lastBookableDate } from '@resource-booking/domain/schedule/slots';
import { localDateAt } from '@resource-booking/domain/zoned-day';
import { wholeList } from './records';
import { route } from './router';
import { scheduleFor } from './schedule';

export const slotRoutes = [
  route(endpoints.listSlots, ({ caller, query, now }) => {
    const schedule = scheduleFor(caller, query.resource, query.moving);
    const capability = capabilityIn(schedule, query.capability);
    return listFreeSlots(schedule, { ...query, capability, counted: query.resource === ANY_RESOURCE }, now);
  }),
  route(endpoints.countSlotsByDay, ({ caller, query, now }) => {
    const schedule = scheduleFor(caller, query.resource, query.moving);
    const capability = capabilityIn(schedule, query.capability);
    const dates = datesFrom(query.from ?? localDateAt(schedule.timeZone, now), STRIP_DAYS);
    return {
      ...wholeList(dates.map((date) => countFreeSlots(schedule, capability, date, now))),
      lastDate: lastBookableDate(schedule.timeZone, now),
    };
  }),
  route(endpoints.checkSlot, ({ caller, query, now }) =>
    checkSlot(
      scheduleFor(caller, query.resource, query.moving),
      { ...query, capabilityId: query.capability },
      now,
    ),
  ),
  route(endpoints.readDaySchedule, ({ caller, query, now }) => {
    const schedule = scheduleFor(caller);
    return wholeList(
      schedule.resources.map((resource) => describeResourceDay(schedule, resource, query.date, now)),
    );
  }),
];
