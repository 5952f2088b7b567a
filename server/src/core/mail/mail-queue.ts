import type { Query } from '#server/core/database';
import { digestOf } from '#server/core/tokens';

/** How many letters all servers together send at once. */
export const MOST_SENDING = 4;
const LEASE = '10 seconds';

export type LinkPurpose = 'verify' | 'reset';

/** Every letter ends in a link: one with a new token if it has `link`, or else the app's address. */
export interface Letter {
  userId: string;
  subject: string;
  text: string;
  link?: { purpose: LinkPurpose; hours: number };
}

export interface ClaimedLetter extends Omit<Letter, 'link'> {
  id: string;
  to: string;
  purpose: LinkPurpose | null;
}

/**
 * Call it in the transaction that causes the letters. Someone waits for a link, so links go first.
 * Other letters rank by their place in `letters`, so that a long list does not hold up a short one.
 */
export const queueLetters = (query: Query, letters: Letter[]): Promise<{ id: string }[]> =>
  query(
    `INSERT INTO mail_queue (user_id, subject, body, link_purpose, link_hours, rank)
     SELECT user_id, subject, body, purpose, hours, CASE purpose WHEN 'reset' THEN -1 WHEN 'verify' THEN 0 ELSE place END
       FROM unnest($1::uuid[], $2::text[], $3::text[], $4::text[], $5::integer[])
            WITH ORDINALITY AS letter (user_id, subject, body, purpose, hours, place)
     RETURNING id`,
    [
      letters.map(({ userId }) => userId),
      letters.map(({ subject }) => subject),
      letters.map(({ text }) => text),
      letters.map(({ link }) => link?.purpose),
      letters.map(({ link }) => link?.hours),
    ],
  );

/** Takes back the user's links of this purpose that have not gone out yet. */
export const unqueueLinks = (query: Query, userId: string, purpose: LinkPurpose): Promise<unknown> =>
  query('DELETE FROM mail_queue WHERE user_id = $1 AND link_purpose = $2 AND NOT sending', [userId, purpose]);

export async function claimLetter(
  query: Query,
  token: string,
  now: number,
): Promise<ClaimedLetter | undefined> {
  const [letter] = await query<ClaimedLetter>(
    `SELECT id, user_id AS "userId", subject, body AS text, link_purpose AS purpose, recipient AS to
       FROM (SELECT (letter).*, recipient FROM claim_letter($1, $2, $3, $4)) claimed`,
    [MOST_SENDING, LEASE, digestOf(token), new Date(now)],
  );
  return letter;
}

export const renewLeases = (query: Query, ids: string[]): Promise<unknown> =>
  query(
    `UPDATE mail_queue SET due_at = now() + $2
      WHERE id IN (SELECT id FROM mail_queue WHERE id = ANY($1) AND sending FOR UPDATE SKIP LOCKED)`,
    [ids, LEASE],
  );

/** The pause grows with the letter's age. */
export const postponeLetter = (query: Query, id: string): Promise<unknown> =>
  query(
    `UPDATE mail_queue
        SET sending = false, due_at = now() + least(greatest((now() - queued_at) / 4, '2 seconds'), '5 minutes')
      WHERE id = $1`,
    [id],
  );

export const removeLetter = (query: Query, id: string): Promise<unknown> =>
  query('DELETE FROM mail_queue WHERE id = $1', [id]);

export const hasAccount = async (query: Query, userId: string): Promise<boolean> =>
  (await query('SELECT FROM profiles WHERE id = $1', [userId])).length > 0;
