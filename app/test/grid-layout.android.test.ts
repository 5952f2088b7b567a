import { expect, test } from '@jest/globals';
import { minutesOf } from '@resource-booking/domain/calendar';
import { describeSpan } from '@resource-booking/domain/schedule/slots';
import { ZonedDay } from '@resource-booking/domain/zoned-day';
import { axisOf, cellsOf, extentOf, gridLines } from '@/features/bookings/day/grid-layout';
import { slotAt } from '@/features/bookings/lib/slot-groups';

const COURT = { id: 'court', name: 'Court 1' };

function slotOn(day: ZonedDay, hours: string) {
  const [start, end] = hours.split('-').map((time) => day.boundaryOf(minutesOf(time)));
  return describeSpan(day, { start: start!, end: end! });
}

function hoursDrawn(zone: string, date: string, open: string, deviceZone = zone) {
  const line = { resource: COURT, open: [slotOn(ZonedDay.of(zone, date), open)], free: [], closed: [] };
  const { hours } = axisOf(extentOf(gridLines([COURT], [line], []))!, ZonedDay.of(deviceZone, date));
  return hours.map(({ time, start, end }) => `${time}+${(end - start) / 60_000}`).join(' ');
}

test.each([
  ['Europe/Berlin', '2027-03-28', '01:00-05:00', '01:00+60 03:00+60 04:00+60'],
  ['Europe/Berlin', '2027-10-31', '01:00-04:00', '01:00+60 02:00+60 02:00+60 03:00+60'],
  ['America/Santiago', '2027-09-05', '00:00-03:00', '01:00+60 02:00+60'],
  ['America/Santiago', '2027-04-03', '22:00-24:00', '22:00+60 23:00+60 23:00+60'],
  ['Australia/Lord_Howe', '2027-04-04', '01:00-03:00', '01:00+90 02:00+60'],
  ['Asia/Kathmandu', '2027-02-01', '09:20-10:10', '09:00+60 10:00+60'],
])('the hours of %s on %s, open %s, are %s', (zone, date, open, hours) => {
  expect(hoursDrawn(zone, date, open)).toBe(hours);
});

test("the hours are the server's on a device whose zone data differs", () => {
  expect(hoursDrawn('Europe/Berlin', '2027-02-01', '09:00-11:00', 'Asia/Kolkata')).toBe('09:00+60 10:00+60');
});

test("cells never overlap, and a deleted resource's booking keeps a line", () => {
  const day = ZonedDay.of('UTC', '2027-02-01');
  const at = (hours: string) => slotOn(day, hours);
  const booking = (hours: string, status = 'active', resource = COURT): any => ({
    ...at(hours),
    status,
    resource,
  });
  const closed = ['00:00-11:00', '10:00-12:00'].map((hours) => ({
    ...at(hours),
    closureId: hours,
    reason: '',
  }));
  const lines = gridLines(
    [COURT],
    [{ resource: COURT, open: [at('08:00-15:00')], free: [at('12:30-15:00')], closed }],
    [
      booking('09:00-10:00'),
      booking('13:30-14:00'),
      booking('14:00-15:00', 'cancelled'),
      booking('15:00-16:00', 'active', { id: 'hall', name: 'Hall' }),
    ],
  );
  const axis = axisOf(extentOf(lines)!, day);
  const drawn = lines.map((line) =>
    cellsOf(line, axis).map(({ kind, start, end }) => `${kind} ${axis.timeAt(start)}-${axis.timeAt(end)}`),
  );
  expect(drawn).toEqual([
    [
      ...['closed 08:00-09:00', 'booked 09:00-10:00', 'closed 10:00-11:00', 'closed 11:00-12:00'],
      ...['free 12:30-13:00', 'free 13:00-13:30', 'booked 13:30-14:00', 'free 14:00-15:00'],
    ],
    ['booked 15:00-16:00'],
  ]);
});

test("a cell's time suggests the slot that holds it, and never a later one", () => {
  const day = ZonedDay.of('Europe/Berlin', '2027-02-01');
  const free = [slotOn(day, '10:30-11:00'), slotOn(day, '23:00-24:00')];
  expect(['10:00', '10:30', '23:30'].map((time) => slotAt(free, time))).toEqual([undefined, ...free]);
});
