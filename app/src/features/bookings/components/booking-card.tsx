import type { Booking } from '@resource-booking/domain/bookings.contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/content/card';
import { FactLine } from '@/components/content/fact-line';
import { Column, Row } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';
import type { MemberRoutes } from '@/core/route-types';
import { hoursText } from '@/core/wording';
import { useStack } from '@/hooks/use-stack';
import { StatusPill } from './status-pill';

interface BookingCardProps {
  booking: Booking;
  now: number;
  title: string;
  /** Who booked it, for a manager. */
  person?: string;
}

const styles = StyleSheet.create({ head: { justifyContent: 'space-between' } });

export function BookingCard({ booking, now, title, person }: BookingCardProps): ReactElement {
  const stack = useStack<MemberRoutes>();
  return (
    <Card onPress={() => stack.navigate('BookingDetail', { id: booking.id })}>
      <Column gap="xxs">
        <Row style={styles.head}>
          <Txt as="time" colour={booking.status === 'cancelled' ? 'muted' : 'ink'}>
            {title}
          </Txt>
          <StatusPill booking={booking} now={now} />
        </Row>
        {!person && <Txt colour="soft">{hoursText(booking)}</Txt>}
        <FactLine
          icon="cube-outline"
          text={`${booking.resource.name} · ${booking.capability.name}`}
          lines={2}
        />
        {person && <FactLine icon="person-outline" text={person} lines={1} />}
      </Column>
    </Card>
  );
}
