import { z } from 'zod';
import { accountEndpoints } from './accounts.contract';
import { availabilityEndpoints } from './availability.contract';
import { bookingEndpoints } from './bookings.contract';
import { catalogueEndpoints } from './catalogue.contract';
import { closureEndpoints } from './closures.contract';
import type { Endpoint } from './endpoint';
import { memberEndpoints } from './members.contract';
import { notificationEndpoints } from './notifications.contract';
import { organisationEndpoints } from './organisations.contract';
import { removalEndpoints } from './removal.contract';
import { scheduleEndpoints } from './schedule.contract';
import { writeEndpoints } from './writes.contract';

/** The whole HTTP contract. */
export const endpoints = {
  health: {
    method: 'GET',
    path: '/health',
    access: 'public',
    status: 200,
    summary: 'Answer 200 once the database answers',
    reply: z.object({ status: z.literal('ok') }),
  },
  ...writeEndpoints,
  ...accountEndpoints,
  ...organisationEndpoints,
  ...catalogueEndpoints,
  ...availabilityEndpoints,
  ...scheduleEndpoints,
  ...notificationEndpoints,
  ...bookingEndpoints,
  ...closureEndpoints,
  ...memberEndpoints,
  ...removalEndpoints,
} as const satisfies Record<string, Endpoint>;
