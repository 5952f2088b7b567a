import type { Query } from '#server/core/database';
import { digestOf } from '#server/core/tokens';

/** Where a request comes from. */
export interface Origin {
  address: string;
  device?: string;
}

/** The device first: unlike an address, it can be neither shared nor forged. */
const namesOf = ({ address, device }: Origin): string[] =>
  device ? [`device ${device}`, address] : [address];

/** With the user's id, so that the digests do not show which accounts share a device. */
const digestFor = (userId: string, name: string): Buffer => digestOf(`${userId} ${name}`);

export const rememberOrigin = (query: Query, userId: string, origin: Origin, now: number): Promise<unknown> =>
  query(
    `INSERT INTO familiar_origins (user_id, digest, last_used_at) SELECT $1, unnest($2::bytea[]), $3
     ON CONFLICT (user_id, digest) DO UPDATE SET last_used_at = $3`,
    [userId, namesOf(origin).map((name) => digestFor(userId, name)), new Date(now)],
  );

/** The name under which this user has got in from there before, if any. */
export async function findFamiliar(
  query: Query,
  userId: string,
  origin: Origin,
): Promise<string | undefined> {
  const names = namesOf(origin);
  const [familiar] = await query<{ name: string }>(
    `SELECT name FROM unnest($2::text[], $3::bytea[]) WITH ORDINALITY AS asked (name, digest, place)
       JOIN familiar_origins USING (digest) WHERE user_id = $1 ORDER BY place LIMIT 1`,
    [userId, names, names.map((name) => digestFor(userId, name))],
  );
  return familiar?.name;
}

export const insertSession = (query: Query, userId: string, token: string, now: number): Promise<unknown> =>
  query('INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES ($1, $2, $3)', [
    digestOf(token),
    userId,
    new Date(now),
  ]);

export const deleteSession = (query: Query, sessionId: string): Promise<unknown> =>
  query('DELETE FROM sessions WHERE id = $1', [sessionId]);

export const deleteSessionsOf = (query: Query, userId: string): Promise<unknown> =>
  query('DELETE FROM sessions WHERE user_id = $1', [userId]);
