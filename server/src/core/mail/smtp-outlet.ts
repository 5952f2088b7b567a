import { createTransport, type NodemailerError, type SMTPPoolOptions } from 'nodemailer';
import { MOST_SENDING } from './mail-queue';
import type { Outlet } from './outlet';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

export function smtpOptions(url: string): SMTPPoolOptions & { pool: true } {
  const { username, password, hostname } = new URL(url);
  return {
    url,
    requireTLS: Boolean(username || password) && !LOOPBACK.test(hostname),
    // A pool of one keeps its connection between letters. Trying again is the queue's job.
    pool: true,
    maxConnections: 1,
    maxRequeues: 0,
    connectionTimeout: 10_000,
    greetingTimeout: 15_000,
    socketTimeout: 45_000,
  };
}

export const smtpOutlet = (url: string): Outlet => ({
  lines: MOST_SENDING,
  open() {
    const transport = createTransport(smtpOptions(url));
    return {
      send: ({ id, from, to, subject, text }, signal) =>
        transport.sendMail({
          from,
          to: { name: '', address: to },
          subject,
          text,
          messageId: `<${id}@resource-booking>`,
          headers: { 'Auto-Submitted': 'auto-generated' },
          signal,
        }),
      close: () => transport.close(),
    };
  },
});

/** A refusal by policy (5.7.x) is not that: it ends once the settings are put right. */
export const isUnknownMailbox = ({ command, response = '' }: NodemailerError): boolean =>
  command === 'RCPT TO' && /^55[013](?!.5\.7\.)/.test(response);

export const concernsOneLetter = ({ code }: NodemailerError): boolean =>
  code === 'EENVELOPE' || code === 'EMESSAGE';

/** For the log. A mail server's answer may quote the recipient. */
export const describeFailure = ({ code, command, responseCode, message }: NodemailerError): object => ({
  code,
  command,
  status: responseCode,
  reason: message.replace(/\S+@\S+/g, '<address>'),
});
