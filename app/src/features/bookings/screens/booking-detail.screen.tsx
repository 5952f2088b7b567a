import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Role } from '@resource-booking/domain/accounts.contract';
import { cancelBarrier, moveBarrier } from '@resource-booking/domain/booking-rules';
import type { Booking } from '@resource-booking/domain/bookings.contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { Row } from '@/components/base/layout';
import { Loaded } from '@/components/feedback/loaded';
import { Dock, ScrollBody, SubPage } from '@/components/pages/page';
import { Txt } from '@/components/base/txt';
import { WriteSheet } from '@/components/sheets/write-sheet';
import type { MemberRoutes } from '@/core/route-types';
import { slotText } from '@/core/wording';
import { useNow } from '@/hooks/use-now';
import { useStack } from '@/hooks/use-stack';
import { useMembership } from '@/store/account.store';
import { toast } from '@/store/toast.store';
import { cancelBooking, useBooking } from '../api/bookings.api';
import { BookingFacts } from '../components/booking-facts';

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '40%' } });

function cancelConsequences(booking: Booking, role: Role, now: number): string {
  const fate = Date.parse(booking.startsAt) > now ? 'becomes free for others' : 'is marked as cancelled';
  const slot = `${booking.resource.name}, ${slotText(booking)}, ${fate}.`;
  if (role === 'consumer') return `${slot} The managers are notified.`;
  return booking.consumer ? `${slot} ${booking.consumer.displayName} is notified.` : slot;
}

function Actions({ booking, now }: { booking: Booking; now: number }): ReactElement {
  const stack = useStack<MemberRoutes>();
  const { role } = useMembership();
  const [isAsking, setAsking] = useState(false);
  const cannotCancel = cancelBarrier(booking, role, now);
  const cannotMove = moveBarrier(booking, now);
  return (
    <Dock>
      {cannotMove && (
        <Txt as="small" colour="muted" centred>
          {cannotCancel ?? cannotMove}
        </Txt>
      )}
      <Row wrap>
        <Button
          writes
          look="quietDanger"
          label="Cancel"
          spoken="Cancel booking"
          disabled={!!cannotCancel}
          style={styles.action}
          onPress={() => setAsking(true)}
        />
        <Button
          writes
          label="Reschedule"
          disabled={!!cannotMove}
          style={styles.action}
          onPress={() => stack.navigate('Reschedule', { id: booking.id })}
        />
      </Row>
      {isAsking && (
        <WriteSheet
          title="Cancel this booking?"
          text={cancelConsequences(booking, role, now)}
          no="Keep it"
          yes="Cancel it"
          send={() => cancelBooking(booking.id).then(() => toast('Booking cancelled'))}
          onClose={() => setAsking(false)}
        />
      )}
    </Dock>
  );
}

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
      {query.data?.status === 'active' && <Actions key={query.data.id} booking={query.data} now={now} />}
    </SubPage>
  );
}
