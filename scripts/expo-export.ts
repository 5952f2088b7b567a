import { mkdirSync, readdirSync } from 'node:fs';
import { succeeded } from '../server/src/launcher/child-exit';
import { fingerprint } from './fingerprint';
import { inProject, spawnTool } from './tools';

/** Stands for the values that Expo writes into a bundle: EXPO_PUBLIC_*, also from app/.env files. */
export function publicSettingsFingerprint(): string {
  const variables = Object.entries(process.env).filter(([name]) => /^EXPO_(PUBLIC_|NO_DOTENV)/.test(name));
  const envFiles = readdirSync(inProject('app')).filter((name) => name.startsWith('.env'));
  return fingerprint(
    JSON.stringify(variables.sort()),
    envFiles.map((name) => inProject('app', name)),
  );
}

export async function exportApp(outputDir: string, args: string[]): Promise<void> {
  // Metro's cache is in TMPDIR, holds the values it wrote in, and would be shared with every other user.
  const cache = inProject('.cache', 'metro', publicSettingsFingerprint());
  mkdirSync(cache, { recursive: true });
  await succeeded(
    spawnTool('expo', ['export', '--output-dir', outputDir, ...args], {
      cwd: 'app',
      env: { TMPDIR: cache, NODE_ENV: 'production' },
      // Standard output belongs to `npm pack`.
      stdio: ['ignore', 2, 2],
    }),
  );
}
