import { build } from 'rolldown';
import { fingerprint } from '../fingerprint';
import { inProject } from '../tools';
import type { WebFile } from './page';

/** The service worker, which stores the page and these assets on the device. */
export async function serviceWorker(page: WebFile, assets: string[]): Promise<WebFile> {
  const files = [
    { url: '/', revision: fingerprint(page.content.toString(), []) },
    // An asset's name holds its revision.
    ...assets.map((path) => ({ url: `/${path}`, revision: null })),
  ];
  const { output } = await build({
    input: inProject('app', 'src', 'delivery', 'service-worker.ts'),
    write: false,
    transform: { define: { APP_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' } },
    output: { format: 'iife', minify: true },
  });
  return { path: 'service-worker.js', content: output[0].code };
}
