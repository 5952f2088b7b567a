import { z } from 'zod';
import { idParams, pageOf, pageQuery, type Endpoint } from './endpoint';
import { nameField, versionField, wholeNumberField } from './fields';
import { writeHeaders } from './writes.contract';

const capabilitySchema = z.object({
  id: z.string(),
  name: z.string(),
  durationMin: z.number(),
  startMinute: z.number().nullable(),
  version: z.number(),
});
export type Capability = z.output<typeof capabilitySchema>;

const resourceSchema = z.object({
  id: z.string(),
  name: z.string(),
  capabilityIds: z.array(z.string()),
  version: z.number(),
  futureBookings: z.number().optional().meta({ description: 'When a manager reads it by id' }),
});
export type Resource = z.output<typeof resourceSchema>;

const capabilityFields = z.object({
  name: nameField(1, 80),
  durationMin: wholeNumberField(5, 1440, 'Enter a duration from 5 to 1440 minutes.'),
  startMinute: wholeNumberField(0, 59, 'Enter a minute from 0 to 59, or leave it empty.')
    .nullable()
    .optional(),
});
export type CapabilityInput = z.output<typeof capabilityFields>;

const capabilityEdit = capabilityFields.extend({ version: versionField }).partial();
export type CapabilityEdit = z.output<typeof capabilityEdit>;

const resourceFields = z.object({ name: nameField(1, 80) });
export type ResourceInput = z.output<typeof resourceFields>;

const resourceEdit = resourceFields.extend({ version: versionField }).partial();
export type ResourceEdit = z.output<typeof resourceEdit>;

export const catalogueEndpoints = {
  listCapabilities: {
    method: 'GET',
    path: '/capabilities',
    access: 'member',
    status: 200,
    summary: 'List the capabilities by name',
    query: pageQuery,
    reply: pageOf(capabilitySchema),
  },
  readCapability: {
    method: 'GET',
    path: '/capabilities/:id',
    access: 'member',
    status: 200,
    summary: 'Read a capability',
    params: idParams,
    reply: capabilitySchema,
  },
  createCapability: {
    method: 'POST',
    path: '/capabilities',
    access: 'manager',
    status: 201,
    summary: 'Add a capability',
    headers: writeHeaders,
    body: capabilityFields,
    reply: capabilitySchema,
  },
  editCapability: {
    method: 'PATCH',
    path: '/capabilities/:id',
    access: 'manager',
    status: 200,
    summary: 'Change a capability; no booking moves',
    params: idParams,
    body: capabilityEdit,
    reply: capabilitySchema,
  },
  listResources: {
    method: 'GET',
    path: '/resources',
    access: 'member',
    status: 200,
    summary: 'List the resources by name',
    query: pageQuery,
    reply: pageOf(resourceSchema),
  },
  readResource: {
    method: 'GET',
    path: '/resources/:id',
    access: 'member',
    status: 200,
    summary: 'Read a resource',
    params: idParams,
    reply: resourceSchema,
  },
  createResource: {
    method: 'POST',
    path: '/resources',
    access: 'manager',
    status: 201,
    summary: 'Add a resource',
    headers: writeHeaders,
    body: resourceFields,
    reply: resourceSchema,
  },
  editResource: {
    method: 'PATCH',
    path: '/resources/:id',
    access: 'manager',
    status: 200,
    summary: 'Rename a resource',
    params: idParams,
    body: resourceEdit,
    reply: resourceSchema,
  },
} as const satisfies Record<string, Endpoint>;
