import type { ClosedTime, DayState, Slot } from '@resource-booking/domain/contract/schedule.contract';
import { hoursText } from '@/core/wording';

type Empty = Exclude<DayState, 'free'>;

export const WHY_NO_TIMES: Record<Empty, string> = {
  full: 'It is fully booked.',
  closed: 'It is closed.',
  over: 'Its times have passed.',
  none: 'Nothing is offered on this day.',
};

export const WHY_NOT_TODAY: Record<Empty, string> = {
  full: 'Today is fully booked',
  closed: 'Closed today',
  over: 'No times left today',
  none: 'No times today',
};

/** Under Any, a closure of some resources can leave times on the others. */
export function closedText(closed: ClosedTime, free: readonly Slot[]): string {
  const leavesSome = free.some(
    ({ startsAt, endsAt }) => startsAt < closed.endsAt && closed.startsAt < endsAt,
  );
  const isAllDay = closed.localStart === '00:00' && closed.localEnd === '24:00';
  return `${leavesSome ? 'Partly closed' : 'Closed'} ${isAllDay ? 'all day' : hoursText(closed)}: ${closed.reason}`;
}
