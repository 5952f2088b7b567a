import { datesFrom, daysBetween } from '@resource-booking/domain/calendar';
import { BOOKING_WINDOW_DAYS, STRIP_DAYS } from '@resource-booking/domain/limits';
import type { DayCount } from '@resource-booking/domain/contract/schedule.contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useFreeDays, type Offer } from '../api/slots.api';
import type { StripDay } from '../components/date-strip';

export interface DayChoice {
  counts: UseInfiniteQueryResult<DayCount[]>;
  /** With their counts once those are in, so that the strip is there at once and stays put. */
  days: StripDay[];
  date: string | undefined;
  choose: (date: string) => void;
}

/** The date step. It opens on the first day with a free slot, and a day the user chose holds across resources. */
export function useDayChoice(offer: Offer | undefined, today: string, asked: string | undefined): DayChoice {
  const counts = useFreeDays(offer);
  const { data: counted, hasNextPage, isError, fetchStatus, fetchNextPage } = counts;
  const [chosen, choose] = useState(
    () => asked && datesFrom(today, BOOKING_WINDOW_DAYS + 1).find((date) => date === asked),
  );
  const [opened, setOpened] = useState<{ offer: Offer | undefined; date: string }>();

  const firstDate = counted?.[0]?.date ?? today;
  const firstFree = counted?.find(({ free }) => free > 0)?.date;
  const held = [chosen, opened?.offer === offer ? opened?.date : undefined].find(
    (date) => date && date >= firstDate,
  );
  // Once the counts are fresh the day stays put, even if its last slot goes.
  if (!held && firstFree && fetchStatus === 'idle') setOpened({ offer, date: firstFree });

  const wanted = held ?? firstFree;
  const isFurtherOn = hasNextPage && !isError && !counted?.some(({ date }) => date === wanted);
  const shouldPageOn = isFurtherOn && fetchStatus === 'idle';
  useEffect(() => {
    if (shouldPageOn) void fetchNextPage();
  }, [shouldPageOn, counted?.length, fetchNextPage]);

  const length = Math.max(STRIP_DAYS, counted?.length ?? 0, held ? daysBetween(firstDate, held) + 1 : 0);
  const days = useMemo(
    () => datesFrom(firstDate, length).map((date, index) => counted?.[index] ?? { date }),
    [firstDate, length, counted],
  );
  const isSearching = !counted || (isFurtherOn && fetchStatus !== 'paused');
  return { counts, days, date: wanted ?? (isSearching ? undefined : firstDate), choose };
}
