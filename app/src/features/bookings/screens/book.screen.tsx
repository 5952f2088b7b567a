import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { moveBarrier } from '@resource-booking/domain/booking/booking-rules';
import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/feedback/empty-state';
import { NotLoaded, Spinner } from '@/components/feedback/loaded';
import { SubPage } from '@/components/pages/page';
import type { BookStart, MemberRoutes } from '@/core/route-types';
import { useCapabilities, useResources } from '@/features/catalogue/api/catalogue.api';
import { useMember } from '@/features/organisations/api/member-search.api';
import { useNow } from '@/hooks/use-now';
import { useStack } from '@/hooks/use-stack';
import { useMembership } from '@/store/account.store';
import { useBooking, useStanding } from '../api/bookings.api';
import { BookSteps } from '../components/book/book-steps';
import { MemberStep } from '../components/book/member-step';
import { bookerName } from '../lib/booking-text';

function BookFlow({ start, moving }: { start: BookStart; moving?: Booking }): ReactElement {
  const stack = useStack();
  const { role } = useMembership();
  const resources = useResources();
  const capabilities = useCapabilities();
  const standing = useStanding(start.consumerId, !moving);
  if (!resources.data) return <NotLoaded query={resources} />;
  if (!capabilities.data) return <NotLoaded query={capabilities} />;
  // Book works without the standing, so it waits only for the first try.
  if (standing.isLoading && !standing.isFetched) return <Spinner />;

  function leave(): void {
    if (!stack.isFocused()) return;
    if (role === 'consumer') return stack.popTo('MyBookings');
    const origin = stack.getState().routes.findLast(({ name }) => name !== 'Book' && name !== 'Reschedule');
    if (origin) stack.popTo(origin.name, undefined, { merge: true });
  }
  return (
    <BookSteps
      resources={resources.data}
      capabilities={capabilities.data}
      start={start}
      standing={moving ? undefined : standing.data}
      moving={moving}
      onDone={leave}
    />
  );
}

function BookForMember({ start }: { start: BookStart }): ReactElement {
  const member = useMember(start.consumerId);
  const who = member.data && [member.data.displayName, member.data.email].filter(Boolean).join(' · ');
  return (
    <SubPage title="Book" subtitle={who ? `For ${who}` : undefined}>
      {member.data === undefined && <NotLoaded query={member} />}
      {member.data?.status === 'member' && <BookFlow start={start} />}
      {member.data !== undefined && member.data?.status !== 'member' && (
        <EmptyState
          icon="person-outline"
          tone="muted"
          title="No longer a member"
          hint="Bookings can be made only for members."
        />
      )}
    </SubPage>
  );
}

export function BookScreen({
  route,
  navigation,
}: NativeStackScreenProps<MemberRoutes, 'Book'>): ReactElement {
  const { role, organisation } = useMembership();
  const start = route.params ?? {};
  if (role === 'consumer') {
    return (
      <SubPage title="Book" subtitle={organisation.name}>
        <BookFlow start={{ ...start, consumerId: undefined }} />
      </SubPage>
    );
  }
  if (start.consumerId) return <BookForMember start={start} />;
  return (
    <SubPage title="Book for a member">
      <MemberStep onChoose={(consumerId) => navigation.push('Book', { ...start, consumerId })} />
    </SubPage>
  );
}

function Move({ booking }: { booking: Booking }): ReactElement {
  const stack = useStack();
  const barrier = moveBarrier(booking, useNow());
  if (barrier) {
    const action = { label: 'Go back', look: 'quiet', onPress: stack.goBack } as const;
    return (
      <EmptyState
        icon="lock-closed-outline"
        tone="muted"
        title="Nothing to move"
        hint={barrier}
        action={action}
      />
    );
  }
  const start = {
    resourceId: booking.resource.id,
    capabilityId: booking.capability.id,
    date: booking.localDate,
  };
  return <BookFlow start={start} moving={booking} />;
}

export function RescheduleScreen({
  route,
}: NativeStackScreenProps<MemberRoutes, 'Reschedule'>): ReactElement {
  const { role } = useMembership();
  const query = useBooking(route.params.id);
  const booking = query.data;
  return (
    <SubPage
      title="Reschedule"
      subtitle={role === 'manager' && booking ? `For ${bookerName(booking)}` : undefined}
    >
      {booking ? <Move booking={booking} /> : <NotLoaded query={query} />}
    </SubPage>
  );
}
