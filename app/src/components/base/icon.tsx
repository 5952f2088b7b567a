import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROUND, tintOf, type Colour, type Tone } from '@/constants/theme';
import { Glyph, type GlyphProps } from '@/delivery/glyph';
import { usePalette } from '@/hooks/use-palette';

export type IconName = GlyphProps['name'];

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });

export function Icon({
  name,
  colour = 'ink',
  size = 20,
}: {
  name: IconName;
  colour?: Colour;
  size?: number;
}): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.centre, { width: size, height: size }]}>
      <Glyph name={name} size={size} color={palette[colour]} />
    </View>
  );
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ name, tone = 'accent', size = 40, round }: IconTileProps): ReactElement {
  const backgroundColor = tintOf(usePalette(), tone);
  const borderRadius = round ? ROUND.full : ROUND.field;
  return (
    <View style={[styles.centre, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={name} colour={tone} size={size / 2} />
    </View>
  );
}
