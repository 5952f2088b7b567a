import { succeeded } from '#server/launcher/system/child-exit';
import { spawnTool } from '../tools';

/** `settings` are EXPO_PUBLIC_ variables. It takes a process of its own, since Vite changes NODE_ENV. */
export const bundleWeb = (outDir: string, settings: Record<string, string>): Promise<void> =>
  succeeded(
    spawnTool('tsx', ['scripts/build-web/vite-build.ts', outDir], {
      env: { ...settings, NODE_ENV: 'production' },
      // Standard output belongs to `npm pack`.
      stdio: ['ignore', 2, 2],
    }),
  );
