import { startServer } from '#server/server';
import { stopSignal } from '#server/launcher/system/stop-signal';
import type { WorkerJob } from './worker-pool';

const stopped = stopSignal();
const { settings, ...options } = JSON.parse(process.env.WORKER_JOB ?? '') as WorkerJob;
const server = await startServer(settings, options);
process.send?.('ready');
await stopped;
await server.close();
process.exit(0);
