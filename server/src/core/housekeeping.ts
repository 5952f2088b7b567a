import { millisecondsInDay } from 'date-fns/constants';
import type { FastifyBaseLogger } from 'fastify';
import { SESSION_IDLE_MS } from './caller';
import type { Services } from './services';
import { rooms } from './live/rooms';

const MAIL_DAYS = 3;

/** Rows that a request holds are skipped, so that the sweep waits for nobody. */
const sweep = (table: string, column: string): string =>
  `DELETE FROM ${table} WHERE ctid IN (SELECT ctid FROM ${table} WHERE ${column} < $1 FOR UPDATE SKIP LOCKED)`;

export async function removeExpired(
  { database, live, now }: Services,
  log: FastifyBaseLogger,
): Promise<void> {
  const at = now();
  await database.query(sweep('mailed_tokens', 'expires_at'), [new Date(at)]);
  await database.query(sweep('attempts', 'resets_at'), [new Date(at)]);
  await database.query(sweep('familiar_origins', 'last_used_at'), [new Date(at - SESSION_IDLE_MS)]);
  // These two run on the real clock.
  await database.query(sweep('write_keys', 'swept_after'), [new Date()]);
  const unsent = await database.query(`${sweep('mail_queue', 'queued_at')} RETURNING id`, [
    new Date(Date.now() - MAIL_DAYS * millisecondsInDay),
  ]);
  if (unsent.length > 0) log.error({ count: unsent.length }, `mail was given up after ${MAIL_DAYS} days`);
  const ended = await database.query<{ userId: string }>(
    `${sweep('sessions', 'last_used_at')} RETURNING user_id AS "userId"`,
    [new Date(at - SESSION_IDLE_MS)],
  );
  await Promise.all(ended.map(({ userId }) => live.recheck(rooms.user(userId))));
}
