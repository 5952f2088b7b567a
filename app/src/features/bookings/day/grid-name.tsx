import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from '@/components/base/txt';
import { SPACE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/use-palette';
import type { GridScale } from './grid-scale';

const useStyles = paletteStyles((palette) => ({
  name: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'center',
    paddingLeft: SPACE.m,
    paddingRight: SPACE.xxs,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
}));

/** Two lines, of which the second holds the name's end: that is usually what tells resources apart. */
function headAndTail(name: string, letters: number): string[] {
  const all = [...name];
  if (all.length <= letters) return [name];
  const space = all.indexOf(' ', all.length - letters - 1);
  const cut = space > 0 ? space : all.length - Math.floor(letters / 2);
  return [all.slice(0, cut), all.slice(cut)].map((part) => part.join('').trim());
}

interface GridNameProps {
  name: string;
  index: number;
  scale: GridScale;
}

export const GridName = memo(function GridName({ name, index, scale }: GridNameProps): ReactElement {
  return (
    <View style={[useStyles().name, { top: index * scale.rowHeight, height: scale.rowHeight }]}>
      {headAndTail(name, scale.nameLetters).map((part, at) => (
        <Txt key={at} as="tag" numberOfLines={1}>
          {part}
        </Txt>
      ))}
    </View>
  );
});
