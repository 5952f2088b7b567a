import { expect, test, vi } from 'vitest';
import * as passwords from '#server/features/accounts/passwords';
import { ok, outcome, type Answer } from './support/api-client';
import { openClub, PASSWORD, signUp } from './support/club';
import { testServer } from './support/test-server';

const { api, mailTo, pool, sql } = await testServer({ RATE_LIMIT: 'on' });

// Documentation addresses, named in a header only.
const signIn = (email: string, password: string, forwardedFor: string, device?: string) =>
  api.post('/auth/login', { email, password, device }, { 'x-forwarded-for': forwardedFor });

async function tally(times: number, call: (index: number) => Promise<Answer>) {
  const counts: Record<number, number> = {};
  for (const { status } of await Promise.all(Array.from({ length: times }, (_, index) => call(index))))
    counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

test('behind a proxy, what a stranger writes into X-Forwarded-For buys no guess and locks nobody out', async () => {
  const { email } = await signUp(api);
  const guess = (index: number) => signIn(email, 'guess', `198.51.100.${index}, 192.0.2.1`);
  expect(await tally(80, guess)).toEqual({ 401: 10, 429: 70 });
  expect(outcome(await signIn(email, PASSWORD, '198.51.100.1'))).toBe('200');
});

test("addresses that are wholly forged buy 50 guesses, and the owner's address, device and reset still work", async () => {
  const { email } = await signUp(api);
  await ok(signIn(email, PASSWORD, '192.0.2.2', 'her phone'));
  expect(await tally(80, (index) => signIn(email, 'guess', `198.51.100.${index}`, `${index}`))).toEqual({
    401: 50,
    429: 30,
  });
  expect(outcome(await signIn(email, PASSWORD, '192.0.2.3'))).toBe('429 too_many');
  expect(outcome(await signIn(email, PASSWORD, '192.0.2.2'))).toBe('200');

  expect(await tally(12, () => signIn(email, 'guess', '192.0.2.2'))).toEqual({ 401: 10, 429: 2 });
  expect(outcome(await signIn(email, PASSWORD, '192.0.2.2', 'her phone'))).toBe('200');

  const password = 'a new password';
  await ok(api.post('/auth/forgot', { email }));
  const token = /reset\?token=(\S+)/.exec((await mailTo(email)).join(''))![1];
  await ok(api.post('/auth/reset', { token, password }, { 'x-forwarded-for': '192.0.2.3' }));
  await tally(60, (index) => signIn(email, 'guess', `198.51.100.${index}`));
  expect(outcome(await signIn(email, password, '192.0.2.3'))).toBe('200');
});

test('simultaneous right passwords all get in, even after nine wrong ones', async () => {
  const { email } = await signUp(api);
  expect(await tally(9, () => signIn(email, 'guess', '192.0.2.4'))).toEqual({ 401: 9 });
  expect(await tally(15, () => signIn(email, PASSWORD, '192.0.2.4'))).toEqual({ 200: 15 });
});

test('a right guess in a burst is refused once ten wrong ones have ended before it', async () => {
  const { email } = await signUp(api);
  const checking = new Promise<(matches: boolean) => void>((started) =>
    vi.spyOn(passwords, 'passwordMatches').mockImplementationOnce(() => new Promise(started)),
  );
  const lucky = signIn(email, PASSWORD, '192.0.2.5');
  const finish = await checking;
  await tally(10, () => signIn(email, 'guess', '192.0.2.5'));
  finish(true);
  expect(outcome(await lucky)).toBe('429 too_many');
});

test('a reset with a bad token hashes nothing', async () => {
  const hashing = vi.spyOn(passwords, 'hashPassword');
  expect(outcome(await api.post('/auth/reset', { token: 'made up', password: PASSWORD }))).toBe(
    '422 bad_token',
  );
  expect(hashing).not.toHaveBeenCalled();
});

test("sign-ins that wait for their club's locked rows leave the pool to others", async () => {
  const club = await openClub(api);
  const members = await Promise.all(Array.from({ length: 12 }, () => club.addConsumer()));
  const outsider = await signUp(api);
  const deletion = await pool.connect();
  await deletion.query('BEGIN');
  await deletion.query('SELECT FROM profiles WHERE org_id = $1 FOR UPDATE', [club.organisation.id]);
  const signIns = tally(12, (index) => signIn(members[index].email, PASSWORD, '192.0.2.6'));
  const waiters = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'`;
  await expect.poll(async () => (await sql(waiters)).length).toBeGreaterThanOrEqual(3);

  expect(outcome(await signIn(outsider.email, PASSWORD, '192.0.2.6'))).toBe('200');
  expect(await sql(waiters)).toHaveLength(3);
  await deletion.query('ROLLBACK').finally(() => deletion.release());
  expect(await signIns).toEqual({ 200: 12 });
});
