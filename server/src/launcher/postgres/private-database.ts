import { mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ClusterProcess } from './cluster-process';
import { clusterAnswers, clusterUrl, createClusterIfMissing, startCluster } from './database-cluster';
import { lockFolder } from './folder-lock';
import { socketPathTo } from './sockets';

const RESTART_PAUSE_MS = 1000;

export interface PrivateDatabase {
  url: string;
  stop(): Promise<void>;
}

/** Starts the server again whenever it dies. Gives the function that stops it for good. */
function keepRunning(folder: string, first: ClusterProcess): () => Promise<void> {
  let server = first;
  let stopping = false;
  const supervision = (async (): Promise<void> => {
    for (await server.ended; !stopping; await server.ended) {
      console.error('The private database stopped. Starting it again.');
      try {
        server = await startCluster(folder);
        if (stopping) server.child.kill('SIGINT');
      } catch (error) {
        console.error((error as Error).message);
        await sleep(RESTART_PAUSE_MS);
      }
    }
  })();
  return () => {
    stopping = true;
    server.child.kill('SIGINT');
    return supervision;
  };
}

/** Runs a PostgreSQL of our own in `folder`, creating it on first use. Only its Unix socket reaches it. */
export async function startPrivateDatabase(folder: string): Promise<PrivateDatabase> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const { path, release } = await socketPathTo(resolve(folder));
  const unlock = await lockFolder(path);
  const letGo = async (): Promise<void> => {
    await unlock?.();
    await release();
  };
  try {
    if (!unlock)
      throw new Error(
        `Another copy of Resource Booking is using ${folder}. Stop it first, or set another DATA_DIR.`,
      );
    await createClusterIfMissing(path);
    const stopServer = keepRunning(path, await startCluster(path));
    let stopped: Promise<void> | undefined;
    return { url: clusterUrl(path), stop: () => (stopped ??= stopServer().then(letGo)) };
  } catch (error) {
    await letGo();
    throw error;
  }
}

/** Reaches the database that another process runs in `folder`, if one does. `stop` leaves it running. */
export async function joinPrivateDatabase(folder: string): Promise<PrivateDatabase | undefined> {
  const { path, release } = await socketPathTo(resolve(folder));
  if (await clusterAnswers(path)) return { url: clusterUrl(path), stop: release };
  await release();
  return undefined;
}
