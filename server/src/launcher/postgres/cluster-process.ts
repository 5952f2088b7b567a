import { type ChildProcess, execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, closeSync, openSync, readFileSync, statSync } from 'node:fs';

const isRoot = process.getuid?.() === 0;

/** PostgreSQL refuses to run as root, so root gives a new cluster's folder to an unprivileged account. */
export function handOverCluster(cluster: string): void {
  if (!isRoot) return;
  const account = spawnSync('id', ['postgres']).status === 0 ? 'postgres' : 'nobody';
  const id = (flag: string): number => Number(execFileSync('id', [flag, account], { encoding: 'utf8' }));
  chownSync(cluster, id('-u'), id('-g'));
}

export interface ClusterProcess {
  child: ChildProcess;
  /** The exit code, or null after a signal. */
  ended: Promise<number | null>;
  /** What the process has written to the log. */
  output(): string;
}

/** Runs initdb or postgres on a cluster's folder, as the folder's owner. It ends when this process does. */
export function spawnOnCluster(
  program: string,
  args: string[],
  { cluster, log }: { cluster: string; log: string },
): ClusterProcess {
  const { uid, gid } = statSync(cluster);
  const logFile = openSync(log, 'a', 0o600);
  const logStart = statSync(log).size;
  const openCluster = openSync(cluster, 'r');
  // The owner may not pass through the folders above (/root is 0700), so root hands it the open folder.
  const path = isRoot && process.platform === 'linux' ? '/proc/self/fd/3' : cluster;
  const child = spawn(program, ['-D', path, ...args], {
    ...(isRoot && { uid, gid }),
    cwd: '/',
    env: { PATH: process.env.PATH, LC_ALL: 'C' },
    stdio: ['ignore', logFile, logFile, openCluster],
    // Out of reach of Ctrl-C, so that the database outlives the requests that are finishing.
    detached: true,
  });
  closeSync(logFile);
  closeSync(openCluster);
  // `read` returns when our end of the pipe closes, which even kill -9 brings about.
  const watchdog = spawn('/bin/sh', ['-c', 'read _; kill -INT "$0"', String(child.pid)], {
    stdio: ['pipe', 'ignore', 'ignore'],
    detached: true,
  });
  const ended = once(child, 'exit')
    .then(([code]) => code as number | null)
    .finally(() => watchdog.kill());
  return { child, ended, output: () => readFileSync(log).subarray(logStart).toString().trim() };
}
