import { readFileSync } from 'node:fs';
import { parse } from 'node:path';
import { WEB_PATHS } from '@resource-booking/domain/web-paths';
import { fingerprint } from '../fingerprint';
import { inProject } from '../tools';

export interface WebFile {
  path: string;
  content: Buffer | string;
}

/** The server lets browsers keep assets for good, so a name holds a hash of the content. */
export function picture(file: string): WebFile {
  const { name, ext } = parse(file);
  return { path: `assets/${name}-${fingerprint('', [file])}${ext}`, content: readFileSync(file) };
}

export const MARK = picture(inProject('app', 'src', 'assets', 'mark.svg'));
const ICON = picture(inProject('app', 'src', 'assets', 'icon.png'));

// Its address is fixed, because an installed app looks there for changes.
const MANIFEST: WebFile = {
  path: 'app.webmanifest',
  content: JSON.stringify({
    id: '/',
    name: 'Resource Booking',
    short_name: 'Booking',
    start_url: WEB_PATHS.base,
    scope: '/',
    display: 'standalone',
    background_color: '#f8fafc',
    theme_color: '#f8fafc',
    icons: [
      { src: `/${MARK.path}`, type: 'image/svg+xml', sizes: 'any' },
      { src: `/${ICON.path}`, type: 'image/png', sizes: '1024x1024', purpose: 'any maskable' },
    ],
  }),
};

/** The page, and then its icons and manifest. */
export function pageFiles(scripts: string[], fonts: { rule: string }[]): [WebFile, ...WebFile[]] {
  const head = [
    ...scripts.map((path) => `<script defer src="/${path}"></script>`),
    `<style>${fonts.map((font) => font.rule).join('')}</style>`,
    `<link rel="icon" href="/${MARK.path}" />`,
    `<link rel="apple-touch-icon" href="/${ICON.path}" />`,
    `<link rel="manifest" href="/${MANIFEST.path}" />`,
  ];
  const template = readFileSync(inProject('app', 'public', 'index.html'), 'utf8');
  const page = { path: 'index.html', content: template.replace('</head>', `${head.join('\n')}</head>`) };
  return [page, MARK, ICON, MANIFEST];
}
