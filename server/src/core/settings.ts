import { availableParallelism, homedir, networkInterfaces } from 'node:os';
import { isIP } from 'node:net';
import { join, resolve } from 'node:path';
import { z } from 'zod';

const isAddressRange = (text: string): boolean =>
  ['loopback', 'linklocal', 'uniquelocal'].includes(text) || isIP(text.replace(/\/\d{1,3}$/, '')) !== 0;

function isOrigin(address: string): boolean {
  const { href, origin } = new URL(address);
  return href.replace(/\/+$/, '') === origin;
}

const wholeNumber = (min: number, max: number): z.ZodType<number, string> =>
  z
    .string()
    .refine(
      (text) => /^\d+$/.test(text) && +text >= min && +text <= max,
      `must be a number from ${min} to ${max}`,
    )
    .transform(Number);

const environmentSchema = z.object({
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z
    .string()
    .refine(
      (host) => isIP(host) !== 0 || /^[a-z][a-z\d.-]*$/i.test(host),
      'must be an IP address or a host name',
    )
    .default('127.0.0.1'),
  DATA_DIR: z.string().default(() => join(homedir(), '.local', 'share', 'resource-booking')),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address', abort: true })
    .refine(
      isOrigin,
      'must end after the host and port, as https://booking.example.com does. The app loads its files from the root of its host, so under a path it would show a blank page',
    )
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
  MAIL_FROM: z
    .string()
    .regex(/^[^\r\n]*[^\s@]@[^\s@][^\r\n]*$/, 'must hold an email address')
    .default('Resource Booking <no-reply@localhost>'),
  TRUST_PROXY: z
    .string()
    .transform((list) => (list.toLowerCase() === 'off' ? [] : list.split(',').map((entry) => entry.trim())))
    .refine(
      (entries) => entries.every(isAddressRange),
      'must be off, or a list of addresses, ranges or "loopback"',
    )
    .default(['loopback']),
  RATE_LIMIT: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['on', 'off'], { error: 'must be on or off' }))
    .default('on'),
  WORKERS: wholeNumber(1, 64).default(() => Math.min(availableParallelism(), 4)),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(
      z.enum(['debug', 'info', 'warn', 'error', 'silent'], {
        error: 'must be debug, info, warn, error or silent',
      }),
    )
    .default('info'),
});

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | undefined;
  publicUrl: string | undefined;
  smtpUrl: string | undefined;
  mailFrom: string;
  trustedProxies: string[];
  rateLimit: boolean;
  workers: number;
  logLevel: string;
}

/** Throws an error that names each wrong variable. An empty variable counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'));
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, ''),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    trustedProxies: data.TRUST_PROXY,
    rateLimit: data.RATE_LIMIT === 'on',
    workers: data.WORKERS,
    logLevel: data.LOG_LEVEL,
  };
}

/** The address at which others reach a server that listens on `host`. */
export function reachableUrl(host: string, port: number): string {
  const outward = (): string | undefined =>
    Object.values(networkInterfaces())
      .flat()
      .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  const name = host === '0.0.0.0' || host === '::' ? (outward() ?? '127.0.0.1') : host;
  return `http://${isIP(name) === 6 ? `[${name}]` : name}:${port}`;
}

export const mailFolder = (settings: Settings): string => join(settings.dataDir, 'mail');
