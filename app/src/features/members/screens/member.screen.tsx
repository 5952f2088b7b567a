import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MemberProfile } from '@resource-booking/domain/contract/members.contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { CardList } from '@/components/content/card-list';
import { EitherOr } from '@/components/controls/chip';
import { NotLoaded, Staleness } from '@/components/feedback/loaded';
import { ScrollBody, SubPage } from '@/components/pages/page';
import type { ManagerRoutes } from '@/core/route-types';
import { useBookingList } from '@/features/bookings/api/bookings.api';
import { BookingCard } from '@/features/bookings/components/booking-card';
import { useMember } from '@/features/organisations/api/member-search.api';
import { useNow, useToday } from '@/hooks/use-now';
import { MemberActions } from '../components/member-actions';
import { MemberIdentity } from '../components/member-cards';

const TIMES = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

const EMPTY = {
  upcoming: { title: 'No upcoming bookings', hint: 'Cancelled ones are under Past.' },
  past: { title: 'No past bookings', hint: 'Bookings move here once they are over or cancelled.' },
};

function MemberBookings({ member, head }: { member: MemberProfile; head: ReactNode }): ReactElement {
  const [when, setWhen] = useState<'upcoming' | 'past'>('upcoming');
  const bookings = useBookingList({ when, consumer: member.id });
  const now = useNow();
  const today = useToday();
  return (
    <CardList
      query={bookings}
      header={
        <>
          {head}
          <EitherOr label="Their bookings" choices={TIMES} value={when} onChange={setWhen} />
        </>
      }
      card={(booking) => <BookingCard booking={booking} now={now} today={today} />}
      empty={{ icon: 'calendar-outline', ...EMPTY[when] }}
    />
  );
}

export function MemberScreen({ route }: NativeStackScreenProps<ManagerRoutes, 'Member'>): ReactElement {
  const reading = useMember(route.params.id);
  const member = reading.data;
  const head = member && (
    <>
      <MemberIdentity member={member} />
      <MemberActions member={member} />
    </>
  );
  return (
    <SubPage title="Member">
      {!member && <NotLoaded query={reading} />}
      {member?.role === 'consumer' && <MemberBookings member={member} head={head} />}
      {member?.role === 'manager' && (
        <ScrollBody>
          <Staleness query={reading} />
          {head}
        </ScrollBody>
      )}
    </SubPage>
  );
}
