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
