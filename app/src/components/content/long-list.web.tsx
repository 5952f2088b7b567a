import { memo, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  StyleSheet,
  type FlatListProps,
  type ListRenderItem,
  type ListRenderItemInfo,
} from 'react-native';

const styles = StyleSheet.create({ fill: { flex: 1 } });

type RowProps = ListRenderItemInfo<unknown> & { draw: ListRenderItem<unknown> };

// The list draws itself again as it scrolls, which must not draw the rows that it already has.
const Row = memo(function Row({ draw, ...info }: RowProps): ReactNode {
  return draw(info);
});

/** Recycled rows would reach a browser's screen reader and Tab key out of order, so these are not recycled. */
export function LongList<Item>({ renderItem, ...props }: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={14}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={16}
      windowSize={7}
      onEndReachedThreshold={0.5}
      style={styles.fill}
      renderItem={(info) => <Row {...info} draw={renderItem as ListRenderItem<unknown>} />}
      {...props}
    />
  );
}
