import { readFileSync } from 'node:fs';
import { basename, extname } from 'node:path';
import type { HtmlTagDescriptor, Plugin } from 'vite';
import { WEB_PATHS } from '@resource-booking/domain/web-paths';
import appConfig from '../../app/app.json';
import { fingerprint } from '../fingerprint';
import { inProject } from '../tools';
import type { WebFont } from './fonts';

interface Asset {
  path: string;
  content: Buffer | string;
}

/** The server lets browsers keep assets for good, so a name holds a hash of the content. */
function asset(name: string, content: Buffer | string): Asset {
  const hash = fingerprint(content.toString('base64'), []);
  return { path: `assets/${basename(name, extname(name))}-${hash}${extname(name)}`, content };
}

const picture = (name: string): Asset => asset(name, readFileSync(inProject('app', 'src', 'assets', name)));

function manifestWith(mark: Asset, icon: Asset): Asset {
  const manifest = {
    id: '/',
    name: appConfig.expo.name,
    short_name: 'Booking',
    start_url: WEB_PATHS.base,
    scope: '/',
    display: 'standalone',
    background_color: '#f8fafc',
    theme_color: '#f8fafc',
    icons: [
      { src: `/${mark.path}`, type: 'image/svg+xml', sizes: 'any' },
      { src: `/${icon.path}`, type: 'image/png', sizes: '1024x1024', purpose: 'any maskable' },
    ],
  };
  // The one asset whose address is fixed, because an installed app looks there for changes.
  return { path: 'app.webmanifest', content: JSON.stringify(manifest) };
}

const link = (rel: string, { path }: Asset, more = {}): HtmlTagDescriptor => ({
  tag: 'link',
  attrs: { rel, href: `/${path}`, ...more },
  injectTo: 'head',
});

/** Gives the page its script, and then its fonts, icons and manifest. */
export function completePage(fonts: WebFont[]): Plugin[] {
  const [mark, icon] = [picture('mark.svg'), picture('icon.png')];
  const manifest = manifestWith(mark, icon);
  return [
    {
      name: 'page-script',
      transformIndexHtml: {
        order: 'pre',
        handler: () => [{ tag: 'script', attrs: { type: 'module', src: '../index.ts' }, injectTo: 'body' }],
      },
    },
    {
      name: 'page-assets',
      transformIndexHtml: () => [
        ...fonts
          .filter((font) => font.isEssential)
          .map((font) => link('preload', font, { as: 'font', crossorigin: true, fetchpriority: 'low' })),
        { tag: 'style', children: fonts.map((font) => font.rule).join(''), injectTo: 'head' },
        link('icon', mark),
        link('apple-touch-icon', icon),
        link('manifest', manifest),
      ],
      generateBundle() {
        for (const { path, content } of [...fonts, mark, icon, manifest])
          this.emitFile({ type: 'asset', fileName: path, source: content });
      },
    },
  ];
}
