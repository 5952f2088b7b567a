#!/usr/bin/env node
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { readSettings } from '#server/core/settings';
import { backUp } from './backups/backup';
import { serveDemo } from './demo/demo';
import { restore } from './backups/restore';
import { serve } from './serving/serve';

const HELP = `Usage: resource-booking [command]

  start                        Serve the API and the app until Ctrl-C (the default)
  start --demo                 The same, on a throw-away database that holds Court Club
  backup [file]                Save the database, also while the server runs
                               (default: a dated file in DATA_DIR/backups)
  restore <file> [--overwrite] Load a backup; --overwrite replaces existing data
  --help                       Show this text

Settings are environment variables, all optional:

  PORT, HOST                   Where to listen (3000, 127.0.0.1)
  DATA_DIR                     The private database and local mail (~/.local/share/resource-booking)
  DATABASE_URL                 An existing PostgreSQL 15 or later, in place of the private one
  PUBLIC_URL                   The base of links in emails, without a path
  SMTP_URL, MAIL_FROM          Outgoing mail (default: files in DATA_DIR/mail)
  TRUST_PROXY                  Which proxies may state the client's address (loopback)
  RATE_LIMIT                   on or off (on)
  WORKERS                      Server processes (one per core, up to 4)
  LOG_LEVEL                    debug, info, warn, error or silent (info)`;

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: { type: 'boolean', short: 'h' },
      demo: { type: 'boolean' },
      overwrite: { type: 'boolean' },
    },
  });
  const { help, demo = false, overwrite = false } = values;
  const [command = 'start', file, ...rest] = positionals;
  if (help) return console.log(HELP);
  if (command === 'start' && !file && !overwrite)
    return demo ? serveDemo() : serve(readSettings(process.env));
  if (command === 'backup' && !rest.length && !demo && !overwrite)
    return backUp(readSettings(process.env), file ? resolve(file) : undefined);
  if (command === 'restore' && file && !rest.length && !demo)
    return restore(readSettings(process.env), resolve(file), overwrite);
  throw new Error(`That is not a command.\n\n${HELP}`);
}

try {
  await runCommand();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
