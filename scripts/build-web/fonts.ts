import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { basename, dirname } from 'node:path';
import subsetFont from 'subset-font';
import { fingerprint } from '../fingerprint';
import { inProject } from '../tools';
import { ICON_FONT } from './icons';
import type { WebFile } from './page';

type Range = [first: number, last: number];

const TEXT_FONTS = [
  'inter/400Regular/Inter_400Regular.ttf',
  'inter/600SemiBold/Inter_600SemiBold.ttf',
  'plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf',
].map((path) => inProject('node_modules', '@expo-google-fonts', path));

// A browser fetches a slice only for a character that the slices before it lack.
// What no slice has, such as Arabic or Chinese, is drawn in the system's face.
const WESTERN: Range[] = [
  [0x20, 0xff],
  [0x2010, 0x2027],
  [0x202f, 0x202f],
  [0x20ac, 0x20ac],
  [0x2190, 0x2193],
];
const LATIN: Range[] = [
  [0x20, 0x36f],
  [0x1e00, 0x1eff],
];
const ALL_ALPHABETS: Range[] = [
  [0x20, 0x22ff],
  [0x2c60, 0x2c7f],
  [0xa720, 0xa7ff],
];

// The features that a browser applies unasked, and the even-width digits of times.
const SUBSETTING = {
  targetFormat: 'woff2',
  keepFeatures: ['ccmp', 'locl', 'mark', 'mkmk', 'kern', 'liga', 'calt', 'tnum'],
  noHinting: true,
} as const;

export interface WebFont extends WebFile {
  rule: string;
  /** Whether every screen needs it. */
  isEssential: boolean;
}

const charactersOf = (ranges: Range[]): string =>
  ranges
    .flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, step) => first + step))
    .map((point) => String.fromCodePoint(point))
    .join('');

async function sliceOf(font: string, ranges: Range[], isEssential: boolean): Promise<WebFont> {
  const family = basename(font, '.ttf');
  const name = `${family}-${fingerprint(JSON.stringify(ranges), [font, import.meta.filename])}.woff2`;
  const kept = inProject('.cache', 'fonts', name);
  if (!existsSync(kept)) {
    const slice = await subsetFont(await readFile(font), charactersOf(ranges), SUBSETTING);
    // Another build may be reading the folder.
    const draft = `${kept}.${randomUUID()}`;
    await mkdir(dirname(kept), { recursive: true });
    await writeFile(draft, slice);
    await rename(draft, kept);
  }
  const unicodeRange = ranges.map((range) => `U+${range.map((point) => point.toString(16)).join('-')}`);
  const drawing =
    font === ICON_FONT ? 'font-display:block' : `font-display:swap;unicode-range:${unicodeRange}`;
  return {
    path: `assets/${name}`,
    content: await readFile(kept),
    rule: `@font-face{font-family:${family};src:url(/assets/${name});${drawing}}`,
    isEssential,
  };
}

/** The app's fonts in slices. Of two rules that hold a character, the later one wins. */
export function webFonts(iconCodePoints: number[]): Promise<WebFont[]> {
  const icons = iconCodePoints.map((point): Range => [point, point]);
  return Promise.all([
    ...TEXT_FONTS.flatMap((font) =>
      [ALL_ALPHABETS, LATIN, WESTERN].map((ranges) => sliceOf(font, ranges, ranges === WESTERN)),
    ),
    sliceOf(ICON_FONT, icons, true),
  ]);
}
