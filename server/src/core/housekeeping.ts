import { SESSION_IDLE_MS } from './caller';
import type { Services } from './services';
import { rooms } from './live/rooms';

/** Rows that a request holds are skipped, so that the sweep waits for nobody. */
const sweep = (table: string, column: string): string =>
  `DELETE FROM ${table} WHERE ctid IN (SELECT ctid FROM ${table} WHERE ${column} < $1 FOR UPDATE SKIP LOCKED)`;

export async function removeExpired({ database, live, now }: Services): Promise<void> {
  const at = now();
  await database.query(sweep('mailed_tokens', 'expires_at'), [new Date(at)]);
  await database.query(sweep('attempts', 'resets_at'), [new Date(at)]);
  const ended = await database.query<{ userId: string }>(
    `${sweep('sessions', 'last_used_at')} RETURNING user_id AS "userId"`,
    [new Date(at - SESSION_IDLE_MS)],
  );
  await Promise.all(ended.map(({ userId }) => live.recheck(rooms.user(userId))));
}
