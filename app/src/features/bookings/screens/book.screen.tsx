import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { NotLoaded } from '@/components/feedback/loaded';
import { SubPage } from '@/components/pages/page';
import type { ConsumerRoutes, MemberRoutes } from '@/core/route-types';
import { useStack } from '@/hooks/use-stack';
import { useMembership } from '@/store/account.store';
import { useCapabilities, useResources } from '@/features/catalogue/api/catalogue.api';
import { useBooking } from '../api/bookings.api';
import { BookSteps, type BookStepsProps } from '../components/book-steps';

function BookFlow({ moving }: Pick<BookStepsProps, 'moving'>): ReactElement {
  const stack = useStack<ConsumerRoutes>();
  const { role } = useMembership();
  const resources = useResources();
  const capabilities = useCapabilities();
  if (!resources.data) return <NotLoaded query={resources} />;
  if (!capabilities.data) return <NotLoaded query={capabilities} />;

  const leave = (): void => {
    if (!stack.isFocused()) return;
    if (role === 'consumer') stack.popTo('MyBookings');
    else stack.goBack();
  };
  return (
    <BookSteps resources={resources.data} capabilities={capabilities.data} moving={moving} onDone={leave} />
  );
}

export function BookScreen(): ReactElement {
  return (
    <SubPage title="Book" subtitle={useMembership().organisation.name}>
      <BookFlow />
    </SubPage>
  );
}

export function RescheduleScreen({
  route,
}: NativeStackScreenProps<MemberRoutes, 'Reschedule'>): ReactElement {
  const booking = useBooking(route.params.id);
  return (
    <SubPage title="Reschedule">
      {booking.data ? <BookFlow moving={booking.data} /> : <NotLoaded query={booking} />}
    </SubPage>
  );
}
