import { z } from 'zod';
import { emailField } from './email';
import type { Endpoint } from './endpoint';
import { nameField, newPasswordField, passwordField, textField } from './fields';

export const roleSchema = z.enum(['manager', 'consumer'], { error: 'Choose manager or consumer.' });
export type Role = z.output<typeof roleSchema>;

export const meSchema = z.object({
  id: z.string(),
  email: z.string(),
  emailVerified: z.boolean(),
  displayName: z.string(),
  role: roleSchema.nullable(),
  organisation: z.object({ id: z.string(), name: z.string(), timeZone: z.string() }).nullable(),
  waitingFor: z.object({ name: z.string() }).nullable(),
  notice: z.string().nullable(),
  actionEmails: z
    .boolean()
    .meta({ description: "Whether a manager's actions are emailed, once the address is verified" }),
  emailHintSeen: z
    .boolean()
    .meta({ description: 'Whether the user was told what an unverified address misses' }),
});
export type Me = z.output<typeof meSchema>;

const signedInSchema = z.object({ token: z.string(), me: meSchema });
export type SignedIn = z.output<typeof signedInSchema>;

const mailedTokenField = z
  .string({ error: 'This link is incomplete. Open it again from the email.' })
  .max(200);

const deviceField = textField('The device', 200).optional().meta({
  description:
    "A secret of this installation. Strangers' guesses cannot lock out a device that got in before",
});

const mailedLinkSchema = z.object({
  email: z.string(),
  done: z.boolean().meta({ description: 'The address is verified, or the password was reset' }),
});
export type MailedLink = z.output<typeof mailedLinkSchema>;

export const displayNameField = nameField(1, 80);

const switchField = z.boolean({ error: 'Say true or false.' });

const profileEditSchema = z
  .object({ displayName: displayNameField, actionEmails: switchField, emailHintSeen: switchField })
  .partial()
  .refine((edit) => Object.keys(edit).length > 0, { error: 'The name is missing.', path: ['displayName'] });
export type ProfileEdit = z.output<typeof profileEditSchema>;

export const accountEndpoints = {
  register: {
    method: 'POST',
    path: '/auth/register',
    access: 'public',
    status: 201,
    summary: 'Create an account and send its verification email',
    body: z.object({ email: emailField, password: newPasswordField, device: deviceField }),
    reply: signedInSchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    status: 200,
    summary: 'Sign in and get a bearer token',
    body: z.object({ email: emailField, password: passwordField, device: deviceField }),
    reply: signedInSchema,
  },
  readMailService: {
    method: 'GET',
    path: '/auth/mail',
    access: 'public',
    status: 200,
    summary: 'Say whether this server sends email',
    reply: z.object({ sends: z.boolean() }),
  },
  readMailedLink: {
    method: 'POST',
    path: '/auth/link',
    access: 'public',
    status: 200,
    summary: 'Say whose mailed link this is, without using it',
    body: z.object({
      purpose: z.enum(['verify', 'reset'], { error: 'Say verify or reset.' }),
      token: mailedTokenField,
    }),
    reply: mailedLinkSchema,
  },
  verifyEmail: {
    method: 'POST',
    path: '/auth/verify',
    access: 'public',
    status: 204,
    summary: 'Verify an email address with its mailed token',
    body: z.object({ token: mailedTokenField }),
  },
  forgotPassword: {
    method: 'POST',
    path: '/auth/forgot',
    access: 'public',
    status: 204,
    summary: 'Send a reset email, if the address is registered',
    body: z.object({
      email: emailField,
      key: textField('The key', 100)
        .optional()
        .meta({ description: 'A repeat with this key sends nothing more' }),
    }),
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset',
    access: 'public',
    status: 204,
    summary: 'Set a new password and sign out every device',
    body: z.object({ token: mailedTokenField, password: newPasswordField, device: deviceField }),
  },
  resendVerification: {
    method: 'POST',
    path: '/auth/resend',
    access: 'account',
    status: 204,
    summary: 'Send the verification email again',
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    access: 'account',
    status: 204,
    summary: 'Revoke this bearer token and its device',
  },
  readMe: {
    method: 'GET',
    path: '/me',
    access: 'account',
    status: 200,
    summary: "Read the caller's profile",
    reply: meSchema,
  },
  editMe: {
    method: 'PATCH',
    path: '/me',
    access: 'account',
    status: 200,
    summary: 'Change the display name or the email settings',
    body: profileEditSchema,
    reply: meSchema,
  },
} as const satisfies Record<string, Endpoint>;
