import type { MailedLink } from '@resource-booking/domain/contract/accounts.contract';
import { Refusal } from '@resource-booking/domain/refusal';
import type { Quota } from '#server/core/attempts';
import type { Caller } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { rooms } from '#server/core/live/rooms';
import { accountLocks, withLocks } from '#server/core/locks';
import { queueLetters, unqueueLinks, type LinkPurpose } from '#server/core/mail/mail-queue';
import { found } from '#server/core/rows';
import type { Services } from '#server/core/services';
import { createOnce } from '#server/core/write-keys';
import { findAccounts, markVerified, readMe, updatePassword, type Account } from './accounts.queries';
import { spellingsOf } from './email-spellings';
import { findLink, markLinksUsed, type Link, type StoredLink } from './mailed-links.queries';
import { hashPassword } from './passwords';
import { announceProfile } from './profile.events';
import { deleteSessionsOf, rememberOrigin, type Origin } from './sessions.queries';

const LINKS = {
  verify: {
    hours: 48,
    counted: 'verification emails to this address',
    subject: 'Verify your email for Resource Booking',
    cause: 'was registered with Resource Booking',
    invitation: 'Open this link within two days to verify your email address:',
  },
  reset: {
    hours: 1,
    counted: 'reset emails to this address',
    subject: 'Reset your Resource Booking password',
    cause: 'asked for a new password for Resource Booking',
    invitation: 'Open this link within an hour to choose a new password:',
  },
};

export const linkQuota = (purpose: LinkPurpose, email: string): Quota => ({
  what: LINKS[purpose].counted,
  max: 5,
  minutes: 60,
  who: [spellingsOf(email)[0]],
});

export function queueLink(
  query: Query,
  purpose: LinkPurpose,
  { id, email }: Pick<Account, 'id' | 'email'>,
): Promise<{ id: string }> {
  const { hours, subject, cause, invitation } = LINKS[purpose];
  const text = `${email} ${cause}. If that was not you, ignore this email.\n\n${invitation}`;
  return queueLetters(query, [{ userId: id, subject, text, link: { purpose, hours } }]).then(found('email'));
}

export async function resendVerification(
  { database, attempts, mailer }: Services,
  caller: Caller,
): Promise<void> {
  const me = await readMe(database.query, caller.userId);
  if (me.emailVerified) return;
  await attempts.spend(linkQuota('verify', me.email));
  await withLocks(database, accountLocks(caller), (query) => queueLink(query, 'verify', me));
  await mailer.hurry();
}

/** Answers alike whether or not the email is registered. */
export async function forgotPassword(
  { database, attempts, mailer }: Services,
  { email, key }: { email: string; key?: string },
): Promise<void> {
  await attempts.spend(linkQuota('reset', email));
  for (const account of await findAccounts(database.query, spellingsOf(email))) {
    const locks = { userId: account.id, orgId: account.orgId, writeKey: key && `forgot ${key}` };
    await withLocks(database, locks, (query) =>
      createOnce(query, locks, {
        asked: 'reset',
        create: () => queueLink(query, 'reset', account),
        read: async (id) => ({ id }),
      }),
    );
  }
  await mailer.hurry();
}

const deadLink = (): Refusal =>
  new Refusal(422, 'bad_token', 'This link has expired or was already used. Ask for a new one.');

export async function readLink({ database, now }: Services, link: Link): Promise<MailedLink> {
  const stored = await findLink(database.query, link, now());
  if (!stored) throw deadLink();
  return { email: stored.email, done: link.purpose === 'verify' ? stored.emailVerified : stored.used };
}

async function requireUnused(query: Query, link: Link, now: number): Promise<StoredLink> {
  const stored = await findLink(query, link, now);
  if (!stored || stored.used) throw deadLink();
  return stored;
}

/** Uses up the link, and the user's others of that purpose. Either kind proves the address. */
async function redeem(query: Query, link: Link, now: number): Promise<void> {
  const { userId } = await requireUnused(query, link, now);
  await Promise.all([
    markVerified(query, userId),
    markLinksUsed(query, userId, link.purpose),
    unqueueLinks(query, userId, link.purpose),
  ]);
}

export async function verifyEmail(services: Services, token: string): Promise<void> {
  const { database, now } = services;
  const link = { purpose: 'verify', token } as const;
  const { userId, orgId } = await requireUnused(database.query, link, now());
  await withLocks(database, { userId, orgId }, (query) => redeem(query, link, now()));
  announceProfile(services, { userId, orgId });
}

export async function resetPassword(
  services: Services,
  { token, password }: { token: string; password: string },
  origin: Origin,
): Promise<void> {
  const { database, live, now } = services;
  const link = { purpose: 'reset', token } as const;
  const { userId, orgId } = await requireUnused(database.query, link, now());
  const passwordHash = await hashPassword(password);
  await withLocks(database, { userId, orgId }, async (query) => {
    await redeem(query, link, now());
    await Promise.all([
      updatePassword(query, userId, passwordHash),
      deleteSessionsOf(query, userId),
      rememberOrigin(query, userId, origin, now()),
    ]);
  });
  await live.recheck(rooms.user(userId));
  announceProfile(services, { userId, orgId });
}
