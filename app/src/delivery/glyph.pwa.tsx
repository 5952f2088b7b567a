// The build cuts this map, and the font, down to the icons that the source names.
import codePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import type { GlyphProps } from './glyph';

export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  return (
    <span style={{ font: `${size}px/1 Ionicons`, color, userSelect: 'none' }}>
      {String.fromCodePoint(codePoints[name])}
    </span>
  );
}
