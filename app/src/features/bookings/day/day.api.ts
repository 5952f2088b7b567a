import { bookingEndpoints, type Booking } from '@resource-booking/domain/contract/bookings.contract';
import { datesFrom } from '@resource-booking/domain/calendar';
import { scheduleEndpoints, type ResourceDay } from '@resource-booking/domain/contract/schedule.contract';
import { useQueries, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { callApi, readAllPages } from '@/core/http-client';
import { CLOCK_REFRESH } from '@/core/query-cache';
import { BOOKING_LISTS } from '../api/bookings.api';

const DAYS_KEPT = 8;

const bookingsOf = (date: string): UseQueryOptions<Booking[]> => ({
  queryKey: [...BOOKING_LISTS, date],
  queryFn: () => readAllPages((page) => callApi(bookingEndpoints.listBookings, { query: { ...page, date } })),
  meta: { date, about: [] },
});

const scheduleOf = (date: string): UseQueryOptions<ResourceDay[]> => ({
  queryKey: ['bookings', 'schedule', date],
  queryFn: () =>
    readAllPages((page) => callApi(scheduleEndpoints.readDaySchedule, { query: { ...page, date } })),
  meta: { date, about: ['rules', 'capability', 'closures'] },
});

/** The whole day is read once, so that the resource filter is instant and works offline. */
export const useBookingsOf = (date: string): UseQueryResult<Booking[]> => useQuery(bookingsOf(date));

export const useScheduleOf = (date: string): UseQueryResult<ResourceDay[]> =>
  useQuery({ ...scheduleOf(date), ...CLOCK_REFRESH });

/** Keeps today and the next 7 days stored and current, without redrawing the caller. */
export function useWeekKept(today: string): void {
  const dates = datesFrom(today, DAYS_KEPT);
  useQueries({ queries: [...dates.map(bookingsOf), ...dates.map(scheduleOf)], combine: drawsNothing });
}

const drawsNothing = (): null => null;
