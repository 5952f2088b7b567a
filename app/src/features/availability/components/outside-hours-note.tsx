import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Callout } from '@/components/feedback/callout';
import type { ManagerRoutes } from '@/core/route-types';
import { useStack } from '@/hooks/use-stack';
import { useIsOffline } from '@/store/reach.store';
import { useOutsideHoursCount } from '../api/rules.api';

const outsideText = (count: number): string =>
  count === 1
    ? '1 future booking lies outside these hours. It stays booked.'
    : `${count} future bookings lie outside these hours. They stay booked.`;

/** Changing or deleting a rule removes no booking, so the manager is told of those that it left behind. */
export function OutsideHoursNote({ resourceId }: { resourceId: string }): ReactElement | null {
  const stack = useStack<ManagerRoutes>();
  const isOffline = useIsOffline();
  const { data: count, error, isFetching, refetch } = useOutsideHoursCount(resourceId);
  if (error && !isOffline) {
    return (
      <Callout text="Could not check for bookings outside these hours.">
        <Button look="link" label="Retry" busy={isFetching} onPress={() => void refetch()} />
      </Callout>
    );
  }
  if (!count) return null;
  return (
    <Callout tone="amber" text={outsideText(count)}>
      <Button
        look="link"
        label="Show bookings"
        onPress={() => stack.navigate('UpcomingBookings', { resource: resourceId, outsideHours: 'true' })}
      />
    </Callout>
  );
}
