import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { DELETED_USER, type Booking } from '@resource-booking/domain/bookings.contract';
import { shiftDate } from '@resource-booking/domain/calendar';
import { dateField } from '@resource-booking/domain/fields';
import type { ReactElement, ReactNode } from 'react';
import { Button, RoundButton } from '@/components/controls/button';
import { CardList } from '@/components/content/card-list';
import { ChoicePicker } from '@/components/forms/choice-picker';
import type { EmptyStateProps } from '@/components/feedback/empty-state';
import { Column, Row } from '@/components/base/layout';
import { MomentPicker } from '@/components/forms/moment-picker';
import { TabTitle } from '@/components/pages/page';
import { ZoneNote } from '@/components/content/zone-note';
import type { ManagerTabRoutes } from '@/core/route-types';
import { countOf, dayText, hoursText } from '@/core/wording';
import { useNow, useToday } from '@/hooks/use-now';
import { useResources } from '@/features/catalogue/api/catalogue.api';
import { useDayBookings } from '../api/bookings.api';
import { BookingCard } from '../components/booking-card';

const ALL = { value: '', label: 'All resources' };

function tally(bookings: readonly Booking[]): string {
  const cancelled = bookings.filter(({ status }) => status === 'cancelled').length;
  const active = countOf(bookings.length - cancelled, 'booking');
  return cancelled > 0 ? `${active}, ${cancelled} cancelled` : active;
}

type DayBookingsProps = BottomTabScreenProps<ManagerTabRoutes, 'Bookings'> & { invitation: ReactNode };

export function DayBookingsScreen({ route, navigation, invitation }: DayBookingsProps): ReactElement {
  const now = useNow();
  const today = useToday();
  const date = dateField.safeParse(route.params?.date).data ?? today;
  const show = (day: string): void => navigation.setParams({ date: day === today ? undefined : day });
  const resources = useResources().data;
  const resource = resources?.find(({ id }) => id === route.params?.resource);

  // The whole day is read once, so the filter is instant and works offline.
  const day = useDayBookings(date);
  const bookings = resource ? day.data?.filter((booking) => booking.resource.id === resource.id) : day.data;

  const empty: EmptyStateProps =
    resources?.length === 0
      ? {
          icon: 'calendar-outline',
          title: 'You have no bookings yet',
          hint: 'Add a resource and say when it is available. Then hand out your code.',
          action: { label: 'Go to Resources', onPress: () => navigation.navigate('Resources') },
        }
      : {
          icon: 'calendar-outline',
          title: 'No bookings this day',
          hint: 'New ones show here as they are made.',
        };

  return (
    <CardList
      query={{ ...day, data: bookings }}
      header={
        <>
          {invitation}
          <TabTitle
            title="Bookings"
            subtitle={[dayText(date, today), bookings?.length ? tally(bookings) : []].flat().join(' · ')}
            action={date !== today && <Button look="link" label="Today" onPress={() => show(today)} />}
          />
          <Row>
            <RoundButton icon="chevron-back" label="Previous day" onPress={() => show(shiftDate(date, -1))} />
            <Column fill>
              <MomentPicker label="Day" mode="date" value={date} onChange={show} />
            </Column>
            <RoundButton icon="chevron-forward" label="Next day" onPress={() => show(shiftDate(date, 1))} />
          </Row>
          {resources && resources.length > 1 && (
            <ChoicePicker
              oneLine
              label="Resource"
              choices={[ALL, ...resources.map(({ id, name }) => ({ value: id, label: name }))]}
              value={resource?.id ?? ALL.value}
              onChange={(id) => navigation.setParams({ resource: id || undefined })}
            />
          )}
          <ZoneNote />
        </>
      }
      card={(booking) => (
        <BookingCard
          booking={booking}
          now={now}
          title={hoursText(booking)}
          person={booking.consumer?.displayName ?? DELETED_USER}
        />
      )}
      empty={empty}
    />
  );
}
