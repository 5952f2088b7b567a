import { cancelBarrier, moveBarrier } from '@resource-booking/domain/booking/booking-rules';
import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';
import { Button } from '@/components/controls/button';
import { Dock } from '@/components/pages/page';
import type { MemberRoutes } from '@/core/route-types';
import { useStack } from '@/hooks/use-stack';
import { useMembership } from '@/store/account.store';
import { useIsInDoubt } from '../../api/bookings.api';
import { CancelSheet } from './cancel-sheet';

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '40%' } });

export function BookingActions({ booking, now }: { booking: Booking; now: number }): ReactElement | null {
  const stack = useStack<MemberRoutes>();
  const { role } = useMembership();
  const [isAsking, setAsking] = useState(false);
  const [reason, setReason] = useState('');
  const isInDoubt = useIsInDoubt(booking.id);
  const { id, resource, capability, consumer, localDate } = booking;
  const isActive = booking.status === 'active';
  const offersAgain = !!consumer && (!isActive || Date.parse(booking.endsAt) <= now);
  const cannotCancel = cancelBarrier(booking, role, now);
  const cannotMove = moveBarrier(booking, now);
  if (!isActive && !offersAgain) return null;

  const bookAgain = (): void =>
    stack.navigate('Book', {
      resourceId: resource.id,
      capabilityId: capability.id,
      ...(Date.parse(booking.startsAt) > now && { date: localDate }),
      ...(role === 'manager' && { consumerId: consumer?.id }),
    });

  return (
    <Dock>
      {isActive && cannotMove && (
        <Txt as="small" colour="muted" centred>
          {cannotCancel ?? cannotMove}
        </Txt>
      )}
      {isActive && (
        <Row wrap>
          <Button
            writes
            look="quietDanger"
            label="Cancel"
            spoken="Cancel booking"
            disabled={!!cannotCancel || isInDoubt}
            style={styles.action}
            onPress={() => setAsking(true)}
          />
          <Button
            writes
            look={offersAgain ? 'quiet' : 'strong'}
            label="Reschedule"
            disabled={!!cannotMove || isInDoubt}
            style={styles.action}
            onPress={() => stack.navigate('Reschedule', { id })}
          />
        </Row>
      )}
      {offersAgain && <Button writes icon="repeat-outline" label="Book again" onPress={bookAgain} />}
      {isAsking && isActive && (
        <CancelSheet
          booking={booking}
          now={now}
          reason={reason}
          onReasonChange={setReason}
          onClose={() => setAsking(false)}
        />
      )}
    </Dock>
  );
}
