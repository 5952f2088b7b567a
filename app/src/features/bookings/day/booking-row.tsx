import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Column } from '@/components/base/layout';
import { Tap } from '@/components/base/tap';
import { Txt } from '@/components/base/txt';
import { ROUND, SPACE } from '@/constants/theme';
import type { MemberRoutes } from '@/core/route-types';
import { hoursText } from '@/core/wording';
import { paletteStyles } from '@/hooks/use-palette';
import { useStack } from '@/hooks/use-stack';
import { StatusPill } from '../components/status-pill';
import { bookerName, clockChangeText } from '../lib/booking-text';

/** A booking's place in a list whose rows join into one card under each heading. */
interface HeadedBooking {
  id: string;
  booking: Booking;
  /** Only the first under a heading has it. */
  heading: string | undefined;
  isLast: boolean;
}

export function underHeadings(
  bookings: readonly Booking[],
  headingOf: (booking: Booking) => string,
): HeadedBooking[] {
  const headings = bookings.map(headingOf);
  return bookings.map((booking, at) => ({
    id: booking.id,
    booking,
    heading: headings[at] === headings[at - 1] ? undefined : headings[at],
    isLast: headings[at] !== headings[at + 1],
  }));
}

const useStyles = paletteStyles((palette) => ({
  heading: { paddingBottom: SPACE.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: ROUND.card, borderTopRightRadius: ROUND.card },
  last: { marginBottom: SPACE.l, borderBottomLeftRadius: ROUND.card, borderBottomRightRadius: ROUND.card },
  who: { maxWidth: '45%', alignItems: 'flex-end' },
  struck: { textDecorationLine: 'line-through' },
}));

interface BookingRowProps extends HeadedBooking {
  now: number;
  /** In a sheet, which a booking's screen cannot open over. */
  isPlain?: boolean;
}

/** One line of a manager's list. It names a status only when that is news: cancelled, or in progress. */
export const BookingRow = memo(function BookingRow(props: BookingRowProps): ReactElement {
  const { booking, heading, isLast, now, isPlain } = props;
  const styles = useStyles();
  const stack = useStack<MemberRoutes>();
  const isCancelled = booking.status === 'cancelled';
  const isRunning = Date.parse(booking.startsAt) <= now && now < Date.parse(booking.endsAt);
  const style = [styles.row, !!heading && styles.first, isLast && styles.last];
  const clockChange = clockChangeText(booking);
  const facts = (
    <>
      <Column fill>
        <Txt as="strong" colour={isCancelled ? 'muted' : 'ink'} style={isCancelled && styles.struck}>
          {booking.resource.name}
        </Txt>
        <Txt as="small" colour="muted" numberOfLines={1}>
          {hoursText(booking)} · {booking.capability.name}
        </Txt>
        {clockChange && (
          <Txt as="small" colour="muted">
            {clockChange}
          </Txt>
        )}
      </Column>
      <Column style={styles.who}>
        {(isCancelled || isRunning) && <StatusPill booking={booking} now={now} />}
        <Txt colour={isCancelled ? 'muted' : 'soft'} numberOfLines={1}>
          {bookerName(booking)}
        </Txt>
      </Column>
    </>
  );
  return (
    <>
      {heading && (
        <Txt as="time" level={isPlain ? 3 : 2} style={styles.heading}>
          {heading}
        </Txt>
      )}
      {isPlain ? (
        <View accessible style={style}>
          {facts}
        </View>
      ) : (
        <Tap style={style} onPress={() => stack.navigate('BookingDetail', { id: booking.id })}>
          {facts}
        </Tap>
      )}
    </>
  );
});
