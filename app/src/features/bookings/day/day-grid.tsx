import { ZonedDay } from '@resource-booking/domain/zoned-day';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/base/layout';
import { EmptyState, type EmptyStateProps } from '@/components/feedback/empty-state';
import { NotLoaded, Staleness } from '@/components/feedback/loaded';
import { SPACE } from '@/constants/theme';
import { isOutdated } from '@/core/query-cache';
import { useResources } from '@/features/catalogue/api/catalogue.api';
import { useZone } from '@/hooks/use-now';
import { useScheduleOf } from './day.api';
import type { DayViewProps } from './day.types';
import { GridBoard } from './grid-board';
import { axisOf, extentOf, gridLines } from './grid-layout';

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACE.l, paddingTop: SPACE.xxs } });

/** Parts that equal the last value's stay the same objects, so that a booking redraws only its own row. */
function useUnchangedParts<Value>(value: Value): Value {
  const [last, setLast] = useState({ given: value, shared: value });
  if (last.given !== value) setLast({ given: value, shared: replaceEqualDeep(last.shared, value) });
  return last.shared;
}

/** Resources by time. It shows only when all of its reads are there, or booked time would look free. */
export function DayGrid({ date, resource, bookings, header, firstStep }: DayViewProps): ReactElement {
  const zone = useZone();
  const resources = useResources();
  const schedule = useScheduleOf(date);
  const fresh = useMemo(() => {
    const chosen = resource ? [resource] : resources.data;
    const all = chosen && schedule.data && bookings.data && gridLines(chosen, schedule.data, bookings.data);
    return { lines: all, extent: all ? extentOf(all) : undefined };
  }, [resources.data, schedule.data, bookings.data, resource]);
  const { lines, extent } = useUnchangedParts(fresh);
  const axis = useMemo(() => extent && axisOf(extent, ZonedDay.of(zone, date)), [extent, zone, date]);

  const reads = [bookings, schedule].sort((a, b) => a.dataUpdatedAt - b.dataUpdatedAt);
  const weakest = reads.find(({ error, dataUpdatedAt }) => error || isOutdated(dataUpdatedAt)) ?? reads[0];
  const noHours: EmptyStateProps = {
    icon: 'time-outline',
    title: 'No opening hours this day',
    hint: `No rule opens ${resource?.name ?? 'a resource'} this day. Hours are set under Resources.`,
  };

  return (
    <GridBoard
      header={
        <Column gap="m" style={styles.header}>
          {header}
          {lines && weakest && <Staleness query={weakest} />}
        </Column>
      }
      date={date}
      lines={lines ?? []}
      axis={axis}
      standIn={
        lines ? (
          <EmptyState {...(firstStep ?? noHours)} />
        ) : (
          <NotLoaded query={[bookings, schedule].find(({ data }) => !data) ?? resources} />
        )
      }
    />
  );
}
