import { z } from 'zod';
import { roleSchema } from './accounts.contract';
import { idParams, pageOf, pageQuery, type Endpoint } from './endpoint';
import { flagField, textField } from './fields';

const memberSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  email: z.string().nullable().meta({ description: 'Null for someone who has left' }),
  emailVerified: z.boolean(),
  role: roleSchema.meta({ description: 'For someone who is gone, the last role that they had here' }),
  status: z.enum(['member', 'left', 'removed']),
  isCreator: z.boolean().meta({ description: 'The manager who created the organisation cannot be removed' }),
  futureBookings: z.number(),
});
export type MemberProfile = z.output<typeof memberSchema>;

const memberListQuery = pageQuery.extend({
  q: textField('The search', 200).default(''),
  role: roleSchema.optional(),
  removed: flagField,
});
export type MemberListQuery = z.output<typeof memberListQuery>;

export const memberEndpoints = {
  listMembers: {
    method: 'GET',
    path: '/orgs/members',
    access: 'manager',
    status: 200,
    summary: 'Search the members, or those who were removed, by name or email',
    query: memberListQuery,
    reply: pageOf(memberSchema),
  },
  readMember: {
    method: 'GET',
    path: '/orgs/members/:id',
    access: 'manager',
    status: 200,
    summary: 'Read a present or former member',
    params: idParams,
    reply: memberSchema,
  },
  removeMember: {
    method: 'DELETE',
    path: '/orgs/members/:id',
    access: 'manager',
    status: 204,
    summary: 'Remove a member, cancel their future bookings, and keep them from joining again',
    params: idParams,
  },
  allowMember: {
    method: 'POST',
    path: '/orgs/members/:id/allow',
    access: 'manager',
    status: 204,
    summary: 'Let someone who was removed join again',
    params: idParams,
  },
  leaveOrganisation: {
    method: 'POST',
    path: '/orgs/leave',
    access: 'member',
    status: 204,
    summary: "Leave the organisation, which cancels the caller's future bookings",
  },
} as const satisfies Record<string, Endpoint>;
