import type { Me } from '@resource-booking/domain/accounts.contract';
import { signedOut } from '@resource-booking/domain/refusal';
import type { Query } from '#server/core/database';
import { digestOf, newToken } from '#server/core/tokens';

export interface Account {
  id: string;
  email: string;
  passwordHash: string;
}

const ACCOUNT = 'id, email, password_hash AS "passwordHash"';

export async function readMe(query: Query, userId: string): Promise<Me> {
  const [me] = await query<Me>(
    `SELECT id, email, email_verified AS "emailVerified", display_name AS "displayName", role, notice,
            (SELECT json_build_object('id', o.id, 'name', o.name, 'timeZone', o.time_zone)
               FROM organisations o WHERE o.id = p.org_id) AS organisation,
            (SELECT json_build_object('name', o.name) FROM organisations o WHERE o.id = p.waiting_org_id) AS "waitingFor"
       FROM profiles p WHERE id = $1`,
    [userId],
  );
  if (!me) throw signedOut();
  return me;
}

/** The organisation that the user belongs to or waits for. */
export async function organisationOf(query: Query, userId: string): Promise<string | null> {
  const [profile] = await query<{ orgId: string | null }>(
    'SELECT coalesce(org_id, waiting_org_id) AS "orgId" FROM profiles WHERE id = $1',
    [userId],
  );
  return profile?.orgId ?? null;
}

export async function findAccount(query: Query, email: string): Promise<Account | undefined> {
  const [account] = await query<Account>(`SELECT ${ACCOUNT} FROM profiles WHERE email = $1`, [email]);
  return account;
}

/** Gives nothing if the email is taken. */
export async function insertAccount(
  query: Query,
  { email, passwordHash }: Omit<Account, 'id'>,
  now: number,
): Promise<Account | undefined> {
  const [account] = await query<Account>(
    `INSERT INTO profiles (email, password_hash, display_name, created_at)
     VALUES ($1, $2, split_part($1, '@', 1), $3)
     ON CONFLICT (email) DO NOTHING RETURNING ${ACCOUNT}`,
    [email, passwordHash, new Date(now)],
  );
  return account;
}

/** Gives nothing if the account was deleted, or its password reset, since it was read. */
export async function openSession(query: Query, account: Account, now: number): Promise<string | undefined> {
  const token = newToken();
  const opened = await query(
    `INSERT INTO sessions (token_hash, user_id, last_used_at)
     SELECT $1, id, $4 FROM profiles WHERE id = $2 AND password_hash = $3 FOR SHARE
     RETURNING id`,
    [digestOf(token), account.id, account.passwordHash, new Date(now)],
  );
  return opened.length > 0 ? token : undefined;
}
