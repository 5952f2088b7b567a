import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, inject, onTestFinished, vi } from 'vitest';
import { buildServer } from '../../../../scripts/build-server';
import { packageRoot } from '#server/core/package-root';
import { withConnection } from '#server/launcher/postgres/database-connection';
import { joinPrivateDatabase, startPrivateDatabase } from '#server/launcher/postgres/private-database';
import { copyDatabaseFolder } from '../../support/postgres';

type Env = Record<string, string>;

export const RELEASED_BACKUP = join(packageRoot, 'server/test/released/1.0.0/backup.pgdump');

beforeAll(buildServer);

/** Waits for what another process will bring about. The limit only ends a test that has failed. */
export const eventually = <T>(check: () => T | Promise<T>) =>
  vi.waitFor(check, { timeout: 45_000, interval: 50 });

/** In /tmp, whose path is short: a database there keeps its address across restarts. */
export function temporaryFolder() {
  const folder = mkdtempSync('/tmp/launcher-');
  onTestFinished(() => rmSync(folder, { recursive: true, force: true, maxRetries: 10 }));
  return folder;
}

/** A DATA_DIR with an empty database. */
export async function dataFolder() {
  const folder = temporaryFolder();
  copyDatabaseFolder(inject('databaseTemplate'), join(folder, 'database'));
  return folder;
}

/** Starts the bundled command in a process group of its own, with no setting but those given. */
export function launch(args: string[], env: Env) {
  const child = spawn(process.execPath, [join(packageRoot, 'dist', 'cli.js'), ...args], {
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      PORT: '0',
      WORKERS: '1',
      RATE_LIMIT: 'off',
      DATA_DIR: temporaryFolder(),
      ...env,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended);
  onTestFinished(async () => void (await stop()));
  return { pid: child.pid!, child, ended, stop, output: () => output };
}

export const run = (args: string[], env: Env = {}) => launch(args, env).ended;

export async function startCommand(env: Env = {}, args: string[] = []) {
  const command = launch(args, env);
  const url = await new Promise<string>((resolve, reject) => {
    command.child.stdout.on('data', () => {
      const address = /is running at (\S+)\n/.exec(command.output())?.[1];
      if (address) resolve(address);
    });
    void command.ended.then(({ output }) => reject(new Error(output)));
  });
  return { ...command, url };
}

/** Runs the database of this DATA_DIR without the command. */
export async function runDatabase(dataDir: string) {
  const database = await startPrivateDatabase(join(dataDir, 'database'));
  onTestFinished(database.stop);
  return database;
}

/** The address of the private database that a running command has in this DATA_DIR. */
export async function privateDatabaseUrl(dataDir: string) {
  const database = (await joinPrivateDatabase(join(dataDir, 'database')))!;
  onTestFinished(database.stop);
  return database.url;
}

export const sql = (url: string, text: string) =>
  withConnection(url, async (client) => (await client.query(text)).rows);

export const pidFile = (dataDir: string) => join(dataDir, 'database', 'postgres', 'postmaster.pid');
export const databasePid = (dataDir: string) => parseInt(readFileSync(pidFile(dataDir), 'utf8'));

function liveProcesses() {
  return execFileSync('ps', ['-A', '-ww', '-o', 'pid=,ppid=,stat=,args='], { encoding: 'utf8' })
    .trim()
    .split('\n')
    .map((line) => line.trim().split(/\s+/))
    .filter(([, , state]) => !state!.startsWith('Z'))
    .map(([pid, parent, , ...args]) => ({ pid: Number(pid), parent: Number(parent), line: args.join(' ') }));
}

export const childrenOf = (pid: number, line = /./) =>
  liveProcesses()
    .filter((entry) => entry.parent === pid && line.test(entry.line))
    .map((entry) => entry.pid);

export const allEnd = (pids: number[]) =>
  eventually(() => expect(liveProcesses().filter(({ pid }) => pids.includes(pid))).toEqual([]));
