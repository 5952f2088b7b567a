import { WEB_PATHS } from '@resource-booking/domain/web-paths';
import { Refusal } from '@resource-booking/domain/refusal';
import { millisecondsInHour } from 'date-fns/constants';
import type { Caller } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { rooms } from '#server/core/live/rooms';
import type { Services } from '#server/core/services';
import { digestOf, newToken } from '#server/core/tokens';
import { readMe } from './accounts.queries';
import { hashPassword } from './passwords';
import { announceProfile } from './profile.events';

const LINKS = {
  verify: {
    hours: 48,
    counted: 'verification emails to this address',
    subject: 'Verify your email for Resource Booking',
    invitation: 'Open this link within two days to verify your email address:',
  },
  reset: {
    hours: 1,
    counted: 'reset emails to this address',
    subject: 'Reset your Resource Booking password',
    invitation: 'Open this link within an hour to choose a new password:',
  },
};
type Purpose = keyof typeof LINKS;

/** Answers alike whether or not the email is registered. */
export async function mailLink(services: Services, purpose: Purpose, email: string): Promise<void> {
  const { hours, counted, subject, invitation } = LINKS[purpose];
  const refund = await services.attempts.spend({ what: counted, max: 5, minutes: 60 }, email);
  const token = newToken();
  const [recipient] = await services.database.query<{ userId: string }>(
    `INSERT INTO mailed_tokens (token_hash, user_id, purpose, expires_at)
     SELECT $1, id, $3, $4 FROM profiles WHERE email = $2 FOR KEY SHARE
     RETURNING user_id AS "userId"`,
    [digestOf(token), email, purpose, new Date(services.now() + hours * millisecondsInHour)],
  );
  if (!recipient) return;
  const link = `${services.publicUrl()}${WEB_PATHS[purpose]}?token=${token}`;
  const text = [invitation, link, 'If you did not ask for this, you can ignore it.'].join('\r\n\r\n');
  await services.mailer.send({ ...recipient, to: email, subject, text }, refund);
}

export async function resendVerification(services: Services, { userId }: Caller): Promise<void> {
  const { email, emailVerified } = await readMe(services.database.query, userId);
  if (!emailVerified) await mailLink(services, 'verify', email);
}

/** Uses up the token, and the user's other tokens of that purpose. Either kind proves the address. */
async function redeem(query: Query, purpose: Purpose, token: string, now: number): Promise<string> {
  const valid =
    'SELECT user_id FROM mailed_tokens WHERE token_hash = $1 AND purpose = $2 AND expires_at > $3';
  const values = [digestOf(token), purpose, new Date(now)];
  // The user's row is locked first, as everywhere; the delete then sees whether a rival got there before.
  await query(`UPDATE profiles SET email_verified = true WHERE id = (${valid})`, values);
  const [used] = await query<{ userId: string }>(
    `DELETE FROM mailed_tokens WHERE user_id = (${valid}) AND purpose = $2 RETURNING user_id AS "userId"`,
    values,
  );
  if (!used)
    throw new Refusal(422, 'bad_token', 'This link has expired or was already used. Ask for a new one.');
  return used.userId;
}

export async function verifyEmail(services: Services, token: string): Promise<void> {
  const userId = await services.database.transaction((query) =>
    redeem(query, 'verify', token, services.now()),
  );
  await announceProfile(services, userId);
}

export async function resetPassword(
  { database, live, now }: Services,
  token: string,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  const userId = await database.transaction(async (query) => {
    const id = await redeem(query, 'reset', token, now());
    await query('UPDATE profiles SET password_hash = $2 WHERE id = $1', [id, passwordHash]);
    await query('DELETE FROM sessions WHERE user_id = $1', [id]);
    return id;
  });
  await live.recheck(rooms.user(userId));
}
