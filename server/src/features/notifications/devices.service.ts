import { LIMITS } from '@resource-booking/domain/limits';
import { Refusal, signedOut } from '@resource-booking/domain/refusal';
import type { Caller } from '#server/core/caller';
import { withLocks } from '#server/core/locks';
import type { Services } from '#server/core/services';

/** A token belongs to the last session that registered it, and goes with that session. */
export async function registerDevice(
  { database, push, now }: Services,
  { userId, sessionId }: Caller,
  { token, platform }: { token: string; platform: string },
): Promise<void> {
  await withLocks(database, { userId }, async (query) => {
    const others = await query('SELECT FROM device_tokens WHERE user_id = $1 AND token <> $2', [
      userId,
      token,
    ]);
    if (others.length >= LIMITS.devicesPerUser) {
      const message = `An account can have at most ${LIMITS.devicesPerUser} devices. Sign out of one first.`;
      throw new Refusal(422, 'limit_reached', message);
    }
    const saved = await query(
      `INSERT INTO device_tokens (token, user_id, session_id, platform, updated_at)
       SELECT $1, user_id, id, $3, $4 FROM sessions WHERE id = $2
       ON CONFLICT (token) DO UPDATE
         SET user_id = excluded.user_id, session_id = excluded.session_id,
             platform = excluded.platform, updated_at = excluded.updated_at
       RETURNING token`,
      [token, sessionId, platform, new Date(now())],
    );
    if (saved.length === 0) throw signedOut();
  });
  await push.register(userId, token);
}
