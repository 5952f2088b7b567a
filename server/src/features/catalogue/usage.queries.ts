import type { Query } from '#server/core/database';

/** Which capability or resource the bookings use. */
export interface Used {
  kind: 'capability' | 'resource';
  id: string;
}

export const countFutureUses = (query: Query, { kind, id }: Used, now: number): Promise<number> =>
  query<{ count: number }>(
    `SELECT count(*)::int FROM bookings b WHERE ${kind}_id = $1 AND future_and_active(b, $2)`,
    [id, new Date(now)],
  ).then(([row]) => row?.count ?? 0);

export const selectUpcomingHolders = (query: Query, { kind, id }: Used, now: number): Promise<string[]> =>
  query<{ id: string }>(
    // No booking lasts more than a day, so the index on its start serves this.
    `SELECT DISTINCT consumer_id AS id FROM bookings
      WHERE ${kind}_id = $1 AND starts_at > $2::timestamptz - interval '24 hours' AND ends_at > $2
        AND consumer_id IS NOT NULL`,
    [id, new Date(now)],
  ).then((rows) => rows.map((row) => row.id));
