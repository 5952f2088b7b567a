// A write's Idempotency-Key is stored in its transaction, under the lock on its user's row.
import { requireSameRequest } from '@resource-booking/domain/refusal';
import type { Settled } from '@resource-booking/domain/contract/writes.contract';
import { SESSION_IDLE_MS } from './caller';
import type { Query } from './database';
import { digestOf } from './tokens';

interface Keyed {
  userId: string;
  writeKey?: string;
}

type KnownKey = Settled & { request: string | null };

export async function readKey(query: Query, { userId, writeKey }: Keyed): Promise<KnownKey | undefined> {
  if (!writeKey) return undefined;
  const [known] = await query<KnownKey>(
    'SELECT landed, record_id AS id, request FROM write_keys WHERE user_id = $1 AND key = $2',
    [userId, writeKey],
  );
  return known;
}

/**
 * The first outcome of a key stands, for as long as a device that was left offline can still ask.
 * A write that deleted its own account records nothing.
 */
export async function recordKey(
  query: Query,
  { userId, writeKey }: Keyed,
  { landed = true, request, id }: Partial<KnownKey> = {},
): Promise<void> {
  if (!writeKey) return;
  await query(
    `INSERT INTO write_keys (user_id, key, landed, request, record_id, swept_after)
     SELECT id, $2, $3, $4, $5, CASE WHEN $5::uuid IS NULL THEN now() + $6 * interval '1 ms' END
       FROM profiles WHERE id = $1 ON CONFLICT DO NOTHING`,
    [userId, writeKey, landed, request, id, SESSION_IDLE_MS],
  );
}

/** The record that this key created before, if any. The key must have asked for the same. */
export async function createdEarlier(
  query: Query,
  keyed: Keyed,
  request: string,
): Promise<string | undefined> {
  const known = await readKey(query, keyed);
  if (known) requireSameRequest(known.request, request);
  return known?.id ?? undefined;
}

export interface Created<Item> {
  item: Item;
  repeated: boolean;
}

/** Within `withLocks`: creates a record, unless the caller's key has created it already. */
export async function createOnce<Item extends { id: string }>(
  query: Query,
  keyed: Keyed,
  {
    asked,
    create,
    read,
  }: { asked: unknown; create: () => Promise<Item>; read: (id: string) => Promise<Item> },
): Promise<Created<Item>> {
  const request = digestOf(JSON.stringify(asked)).toString('base64url');
  const earlier = await createdEarlier(query, keyed, request);
  if (earlier) return { item: await read(earlier), repeated: true };
  const item = await create();
  await recordKey(query, keyed, { request, id: item.id });
  return { item, repeated: false };
}
