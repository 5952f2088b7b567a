import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach } from 'vitest';

type Stage = 'connect' | 'recipient' | 'data';
/** Resolves to let the step pass, or rejects to refuse it. */
type Behaviour = (recipient?: string) => unknown;

export const refusal = (responseCode: number, text: string) =>
  Promise.reject(Object.assign(new Error(text), { responseCode }));

/** A real SMTP server on loopback, without TLS, that allows 10 connections. Each test starts with it healthy and empty. */
export async function mailServer() {
  const state = {
    inbox: [] as (ParsedMail & { recipient: string })[],
    at: {} as Partial<Record<Stage, Behaviour>>,
    logins: [] as string[],
    mostConnections: 0,
  };
  const pass = async (stage: Stage, recipient?: string) => void (await state.at[stage]?.(recipient));
  const smtp: SMTPServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    maxClients: 10,
    closeTimeout: 50,
    onAuth: ({ username }, _, done) => (state.logins.push(username), done(null, { user: username })),
    onConnect: (_, done) => pass('connect').then(done, done),
    onRcptTo: ({ address }, _, done) => pass('recipient', address).then(done, done),
    onData(stream, { envelope }, done) {
      const recipient = envelope.rcptTo[0].address;
      simpleParser(stream)
        .then((mail) => pass('data', recipient).then(() => void state.inbox.push({ ...mail, recipient })))
        .then(done, done);
    },
  });
  smtp.on('error', () => undefined);
  smtp.server.on('connection', () =>
    smtp.server.getConnections(
      (_, count) => (state.mostConnections = Math.max(state.mostConnections, count)),
    ),
  );
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  beforeEach(() => void Object.assign(state, { inbox: [], at: {}, logins: [], mostConnections: 0 }));
  afterAll(() => new Promise<void>((resolve) => smtp.close(resolve)));

  const { port } = smtp.server.address() as AddressInfo;
  return Object.assign(state, {
    port,
    url: `smtp://127.0.0.1:${port}`,
    recipients: () => state.inbox.map(({ recipient }) => recipient),
    /** Makes this step hang. Gives the waiting steps, each of which can be let go. */
    hangAt(stage: Stage) {
      const waiting: (() => void)[] = [];
      state.at[stage] = () => new Promise<void>((resolve) => waiting.push(resolve));
      return waiting;
    },
  });
}

export const tokenIn = ({ text }: ParsedMail) => /\?token=(\S+)/.exec(text!)![1];
