import { X509Certificate } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ConnectionOptions, DetailedPeerCertificate, TLSSocket } from 'node:tls';
import type pg from 'pg';
import { parse } from 'pg-connection-string';
import { withConnection } from './database-connection';

type Environment = NodeJS.ProcessEnv;

/** Of PostgreSQL's own variables, the driver knows only these beyond those that are set below. */
const IGNORED_BY_DRIVER = /^PG(?!PASSFILE$|SSLNEGOTIATION$)/;

/** The certificate and its issuers, up to the one that Node trusts. */
function chainOf(certificate: DetailedPeerCertificate): string {
  const { raw, issuerCertificate } = certificate;
  const issuers = issuerCertificate && issuerCertificate !== certificate ? chainOf(issuerCertificate) : '';
  return new X509Certificate(raw).toString() + issuers;
}

async function tlsEnvironment(client: pg.Client, folder: string): Promise<Environment> {
  if (!client.ssl) return { PGSSLMODE: 'prefer' };
  const {
    rejectUnauthorized = true,
    checkServerIdentity,
    cert,
    key,
  } = client.ssl as unknown as ConnectionOptions;
  // A file that is named but missing also keeps those in ~/.postgresql out of it.
  const file = async (name: string, content: unknown): Promise<string> => {
    if (content) await writeFile(join(folder, name), String(content), { mode: 0o600 });
    return join(folder, name);
  };
  const socket = client.connection.stream as TLSSocket;
  const check = checkServerIdentity ? 'verify-ca' : 'verify-full';
  return {
    PGSSLMODE: rejectUnauthorized ? check : 'require',
    PGSSLROOTCERT: await file('root.crt', rejectUnauthorized && chainOf(socket.getPeerCertificate(true))),
    PGSSLCERT: await file('client.crt', cert),
    PGSSLKEY: await file('client.key', key),
  };
}

/**
 * Gives `work` the environment in which psql and pg_dump connect as the server's driver does. They would
 * read the address differently themselves, and on a command line every user could see its password.
 */
export async function withProgramEnvironment(
  url: string,
  work: (env: Environment) => Promise<void>,
): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'resource-booking-tls-'));
  try {
    const env = await withConnection(url, async (client) => ({
      ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !IGNORED_BY_DRIVER.test(name))),
      PGHOST: client.host,
      PGPORT: String(client.port),
      PGUSER: client.user,
      PGDATABASE: client.database,
      PGPASSWORD: client.password ?? undefined,
      PGOPTIONS: parse(url).options ?? process.env.PGOPTIONS,
      ...(await tlsEnvironment(client, folder)),
    }));
    await work(env);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
