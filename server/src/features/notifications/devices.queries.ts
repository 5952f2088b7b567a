import type { Query } from '#server/core/database';

export interface Device {
  token: string;
  platform: string;
}

export const countOtherDevices = async (query: Query, userId: string, token: string): Promise<number> =>
  (await query('SELECT FROM device_tokens WHERE user_id = $1 AND token <> $2', [userId, token])).length;

/** Gives false if the session has ended. */
export async function saveDevice(
  query: Query,
  sessionId: string,
  { token, platform }: Device,
  now: number,
): Promise<boolean> {
  const saved = await query(
    `INSERT INTO device_tokens (token, user_id, session_id, platform, updated_at)
     SELECT $1, user_id, id, $3, $4 FROM sessions WHERE id = $2
     ON CONFLICT (token) DO UPDATE
       SET user_id = excluded.user_id, session_id = excluded.session_id,
           platform = excluded.platform, updated_at = excluded.updated_at
     RETURNING token`,
    [token, sessionId, platform, new Date(now)],
  );
  return saved.length > 0;
}
