import { existsSync } from 'node:fs';
import { copyFile, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { parseProjectEnv } from '@expo/env';
import { filesIn, fingerprint } from '../fingerprint';
import { inProject } from '../tools';
import { bundleWeb } from './bundle';

const WEB = inProject('dist', 'web');
const STAMP = '.fingerprint';
const COMPRESSIBLE = /\.(html|js|svg|webmanifest)$/;
const NOT_BUNDLED = /^(\..*|node_modules|android|ios|dist|test|__tests__|.*\.test\.tsx?)$/;

/** Writes the .br and .gz files that the server sends in a file's place. */
async function precompress(file: string, inLastBuild: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  // Brotli takes longer than all the rest of a build.
  const isUnchanged = existsSync(`${inLastBuild}.br`) && content.equals(await readFile(inLastBuild));
  if (isUnchanged) await copyFile(`${inLastBuild}.br`, `${file}.br`);
  else await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
}

/** Builds the app into dist/web, unless that was built from the same sources and settings. */
export async function buildWeb(): Promise<void> {
  // As for the phone builds, these come from the environment and from app/.env files.
  const settings = Object.entries({
    ...parseProjectEnv(inProject('app'), { mode: 'production' }).env,
    ...process.env,
  }).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const wanted = fingerprint(JSON.stringify(settings.sort()), [
    ...[inProject('app'), inProject('domain'), import.meta.dirname].flatMap((at) => filesIn(at, NOT_BUNDLED)),
    inProject('package-lock.json'),
  ]);
  if (existsSync(join(WEB, STAMP)) && (await readFile(join(WEB, STAMP), 'utf8')) === wanted) return;

  console.error('Building the app...');
  // Built aside, so that a failed or interrupted build leaves the last one in place.
  const draft = inProject('.cache', `web-${process.pid}`);
  try {
    await bundleWeb(draft, Object.fromEntries(settings));
    await Promise.all(
      filesIn(draft)
        .filter((file) => COMPRESSIBLE.test(file))
        .map((file) => precompress(file, join(WEB, relative(draft, file)))),
    );
    await writeFile(join(draft, STAMP), wanted);
    await mkdir(inProject('dist'), { recursive: true });
    await rm(WEB, { recursive: true, force: true });
    await rename(draft, WEB);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
