import { z } from 'zod';
import { bookingSchema, reasonField } from './bookings.contract';
import { idParams, pageOf, pageQuery, type Endpoint } from './endpoint';
import { dateField, endTimeField, flagField, idField, timeField, versionField } from './fields';
import { LIMITS } from '../limits';
import { checkWindow, weekdaysField } from './wall-window';
import { writeHeaders } from './writes.contract';

const closureSchema = z.object({
  id: z.string(),
  resourceIds: z.array(z.string()).nullable().meta({ description: 'Null for all, later ones included' }),
  reason: z.string(),
  validFrom: z.string(),
  validTo: z.string().nullable(),
  weekdays: z.array(z.number()).nullable(),
  dayStart: z.string().nullable(),
  dayEnd: z.string().nullable(),
  version: z.number(),
  cancelled: z.number().meta({ description: 'How many bookings its last save cancelled' }),
});
export type Closure = z.output<typeof closureSchema>;

const NO_RESOURCE = 'Choose at least one resource, or all.';

const extentFields = z.object({
  resourceIds: z
    .array(idField, { error: NO_RESOURCE })
    .overwrite((ids) => [...new Set(ids)].sort())
    .min(1, NO_RESOURCE)
    .max(LIMITS.resourcesPerClosure, `A closure can name at most ${LIMITS.resourcesPerClosure} resources.`)
    .nullable(),
  validFrom: dateField,
  validTo: dateField.nullish(),
  weekdays: weekdaysField.nullish(),
  dayStart: timeField.nullish(),
  dayEnd: endTimeField.nullish(),
});

const closureFields = extentFields.extend({
  reason: reasonField.refine((reason) => /[^\s\p{C}]/u.test(reason), 'Enter a reason. Members will read it.'),
});

const checkExtent: typeof checkWindow = (window, context) => {
  if (context.issues.length === 0) checkWindow(window, context);
};

export const closureExtentSchema = extentFields.superRefine(checkExtent);
/** Which resources a closure takes, and when. */
export type ClosureExtent = z.output<typeof closureExtentSchema>;

export const closureInputSchema = closureFields.superRefine(checkExtent);
export type ClosureInput = z.output<typeof closureInputSchema>;

const choiceFields = z.object({
  bookings: z
    .enum(['cancel', 'keep'], { error: 'Choose whether to cancel or keep the bookings.' })
    .optional()
    .meta({ description: 'Needed when it covers future bookings that it did not cover before' }),
  shown: z
    .string()
    .max(100)
    .optional()
    .meta({ description: "The preview's digest. The save is refused if the bookings inside have changed" }),
});
export type BookingsChoice = z.output<typeof choiceFields>;

const closurePreviewSchema = pageOf(bookingSchema).extend({
  count: z.number(),
  kept: z.number().meta({ description: 'How many of them the edited closure covers already' }),
  digest: z.string(),
});
export type ClosurePreview = z.output<typeof closurePreviewSchema>;

const listQuery = pageQuery.extend({
  resource: idField.optional(),
  ended: flagField.meta({ description: 'Only those that have ended, latest first, or only the others' }),
});
export type ClosureListQuery = z.output<typeof listQuery>;

export const closureEndpoints = {
  listClosures: {
    method: 'GET',
    path: '/closures',
    access: 'manager',
    status: 200,
    summary: 'List the closures by first date',
    query: listQuery,
    reply: pageOf(closureSchema),
  },
  readClosure: {
    method: 'GET',
    path: '/closures/:id',
    access: 'manager',
    status: 200,
    summary: 'Read a closure',
    params: idParams,
    reply: closureSchema,
  },
  previewClosure: {
    method: 'POST',
    path: '/closures/preview',
    access: 'manager',
    status: 200,
    summary: 'List the future bookings inside an unsaved closure; it changes nothing',
    query: pageQuery.extend({ editing: idField.optional() }),
    body: closureExtentSchema,
    reply: closurePreviewSchema,
  },
  createClosure: {
    method: 'POST',
    path: '/closures',
    access: 'manager',
    status: 201,
    summary: 'Add a closure, and cancel or keep the future bookings inside it',
    headers: writeHeaders,
    body: closureFields.extend(choiceFields.shape).superRefine(checkExtent),
    reply: closureSchema,
  },
  editClosure: {
    method: 'PATCH',
    path: '/closures/:id',
    access: 'manager',
    status: 200,
    summary: 'Change a closure, and cancel or keep the future bookings inside it',
    params: idParams,
    body: closureFields.partial().extend({ ...choiceFields.shape, version: versionField.optional() }),
    reply: closureSchema,
  },
  deleteClosure: {
    method: 'DELETE',
    path: '/closures/:id',
    access: 'manager',
    status: 204,
    summary: 'Delete a closure; the bookings that it cancelled stay cancelled',
    params: idParams,
  },
} as const satisfies Record<string, Endpoint>;
