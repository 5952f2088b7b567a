import { z } from 'zod';
import { idParams, pageOf, pageQuery, type Endpoint } from './endpoint';
import { dateField, endTimeField, idField, timeField, versionField } from './fields';
import { LIMITS } from '../limits';
import { checkWindow, weekdaysField } from './wall-window';
import { writeHeaders } from './writes.contract';

const kindField = z.enum(['recurring', 'one_off'], { error: 'Choose recurring or one-off.' });

const ruleSchema = z.object({
  id: z.string(),
  resourceId: z.string(),
  kind: kindField,
  capabilityIds: z.array(z.string()),
  weekdays: z.array(z.number()),
  dayStart: z.string(),
  dayEnd: z.string(),
  validFrom: z.string().nullable(),
  validTo: z.string().nullable(),
  version: z.number(),
});
export type Rule = z.output<typeof ruleSchema>;

const NO_CAPABILITY = 'Choose at least one capability.';

const ruleFields = z.object({
  resourceId: idField,
  kind: kindField,
  capabilityIds: z
    .array(idField, { error: NO_CAPABILITY })
    .overwrite((ids) => [...new Set(ids)])
    .min(1, NO_CAPABILITY)
    .max(LIMITS.capabilitiesPerRule, `A rule can link at most ${LIMITS.capabilitiesPerRule} capabilities.`),
  weekdays: weekdaysField,
  dayStart: timeField,
  dayEnd: endTimeField,
  validFrom: dateField.nullable(),
  validTo: dateField.nullable(),
});

export const ruleInputSchema = ruleFields
  .extend({
    kind: kindField.default('recurring'),
    validFrom: ruleFields.shape.validFrom.default(null),
    validTo: ruleFields.shape.validTo.default(null),
  })
  .superRefine((rule, context) => {
    if (context.issues.length > 0) return;
    checkWindow(rule, context);
    if (rule.kind !== 'one_off') return;
    if (!rule.validFrom)
      context.addIssue({ code: 'custom', path: ['validFrom'], message: 'A one-off needs a first date.' });
    if (!rule.validTo)
      context.addIssue({ code: 'custom', path: ['validTo'], message: 'A one-off needs a last date.' });
  });
export type RuleInput = z.output<typeof ruleInputSchema>;

const ruleEdit = ruleFields.extend({ version: versionField }).partial();
export type RuleEdit = z.output<typeof ruleEdit>;

const NO_TARGET = 'Choose at least one resource.';
/** Their ids fit one request. */
export const MOST_COPY_TARGETS = 1000;

const copyInput = z.object({
  fromResourceId: idField,
  toResourceIds: z
    .array(idField, { error: NO_TARGET })
    .overwrite((ids) => [...new Set(ids)])
    .min(1, NO_TARGET)
    .max(MOST_COPY_TARGETS, `Copy to at most ${MOST_COPY_TARGETS} resources at a time.`),
});
export type CopyInput = z.output<typeof copyInput>;

const copyResult = z.object({ rulesAdded: z.number(), resourcesChanged: z.number() });
export type CopyResult = z.output<typeof copyResult>;

export const availabilityEndpoints = {
  listRules: {
    method: 'GET',
    path: '/rules',
    access: 'manager',
    status: 200,
    summary: 'List the availability rules, oldest first',
    query: pageQuery.extend({ resource: idField.optional() }),
    reply: pageOf(ruleSchema),
  },
  readRule: {
    method: 'GET',
    path: '/rules/:id',
    access: 'manager',
    status: 200,
    summary: 'Read a rule',
    params: idParams,
    reply: ruleSchema,
  },
  createRule: {
    method: 'POST',
    path: '/rules',
    access: 'manager',
    status: 201,
    summary: 'Add a rule',
    headers: writeHeaders,
    body: ruleInputSchema,
    reply: ruleSchema,
  },
  copyRules: {
    method: 'POST',
    path: '/rules/copy',
    access: 'manager',
    status: 200,
    summary:
      "Give other resources those of one resource's rules that they lack and that have not ended; all or nothing",
    body: copyInput,
    reply: copyResult,
  },
  editRule: {
    method: 'PATCH',
    path: '/rules/:id',
    access: 'manager',
    status: 200,
    summary: 'Change a rule; existing bookings stay',
    params: idParams,
    body: ruleEdit,
    reply: ruleSchema,
  },
  deleteRule: {
    method: 'DELETE',
    path: '/rules/:id',
    access: 'manager',
    status: 204,
    summary: 'Delete a rule; existing bookings stay',
    params: idParams,
  },
} as const satisfies Record<string, Endpoint>;
