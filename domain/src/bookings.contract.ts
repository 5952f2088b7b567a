import { z } from 'zod';
import { slotSchema } from './availability.contract';
import { idParams, pageOf, pageQuery, type Endpoint } from './endpoint';
import { dateField, idField, instantField, textField, wholeNumberField } from './fields';
import { LIMITS } from './limits';

export const DELETED_USER = 'Deleted user';

const namedSchema = z.object({ id: z.string(), name: z.string() });

const bookingSchema = slotSchema.extend({
  id: z.string(),
  status: z.enum(['active', 'cancelled']),
  note: z.string().nullable(),
  version: z.number(),
  resource: namedSchema,
  capability: namedSchema,
  consumer: z.object({ id: z.string(), displayName: z.string() }).nullable(),
});
export type Booking = z.output<typeof bookingSchema>;

const dayCountSchema = z.object({ date: z.string(), free: z.number() });
export type DayCount = z.output<typeof dayCountSchema>;

export const noteField = textField('The note', LIMITS.noteCharacters);

const offerQuery = z.object({ resource: idField, capability: idField, moving: idField.optional() });

export const bookingEndpoints = {
  listSlots: {
    method: 'GET',
    path: '/slots',
    access: 'member',
    status: 200,
    summary: "List one day's free slots",
    query: offerQuery.extend({ date: dateField }),
    reply: pageOf(slotSchema),
  },
  countSlotsByDay: {
    method: 'GET',
    path: '/slots/days',
    access: 'member',
    status: 200,
    summary: 'Count the free slots of 30 days',
    query: offerQuery.extend({ from: dateField.optional() }),
    reply: pageOf(dayCountSchema).extend({
      lastDate: z.string().meta({ description: 'The last bookable date' }),
    }),
  },
  createBooking: {
    method: 'POST',
    path: '/bookings',
    access: 'consumer',
    status: 201,
    summary: 'Book a slot; a repeated Idempotency-Key answers 200 with the same booking',
    headers: z.object({
      'idempotency-key': textField('The idempotency key', 200)
        .min(1, 'The idempotency key is empty.')
        .optional(),
    }),
    body: z.object({
      resourceId: idField,
      capabilityId: idField,
      startsAt: instantField,
      note: noteField.nullish(),
    }),
    reply: bookingSchema,
  },
  listBookings: {
    method: 'GET',
    path: '/bookings',
    access: 'member',
    status: 200,
    summary: "List a manager's day (date, resource) or a consumer's own bookings (when)",
    query: pageQuery.extend({
      date: dateField.optional(),
      resource: idField.optional(),
      when: z.enum(['upcoming', 'past'], { error: 'Ask for upcoming or past.' }).default('upcoming'),
    }),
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
      startsAt: instantField,
      resourceId: idField.optional(),
      capabilityId: idField.optional(),
      version: wholeNumberField(0, 2 ** 31 - 1, 'Give the version that you last read.').optional(),
    }),
    reply: bookingSchema,
  },
  cancelBooking: {
    method: 'DELETE',
    path: '/bookings/:id',
    access: 'member',
    status: 200,
    summary: 'Cancel a booking',
    params: idParams,
    reply: bookingSchema,
  },
} as const satisfies Record<string, Endpoint>;
