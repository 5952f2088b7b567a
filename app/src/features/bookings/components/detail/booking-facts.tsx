import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import { spokenDate } from '@resource-booking/domain/calendar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/content/card';
import { Icon, type IconName } from '@/components/base/icon';
import { Column, Row } from '@/components/base/layout';
import { RowGroup, TileRow } from '@/components/content/row-group';
import { Txt } from '@/components/base/txt';
import { ZoneNote } from '@/components/content/zone-note';
import { Callout } from '@/components/feedback/callout';
import { SPACE } from '@/constants/theme';
import type { ManagerRoutes } from '@/core/route-types';
import { durationText } from '@/core/wording';
import { useStack } from '@/hooks/use-stack';
import { useMembership } from '@/store/account.store';
import { bookerName, cancellationText, clockChangeText, minutesIn } from '../../lib/booking-text';
import { StatusPill } from '../status-pill';

const styles = StyleSheet.create({
  head: { justifyContent: 'space-between' },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: SPACE.xxs,
    paddingHorizontal: SPACE.xxs,
    paddingVertical: SPACE.m,
  },
});

function Tile({ icon, label, value }: { icon: IconName; label: string; value: string }): ReactElement {
  return (
    <Card style={styles.tile}>
      <Icon name={icon} colour="accent" />
      <Txt as="label" colour="muted" maxFontSizeMultiplier={1.2}>
        {label}
      </Txt>
      <Txt as="time" centred>
        {value}
      </Txt>
    </Card>
  );
}

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column gap="xxs">
      <Txt as="label" colour="muted">
        {label}
      </Txt>
      <Txt selectable>{value}</Txt>
    </Column>
  );
}

export function BookingFacts({ booking, now }: { booking: Booking; now: number }): ReactElement {
  const { role } = useMembership();
  const stack = useStack<ManagerRoutes>();
  const { consumer } = booking;
  return (
    <>
      <Card>
        <Column gap="xs">
          <Txt as="section" level={2}>
            {booking.resource.name}
          </Txt>
          <Row style={styles.head}>
            <Txt colour="soft">{spokenDate(booking.localDate)}</Txt>
            <StatusPill booking={booking} now={now} />
          </Row>
          <ZoneNote />
        </Column>
      </Card>
      <Callout tone="amber" text={cancellationText(booking, role)} />
      <Row>
        <Tile icon="time-outline" label="Start" value={booking.localStart} />
        <Tile icon="flag-outline" label="End" value={booking.localEnd} />
        <Tile icon="hourglass-outline" label="Duration" value={durationText(minutesIn(booking))} />
      </Row>
      <Callout tone="accent" text={clockChangeText(booking)} />
      <RowGroup>
        <Fact label="Capability" value={booking.capability.name} />
        {role === 'manager' && (
          <TileRow
            icon="person-outline"
            title={bookerName(booking)}
            detail="Consumer"
            onPress={consumer ? () => stack.navigate('Member', { id: consumer.id }) : undefined}
          />
        )}
        {booking.note ? <Fact label="Note" value={booking.note} /> : null}
      </RowGroup>
    </>
  );
}
