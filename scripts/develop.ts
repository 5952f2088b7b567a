// The server and Expo side by side, both reloading. With --phone, they are open to the local network.
import { once } from 'node:events';
import { reachableUrl, readSettings } from '#server/core/settings';
import { freePort } from '#server/launcher/serving/free-port';
import { startConfiguredDatabase } from '#server/launcher/postgres/configured-database';
import { stopSignal } from '#server/launcher/system/stop-signal';
import { spawnTool } from './tools';

const forPhone = process.argv.includes('--phone');
const expoArgs = process.argv.slice(2).filter((arg) => arg !== '--phone');
const settings = readSettings({ ...process.env, HOST: process.env.HOST || (forPhone ? '0.0.0.0' : '') });
const port = await freePort(settings);
// A server on every interface is found at whichever address Expo chooses for itself.
const serverAddress = ['0.0.0.0', '::'].includes(settings.host)
  ? { EXPO_PUBLIC_API_PORT: String(port) }
  : { EXPO_PUBLIC_API_URL: reachableUrl(settings.host, port) };

// Held here, so that it stays up while the server reloads.
const database = await startConfiguredDatabase(settings);
const stopped = stopSignal();

const watched = ['server/src', 'server/migrations', 'domain/src'].flatMap((path) => ['--include', path]);
const server = spawnTool('tsx', ['watch', '--clear-screen=false', ...watched, 'server/src/launcher/cli.ts'], {
  // Out of reach of Ctrl-C: tsx takes that and our own signal together as an order to kill.
  detached: true,
  env: {
    HOST: settings.host,
    PORT: String(port),
    DATABASE_URL: database.url,
    WORKERS: '1',
    // Request lines would push Expo's QR code off the screen.
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  },
});
const expo = spawnTool('expo', ['start', ...(forPhone ? [] : ['--localhost']), ...expoArgs], {
  cwd: 'app',
  stdio: 'inherit',
  // Expo Go on an iPhone opens a project only if Expo is signed in, and so online.
  env: { ...serverAddress, ...(!forPhone && { EXPO_OFFLINE: '1' }), ...process.env },
});

const exits = [server, expo].map((child) => once(child, 'exit'));
await Promise.race([stopped, ...exits]);
process.exitCode = server.exitCode || expo.exitCode || 0;
server.kill();
expo.kill();
await Promise.all(exits);
await database.stop();
