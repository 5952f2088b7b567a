import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import type { ReactElement } from 'react';
import { Icon } from '@/components/base/icon';
import { Column, Row } from '@/components/base/layout';
import { Tap } from '@/components/base/tap';
import { Txt } from '@/components/base/txt';
import { ROUND, SPACE } from '@/constants/theme';
import type { MemberRoutes } from '@/core/route-types';
import { dayText, hoursText } from '@/core/wording';
import { paletteStyles } from '@/hooks/use-palette';
import { useStack } from '@/hooks/use-stack';
import { clockChangeText } from '../lib/booking-text';
import { StatusPill } from './status-pill';

interface NextBookingCardProps {
  booking: Booking;
  now: number;
  today: string;
}

const useStyles = paletteStyles((palette) => ({
  card: {
    gap: SPACE.m,
    padding: SPACE.l + SPACE.xxs,
    borderRadius: ROUND.panel,
    backgroundColor: palette.inverse,
  },
  spread: { justifyContent: 'space-between' },
}));

/** The strongest card of the consumer's home. */
export function NextBookingCard({ booking, now, today }: NextBookingCardProps): ReactElement {
  const styles = useStyles();
  const stack = useStack<MemberRoutes>();
  const clockChange = clockChangeText(booking);
  return (
    <Tap style={styles.card} onPress={() => stack.navigate('BookingDetail', { id: booking.id })}>
      <Row style={styles.spread}>
        <Txt as="label" colour="onInverseSoft">
          {Date.parse(booking.startsAt) > now ? 'Next booking' : 'Now'}
        </Txt>
        <StatusPill booking={booking} now={now} />
      </Row>
      <Column>
        <Txt as="strong" colour="onInverse">
          {dayText(booking.localDate, today)}
        </Txt>
        <Txt as="title" colour="onInverse">
          {hoursText(booking)}
        </Txt>
        {clockChange && (
          <Txt as="small" colour="onInverseSoft">
            {clockChange}
          </Txt>
        )}
      </Column>
      <Row style={styles.spread}>
        <Txt colour="onInverseSoft">
          {booking.resource.name} · {booking.capability.name}
        </Txt>
        <Icon name="chevron-forward" colour="onInverseSoft" size={18} />
      </Row>
    </Tap>
  );
}
