import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';
import { Card } from '@/components/content/card';
import { FactLine } from '@/components/content/fact-line';
import type { MemberRoutes } from '@/core/route-types';
import { dayText, hoursText } from '@/core/wording';
import { useStack } from '@/hooks/use-stack';
import { bookerName, clockChangeText } from '../lib/booking-text';
import { StatusPill } from './status-pill';

interface BookingCardProps {
  booking: Booking;
  now: number;
  today: string;
  /** For a manager's list of several people's bookings. */
  namesBooker?: boolean;
}

const styles = StyleSheet.create({
  head: { justifyContent: 'space-between' },
  struck: { textDecorationLine: 'line-through' },
});

/** A booking in a list that spans days. It opens the detail. */
export function BookingCard({ booking, now, today, namesBooker }: BookingCardProps): ReactElement {
  const stack = useStack<MemberRoutes>();
  const isCancelled = booking.status === 'cancelled';
  const clockChange = clockChangeText(booking);
  const reason = booking.cancellation?.reason;
  return (
    <Card onPress={() => stack.navigate('BookingDetail', { id: booking.id })}>
      <Column gap="xxs">
        <Row style={styles.head}>
          <Txt as="time" colour={isCancelled ? 'muted' : 'ink'}>
            {dayText(booking.localDate, today)}
          </Txt>
          <StatusPill booking={booking} now={now} />
        </Row>
        <Txt colour={isCancelled ? 'muted' : 'soft'} style={isCancelled && styles.struck}>
          {hoursText(booking)}
        </Txt>
        <FactLine icon="cube-outline" text={`${booking.resource.name} · ${booking.capability.name}`} />
        {namesBooker && <FactLine icon="person-outline" text={bookerName(booking)} lines={1} />}
        {clockChange && <FactLine icon="time-outline" text={clockChange} />}
        {reason && <FactLine icon="information-circle-outline" text={reason} lines={2} />}
      </Column>
    </Card>
  );
}
