import cluster, { type Worker } from 'node:cluster';
import { extname, join } from 'node:path';
import type { Settings } from '#server/core/settings';

const REPLACE_PAUSE_MS = 500;
// Longer than the app waits for a reply.
const FINISH_LIMIT_MS = 20_000;

// These keep a worker under 200 MB. V8 collects lazily when it believes the machine's memory is its own,
// and each thread that hashes a password holds 19 MB.
const HEAP_FLAGS = ['--max-semi-space-size=8', '--max-old-space-size=512'];
const HASHING_THREADS = 2;

export interface WorkerJob {
  settings: Settings;
  databaseUrl: string;
  webDir: string;
}

/** Runs `settings.workers` servers on one port and replaces any that dies. Gives the function that stops them. */
export async function startWorkers(job: WorkerJob): Promise<() => Promise<void>> {
  // worker.ts lies beside this file in the sources, and worker.js beside it in the bundle.
  cluster.setupPrimary({
    exec: join(import.meta.dirname, `worker${extname(import.meta.filename)}`),
    args: [],
    execArgv: [...HEAP_FLAGS, ...process.execArgv],
  });
  const running = new Map<Worker, Promise<void>>();
  let stopping = false;

  /** Resolves to whether the worker came to listen. */
  function addWorker(): Promise<boolean> {
    const worker = cluster.fork({ WORKER_JOB: JSON.stringify(job), UV_THREADPOOL_SIZE: HASHING_THREADS });
    // Handing a connection to a worker that has just died is an error; its exit is what we act on.
    worker.on('error', (error) => console.error(`Worker ${worker.id}: ${error.message}`));
    const exited = new Promise<void>((resolve) => worker.once('exit', () => resolve())).then(() => {
      running.delete(worker);
      setTimeout(replaceWorker, REPLACE_PAUSE_MS).unref();
    });
    running.set(worker, exited);
    const ready = new Promise<boolean>((resolve) => worker.once('message', () => resolve(true)));
    return Promise.race([ready, exited.then(() => false)]);
  }

  function replaceWorker(): void {
    if (stopping) return;
    console.error('A worker stopped. Starting another.');
    void addWorker();
  }

  async function stop(): Promise<void> {
    stopping = true;
    const signalAll = (signal: NodeJS.Signals): void =>
      running.forEach((_, worker) => worker.process.kill(signal));
    signalAll('SIGTERM');
    const lastResort = setTimeout(signalAll, FINISH_LIMIT_MS, 'SIGKILL');
    await Promise.all(running.values());
    clearTimeout(lastResort);
  }

  const listening = await Promise.all(Array.from({ length: job.settings.workers }, addWorker));
  if (!listening.includes(false)) return stop;
  await stop();
  throw new Error('The server did not start. The reason is above.');
}
