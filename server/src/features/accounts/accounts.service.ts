import type { Me, SignedIn } from '@resource-booking/domain/accounts.contract';
import { Refusal } from '@resource-booking/domain/refusal';
import { limitGuesses, TooManyAttempts } from '#server/core/attempts';
import type { Caller } from '#server/core/caller';
import { rooms } from '#server/core/live/rooms';
import { withLocks } from '#server/core/locks';
import type { Services } from '#server/core/services';
import { findAccount, insertAccount, openSession, readMe, type Account } from './accounts.queries';
import { mailLink } from './mailed-links.service';
import { hashPassword, passwordMatches } from './passwords';
import { announceProfile } from './profile.events';

interface Credentials {
  email: string;
  password: string;
}

const wrongCredentials = (): Refusal =>
  new Refusal(401, 'wrong_credentials', 'The email or password is wrong.');

async function admit({ database, now }: Services, account: Account): Promise<SignedIn> {
  const token = await openSession(database.query, account, now());
  if (!token) throw wrongCredentials();
  return { token, me: await readMe(database.query, account.id) };
}

export async function register(
  services: Services,
  { email, password }: Credentials,
  address: string,
): Promise<SignedIn> {
  await services.attempts.spend({ what: 'registrations from this network', max: 1000, minutes: 15 }, address);
  const passwordHash = await hashPassword(password);
  const account = await insertAccount(services.database.query, { email, passwordHash }, services.now());
  if (!account) {
    const message = 'This email already has an account. Sign in instead.';
    throw new Refusal(422, 'email_taken', message, { fields: { email: message } });
  }
  await mailLink(services, 'verify', email).catch((error: unknown) => {
    // Verification blocks nothing, and Resend works again within the hour.
    if (!(error instanceof TooManyAttempts)) throw error;
  });
  return admit(services, account);
}

export async function signIn(
  services: Services,
  { email, password }: Credentials,
  address: string,
): Promise<SignedIn> {
  const found = await findAccount(services.database.query, email);
  // Guesses count against one password, so that a reset lets the owner straight back in.
  const guesser = { what: 'wrong passwords', account: `${email} ${found?.passwordHash}`, address };
  const account = await limitGuesses(services.attempts, guesser, async () =>
    (await passwordMatches(found?.passwordHash, password)) ? found : undefined,
  );
  if (!account) throw wrongCredentials();
  return admit(services, account);
}

export async function signOut({ database, live }: Services, { userId, sessionId }: Caller): Promise<void> {
  await withLocks(database, { userId }, (query) => query('DELETE FROM sessions WHERE id = $1', [sessionId]));
  await live.recheck(rooms.user(userId));
}

export async function rename(services: Services, { userId }: Caller, displayName: string): Promise<Me> {
  const { query } = services.database;
  await query('UPDATE profiles SET display_name = $2 WHERE id = $1', [userId, displayName]);
  await announceProfile(services, userId);
  return readMe(query, userId);
}
