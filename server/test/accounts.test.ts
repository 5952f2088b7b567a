import { expect, test } from 'vitest';
import { readSettings } from '#server/core/settings';
import { startServer } from '#server/server';
import { ok, outcome } from './support/api-client';
import { PASSWORD, signInAgain, signUp } from './support/club';
import { listen } from './support/live-client';
import { testServer } from './support/test-server';

const { api, clock, dump, mailTo, sql, databaseUrl } = await testServer({
  PUBLIC_URL: 'https://booking.example.com/',
});
const HOUR = 3_600_000;
const DAY = 24 * HOUR;

const mailedTokens = async (email: string, page: string) =>
  (await mailTo(email)).flatMap(
    (letter) =>
      new RegExp(`^https://booking\\.example\\.com/app/${page}\\?token=([\\w-]{43})\r$`, 'm').exec(
        letter,
      )?.[1] ?? [],
  );

test('an email is trimmed and compared without case or width', async () => {
  const { me } = await ok(
    api.post('/auth/register', { email: ' Zoë.Tester@Example.COM ', password: PASSWORD }),
  );
  expect(me).toEqual({
    id: expect.any(String),
    email: 'zoë.tester@example.com',
    emailVerified: false,
    displayName: 'zoë.tester',
    role: null,
    organisation: null,
    waitingFor: null,
    notice: null,
    actionEmails: true,
    emailHintSeen: false,
  });
  const typed = { email: 'ZOE\u0308.tester＠example.com\n', password: PASSWORD };
  expect(outcome(await api.post('/auth/register', typed))).toBe('422 email_taken');
  expect((await ok(api.post('/auth/login', typed))).me).toEqual(me);
});

test('a password is counted in characters, and matches however its accents are encoded', async () => {
  const email = 'accents@example.com';
  expect((await api.post('/auth/register', { email, password: '🎾🎾🎾🎾' })).body.fields).toEqual({
    password: 'Use at least 8 characters.',
  });
  await ok(api.post('/auth/register', { email, password: 'café crème' }));
  expect(outcome(await api.post('/auth/login', { email, password: 'café crème'.normalize('NFD') }))).toBe(
    '200',
  );
  expect(outcome(await api.post('/auth/login', { email, password: 'Café crème' }))).toBe(
    '401 wrong_credentials',
  );
});

test('passwords and tokens are stored only as hashes', async () => {
  const user = await signUp(api);
  const [verification] = await mailedTokens(user.email, 'verify');
  const stored = await dump();
  for (const secret of [PASSWORD, user.token, verification]) {
    expect(stored).not.toContain(secret);
    expect(stored).not.toContain(Buffer.from(secret).toString('hex'));
  }
  expect(stored).toContain('$argon2id$');
});

test('a token lasts while it is used, and expires after 90 idle days', async () => {
  const user = await signUp(api);
  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [91, 401],
  ]) {
    clock.now += days * DAY;
    expect((await user.get('/me')).status).toBe(status);
  }
});

test('signing out ends that device, its push token and its live connection, and no other', async () => {
  const phone = await signUp(api);
  const tablet = await signInAgain(phone);
  await ok(phone.post('/devices', { token: 'phone', platform: 'ios' }));
  await ok(tablet.post('/devices', { token: 'tablet', platform: 'android' }));
  const [phoneLive, tabletLive] = [await listen(phone), await listen(tablet)];
  await ok(phone.post('/auth/logout'));

  expect([outcome(await phone.get('/me')), outcome(await tablet.get('/me'))]).toEqual([
    '401 signed_out',
    '200',
  ]);
  expect(await sql('SELECT token FROM device_tokens WHERE user_id = $1', [phone.id])).toEqual([
    { token: 'tablet' },
  ]);
  await expect.poll(() => phoneLive.socket.connected).toBe(false);
  expect(tabletLive.socket.connected).toBe(true);
  await expect(listen(phone)).rejects.toThrow('signed_out');
});

test('a verification link works once, for two days, and for nothing else', async () => {
  const user = await signUp(api);
  clock.now += 49 * HOUR;
  await ok(user.post('/auth/resend'));
  const [expired, token] = await mailedTokens(user.email, 'verify');
  expect(outcome(await api.post('/auth/verify', { token: expired }))).toBe('422 bad_token');
  expect(outcome(await api.post('/auth/reset', { token, password: 'another password' }))).toBe(
    '422 bad_token',
  );
  expect((await ok(user.get('/me'))).emailVerified).toBe(false);
  expect(outcome(await api.post('/auth/verify', { token }))).toBe('204');
  expect((await ok(user.get('/me'))).emailVerified).toBe(true);
  expect(outcome(await api.post('/auth/verify', { token }))).toBe('422 bad_token');
});

test('a reset works once, voids the other links and signs out every device', async () => {
  const user = await signUp(api);
  const live = await listen(user);
  for (const email of [user.email, user.email.toUpperCase()]) {
    await ok(api.post('/auth/forgot', { email }, { 'x-forwarded-host': 'evil.example' }));
  }
  const [token, spare] = await mailedTokens(user.email, 'reset');
  const password = 'a new password';
  const answers = await Promise.all(
    [token, token, spare].map((each) => api.post('/auth/reset', { token: each, password })),
  );
  expect(answers.map(outcome).sort()).toEqual(['204', '422 bad_token', '422 bad_token']);

  expect(outcome(await user.get('/me'))).toBe('401 signed_out');
  await expect.poll(() => live.socket.connected).toBe(false);
  expect((await api.post('/auth/login', { email: user.email, password: PASSWORD })).status).toBe(401);
  expect((await api.post('/auth/login', { email: user.email, password })).status).toBe(200);
});

test('a reset link expires after an hour, and an unknown email gets no mail', async () => {
  const { email } = await signUp(api);
  await ok(api.post('/auth/forgot', { email }));
  clock.now += HOUR;
  const [token] = await mailedTokens(email, 'reset');
  expect(outcome(await api.post('/auth/reset', { token, password: 'a new password' }))).toBe('422 bad_token');
  expect(outcome(await api.post('/auth/forgot', { email: 'unknown@example.com' }))).toBe('204');
  expect(await mailTo('unknown@example.com')).toEqual([]);
});

test('a starting server sweeps out expired tokens and keeps the others', async () => {
  const idle = await signUp(api);
  clock.now += 91 * DAY;
  const fresh = await signUp(api);
  const sweeper = await startServer(readSettings({ PORT: '0', LOG_LEVEL: 'silent' }), {
    databaseUrl,
    now: () => clock.now,
  });
  await sweeper.close();
  for (const table of ['sessions', 'mailed_tokens']) {
    const left = await sql(`SELECT user_id FROM ${table} WHERE user_id IN ($1, $2)`, [idle.id, fresh.id]);
    expect(left).toEqual([{ user_id: fresh.id }]);
  }
});
