import { z } from 'zod';
import { idParams, type Endpoint } from './endpoint';

export const removalEndpoints = {
  deleteCapability: {
    method: 'DELETE',
    path: '/capabilities/:id',
    access: 'manager',
    status: 204,
    summary: 'Delete a capability that no future booking uses',
    params: idParams,
  },
  deleteResource: {
    method: 'DELETE',
    path: '/resources/:id',
    access: 'manager',
    status: 204,
    summary: 'Delete a resource and cancel its future bookings',
    params: idParams,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    access: 'account',
    status: 204,
    summary: 'Delete the account; the last manager must delete the organisation with it',
    query: z.object({
      deleteOrganisation: z.enum(['true', 'false'], { error: 'Say true or false.' }).optional(),
    }),
  },
} as const satisfies Record<string, Endpoint>;
