import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { bundleWeb } from '../../scripts/build-web/bundle';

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
  await bundleWeb(webDir, { EXPO_PUBLIC_SENTRY_DSN: `http://public@${host}/1` });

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
