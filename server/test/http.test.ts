import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { testServer } from './support/test-server';

const webDir = await mkdtemp(join(tmpdir(), 'booking-web-'));
await mkdir(join(webDir, 'assets'));
await writeFile(join(webDir, 'index.html'), '<p>App</p>');
await writeFile(join(webDir, 'assets', 'app-1234.js'), 'plain');
await writeFile(join(webDir, 'assets', 'app-1234.js.gz'), gzipSync('compressed'));
afterAll(() => rm(webDir, { recursive: true }));

const { api } = await testServer({}, { webDir });

test.each(['/', '/app', '/app/reset?token=secret'])(
  '%s opens the app, unframed and never stale',
  async (path) => {
    const response = await fetch(api.url + path);
    expect(await response.text()).toBe('<p>App</p>');
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'cache-control': 'public, max-age=0',
      'content-security-policy': expect.stringContaining("script-src 'self'"),
      'referrer-policy': 'no-referrer',
      'x-frame-options': 'SAMEORIGIN',
    });
  },
);

test('hashed files are served compressed and kept for a year, and a missing one is not kept', async () => {
  const response = await fetch(`${api.url}/assets/app-1234.js`);
  expect(await response.text()).toBe('compressed');
  expect(response.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
  const missing = await api.get('/assets/app-0000.js');
  expect([missing.status, missing.headers.get('cache-control')]).toEqual([404, 'no-store']);
});

test('API replies, refusals too, are never cached or sniffed, and any origin may read them', async () => {
  for (const path of ['/health', '/me']) {
    const { headers } = await api.request('GET', path, undefined, { origin: 'http://localhost:8081' });
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'access-control-allow-origin': '*',
    });
  }
});
