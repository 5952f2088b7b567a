import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

const styles = StyleSheet.create({ fill: { flex: 1 } });

/** Recycled rows would reach a browser's screen reader and Tab key out of order, so these are not recycled. */
export function LongList<Item>(props: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={14}
      maxToRenderPerBatch={14}
      windowSize={7}
      onEndReachedThreshold={0.5}
      style={styles.fill}
      {...props}
    />
  );
}
