import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Loaded } from '@/components/feedback/loaded';
import { ScrollBody, SubPage } from '@/components/pages/page';
import type { MemberRoutes } from '@/core/route-types';
import { useNow } from '@/hooks/use-now';
import { useBooking } from '../api/bookings.api';
import { BookingActions } from '../components/detail/booking-actions';
import { BookingFacts } from '../components/detail/booking-facts';

export function BookingDetailScreen({
  route,
}: NativeStackScreenProps<MemberRoutes, 'BookingDetail'>): ReactElement {
  const now = useNow();
  const query = useBooking(route.params.id);
  return (
    <SubPage title="Booking">
      <ScrollBody>
        <Loaded query={query}>{(booking) => <BookingFacts booking={booking} now={now} />}</Loaded>
      </ScrollBody>
      {query.data && <BookingActions key={query.data.id} booking={query.data} now={now} />}
    </SubPage>
  );
}
