import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import { datesFrom, daysBetween, shiftDate } from '@resource-booking/domain/calendar';
import { STRIP_DAYS } from '@resource-booking/domain/limits';
import type { Named } from '@resource-booking/domain/contract/schedule.contract';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';
import { ZoneNote } from '@/components/content/zone-note';
import { Button, RoundButton } from '@/components/controls/button';
import { Chip } from '@/components/controls/chip';
import { SearchSheet } from '@/components/forms/choice-picker';
import { PickerOpener } from '@/components/forms/field';
import { MomentPicker } from '@/components/forms/moment-picker';
import { TabTitle } from '@/components/pages/page';
import { SIZE, SPACE } from '@/constants/theme';
import type { ManagerRoutes, ManagerTabRoutes } from '@/core/route-types';
import { dayText } from '@/core/wording';
import { useStack } from '@/hooks/use-stack';
import { DateStrip } from '../components/date-strip';
import { tallyText } from './day-wording';

const DAYS_BACK = 7;
const STRIP_LENGTH = DAYS_BACK + STRIP_DAYS;
const ALL = { value: '', label: 'All resources' };

interface FilterProps {
  resources: readonly Named[];
  resource: Named | undefined;
  onChange: (shown: NonNullable<ManagerTabRoutes['Bookings']>) => void;
}

interface DayHeaderProps extends FilterProps {
  date: string;
  today: string;
  isGrid: boolean;
  bookings: readonly Booking[] | undefined;
}

const styles = StyleSheet.create({
  controls: { maxWidth: SIZE.column - 2 * SPACE.l },
  view: { paddingHorizontal: SPACE.m },
});

/** The strip holds one stretch of days at a time, so that it stays still while they are tapped. */
function stripStart(date: string, today: string): string {
  const first = shiftDate(today, -DAYS_BACK);
  return shiftDate(first, Math.floor(daysBetween(first, date) / STRIP_LENGTH) * STRIP_LENGTH);
}

function ResourceFilter({ resources, resource, onChange }: FilterProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const label = 'Resource';
  return (
    <>
      <PickerOpener
        label={label}
        text={resource?.name ?? ALL.label}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <SearchSheet
          label={label}
          choices={[ALL, ...resources.map(({ id, name }) => ({ value: id, label: name }))]}
          value={resource?.id ?? ALL.value}
          onChange={(id) => onChange({ resource: id || undefined })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function DayHeader({ date, today, isGrid, bookings, ...filter }: DayHeaderProps): ReactElement {
  const { resources, resource, onChange } = filter;
  const stack = useStack<ManagerRoutes>();
  const [isPicking, setPicking] = useState(false);
  const show = (day: string): void => onChange({ date: day === today ? undefined : day });
  const first = stripStart(date, today);
  const days = useMemo(() => datesFrom(first, STRIP_LENGTH).map((day) => ({ date: day })), [first]);
  const isFarOff = first !== stripStart(today, today);
  const book = (): void =>
    stack.navigate('Book', { date: date > today ? date : undefined, resourceId: resource?.id });

  return (
    <Column gap="s">
      <TabTitle
        title="Bookings"
        action={
          <>
            <RoundButton
              icon="calendar-outline"
              label="Go to a date"
              onPress={() => setPicking(!isPicking)}
            />
            {resources.length > 0 && (
              <RoundButton writes look="strong" icon="add" label="Book for a member" onPress={book} />
            )}
          </>
        }
      />
      <DateStrip
        days={days}
        today={today}
        value={date}
        onChange={show}
        end={<Button look="link" label="Later" onPress={() => show(shiftDate(first, STRIP_LENGTH))} />}
      />
      {(isPicking || isFarOff) && (
        <Row style={styles.controls}>
          <Column fill>
            <MomentPicker label="Day" mode="date" value={date} onChange={show} />
          </Column>
          <Button look="link" label="Today" onPress={() => show(today)} />
        </Row>
      )}
      {resources.length > 0 && (
        <Row style={styles.controls}>
          <Column fill>
            <ResourceFilter {...filter} />
          </Column>
          <Row gap="xxs" role="radiogroup" aria-label="View">
            <Chip
              label="List"
              checked={!isGrid}
              style={styles.view}
              onPress={() => onChange({ view: undefined })}
            />
            <Chip
              label="Grid"
              checked={isGrid}
              style={styles.view}
              onPress={() => onChange({ view: 'grid' })}
            />
          </Row>
        </Row>
      )}
      <Txt as="small" colour="soft">
        {dayText(date, today)}
        {!!bookings?.length && ` · ${tallyText(bookings)}`}
      </Txt>
      <ZoneNote />
    </Column>
  );
}
