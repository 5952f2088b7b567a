import { once } from 'node:events';
import { connect } from 'node:net';
import { createTransport } from 'nodemailer';
import { describe, expect, test } from 'vitest';
import { describeFailure, smtpOptions } from '#server/core/mail/smtp-outlet';
import { ok, outcome } from './support/api-client';
import { openClub, PASSWORD, signUp } from './support/club';
import { hour } from './support/clock';
import { databaseProxy } from './support/database-proxy';
import { mailServer, refusal, tokenIn } from './support/mail-server';
import { createDatabase, testServer } from './support/test-server';

const smtp = await mailServer();
const SETTINGS = {
  SMTP_URL: smtp.url,
  DATA_DIR: '/dev/null/unusable',
  MAIL_FROM: 'Court Club <desk@example.com>',
};

type Sql = (text: string) => Promise<any[]>;
const queueEmpties = (sql: Sql) => expect.poll(() => sql('SELECT FROM mail_queue')).toEqual([]);
const failedTries = (sql: Sql, count: number) =>
  expect
    .poll(() => sql('SELECT FROM mail_queue WHERE NOT sending AND due_at > queued_at'))
    .toHaveLength(count);
const skipPauses = (sql: Sql) => sql('UPDATE mail_queue SET due_at = now() WHERE NOT sending');

describe('one server', async () => {
  const { api, sql, dump } = await testServer(SETTINGS);

  test.each([
    ['connect', 421],
    ['recipient', 451],
    ['data', 451],
    ['recipient', 554],
  ] as const)('mail that is refused at %s with %i arrives once afterwards', async (stage, status) => {
    smtp.at[stage] = () => refusal(status, 'Not now');
    const users = await Promise.all([signUp(api), signUp(api), signUp(api)]);
    await failedTries(sql, 3);
    smtp.at = {};
    await skipPauses(sql);
    await queueEmpties(sql);
    expect(smtp.recipients().sort()).toEqual(users.map(({ email }) => email).sort());
    expect(smtp.inbox[0].from!.value[0].address).toBe('desk@example.com');
    expect(outcome(await api.post('/auth/verify', { token: tokenIn(smtp.inbox[0]) }))).toBe('204');
  });

  test('mail to an unknown mailbox is given up, and mail that a policy refuses is kept', async () => {
    smtp.at.recipient = (to) =>
      refusal(550, to!.startsWith('unknown') ? '5.1.1 No such user' : '5.7.1 No relaying');
    await signUp(api, 'unknown@example.com');
    await queueEmpties(sql);
    const user = await signUp(api);
    await failedTries(sql, 1);
    expect(outcome(await user.delete('/me'))).toBe('204');
    expect(await sql('SELECT FROM mail_queue')).toEqual([]);
  });

  test('a letter on its way holds no transaction, stays leased, and leaves no link in the database', async () => {
    const waiting = smtp.hangAt('data');
    await signUp(api);
    await expect.poll(() => waiting).toHaveLength(1);
    const leaseEnd = async () => +(await sql('SELECT due_at FROM mail_queue'))[0].due_at;
    await expect.poll(leaseEnd).toBeGreaterThan(await leaseEnd());
    expect(
      await sql(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle in transaction'`,
      ),
    ).toEqual([]);
    const stored = await dump();
    waiting[0]();
    await queueEmpties(sql);
    expect(smtp.inbox).toHaveLength(1);
    expect(smtp.inbox[0].text).toContain(`${api.url}/app/verify?token=`);
    expect(stored).not.toContain(tokenIn(smtp.inbox[0]));
  });

  test("a reset link, and another club's news, overtake a mass cancellation", async () => {
    const [big, small] = [await openClub(api), await openClub(api)];
    const members = await Promise.all(Array.from({ length: 20 }, () => big.addConsumer()));
    const other = await small.addConsumer();
    await Promise.all(members.map((member, index) => ok(big.book(member, hour(index)))));
    const booking = await ok(small.book(other, hour(0)));
    await queueEmpties(sql);
    await sql('UPDATE profiles SET email_verified = true');

    smtp.inbox = [];
    const order: string[] = [];
    const waiting = smtp.hangAt('data');
    smtp.at.recipient = (to) => order.push(to!);
    await ok(big.manager.delete(`/resources/${big.court.id}`));
    await expect.poll(() => waiting).toHaveLength(4);
    await ok(small.manager.delete(`/bookings/${booking.id}`));
    await ok(api.post('/auth/forgot', { email: small.manager.email }));
    for (const turn of [0, 1]) {
      waiting[turn]();
      await expect.poll(() => waiting).toHaveLength(5 + turn);
    }
    expect(order.slice(4)).toEqual([small.manager.email, other.email]);
    smtp.at = {};
    waiting.forEach((release) => release());
    await queueEmpties(sql);
    expect([smtp.inbox.length, new Set(smtp.recipients()).size]).toEqual([22, 22]);
  });

  test("one person's news keeps its order through a refusal", async () => {
    const club = await openClub(api);
    const member = await club.addConsumer();
    await queueEmpties(sql);
    await sql('UPDATE profiles SET email_verified = true');
    smtp.inbox = [];
    smtp.at.data = () => ((smtp.at = {}), refusal(451, 'Not now'));
    const booking = await ok(club.book(club.manager, hour(0), { consumerId: member.id }));
    await ok(club.manager.delete(`/bookings/${booking.id}`));
    await queueEmpties(sql);
    expect(smtp.inbox.map(({ subject }) => subject)).toEqual([
      'Court Club made a booking for you',
      'Court Club cancelled your booking',
    ]);
  });

  test('mail goes to the domain that was typed, and the server says that it sends', async () => {
    await signUp(api, 'k@faß.example');
    await queueEmpties(sql);
    expect(smtp.recipients()).toEqual(['k@faß.example']);
    expect(await ok(api.get('/auth/mail'))).toEqual({ sends: true });
  });
});

describe('a mail server that never answers', async () => {
  const { api, sql } = await testServer({ ...SETTINGS, SMTP_URL: `${smtp.url}?greetingTimeout=300` });

  test('is given up on, and gets the mail once when it is back', async () => {
    smtp.hangAt('connect');
    const { email } = await signUp(api);
    await failedTries(sql, 1);
    smtp.at = {};
    await skipPauses(sql);
    await queueEmpties(sql);
    expect(smtp.recipients()).toEqual([email]);
  });
});

describe('a database that is away when the mail server accepts', async () => {
  const proxy = await databaseProxy(await createDatabase('migrated'));
  const { api, sql, pool } = await testServer(SETTINGS, { databaseUrl: proxy.url });
  pool.on('error', () => undefined);

  test('does not make the letter go twice', async () => {
    const waiting = smtp.hangAt('data');
    await signUp(api);
    await expect.poll(() => waiting).toHaveLength(1);
    smtp.at = {};
    proxy.setDown(true);
    waiting[0]();
    await expect.poll(() => smtp.inbox).toHaveLength(1);
    expect((await api.get('/health')).status).toBe(503);
    proxy.setDown(false);
    await queueEmpties(sql);
    expect(smtp.inbox).toHaveLength(1);
  });
});

describe('five processes', async () => {
  const first = await testServer(SETTINGS);
  const servers = [first];
  while (servers.length < 5) servers.push(await testServer(SETTINGS, { databaseUrl: first.databaseUrl }));

  test("send 300 sign-ups' mail once each, within 10 connections", async () => {
    const waiting = smtp.hangAt('data');
    const emails = Array.from({ length: 300 }, (_, index) => `member.${index}@example.com`);
    await Promise.all(
      emails.map((email, index) =>
        ok(servers[index % 5].api.post('/auth/register', { email, password: PASSWORD })),
      ),
    );
    await expect.poll(() => waiting).toHaveLength(4);
    smtp.at = {};
    waiting.forEach((release) => release());
    await queueEmpties(first.sql);
    expect(smtp.recipients().sort()).toEqual(emails.sort());
    expect(smtp.mostConnections).toBeLessThanOrEqual(10);
  });
});

test('a password goes without TLS only to loopback', async () => {
  // The socket leads to the test's own server, whichever host the address names.
  async function send(url: string) {
    const connection = connect(smtp.port, '127.0.0.1');
    await once(connection, 'connect');
    const transport = createTransport({
      ...smtpOptions(url),
      getSocket: (_, done) => done(null, { connection }),
    });
    return transport
      .sendMail({ from: 'a@example.com', to: 'b@example.com', text: 'Hello' })
      .then(() => 'sent', describeFailure)
      .finally(() => transport.close());
  }
  expect(await send('smtp://far:secret@mail.invalid?requireTLS=false')).toMatchObject({ code: 'ETLS' });
  expect(await send('smtp://near:secret@127.0.0.1')).toBe('sent');
  expect(await send('smtp://mail.invalid')).toBe('sent');
  expect(smtp.logins).toEqual(['near']);
});
