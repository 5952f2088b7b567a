import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette, type Scheme } from '@/constants/theme';

export const SchemeContext = createContext<Scheme>('light');

export const usePalette = (): Palette => PALETTES[useContext(SchemeContext)];

/** Makes a hook that gives these styles in the active scheme. Each sheet is built once. */
export function paletteStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (palette: Palette) => Sheet,
): () => Sheet {
  const sheets: Partial<Record<Scheme, Sheet>> = {};
  const sheetFor = (scheme: Scheme): Sheet => (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useSheet(): Sheet {
    return sheetFor(useContext(SchemeContext));
  };
}
