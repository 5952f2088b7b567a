import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Txt } from '@/components/base/txt';
import { ROUND, tintOf, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: ROUND.full },
});

/** The first letter of a name, on a tinted disc. */
export function Avatar({
  name,
  tone = 'accent',
  size = 40,
}: {
  name: string;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const [initial = '?'] = /[\p{L}\p{N}]\p{M}*/u.exec(name) ?? [...name];
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: tintOf(usePalette(), tone) }]}
    >
      <Txt as={size > 48 ? 'title' : 'cardTitle'} colour={tone} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Txt>
    </View>
  );
}
