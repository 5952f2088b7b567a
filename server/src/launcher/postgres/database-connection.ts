import pg from 'pg';
import { OLDEST_POSTGRES } from './postgres-programs';

const CONNECT_LIMIT_MS = 10_000;

/** Runs `work` on a connection of its own. */
export async function withConnection<Result>(
  url: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  let client: pg.Client;
  try {
    client = new pg.Client({ connectionString: url, connectionTimeoutMillis: CONNECT_LIMIT_MS });
    await client.connect();
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`The database cannot be reached (${message || code}). Check DATABASE_URL.`, { cause });
  }
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** The major version of the server at `url`. Throws if it is out of reach or too old. */
export async function supportedServerVersion(url: string): Promise<number> {
  const { rows } = await withConnection(url, (client) =>
    client.query<{ major: number }>("SELECT current_setting('server_version_num')::int / 10000 AS major"),
  );
  const major = rows[0]?.major ?? 0;
  if (major >= OLDEST_POSTGRES) return major;
  throw new Error(`DATABASE_URL names PostgreSQL ${major}, and ${OLDEST_POSTGRES} or later is needed.`);
}
