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
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`The database cannot be reached (${message || code}). Check DATABASE_URL.`);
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

/** How to point psql or pg_dump at `url`. Every user can read a command line, so the password stays off it. */
export function programConnection(url: string): { args: string[]; env: NodeJS.ProcessEnv } {
  const { password } = new pg.Client(url);
  const withoutPassword = url
    .replace(/^([^/]+\/\/[^:/?]*):[^/?]*@/, '$1@')
    .replace(/(?<=[?&])password=[^&]*&?/g, '');
  return {
    args: ['--no-password', `--dbname=${withoutPassword}`],
    env: { ...process.env, ...(password && { PGPASSWORD: password }) },
  };
}
