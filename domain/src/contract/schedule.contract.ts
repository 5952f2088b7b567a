import { z } from 'zod';
import { ruleInputSchema } from './availability.contract';
import { pageOf, pageQuery, type Endpoint } from './endpoint';
import { dateField, idField } from './fields';

export const slotSchema = z.object({
  startsAt: z.string(),
  endsAt: z.string(),
  localDate: z.string(),
  localStart: z.string(),
  localEnd: z.string(),
});
export type Slot = z.output<typeof slotSchema>;

export const namedSchema = z.object({ id: z.string(), name: z.string() });
export type Named = z.output<typeof namedSchema>;

/** In place of a resource's id: whichever resource is free. */
export const ANY_RESOURCE = 'any';
export const resourceChoiceField = z.union(
  [idField, z.string().toLowerCase().pipe(z.literal(ANY_RESOURCE))],
  {
    error: 'This is neither an id nor "any".',
  },
);

const dayStateSchema = z.enum(['free', 'full', 'closed', 'over', 'none']).meta({
  description:
    'Some time is free; all are booked; closures take them; they have passed; or no rule gives any',
});
export type DayState = z.output<typeof dayStateSchema>;

const dayCountSchema = z.object({ date: z.string(), free: z.number(), state: dayStateSchema });
export type DayCount = z.output<typeof dayCountSchema>;

const closedTimeSchema = slotSchema.extend({ closureId: z.string(), reason: z.string() });
/** The part of one day that a closure takes. */
export type ClosedTime = z.output<typeof closedTimeSchema>;

const freeSlotSchema = slotSchema.extend({
  free: z
    .number()
    .optional()
    .meta({ description: 'For resource=any: how many resources have this time free' }),
});
export type FreeSlot = z.output<typeof freeSlotSchema>;

const daySlotsSchema = pageOf(freeSlotSchema).extend({
  state: dayStateSchema,
  closed: z.array(closedTimeSchema).meta({ description: 'The closures that took times off this list' }),
});
export type DaySlots = z.output<typeof daySlotsSchema>;

const resourceDaySchema = z.object({
  resource: namedSchema,
  open: z.array(slotSchema).meta({ description: "Its rules' hours, joined" }),
  free: z.array(slotSchema).meta({ description: 'The stretches that its free slots cover' }),
  closed: z.array(closedTimeSchema),
});
export type ResourceDay = z.output<typeof resourceDaySchema>;

const previewSchema = pageOf(slotSchema.extend({ capabilityId: z.string() })).extend({
  closed: z.array(closedTimeSchema).meta({ description: "The resource's closures in these days" }),
  reason: z.string().optional().meta({ description: 'Why the list is empty' }),
});
export type RulePreview = z.output<typeof previewSchema>;

export const offerQuery = z.object({
  resource: resourceChoiceField,
  capability: idField,
  moving: idField.optional(),
});

export const scheduleEndpoints = {
  listSlots: {
    method: 'GET',
    path: '/slots',
    access: 'member',
    status: 200,
    summary: "List one day's free slots",
    query: offerQuery.extend({ date: dateField }),
    reply: daySlotsSchema,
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
  readDaySchedule: {
    method: 'GET',
    path: '/schedule',
    access: 'manager',
    status: 200,
    summary: "List each resource's hours, free time and closures on one day, by name",
    query: pageQuery.extend({ date: dateField }),
    reply: pageOf(resourceDaySchema),
  },
  previewRule: {
    method: 'POST',
    path: '/rules/preview',
    access: 'manager',
    status: 200,
    summary: "List the slots that an unsaved rule gives in the next 7 days; one capability's fit one page",
    query: pageQuery.pick({ cursor: true }),
    body: ruleInputSchema,
    reply: previewSchema,
  },
} as const satisfies Record<string, Endpoint>;
