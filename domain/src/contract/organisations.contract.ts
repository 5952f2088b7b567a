import { z } from 'zod';
import { meSchema, roleSchema } from './accounts.contract';
import { idParams, pageOf, pageQuery, type Endpoint } from './endpoint';
import { idField, nameField, textField } from './fields';

const organisationSchema = z.object({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  isPublic: z.boolean(),
  code: z.string().optional().meta({ description: 'For managers only' }),
  hasBookings: z.boolean().optional().meta({ description: 'For managers: the time zone is then fixed' }),
  hasNamesake: z
    .boolean()
    .optional()
    .meta({ description: 'For managers: it is public, and so is another of the same name' }),
});
export type Organisation = z.output<typeof organisationSchema>;

const publicOrganisationSchema = organisationSchema.pick({ id: true, name: true });
export type PublicOrganisation = z.output<typeof publicOrganisationSchema>;

const managerSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  email: z.string(),
  emailVerified: z.boolean(),
  waiting: z.boolean(),
});
export type Manager = z.output<typeof managerSchema>;

/** This runtime's name for a zone, or null if it does not know the zone. */
export function knownZone(name: string): string | null {
  try {
    return /^[a-z]/i.test(name)
      ? new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone
      : null;
  } catch {
    return null;
  }
}

const timeZoneField = textField('The time zone', 64)
  .overwrite((typed) => {
    const name = typed.replace(/ /g, '_');
    const known = knownZone(name);
    // Only the case is corrected: runtimes also swap current names for old ones (Kolkata for Calcutta).
    return known?.toLowerCase() === name.toLowerCase() ? known : name;
  })
  .refine((name) => knownZone(name) !== null, 'Choose a time zone such as Europe/Berlin.');

export const codeField = textField('The code', 64)
  .overwrite((code) =>
    code
      .normalize('NFKC')
      .replace(/[\s\p{Pd}\p{Cf}\u2212\u30fc]/gu, '')
      .toUpperCase(),
  )
  .min(1, 'Enter the organisation code.');

const organisationName = nameField(2, 60);
const isPublicField = z.boolean({ error: 'Say true or false for whether it is public.' });

export const organisationEndpoints = {
  createOrganisation: {
    method: 'POST',
    path: '/orgs',
    access: 'account',
    status: 201,
    summary: 'Create an organisation and become its first manager',
    body: z.object({
      name: organisationName,
      timeZone: timeZoneField,
      isPublic: isPublicField.default(false),
    }),
    reply: organisationSchema,
  },
  readOrganisation: {
    method: 'GET',
    path: '/orgs',
    access: 'member',
    status: 200,
    summary: "Read the caller's organisation",
    reply: organisationSchema,
  },
  editOrganisation: {
    method: 'PATCH',
    path: '/orgs',
    access: 'manager',
    status: 200,
    summary:
      'Rename the organisation, make it public or private, or correct its zone before the first booking',
    body: z.object({
      name: organisationName.optional(),
      isPublic: isPublicField.optional(),
      timeZone: timeZoneField.optional(),
    }),
    reply: organisationSchema,
  },
  regenerateCode: {
    method: 'POST',
    path: '/orgs/code',
    access: 'manager',
    status: 200,
    summary: 'Replace the code; members stay',
    reply: organisationSchema,
  },
  listPublicOrganisations: {
    method: 'GET',
    path: '/orgs/public',
    access: 'account',
    status: 200,
    summary: 'Search the public organisations by name',
    query: pageQuery.extend({ q: textField('The search', 200).default('') }),
    reply: pageOf(publicOrganisationSchema),
  },
  joinOrganisation: {
    method: 'POST',
    path: '/orgs/join',
    access: 'account',
    status: 200,
    summary: 'Join by code, or a public organisation by id; a manager then waits for confirmation',
    body: z
      .object({ code: codeField.optional(), orgId: idField.optional(), role: roleSchema.default('consumer') })
      .refine(({ code, orgId }) => (code === undefined) !== (orgId === undefined), {
        path: ['code'],
        error: 'Give either a code or a public organisation.',
      })
      .refine(({ orgId, role }) => orgId === undefined || role === 'consumer', {
        path: ['role'],
        error: "A manager joins with the organisation's code.",
      }),
    reply: meSchema,
  },
  withdrawJoin: {
    method: 'DELETE',
    path: '/orgs/join',
    access: 'account',
    status: 204,
    summary: 'Stop waiting to become a manager',
  },
  listManagers: {
    method: 'GET',
    path: '/orgs/managers',
    access: 'manager',
    status: 200,
    summary: 'List the managers and those waiting to become one',
    query: pageQuery,
    reply: pageOf(managerSchema),
  },
  confirmManager: {
    method: 'POST',
    path: '/orgs/managers/:id/confirm',
    access: 'manager',
    status: 204,
    summary: 'Make a waiting user a manager',
    params: idParams,
  },
  declineManager: {
    method: 'POST',
    path: '/orgs/managers/:id/decline',
    access: 'manager',
    status: 204,
    summary: 'Send a waiting user back to Role choice',
    params: idParams,
  },
} as const satisfies Record<string, Endpoint>;
