import type { Settled } from '@resource-booking/domain/contract/writes.contract';
import type { Caller } from './caller';
import type { Database } from './database';
import { withLocks } from './locks';
import { readKey, recordKey } from './write-keys';

/** Says whether the write with this key has landed, after waiting for it. If it has not, it no longer can. */
export const settleWrite = (
  database: Database,
  { userId, orgId }: Caller,
  writeKey: string,
): Promise<Settled> =>
  withLocks(database, { userId, orgId }, async (query) => {
    const keyed = { userId, writeKey };
    const [, known] = await Promise.all([recordKey(query, keyed, { landed: false }), readKey(query, keyed)]);
    return { landed: known?.landed ?? false, id: known?.id ?? null };
  });
