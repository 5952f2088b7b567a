import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { readSettings } from '#server/core/settings';
import { restore } from '#server/launcher/backups/restore';
import { withConnection } from '#server/launcher/postgres/database-connection';
import { ok, outcome } from '../support/api-client';
import { createDatabase, testServer } from '../support/test-server';

// Version 1.0.0 wrote these files, with its clock at the tests' START. Never edit them to make a test pass.
const fixture = (name: string) => join(import.meta.dirname, '1.0.0', name);
const read = (name: string) => readFileSync(fixture(name), 'utf8');
const replies = JSON.parse(read('replies.json'));
const { accounts, keys, verifyToken, resetToken } = JSON.parse(read('clients.json'));

const LOADERS = {
  database: (url: string) => withConnection(url, (client) => client.query(read('database.sql'))),
  'restored backup': (url: string) =>
    restore(readSettings({ DATABASE_URL: url }), fixture('backup.pgdump'), false),
};

describe.each(Object.entries(LOADERS))('a %s of version 1.0.0', async (_, load) => {
  const databaseUrl = await createDatabase();
  await load(databaseUrl);
  const { api, sql } = await testServer({ RATE_LIMIT: 'on' }, { databaseUrl });
  const as = (name: string) => api.as(accounts[name].token);
  const signIn = (name: string, password = accounts[name].password) =>
    api.post('/auth/login', { email: accounts[name].email, password });

  test('gives every reply that it gave then, to the same bearer tokens', async () => {
    for (const reply of replies) {
      const { body } = await as(reply.as).get(reply.path);
      expect.soft(body, `${reply.as}: GET ${reply.path}`).toMatchObject(reply.body);
    }
  });

  test('finds the public club by a search without its accents', async () => {
    const { items } = await ok(as('declined').get('/orgs/public?q=lodz'));
    expect(items).toMatchObject([{ name: 'Łódź Tenis' }]);
  });

  test('keeps the registered devices', async () => {
    expect(await sql('SELECT token, user_id FROM device_tokens ORDER BY token')).toEqual([
      { token: 'consumer-phone', user_id: accounts.consumer.id },
      { token: 'manager-browser', user_id: accounts.manager.id },
    ]);
  });

  test('signs each address in to its own account, in the spelling that it registered with', async () => {
    for (const name of ['manager', 'consumer', 'bothUnicode', 'bothAscii', 'onlyUnicode', 'onlyAscii'])
      expect((await ok(signIn(name))).me.id, name).toBe(accounts[name].id);
  });

  test('takes either spelling of an address, and tells two accounts with both apart by password', async () => {
    const spellings = {
      onlyUnicode: 'jan@xn--w-uga1v8h.example',
      onlyAscii: 'eva@münchen.example',
      bothUnicode: accounts.bothAscii.email,
      bothAscii: accounts.bothUnicode.email,
    };
    for (const [name, email] of Object.entries(spellings)) {
      const { id, password } = accounts[name];
      expect((await ok(api.post('/auth/login', { email, password }))).me.id, name).toBe(id);
      expect(outcome(await api.post('/auth/register', { email, password })), name).toBe('422 email_taken');
    }
  });

  test('still counts the wrong guesses', async () => {
    expect(outcome(await signIn('guessed'))).toBe('429 too_many');
  });

  test('answers a repeated idempotency key with its booking, also one moved or cancelled since', async () => {
    for (const { as: name, key, body, bookingId } of keys) {
      const answer = await as(name).post('/bookings', body, { 'idempotency-key': key });
      expect([answer.status, answer.body.id], key).toEqual([200, bookingId]);
    }
  });

  test('takes the links that were mailed before', async () => {
    await ok(api.post('/auth/verify', { token: verifyToken }));
    expect((await ok(as('unverified').get('/me'))).emailVerified).toBe(true);
    await ok(api.post('/auth/reset', { token: resetToken, password: 'a new password' }));
    expect(outcome(await signIn('forgetful', 'a new password'))).toBe('200');
  });

  test('guards the old bookings and takes new writes', async () => {
    const [{ body, bookingId }] = keys;
    expect(outcome(await as('otherConsumer').post('/bookings', body))).toBe('409 slot_taken');
    await ok(as('manager').delete(`/bookings/${bookingId}`));
    expect(outcome(await as('otherConsumer').post('/bookings', body))).toBe('201');
    await ok(as('manager').post(`/orgs/managers/${accounts.waiting.id}/confirm`));
    expect((await ok(as('waiting').get('/me'))).role).toBe('manager');
    await ok(as('manager').delete(`/orgs/members/${accounts.consumer.id}`));
    expect((await ok(as('consumer').get('/me'))).role).toBeNull();
  });
});
