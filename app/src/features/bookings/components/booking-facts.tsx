import { DELETED_USER, type Booking } from '@resource-booking/domain/bookings.contract';
import { spokenDate } from '@resource-booking/domain/calendar';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/content/card';
import { Icon, type IconName } from '@/components/base/icon';
import { Column, Row } from '@/components/base/layout';
import { RowGroup } from '@/components/content/row-group';
import { Txt } from '@/components/base/txt';
import { ZoneNote } from '@/components/content/zone-note';
import { SPACE } from '@/constants/theme';
import { durationText } from '@/core/wording';
import { useMembership } from '@/store/account.store';
import { StatusPill } from './status-pill';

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
  const minutes = (Date.parse(booking.endsAt) - Date.parse(booking.startsAt)) / millisecondsInMinute;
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
      <Row>
        <Tile icon="time-outline" label="Start" value={booking.localStart} />
        <Tile icon="flag-outline" label="End" value={booking.localEnd} />
        <Tile icon="hourglass-outline" label="Duration" value={durationText(minutes)} />
      </Row>
      <RowGroup>
        <Fact label="Capability" value={booking.capability.name} />
        {role === 'manager' && (
          <Fact label="Booked by" value={booking.consumer?.displayName ?? DELETED_USER} />
        )}
        {booking.note ? <Fact label="Note" value={booking.note} /> : null}
      </RowGroup>
    </>
  );
}
