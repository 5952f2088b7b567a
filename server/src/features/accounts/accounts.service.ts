import type { SignedIn } from '@resource-booking/domain/contract/accounts.contract';
import { Refusal } from '@resource-booking/domain/refusal';
import { limitGuesses, TooManyAttempts } from '#server/core/attempts';
import type { Caller } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { rooms } from '#server/core/live/rooms';
import { accountLocks, withLocks } from '#server/core/locks';
import type { Services } from '#server/core/services';
import { newToken } from '#server/core/tokens';
import { findAccounts, insertAccount, readAccount, readMe, type Account } from './accounts.queries';
import { spellingsOf } from './email-spellings';
import { linkQuota, queueLink } from './mailed-links.service';
import { hashPassword, passwordMatches } from './passwords';
import { deleteSession, findFamiliar, insertSession, rememberOrigin, type Origin } from './sessions.queries';

interface Credentials {
  email: string;
  password: string;
}

const wrongCredentials = (): Refusal =>
  new Refusal(401, 'wrong_credentials', 'The email or password is wrong.');

function emailTaken(): Refusal {
  const message = 'This email already has an account. Sign in instead.';
  return new Refusal(422, 'email_taken', message, { fields: { email: message } });
}

async function admit(query: Query, userId: string, origin: Origin, now: number): Promise<SignedIn> {
  const token = newToken();
  const [, , me] = await Promise.all([
    insertSession(query, userId, token, now),
    rememberOrigin(query, userId, origin, now),
    readMe(query, userId),
  ]);
  return { token, me };
}

/** Verification blocks nothing, and Resend works again within the hour. */
const mayBeMailed = ({ attempts }: Services, email: string): Promise<boolean> =>
  attempts.spend(linkQuota('verify', email)).then(
    () => true,
    (error: unknown) => (error instanceof TooManyAttempts ? false : Promise.reject(error)),
  );

export async function register(services: Services, asked: Credentials, origin: Origin): Promise<SignedIn> {
  const { database, attempts, mailer, now } = services;
  await attempts.spend({
    what: 'registrations from this network',
    max: 1000,
    minutes: 15,
    who: [origin.address],
  });
  const spellings = spellingsOf(asked.email);
  const [email] = spellings;
  if ((await findAccounts(database.query, spellings)).length > 0) throw emailTaken();

  const [passwordHash, isMailed] = await Promise.all([
    hashPassword(asked.password),
    mayBeMailed(services, email),
  ]);
  const signedIn = await database.transaction(async (query) => {
    const account = await insertAccount(query, { email, passwordHash }, now());
    if (!account) throw emailTaken();
    const [admitted] = await Promise.all([
      admit(query, account.id, origin, now()),
      isMailed && queueLink(query, 'verify', account),
    ]);
    return admitted;
  });
  await mailer.hurry();
  return signedIn;
}

/** Two older accounts may hold the two spellings of one address. The one that was typed goes first. */
async function accountOpenedBy(
  accounts: Account[],
  { email, password }: Credentials,
): Promise<Account | undefined> {
  const inOrder = accounts[1]?.email === email ? accounts.toReversed() : accounts;
  for (const account of inOrder.length > 0 ? inOrder : [undefined])
    if (await passwordMatches(account?.passwordHash, password)) return account;
  return undefined;
}

export async function signIn(
  { database, attempts, now }: Services,
  asked: Credentials,
  origin: Origin,
): Promise<SignedIn> {
  const spellings = spellingsOf(asked.email);
  const accounts = await findAccounts(database.query, spellings);
  const familiar = await Promise.all(accounts.map(({ id }) => findFamiliar(database.query, id, origin)));
  const guesser = {
    what: 'wrong passwords',
    // Guesses count against one password, so that a reset lets the owner straight back in.
    account: accounts.map(({ email, passwordHash }) => `${email} ${passwordHash}`).join() || spellings[0],
    address: origin.address,
    familiar: familiar.find(Boolean),
  };
  const account = await limitGuesses(attempts, guesser, () => accountOpenedBy(accounts, asked));
  if (!account) throw wrongCredentials();

  return withLocks(database, { userId: account.id, orgId: account.orgId }, async (query) => {
    // A reset may have come between the check and the lock.
    if ((await readAccount(query, account.id))?.passwordHash !== account.passwordHash)
      throw wrongCredentials();
    return admit(query, account.id, origin, now());
  });
}

export async function signOut({ database, live }: Services, caller: Caller): Promise<void> {
  await withLocks(database, accountLocks(caller), (query) => deleteSession(query, caller.sessionId));
  await live.recheck(rooms.user(caller.userId));
}
