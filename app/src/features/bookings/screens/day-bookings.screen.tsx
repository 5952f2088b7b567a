import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { dateField } from '@resource-booking/domain/contract/fields';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import type { EmptyStateProps } from '@/components/feedback/empty-state';
import type { ManagerTabRoutes } from '@/core/route-types';
import { useResources } from '@/features/catalogue/api/catalogue.api';
import { useToday } from '@/hooks/use-now';
import { useWholeWidth } from '@/hooks/use-whole-width';
import { DayGrid } from '../day/day-grid';
import { DayHeader } from '../day/day-header';
import { DayList } from '../day/day-list';
import { useBookingsOf, useWeekKept } from '../day/day.api';

type DayBookingsProps = BottomTabScreenProps<ManagerTabRoutes, 'Bookings'> & { invitation: ReactNode };

export function DayBookingsScreen({ route, navigation, invitation }: DayBookingsProps): ReactElement {
  const today = useToday();
  const date = dateField.safeParse(route.params?.date).data ?? today;
  const isGrid = route.params?.view === 'grid';
  const resources = useResources().data;
  const resource = resources?.find(({ id }) => id === route.params?.resource);
  const day = useBookingsOf(date);
  const bookings = useMemo(
    () => (resource ? day.data?.filter((booking) => booking.resource.id === resource.id) : day.data),
    [day.data, resource],
  );
  useWeekKept(today);
  useWholeWidth(useIsFocused() && isGrid);

  const firstStep: EmptyStateProps = {
    icon: 'calendar-outline',
    title: 'You have no bookings yet',
    hint: 'Add a resource and say when it is available. Then hand out your code.',
    action: { label: 'Go to Resources', onPress: () => navigation.navigate('Resources') },
  };
  const DayView = isGrid ? DayGrid : DayList;
  return (
    <DayView
      date={date}
      resource={resource}
      bookings={{ ...day, data: bookings }}
      firstStep={resources?.length === 0 ? firstStep : undefined}
      header={
        <>
          {invitation}
          <DayHeader
            {...{ date, today, isGrid, resource, bookings }}
            resources={resources ?? []}
            onChange={(shown) => navigation.setParams(shown)}
          />
        </>
      }
    />
  );
}
