import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { exportApp } from './expo-export';
import { filesIn, fingerprint } from './fingerprint';
import { inProject } from './tools';

const STAMP = '.fingerprint';
const COMPRESSIBLE = /\.(html|js|css|json|svg|ico|ttf|otf)$/;
const NOT_BUNDLED = /^(\.(?!env).*|node_modules|android|ios|dist|test|__tests__|.*\.test\.tsx?)$/;

/** Writes the .br and .gz files that the server sends in a file's place. */
async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** Exports the app into dist/web, unless that was built from the same sources and settings. */
export async function buildWeb(): Promise<void> {
  const web = inProject('dist', 'web');
  // Expo writes these into the bundle, and also reads them from app/.env files.
  const settings = Object.entries(process.env).filter(([name]) => /^EXPO_(PUBLIC_|NO_DOTENV)/.test(name));
  const wanted = fingerprint(JSON.stringify(settings.sort()), [
    ...filesIn(inProject('app'), NOT_BUNDLED),
    ...filesIn(inProject('domain'), NOT_BUNDLED),
    inProject('package-lock.json'),
    import.meta.filename,
  ]);
  if (existsSync(join(web, STAMP)) && (await readFile(join(web, STAMP), 'utf8')) === wanted) return;

  console.error('Building the app...');
  // Built aside, so that a failed or interrupted build leaves the last one in place.
  const draft = inProject('.cache', `web-${process.pid}`);
  try {
    await exportApp(draft, ['--platform', 'web']);
    await Promise.all(
      filesIn(draft)
        .filter((file) => COMPRESSIBLE.test(file))
        .map(precompress),
    );
    await writeFile(join(draft, STAMP), wanted);
    await mkdir(inProject('dist'), { recursive: true });
    await rm(web, { recursive: true, force: true });
    await rename(draft, web);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
