import type { ClosureExtent } from '@resource-booking/domain/contract/closures.contract';
import type { ReactElement } from 'react';
import { RowGroup, TileRow } from '@/components/content/row-group';
import { useIsOffline } from '@/store/reach.store';
import { useCountInside } from '../api/closures.api';
import { insideText } from '../lib/closure-text';

/** Counts the bookings inside as the form changes, and opens them. */
export function InsideRow({ extent, onPress }: { extent: ClosureExtent; onPress: () => void }): ReactElement {
  const { data: count, error } = useCountInside(extent);
  const isUnknown = useIsOffline() || !!error;
  return (
    <RowGroup>
      {isUnknown || count === undefined ? (
        <TileRow
          icon="calendar-outline"
          tone="muted"
          title={isUnknown ? 'The bookings inside cannot be counted now' : 'Counting the bookings inside…'}
        />
      ) : (
        <TileRow
          icon="calendar-outline"
          tone={count > 0 ? 'amber' : 'green'}
          title={insideText(count)}
          detail={count > 0 ? 'See them, and cancel or keep them.' : undefined}
          onPress={count > 0 ? onPress : undefined}
        />
      )}
    </RowGroup>
  );
}
