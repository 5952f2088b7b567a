import type { Query } from '#server/core/database';
import { found } from '#server/core/rows';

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

interface RecentUses {
  consumerIds: string[];
  starts: Date[];
}

/** Who holds its bookings from yesterday on, and when they start. */
export const selectRecentUses = (query: Query, { kind, id }: Used, now: number): Promise<RecentUses> =>
  query<RecentUses>(
    `SELECT coalesce(array_agg(DISTINCT consumer_id) FILTER (WHERE consumer_id IS NOT NULL), '{}') AS "consumerIds",
            coalesce(array_agg(DISTINCT starts_at), '{}') AS starts
       FROM bookings WHERE ${kind}_id = $1 AND starts_at > $2::timestamptz - interval '24 hours'`,
    [id, new Date(now)],
  ).then(found(kind));
