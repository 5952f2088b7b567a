import { datesFrom } from '@resource-booking/domain/calendar';
import { endpoints } from '@resource-booking/domain/endpoints';
import { STRIP_DAYS } from '@resource-booking/domain/limits';
import { freeSlots, freeSpans, lastBookableDate } from '@resource-booking/domain/slots';
import { localDateAt } from '@resource-booking/domain/zoned-day';
import { offerFor } from './offer';
import { wholeList } from './records';
import { route } from './router';

export const slotRoutes = [
  route(endpoints.listSlots, ({ caller, query, now }) => {
    const offer = offerFor(caller, query);
    return wholeList(freeSlots(offer, query.date, now, offer.booked));
  }),
  route(endpoints.countSlotsByDay, ({ caller, query, now }) => {
    const offer = offerFor(caller, query);
    const dates = datesFrom(query.from ?? localDateAt(offer.timeZone, now), STRIP_DAYS);
    return {
      ...wholeList(dates.map((date) => ({ date, free: freeSpans(offer, date, now, offer.booked).length }))),
      lastDate: lastBookableDate(offer.timeZone, now),
    };
  }),
];
