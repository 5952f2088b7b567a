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

test('a starting server sweeps out expired tokens and stale mail, and keeps the others', async () => {
  const idle = await signUp(api);
  clock.now += 91 * DAY;
  const fresh = await signUp(api);
  await sql(
    `INSERT INTO mail_queue (user_id, subject, body, rank, queued_at, due_at)
     SELECT id, '', '', 1, now() - age, 'infinity' FROM (VALUES ($1::uuid, interval '73 h'), ($2, '71 h')) v (id, age)`,
    [idle.id, fresh.id],
  );
  const sweeper = await startServer(readSettings({ PORT: '0', LOG_LEVEL: 'silent' }), {
    databaseUrl,
    now: () => clock.now,
  });
  await sweeper.close();
  for (const table of ['sessions', 'mailed_tokens', 'familiar_origins', 'mail_queue']) {
    const left = await sql(`SELECT user_id FROM ${table} WHERE user_id IN ($1, $2)`, [idle.id, fresh.id]);
    expect(left).toEqual([{ user_id: fresh.id }]);
  }
});

test('reading a link names its address and changes nothing, and a used one says that it is done', async () => {
  const { email } = await signUp(api);
  await ok(api.post('/auth/forgot', { email }));
  for (const purpose of ['verify', 'reset']) {
    const [token] = await mailedTokens(email, purpose);
    const before = await dump();
    expect(await ok(api.post('/auth/link', { purpose, token }))).toEqual({ email, done: false });
    expect(await dump()).toBe(before);
    await ok(api.post(`/auth/${purpose}`, { token, password: 'a new password' }));
    expect(await ok(api.post('/auth/link', { purpose, token }))).toEqual({ email, done: true });
    clock.now += purpose === 'reset' ? HOUR : 0;
  }
  const [token] = await mailedTokens(email, 'reset');
  expect(outcome(await api.post('/auth/link', { purpose: 'reset', token }))).toBe('422 bad_token');
});

test('asking for a reset again with the same key sends nothing more', async () => {
  const { email } = await signUp(api);
  await Promise.all(['first', 'first', 'second'].map((key) => ok(api.post('/auth/forgot', { email, key }))));
  expect(await mailedTokens(email, 'reset')).toHaveLength(2);
  expect(await ok(api.get('/auth/mail'))).toEqual({ sends: false });
});

test.each([
  ['k@xn--bcherei-n2a.example', 'K@BÜCHEREI.example', 'k@bücherei.example'],
  ['k@faß.example', 'k@xn--fa-hia.example', 'k@faß.example'],
  ['k@ΟΔΟΣ-1.example', 'k@οδοσ-1.example', 'k@οδοσ-1.example'],
  ['k@xn--ls8h.example', 'k@XN--LS8H.example', 'k@xn--ls8h.example'],
])('%s and %s are one address, kept as %s', async (registered, other, stored) => {
  const user = await signUp(api, registered);
  const typed = { email: other, password: PASSWORD };
  expect(user.email).toBe(stored);
  expect(outcome(await api.post('/auth/register', typed))).toBe('422 email_taken');
  expect((await ok(api.post('/auth/login', typed))).me.id).toBe(user.id);
  await ok(api.post('/auth/forgot', { email: other }));
  expect(await mailedTokens(stored, 'reset')).toHaveLength(1);
});

test('an address never becomes one at another domain', async () => {
  const emails = ['j@strasse.example', 'j@straße.example', 'j@xn--strasse-.example', 'j@xn--zz.example'];
  for (const email of emails) expect((await signUp(api, email)).email).toBe(email);
});

test('PUBLIC_URL is refused with a path or a query, and the reason is given', () => {
  for (const PUBLIC_URL of ['https://example.org/booking', 'https://example.org/?club=1'])
    expect(() => readSettings({ PUBLIC_URL })).toThrow(/^PUBLIC_URL must end after the host.*blank page\.$/);
  expect(() => readSettings({ PUBLIC_URL: 'example.org' })).toThrow('must be an http');
  expect(readSettings({ PUBLIC_URL: 'https://Example.org:443/' }).publicUrl).toBe('https://Example.org:443');
});
