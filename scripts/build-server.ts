import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json';
import { inProject } from './tools';

/** Bundles the command and its worker into dist/, touching only the files that differ. */
export async function buildServer(): Promise<void> {
  const { outputFiles } = await build({
    absWorkingDir: inProject(),
    entryPoints: { cli: 'server/src/launcher/cli.ts', worker: 'server/src/launcher/serving/worker.ts' },
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    write: false,
  });
  await mkdir(inProject('dist'), { recursive: true });
  for (const { path, contents } of outputFiles) {
    if (existsSync(path) && (await readFile(path)).equals(contents)) continue;
    // A running server may start a worker from this file at any moment.
    const draft = `${path}.${randomUUID()}`;
    await writeFile(draft, contents, { mode: 0o755 });
    await rename(draft, path);
  }
}
