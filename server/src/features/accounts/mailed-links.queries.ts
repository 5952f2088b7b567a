import type { Query } from '#server/core/database';
import type { LinkPurpose } from '#server/core/mail/mail-queue';
import { digestOf } from '#server/core/tokens';

export interface Link {
  purpose: LinkPurpose;
  token: string;
}

export interface StoredLink {
  userId: string;
  orgId: string | null;
  email: string;
  emailVerified: boolean;
  used: boolean;
}

/** Gives nothing for an unknown or expired link. */
export async function findLink(query: Query, link: Link, now: number): Promise<StoredLink | undefined> {
  const [stored] = await query<StoredLink>(
    `SELECT user_id AS "userId", coalesce(org_id, waiting_org_id) AS "orgId", email,
            email_verified AS "emailVerified", used
       FROM mailed_tokens JOIN profiles ON id = user_id
      WHERE token_hash = $1 AND purpose = $2 AND expires_at > $3`,
    [digestOf(link.token), link.purpose, new Date(now)],
  );
  return stored;
}

export const markLinksUsed = (query: Query, userId: string, purpose: LinkPurpose): Promise<unknown> =>
  query('UPDATE mailed_tokens SET used = true WHERE user_id = $1 AND purpose = $2', [userId, purpose]);
