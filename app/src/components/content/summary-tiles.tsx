import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';
import { SPACE, type Colour } from '@/constants/theme';
import { Card } from './card';

export interface SummaryTile {
  label: string;
  value: string | number;
  colour?: Colour;
  onPress?: () => void;
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { flex: 1, paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
});

/** Two or three figures side by side. */
export function SummaryTiles({ tiles }: { tiles: readonly SummaryTile[] }): ReactElement {
  return (
    <Row style={styles.row}>
      {tiles.map(({ label, value, colour, onPress }) => (
        <Card key={label} onPress={onPress} style={styles.tile}>
          <Txt as="section" colour={colour}>
            {value}
          </Txt>
          <Txt as="small" colour="muted">
            {label}
          </Txt>
        </Card>
      ))}
    </Row>
  );
}
