import { execFileSync } from 'node:child_process';
import { chmodSync, chownSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { readSettings } from '#server/core/settings';
import { spawnOnCluster } from '#server/launcher/postgres/cluster-process';
import { clusterUrl, clusterVersion } from '#server/launcher/postgres/database-cluster';
import { postgresProgram } from '#server/launcher/postgres/postgres-programs';
import { freePort } from '#server/launcher/serving/free-port';
import { dataFolder, eventually, sql } from './command';

function createCertificate(cluster: string, signer: 'itself' | 'a CA') {
  const openssl = (line: string) => execFileSync('openssl', line.split(' '), { cwd: cluster, stdio: 'pipe' });
  const request = (name: string) => `req -newkey rsa:2048 -nodes -subj /CN=${name} -keyout ${name}.key`;
  writeFileSync(join(cluster, 'names'), 'subjectAltName=IP:127.0.0.1');
  openssl(`${request('ca')} -x509 -out ca.crt`);
  openssl(`${request('server')} -out server.csr`);
  const signature = signer === 'itself' ? '-signkey server.key' : '-CA ca.crt -CAkey ca.key -CAcreateserial';
  openssl(`x509 -req -in server.csr -extfile names ${signature} -out server.crt`);
  const { uid, gid } = statSync(cluster);
  for (const name of ['server.key', 'server.crt']) chownSync(join(cluster, name), uid, gid);
  chmodSync(join(cluster, 'server.key'), 0o600);
}

/** A PostgreSQL as hosts give it: on TCP, with TLS only, and an account that owns its database and no more. */
export async function startTlsPostgres(signer: 'itself' | 'a CA') {
  const folder = join(await dataFolder(), 'database');
  const cluster = join(folder, 'postgres');
  createCertificate(cluster, signer);
  writeFileSync(
    join(cluster, 'pg_hba.conf'),
    'local all all trust\nhostssl all all 127.0.0.1/32 scram-sha-256\n',
  );
  const port = await freePort(readSettings({ PORT: '0' }));
  const server = spawnOnCluster(
    postgresProgram('postgres', clusterVersion(folder)),
    [
      `--port=${port}`,
      '--listen_addresses=127.0.0.1',
      '--unix_socket_directories=.',
      '--ssl=on',
      '--fsync=off',
    ],
    { cluster, log: join(folder, 'postgres.log') },
  );
  onTestFinished(async () => void (server.child.kill('SIGINT'), await server.ended));

  const admin = clusterUrl(folder).replace(':5432', `:${port}`);
  await eventually(() => sql(admin, "CREATE ROLE tenant LOGIN PASSWORD 'p@ss/w rd'"));
  await sql(admin, 'CREATE DATABASE club OWNER tenant');
  return {
    caFile: join(cluster, 'ca.crt'),
    urlWith: (query: string) => `postgres://tenant:p%40ss%2Fw%20rd@127.0.0.1:${port}/club?${query}`,
  };
}
