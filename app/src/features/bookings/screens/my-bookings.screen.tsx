import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { CardList } from '@/components/content/card-list';
import { EitherOr } from '@/components/controls/chip';
import { Dock, TabTitle } from '@/components/pages/page';
import { ZoneNote } from '@/components/content/zone-note';
import type { ConsumerRoutes } from '@/core/route-types';
import { useNow, useToday } from '@/hooks/use-now';
import { useStack } from '@/hooks/use-stack';
import { useMembership } from '@/store/account.store';
import { useMyBookings } from '../api/bookings.api';
import { BookingCard } from '../components/booking-card';
import { NextBookingCard } from '../components/next-booking-card';
import { useBookAhead } from '../hooks/use-fetch-ahead';

const WHEN = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

export function MyBookingsScreen({ invitation }: { invitation: ReactNode }): ReactElement {
  const stack = useStack<ConsumerRoutes>();
  const when =
    useRoute<RouteProp<ConsumerRoutes, 'MyBookings'>>().params?.when === 'past' ? 'past' : 'upcoming';
  const { organisation } = useMembership();
  const now = useNow();
  const today = useToday();
  const lists = { upcoming: useMyBookings('upcoming'), past: useMyBookings('past') };
  useBookAhead();

  const next = lists.upcoming.data?.find(
    ({ status, endsAt }) => status === 'active' && Date.parse(endsAt) > now,
  );
  const hasAny = Object.values(lists).some(({ data }) => data?.length);
  const hint =
    when === 'past' ? 'Bookings show here once their time is over.' : 'Tap Book to see what is free.';
  return (
    <>
      <CardList
        query={lists[when]}
        header={
          <>
            {invitation}
            <TabTitle title="My bookings" subtitle={organisation.name} />
            <EitherOr
              label="My bookings"
              choices={WHEN}
              value={when}
              onChange={(value) => stack.setParams({ when: value })}
            />
            <ZoneNote />
          </>
        }
        card={(booking) => {
          const Card = booking.id === next?.id ? NextBookingCard : BookingCard;
          return <Card booking={booking} now={now} today={today} />;
        }}
        empty={{
          icon: 'calendar-outline',
          title: hasAny ? `No ${when} bookings` : 'You have no bookings yet',
          hint,
        }}
      />
      <Dock>
        <Button icon="add" label="Book" onPress={() => stack.navigate('Book')} />
      </Dock>
    </>
  );
}
