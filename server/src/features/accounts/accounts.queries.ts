import type { Me, ProfileEdit } from '@resource-booking/domain/contract/accounts.contract';
import { signedOut } from '@resource-booking/domain/refusal';
import { foldForSearch } from '@resource-booking/domain/search-fold';
import type { Query } from '#server/core/database';

export interface Account {
  id: string;
  email: string;
  passwordHash: string;
  /** The organisation that it belongs to or waits for. */
  orgId: string | null;
}

const ACCOUNT = 'id, email, password_hash AS "passwordHash", coalesce(org_id, waiting_org_id) AS "orgId"';

export async function readMe(query: Query, userId: string): Promise<Me> {
  const [me] = await query<Me>(
    `SELECT id, email, email_verified AS "emailVerified", display_name AS "displayName", role, notice,
            action_emails AS "actionEmails", email_hint_seen AS "emailHintSeen",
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
  return (await readAccount(query, userId))?.orgId ?? null;
}

export async function readAccount(query: Query, userId: string): Promise<Account | undefined> {
  const [account] = await query<Account>(`SELECT ${ACCOUNT} FROM profiles WHERE id = $1`, [userId]);
  return account;
}

export const findAccounts = (query: Query, emails: string[]): Promise<Account[]> =>
  query<Account>(`SELECT ${ACCOUNT} FROM profiles WHERE email = ANY($1) ORDER BY id`, [emails]);

/** Gives nothing if the email is taken. */
export async function insertAccount(
  query: Query,
  { email, passwordHash }: Pick<Account, 'email' | 'passwordHash'>,
  now: number,
): Promise<Account | undefined> {
  const name = email.replace(/@.*/, '');
  const [account] = await query<Account>(
    `INSERT INTO profiles (email, password_hash, display_name, search_name, created_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (email) DO NOTHING RETURNING ${ACCOUNT}`,
    [email, passwordHash, name, foldForSearch(name), new Date(now)],
  );
  return account;
}

export const updateProfile = (query: Query, userId: string, edit: ProfileEdit): Promise<unknown> =>
  query(
    `UPDATE profiles SET display_name = coalesce($2, display_name), search_name = coalesce($3, search_name),
            action_emails = coalesce($4, action_emails), email_hint_seen = coalesce($5, email_hint_seen)
      WHERE id = $1`,
    [
      userId,
      edit.displayName,
      edit.displayName && foldForSearch(edit.displayName),
      edit.actionEmails,
      edit.emailHintSeen,
    ],
  );

export const markVerified = (query: Query, userId: string): Promise<unknown> =>
  query('UPDATE profiles SET email_verified = true WHERE id = $1', [userId]);

export const updatePassword = (query: Query, userId: string, passwordHash: string): Promise<unknown> =>
  query('UPDATE profiles SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
