import { mkdirSync } from 'node:fs';
import { succeeded } from '#server/launcher/system/child-exit';
import { inProject, spawnTool } from './tools';

export async function exportApp(outputDir: string, args: string[]): Promise<void> {
  // Metro keeps its cache in TMPDIR, where another user's would be in the way.
  const cache = inProject('.cache', 'metro');
  mkdirSync(cache, { recursive: true });
  await succeeded(
    spawnTool('expo', ['export', '--output-dir', outputDir, ...args], {
      cwd: 'app',
      env: { EXPO_OFFLINE: '1', TMPDIR: cache, NODE_ENV: 'production' },
      // Standard output belongs to `npm pack`.
      stdio: ['ignore', 2, 2],
    }),
  );
}
