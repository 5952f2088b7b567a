import { z } from 'zod';
import { roleSchema } from './accounts.contract';
import { idParams, pageOf, pageQuery, type Endpoint } from './endpoint';
import { dateField, flagField, idField, instantField, textField, versionField } from './fields';
import { LIMITS } from '../limits';
import { refusalSchema } from '../refusal';
import { namedSchema, offerQuery, resourceChoiceField, slotSchema } from './schedule.contract';
import { writeHeaders } from './writes.contract';

export const DELETED_USER = 'Deleted user';

export const bookingSchema = slotSchema.extend({
  id: z.string(),
  status: z.enum(['active', 'cancelled']),
  note: z.string().nullable(),
  version: z.number(),
  resource: namedSchema,
  capability: namedSchema,
  consumer: z.object({ id: z.string(), displayName: z.string() }).nullable(),
  cancellation: z
    .object({
      by: roleSchema,
      name: z.string().nullable().meta({ description: 'Null once that account is deleted' }),
      reason: z.string().nullable(),
    })
    .nullable(),
});
export type Booking = z.output<typeof bookingSchema>;

const standingSchema = z.object({
  futureBookings: z.number().meta({ description: 'How many count against the cap' }),
  lastChoice: z.object({ resourceId: z.string(), capabilityId: z.string() }).nullable(),
});
export type Standing = z.output<typeof standingSchema>;

const slotCheckSchema = z.object({
  resources: z
    .array(namedSchema)
    .meta({ description: 'Those that have it free, in the order they are given' }),
  refusal: refusalSchema.nullable().meta({ description: 'Why none has' }),
});
export type SlotCheck = z.output<typeof slotCheckSchema>;

export const noteField = textField('The note', LIMITS.noteCharacters);
export const reasonField = textField('The reason', LIMITS.reasonCharacters);

const slotTimes = { startsAt: instantField, endsAt: instantField.optional() };

const listQuery = pageQuery
  .extend({
    date: dateField.optional(),
    from: dateField.optional(),
    to: dateField.optional(),
    when: z.enum(['upcoming', 'past'], { error: 'Ask for upcoming or past.' }).optional(),
    byTime: flagField.meta({
      description: 'A cancelled booking stays under upcoming until its time is over',
    }),
    resource: idField.optional(),
    capability: idField.optional(),
    consumer: idField.optional(),
    outsideHours: flagField.meta({ description: 'Only future active bookings that no rule covers any more' }),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The last date cannot be before the first.',
  });
export type BookingListQuery = z.output<typeof listQuery>;

export const bookingEndpoints = {
  checkSlot: {
    method: 'GET',
    path: '/slots/check',
    access: 'member',
    status: 200,
    summary: 'Say which resources have one time free, or why none has; it books nothing',
    query: offerQuery.extend(slotTimes),
    reply: slotCheckSchema,
  },
  readStanding: {
    method: 'GET',
    path: '/bookings/standing',
    access: 'member',
    status: 200,
    summary:
      "Count a consumer's future bookings, and give what they booked last; a manager names the consumer",
    query: z.object({ consumer: idField.optional() }),
    reply: standingSchema,
  },
  createBooking: {
    method: 'POST',
    path: '/bookings',
    access: 'member',
    status: 201,
    summary: 'Book a slot; a manager names the consumer. A repeated Idempotency-Key answers 200',
    headers: writeHeaders,
    body: z.object({
      resourceId: resourceChoiceField,
      capabilityId: idField,
      ...slotTimes,
      note: noteField.nullish(),
      consumerId: idField.optional(),
    }),
    reply: bookingSchema,
  },
  listBookings: {
    method: 'GET',
    path: '/bookings',
    access: 'member',
    status: 200,
    summary:
      "List bookings by date, from and to, or when: a manager's today, or a consumer's own upcoming ones",
    query: listQuery,
    reply: pageOf(bookingSchema),
  },
  readBooking: {
    method: 'GET',
    path: '/bookings/:id',
    access: 'member',
    status: 200,
    summary: 'Read a booking',
    params: idParams,
    reply: bookingSchema,
  },
  moveBooking: {
    method: 'PATCH',
    path: '/bookings/:id',
    access: 'member',
    status: 200,
    summary: 'Reschedule a booking; a refusal keeps the old slot',
    params: idParams,
    body: z.object({
      ...slotTimes,
      resourceId: resourceChoiceField.optional(),
      capabilityId: idField.optional(),
      version: versionField.optional(),
    }),
    reply: bookingSchema,
  },
  cancelBooking: {
    method: 'DELETE',
    path: '/bookings/:id',
    access: 'member',
    status: 200,
    summary: 'Cancel a booking; a manager may give a reason',
    params: idParams,
    body: z.object({ reason: reasonField.nullish() }).optional(),
    reply: bookingSchema,
  },
} as const satisfies Record<string, Endpoint>;
