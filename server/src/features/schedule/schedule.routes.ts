import { endpoints } from '@resource-booking/domain/contract/endpoints';
import type { Route } from '#server/core/http/router';
import type { Services } from '#server/core/services';
import { previewRule, readDaySchedule } from './manager-views.service';
import { slotReader } from './slots.service';

/** Only a reschedule's free times depend on who asks. */
const UNLESS_MOVING = { sameForAll: ({ query }: { query: { moving?: string } }): boolean => !query.moving };

export function scheduleRoutes(route: Route, services: Services): void {
  const slots = slotReader(services);

  route(endpoints.listSlots, ({ caller, query }) => slots.list(caller, query), UNLESS_MOVING);
  route(endpoints.countSlotsByDay, ({ caller, query }) => slots.countByDay(caller, query), UNLESS_MOVING);
  route(endpoints.checkSlot, ({ caller, query }) => slots.check(caller, query));
  route(endpoints.readDaySchedule, ({ caller, query }) => readDaySchedule(services, caller, query));
  route(
    endpoints.previewRule,
    ({ caller, body, query }) => previewRule(services, caller, body, query.cursor),
    {
      onlyReads: true,
    },
  );
}
