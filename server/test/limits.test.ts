import { describe, expect, test } from 'vitest';
import { allPages, ok, outcome, type Answer } from './support/api-client';
import { openClub, PASSWORD, signUp } from './support/club';
import { testServer } from './support/test-server';

const { api, clock, sql, mailTo } = await testServer({ RATE_LIMIT: 'on' });

// Documentation addresses, named in a header only.
const from = (address: string) => ({ 'x-forwarded-for': address });
const repeat = <T>(times: number, call: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: times }, (_, index) => call(index)));
const statusCount = (answers: Answer[], status: number) =>
  answers.filter((answer) => answer.status === status).length;

describe('guessing', () => {
  test('a burst gets ten guesses at a password, and does not lock the owner out', async () => {
    const { email } = await signUp(api);
    const signIn = (password: string, address: string) =>
      api.post('/auth/login', { email, password }, from(address));
    const guesses = await repeat(30, (index) => signIn(`guess ${index}`, '192.0.2.1'));
    expect([statusCount(guesses, 401), statusCount(guesses, 429)]).toEqual([10, 20]);

    const refused = await signIn(PASSWORD, '192.0.2.1');
    expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '900']);
    for (let time = 0; time < 12; time++) expect(outcome(await signIn(PASSWORD, '192.0.2.2'))).toBe('200');
    clock.now += 900_000;
    expect(outcome(await signIn(PASSWORD, '192.0.2.1'))).toBe('200');
  });

  test('a reset lets a locked-out owner back in', async () => {
    const { email } = await signUp(api);
    const password = 'a new password';
    const signIn = () => api.post('/auth/login', { email, password }, from('192.0.2.6'));
    expect(statusCount(await repeat(11, signIn), 429)).toBe(1);
    await ok(api.post('/auth/forgot', { email }));
    const token = /reset\?token=(\S+)/.exec((await mailTo(email)).join(''))![1];
    await ok(api.post('/auth/reset', { token, password }));
    expect(outcome(await signIn())).toBe('200');
  });

  describe('with a second server that trusts no proxy', async () => {
    const first = await testServer({ RATE_LIMIT: 'on' });
    const second = await testServer(
      { RATE_LIMIT: 'on', TRUST_PROXY: 'off' },
      { databaseUrl: first.databaseUrl },
    );

    test('counts are shared, and an untrusted header does not change the address', async () => {
      const guess = { email: 'nobody@example.com', password: 'guess' };
      await repeat(10, () => first.api.post('/auth/login', guess));
      expect((await second.api.post('/auth/login', guess, from('192.0.2.3'))).status).toBe(429);
    });
  });

  test('an account gets ten guesses at a code, and an address 1,000', async () => {
    const users = await repeat(101, () => signUp(api));
    const guess = (index: number) => users[index].post('/orgs/join', { code: 'AAAAAAAA' }, from('192.0.2.4'));
    expect(statusCount(await repeat(12, () => guess(0)), 404)).toBe(10);
    for (let index = 1; index < 100; index++)
      expect(statusCount(await repeat(10, () => guess(index)), 404)).toBe(10);
    expect((await guess(100)).body.message).toContain('wrong codes from this network: the limit is 1000');
  });

  test('300 members on one Wi-Fi all get in, each after a typo', async () => {
    const { code } = (await openClub(api)).organisation;
    const wifi = from('192.0.2.5');
    for (let wave = 0; wave < 6; wave++) {
      const joins = await repeat(50, async (index) => {
        const member = { email: `member.${wave}.${index}@example.com`, password: PASSWORD };
        const user = api.as((await ok(api.post('/auth/register', member, wifi))).token);
        await user.post('/orgs/join', { code: code.slice(1) }, wifi);
        return user.post('/orgs/join', { code }, wifi);
      });
      expect(statusCount(joins, 200)).toBe(50);
    }
  });
});

test('one address gets five mails of a kind an hour, and an unknown one is answered alike', async () => {
  const user = await signUp(api);
  expect(statusCount(await repeat(6, () => user.post('/auth/resend')), 204)).toBe(4);
  for (const email of [user.email, 'unknown@example.com']) {
    expect(statusCount(await repeat(7, () => api.post('/auth/forgot', { email })), 204)).toBe(5);
  }
  expect(await mailTo(user.email)).toHaveLength(10);
});

test('a user past 1,200 requests a minute is refused, and others are not', async () => {
  const [user, other] = [await signUp(api), await signUp(api)];
  // Half are refused, and count all the same.
  for (let wave = 0; wave < 24; wave++)
    expect(statusCount(await repeat(50, (index) => user.get(index % 2 ? '/me' : '/rules')), 200)).toBe(25);
  const refused = await user.get('/me');
  expect([refused.status, refused.body.message]).toEqual([
    429,
    expect.stringContaining('the limit is 1200 in 1 min'),
  ]);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(outcome(await other.get('/me'))).toBe('200');
});

test('each stated limit admits its last item and names itself to the next', async () => {
  const { manager, organisation, court, ruleFor } = await openClub(api);
  const fill = (statement: string, count: number) =>
    sql(`${statement} FROM generate_series(1, ${count}) n`, [organisation.id]);
  await fill(`INSERT INTO resources (org_id, name) SELECT $1, n`, 1998);
  await fill(`INSERT INTO capabilities (org_id, name, duration_min) SELECT $1, n, 5`, 498);
  await repeat(198, () => ok(manager.post('/rules', ruleFor(court))));
  await repeat(49, (index) => ok(manager.post('/devices', { token: `device ${index}`, platform: 'ios' })));

  const oneMore: Record<string, (index: number) => Promise<Answer>> = {
    '2000 resources': () => manager.post('/resources', { name: 'More' }),
    '500 capabilities': () => manager.post('/capabilities', { name: 'More', durationMin: 5 }),
    '200 rules': () => manager.post('/rules', ruleFor(court)),
    '50 devices': (index) => manager.post('/devices', { token: `more ${index}`, platform: 'ios' }),
  };
  for (const [limit, add] of Object.entries(oneMore)) {
    const refusals = (await repeat(3, add)).filter(({ status }) => status >= 300).map(({ body }) => body);
    expect(refusals).toEqual(
      Array(2).fill({ code: 'limit_reached', message: expect.stringContaining(`at most ${limit}`) }),
    );
  }
  expect(await allPages(manager, '/resources?limit=500')).toHaveLength(2000);
  const tooLarge = await manager.post('/resources', { name: 'x'.repeat(70_000) });
  expect([tooLarge.status, tooLarge.body.message]).toEqual([413, 'A request can hold at most 64 kB.']);
});
