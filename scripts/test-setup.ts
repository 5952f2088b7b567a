import { ensurePostgresProgram } from '#server/launcher/postgres/postgres-programs';
import { ensureChromium } from './chromium';

const USERS_OWN = /^(DATABASE_URL|DATA_DIR|SMTP_URL|PUBLIC_URL|HOST|PORT|NODE_ENV|EXPO_PUBLIC_.*)$/;

/** Installs what tests and benchmarks need, and keeps them away from the user's own servers and data. */
export async function setUpForTests(): Promise<void> {
  for (const name of Object.keys(process.env)) if (USERS_OWN.test(name)) delete process.env[name];
  process.env.EXPO_NO_DOTENV = '1';
  await ensurePostgresProgram('postgres');
  process.env.CHROMIUM_PATH = await ensureChromium();
}
