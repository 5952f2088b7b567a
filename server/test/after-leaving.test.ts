import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { Mailer } from '#server/core/mail/mailer';
import { mailFolder, readSettings } from '#server/core/settings';
import { allPages, ok } from './support/api-client';
import { hour } from './support/clock';
import { openClub } from './support/club';
import { testServer } from './support/test-server';

const { api, clock, sql, mailTo } = await testServer();

test('whoever has left, or is now a manager, is not told when their past booking is cancelled', async () => {
  const club = await openClub(api);
  const [gone, promoted] = [await club.addConsumer(), await club.addConsumer()];
  const bookings = [await ok(club.book(gone, hour(0))), await ok(club.book(promoted, hour(1)))];
  await sql('UPDATE profiles SET email_verified = true');
  clock.now = Date.parse(hour(5));
  for (const user of [gone, promoted]) await ok(user.post('/orgs/leave'));
  await ok(promoted.post('/orgs/join', { code: club.organisation.code, role: 'manager' }));
  await ok(club.manager.post(`/orgs/managers/${promoted.id}/confirm`));

  for (const { id } of bookings)
    await ok(club.manager.request('DELETE', `/bookings/${id}`, { reason: 'Internal' }));
  expect(await sql('SELECT FROM mail_queue')).toEqual([]);
  for (const user of [gone, promoted]) {
    expect((await mailTo(user.email)).join()).not.toContain('Internal');
    expect(await allPages(user, '/notifications')).toEqual([]);
  }
});

test("a deleted account's mail files go, also once the server has a mail server", async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'booking-data-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  const settings = readSettings({ DATA_DIR, SMTP_URL: 'smtp://127.0.0.1' });
  await mkdir(mailFolder(settings));
  for (const user of ['deleted', 'staying'])
    await writeFile(join(mailFolder(settings), `1-${user}-a.eml`), '');
  await new Mailer(settings, {} as never).forget('deleted');
  expect(await readdir(mailFolder(settings))).toEqual(['1-staying-a.eml']);
});
