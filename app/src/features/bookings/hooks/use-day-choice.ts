import type { Booking } from '@resource-booking/domain/bookings.contract';
import type { DayCount } from '@resource-booking/domain/schedule.contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useFreeDays, type OfferIds } from '../api/slots.api';

interface DayChoice {
  days: UseInfiniteQueryResult<DayCount[]>;
  date: string | undefined;
  chooseDate: (date: string) => void;
}

/** The date step. It opens on the first day with a free slot, and a day the user chose holds across resources. */
export function useDayChoice(offer: OfferIds | undefined, moving: Booking | undefined): DayChoice {
  const days = useFreeDays(offer, moving?.id);
  const {
    data: list = [],
    hasNextPage,
    isFetching,
    isFetchedAfterMount,
    isError,
    fetchStatus,
    fetchNextPage,
  } = days;
  const offerKey = JSON.stringify(offer);
  const [chosen, chooseDate] = useState(moving?.localDate);
  const [opened, setOpened] = useState<{ offerKey: string; date: string }>();

  const firstDate = list[0]?.date;
  const firstFree = list.find(({ free }) => free > 0)?.date;
  const held = [chosen, opened?.offerKey === offerKey ? opened?.date : undefined].find(
    (date) => date && date >= (firstDate ?? date),
  );
  // Once the counts are fresh the day stays put, even if its last slot goes.
  if (!held && firstFree && isFetchedAfterMount && !isFetching) setOpened({ offerKey, date: firstFree });

  const wanted = held ?? firstFree;
  const isFurtherOn = hasNextPage && !isError && !list.some(({ date }) => date === wanted);
  const shouldPageOn = isFurtherOn && fetchStatus === 'idle';
  useEffect(() => {
    if (shouldPageOn) void fetchNextPage();
  }, [shouldPageOn, list.length, fetchNextPage]);

  const isSearching = isFurtherOn && fetchStatus !== 'paused';
  return { days, date: isSearching || !firstDate ? undefined : (wanted ?? firstDate), chooseDate };
}
