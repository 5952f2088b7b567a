import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { ok, outcome } from './support/api-client';
import { signUp } from './support/club';
import { testServer } from './support/test-server';

const inbox: ParsedMail[] = [];
let greet = (answer: (error?: Error) => void) => answer();
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onConnect: (_, answer) => greet(answer),
  onData: (stream, _, done) => void simpleParser(stream).then((mail) => done(void inbox.push(mail))),
});
await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
afterAll(() => new Promise<void>((resolve) => smtp.close(resolve)));

const SMTP_URL = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
const { api } = await testServer({
  SMTP_URL,
  DATA_DIR: '/dev/null/unusable',
  MAIL_FROM: 'Court Club <desk@example.com>',
});

test('a mail server that hangs and then refuses fails no registration, and Resend recovers', async () => {
  const hanging = new Promise<(error: Error) => void>((resolve) => (greet = resolve));
  const user = await signUp(api);
  const refuse = await hanging;
  greet = (answer) => answer();
  refuse(new Error('Out of order'));

  await ok(user.post('/auth/resend'));
  await expect.poll(() => inbox).toHaveLength(1);
  expect(inbox[0]).toMatchObject({
    to: { text: user.email },
    from: { value: [{ address: 'desk@example.com' }] },
  });
  const link = new URL(/http\S+/.exec(inbox[0].text!)![0]);
  expect(link.origin + link.pathname).toBe(`${api.url}/app/verify`);
  expect(outcome(await api.post('/auth/verify', { token: link.searchParams.get('token') }))).toBe('204');
});

test('with a mail server, deleting an account needs no data folder', async () => {
  expect(outcome(await (await signUp(api)).delete('/me'))).toBe('204');
});
