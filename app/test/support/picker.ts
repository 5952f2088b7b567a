import { minutesOf, timeOf } from '@resource-booking/domain/calendar';
import { ZonedDay } from '@resource-booking/domain/zoned-day';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dialog, type PickerOptions } from './fake-picker-dialog';
import { settle, tap } from './user';

const iosPicker = () => screen.UNSAFE_root.find(({ type }: { type: unknown }) => type === 'RNDateTimePicker');

function openPicker(): PickerOptions {
  if (Platform.OS === 'ios') return { ...iosPicker().props, value: iosPicker().props.date };
  if (!dialog) throw new Error('No picker is open.');
  return dialog;
}

/** A native picker reads its instant on the clock of the zone it is given, or else of the phone. */
function wallClock() {
  const { value, timeZoneName = Intl.DateTimeFormat().resolvedOptions().timeZone } = openPicker();
  const day = ZonedDay.at(timeZoneName, value);
  return { timeZoneName, date: day.date, time: timeOf(day.minuteAt(value)) };
}

export function pickerShows() {
  const { date, time } = wallClock();
  return { date, time };
}

/** Sets the open picker to a date or a time, without confirming it. */
export async function turnPicker(to: { date: string } | { time: string }) {
  const { timeZoneName, date, time } = { ...wallClock(), ...to };
  const timestamp = ZonedDay.of(timeZoneName, date).boundaryOf(minutesOf(time));
  if (dialog) dialog.value = timestamp;
  else fireEvent(iosPicker(), 'change', { nativeEvent: { timestamp } });
  await settle();
}

export async function confirmPicker() {
  if (!dialog) return tap('Done');
  await settle(() => dialog?.close({ action: 'dateSetAction', timestamp: dialog.value }));
}

export async function dismissPicker() {
  if (!dialog) return tap('Close');
  await settle(() => dialog?.close({ action: 'dismissedAction' }));
}

export async function pick(field: string, to: Parameters<typeof turnPicker>[0]) {
  await tap(new RegExp(`^${field}: `));
  await turnPicker(to);
  await confirmPicker();
}
