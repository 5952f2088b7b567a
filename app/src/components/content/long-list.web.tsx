import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** Recycled rows would reach a browser's screen reader and Tab key out of order, so these are not recycled. */
export function LongList<Item>(props: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={14}
      maxToRenderPerBatch={14}
      windowSize={7}
      onEndReachedThreshold={0.5}
      {...props}
    />
  );
}
