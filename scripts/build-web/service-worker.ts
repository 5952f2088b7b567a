import { readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { build } from 'esbuild';
import { filesIn, fingerprint } from '../fingerprint';
import { inProject } from '../tools';
import type { WebFont } from './fonts';

/** The chunk that folds other scripts for search. It is a third as large as the app, and few need it. */
export const SEARCH_TABLES = 'search-tables';

/** Writes the service worker, which stores the page, its code, its logo and the fonts of every screen. */
export async function writeServiceWorker(outDir: string, fonts: WebFont[]): Promise<void> {
  const assets = filesIn(join(outDir, 'assets'))
    .map((file) => relative(outDir, file))
    .filter((path) => /\.js$|\/mark-/.test(path) && !path.includes(SEARCH_TABLES))
    .concat(fonts.filter((font) => font.isEssential).map((font) => font.path));
  const files = [
    // The page names the other files, by their hashes.
    { url: '/', revision: fingerprint(await readFile(join(outDir, 'index.html'), 'utf8'), []) },
    ...assets.map((path) => ({ url: `/${path}`, revision: null })),
  ];
  await build({
    entryPoints: [inProject('app', 'src', 'delivery', 'service-worker.ts')],
    outdir: outDir,
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { APP_FILES: JSON.stringify(files) },
  });
}
