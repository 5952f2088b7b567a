import { Platform, type TextStyle } from 'react-native';

const light = {
  ground: '#f8fafc',
  card: '#ffffff',
  well: '#f1f5f9',
  ink: '#0f172a',
  soft: '#334155',
  muted: '#5b6b82',
  line: '#e2e8f0',
  lineStrong: '#cbd5e1',
  accent: '#2563eb',
  onAccent: '#ffffff',
  green: '#047857',
  amber: '#92400e',
  red: '#b91c1c',
  inverse: '#0f172a',
  onInverse: '#ffffff',
  onInverseSoft: '#cbd5e1',
  scrim: '#0f172a80',
  knob: '#ffffff',
};

export type Palette = typeof light;
export type Colour = keyof Palette;
export type Tone = Extract<Colour, 'accent' | 'green' | 'amber' | 'red' | 'muted'>;
export type Scheme = 'light' | 'dark';

export const PALETTES: Record<Scheme, Palette> = {
  light,
  dark: {
    ground: '#08080a',
    card: '#111113',
    well: '#1c1c1f',
    ink: '#f4f4f5',
    soft: '#a1a1aa',
    muted: '#8b8b94',
    line: '#27272a',
    lineStrong: '#3f3f46',
    accent: '#818cf8',
    onAccent: '#08080a',
    green: '#34d399',
    amber: '#fbbf24',
    red: '#f87171',
    inverse: '#e4e4e7',
    onInverse: '#08080a',
    onInverseSoft: '#3f3f46',
    scrim: '#000000b3',
    knob: '#f4f4f5',
  },
};

/** A tone at 8% on the card colour. It is opaque, so text on it keeps its contrast on any ground. */
export function tintOf(palette: Palette, tone: Tone): string {
  const channel = (hex: string, at: number): number => parseInt(hex.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) => channel(palette[tone], at) * 0.08 + channel(palette.card, at) * 0.92);
  return `rgb(${mixed.map(Math.round).join(', ')})`;
}

export const SPACE = { xxs: 4, xs: 6, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const ROUND = { field: 10, card: 18, panel: 24, full: 999 } as const;
export const SIZE = { target: 44, field: 52, button: 54, column: 560 } as const;

// A browser draws at once in the system's face and swaps when ours arrives.
const face = (name: string): string => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);
const heading = face('PlusJakartaSans_700Bold');
const regular = face('Inter_400Regular');
const semibold = face('Inter_600SemiBold');

export const TYPE = {
  headline: { fontFamily: heading, fontSize: 36, lineHeight: 42, letterSpacing: -1 },
  title: { fontFamily: heading, fontSize: 28, lineHeight: 36, letterSpacing: -0.6 },
  section: { fontFamily: heading, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  cardTitle: { fontFamily: heading, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: semibold, fontSize: 15, lineHeight: 22 },
  time: { fontFamily: semibold, fontSize: 16, lineHeight: 22, fontVariant: ['tabular-nums'] },
  code: { fontFamily: semibold, fontSize: 28, lineHeight: 36, letterSpacing: 3 },
  small: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  // Safari zooms into a field whose text is smaller than 16.
  input: { fontFamily: regular, fontSize: 16 },
} satisfies Record<string, TextStyle>;
