import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/theme';

interface LineUpProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  fill: { flex: 1 },
});

export function Column({ gap, fill, style, ...rest }: LineUpProps): ReactElement {
  return <View style={[gap && { gap: SPACE[gap] }, fill && styles.fill, style]} {...rest} />;
}

export function Row({
  wrap,
  top,
  style,
  ...rest
}: LineUpProps & { wrap?: boolean; top?: boolean }): ReactElement {
  return <Column gap="s" style={[styles.row, wrap && styles.wrap, top && styles.top, style]} {...rest} />;
}
