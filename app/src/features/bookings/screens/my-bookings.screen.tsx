import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { CardList } from '@/components/content/card-list';
import { EitherOr } from '@/components/controls/chip';
import { Dock } from '@/components/pages/page';
import { Txt } from '@/components/base/txt';
import { ZoneNote } from '@/components/content/zone-note';
import type { ConsumerRoutes } from '@/core/route-types';
import { useNow, useToday } from '@/hooks/use-now';
import { useStack } from '@/hooks/use-stack';
import { useMembership } from '@/store/account.store';
import { useCapabilities, useResources } from '@/features/catalogue/api/catalogue.api';
import { OrganisationCard } from '@/features/organisations/components/organisation-card';
import { useMyBookings } from '../api/bookings.api';
import { BookingCard } from '../components/booking-card';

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
  // Fetched ahead, so that Book opens at once and offline.
  useResources();
  useCapabilities();

  const hasAny = Object.values(lists).some(({ data }) => data?.length);
  const hint = when === 'past' ? 'Ended and cancelled bookings show here.' : 'Tap Book to see what is free.';
  return (
    <>
      <CardList
        query={lists[when]}
        header={
          <>
            <OrganisationCard name={organisation.name} role="consumer" />
            {invitation}
            <Txt as="section" level={1}>
              My bookings
            </Txt>
            <EitherOr
              label="My bookings"
              choices={WHEN}
              value={when}
              onChange={(value) => stack.setParams({ when: value })}
            />
            <ZoneNote />
          </>
        }
        card={(booking) => <BookingCard booking={booking} now={now} today={today} />}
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
