import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

/** A list that draws only the rows near the screen. */
export function LongList<Item>(props: FlashListProps<Item>): ReactElement {
  // A new first row must come into view, not slide in above it.
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
