import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Txt } from '@/components/base/txt';
import { CardList } from '@/components/content/card-list';
import { ZoneNote } from '@/components/content/zone-note';
import { SubPage } from '@/components/pages/page';
import type { ManagerRoutes } from '@/core/route-types';
import { dayText } from '@/core/wording';
import { useCapabilities, useResources } from '@/features/catalogue/api/catalogue.api';
import { useNow, useToday } from '@/hooks/use-now';
import { useBookingList } from '../api/bookings.api';
import { BookingRow, underHeadings } from './booking-row';

const UPCOMING = {
  title: 'Upcoming bookings',
  advice: 'Open one to reschedule or cancel it.',
  empty: { title: 'No upcoming bookings', hint: 'New ones show here as they are made.' },
};
const OUTSIDE_HOURS = {
  title: 'Outside the hours',
  advice: 'No rule covers these bookings any more. They stay valid until you reschedule or cancel them.',
  empty: { title: 'None outside the hours', hint: 'A rule covers every future booking.' },
};

export function UpcomingBookingsScreen({
  route,
}: NativeStackScreenProps<ManagerRoutes, 'UpcomingBookings'>): ReactElement {
  const { resource, capability, outsideHours } = route.params ?? {};
  const now = useNow();
  const today = useToday();
  const list = useBookingList({ when: 'upcoming', resource, capability, outsideHours });
  const names = [...(useResources().data ?? []), ...(useCapabilities().data ?? [])]
    .filter(({ id }) => id === resource || id === capability)
    .map(({ name }) => name);
  const { title, advice, empty } = outsideHours ? OUTSIDE_HOURS : UPCOMING;
  const rows = list.data && underHeadings(list.data, ({ localDate }) => dayText(localDate, today));

  return (
    <SubPage title={title} subtitle={names.join(' · ') || undefined}>
      <CardList
        flush
        query={{ ...list, data: rows }}
        header={
          !!rows?.length && (
            <>
              <Txt colour="soft">{advice}</Txt>
              <ZoneNote />
            </>
          )
        }
        card={(row) => <BookingRow {...row} now={now} />}
        empty={{ icon: 'calendar-outline', ...empty }}
      />
    </SubPage>
  );
}
