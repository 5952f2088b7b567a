import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { exportApp } from '../../scripts/expo-export';
import { filesIn } from '../../scripts/fingerprint';

// The build names a fixed address, so that Metro's cache serves the next run. It is replaced before use.
const PLACEHOLDER = '127.0.0.1:65535';

async function buildReportingTo(host: string, webDir: string) {
  process.env.EXPO_PUBLIC_SENTRY_DSN = `http://public@${PLACEHOLDER}/1`;
  await exportApp(webDir, ['--platform', 'web', '--no-minify']).finally(
    () => delete process.env.EXPO_PUBLIC_SENTRY_DSN,
  );
  for (const file of filesIn(webDir).filter((name) => name.endsWith('.js'))) {
    await writeFile(file, (await readFile(file, 'utf8')).replaceAll(PLACEHOLDER, host));
  }
}

export type SentryStandIn = Awaited<ReturnType<typeof startSentryStandIn>>;

/** A loopback server that keeps each request whole, and a web build that reports to it. */
export async function startSentryStandIn() {
  const requests: string[] = [];
  const server = createServer(async (request, response) => {
    requests.push([request.url, ...request.rawHeaders, await text(request)].join('\n'));
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
  });
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  const webDir = await mkdtemp(join(tmpdir(), 'booking-sentry-'));
  await buildReportingTo(host, webDir);

  return {
    host,
    webDir,
    received: () => requests.join('\n'),
    async stop() {
      server.close().closeAllConnections();
      await rm(webDir, { recursive: true, force: true });
    },
  };
}
