import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { shiftDate, timeOf } from '../src/calendar';
import { listFreeSlots } from '../src/schedule/free-times';
import { buildPlan } from '../src/schedule/plan';
import type { RuleWindow, Span, Timing, WallWindow } from '../src/schedule/slots';
import { localDateAt } from '../src/zoned-day';
import cases from './slot-cases.json';

const MINUTE = 60_000;

type Offer = Timing & { timeZone: string; rules: RuleWindow[]; closures?: WallWindow[] };

function freeSlots(
  { timeZone, rules, closures = [], ...timing }: Offer,
  date: string,
  now: number,
  booked: Span[] = [],
) {
  const capability = { ...timing, id: 'match', name: 'Match', version: 1 };
  const plan = buildPlan({
    timeZone,
    capabilities: [capability],
    resources: [{ id: 'court', name: 'Court' }],
    rules: rules.map((rule) => ({ ...rule, resourceId: 'court', capabilityIds: ['match'] })),
    closures: closures.map((closure, index) => ({
      ...closure,
      id: `${index}`,
      reason: 'Shut',
      resourceIds: null,
    })),
  });
  const schedule = { ...plan, booked: new Map([['court', booked]]) };
  return listFreeSlots(schedule, { capability, date, counted: false }, now).items;
}

test('the host has the zone that this run asks for', () => {
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(process.env.TZ);
});

test.each(cases)('$case', (given) => {
  const booked = given.booked.map(([start, end]) => ({ start: Date.parse(start), end: Date.parse(end) }));
  const slots = freeSlots(given, given.date, Date.parse(given.now), booked);
  expect(slots.map((slot) => slot.localStart)).toEqual(given.localStarts);
  expect(slots.map((slot) => slot.startsAt.replace('.000', ''))).toEqual(given.starts);
});

test('a day whose midnight the clock skips still ends at 24:00', () => {
  const rules = [{ weekdays: [6], dayStart: '23:00', dayEnd: '24:00' }];
  const offer = { timeZone: 'America/Santiago', durationMin: 60, startMinute: null, rules };
  expect(freeSlots(offer, '2027-09-04', Date.parse('2027-09-01'))).toMatchObject([
    { startsAt: '2027-09-05T03:00:00.000Z', localDate: '2027-09-04', localStart: '23:00', localEnd: '24:00' },
  ]);
});

const wallClocks = new Map<string, { instant: number; wall: string }[]>();

/** What a clock on the wall shows at each minute around a date, read from Intl alone. */
function wallClock(timeZone: string, date: string) {
  if (!wallClocks.has(timeZone + date)) {
    const format = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    const minutes = Array.from(
      { length: 54 * 60 },
      (_, index) => Date.parse(date) + (index - 15 * 60) * MINUTE,
    );
    wallClocks.set(
      timeZone + date,
      minutes.map((instant) => ({ instant, wall: format.format(instant) })),
    );
  }
  return wallClocks.get(timeZone + date)!;
}

/** Walks the day minute by minute, and shares no arithmetic with the generator. */
function modelSlots(offer: Offer, date: string, now: number, booked: Span[]) {
  const clock = wallClock(offer.timeZone, date);
  const weekday =
    ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].indexOf(new Date(date).toUTCString().slice(0, 3)) + 1;
  const asMinutes = (time: string) => Date.parse(`1970-01-01T${time}Z`) / MINUTE;
  const reaches = (time: string) => clock.find(({ wall }) => wall >= `${date} ${time}`)!.instant;
  const applies = ({ weekdays, validFrom, validTo }: WallWindow) =>
    !(weekdays && !weekdays.includes(weekday)) &&
    !(validFrom && date < validFrom) &&
    !(validTo && date > validTo);
  const rules = offer.rules.filter(applies).map((rule) => ({ ...rule, closes: reaches(rule.dayEnd) }));
  const closed = (offer.closures ?? []).filter(applies).map(({ dayStart, dayEnd }) => ({
    start: reaches(dayStart ?? '00:00'),
    end: reaches(dayEnd ?? '24:00'),
  }));
  const seen = new Set<string>();

  return clock.flatMap(({ instant, wall }) => {
    if (!wall.startsWith(date) || seen.has(wall)) return [];
    seen.add(wall);
    const time = wall.slice(11);
    const end = instant + offer.durationMin * MINUTE;
    const offered = rules.some(({ dayStart, dayEnd, closes }) => {
      const onGrid =
        offer.startMinute === null
          ? (asMinutes(time) - asMinutes(dayStart)) % offer.durationMin === 0
          : Number(time.slice(3)) === offer.startMinute;
      return onGrid && time >= dayStart && time < dayEnd && end <= closes;
    });
    const blocked = [...booked, ...closed].some(
      (span) => Math.max(span.start, instant) < Math.min(span.end, end),
    );
    if (!offered || blocked || instant <= now) return [];
    const endWall = clock.find((minute) => minute.instant === end)!.wall;
    return {
      startsAt: new Date(instant).toISOString(),
      endsAt: new Date(end).toISOString(),
      localDate: date,
      localStart: time,
      localEnd: endWall.startsWith(date) ? endWall.slice(11) : '24:00',
    };
  });
}

// Changes of an hour, half an hour and two hours, at night and at midnight; and zones that never change.
const DAYS: Record<string, string[]> = {
  'Europe/Berlin': ['2027-03-28', '2027-10-31'],
  'America/New_York': ['2027-03-14', '2027-11-07'],
  'America/Santiago': ['2027-04-04', '2027-09-05'],
  'America/Havana': ['2027-03-14', '2027-11-07'],
  'America/Nuuk': ['2027-03-28', '2027-10-31'],
  'Australia/Lord_Howe': ['2027-04-04', '2027-10-03'],
  'Pacific/Chatham': ['2027-04-04', '2027-09-26'],
  'Antarctica/Troll': ['2027-03-28', '2027-10-31'],
  'Africa/Cairo': ['2027-04-30', '2027-10-29'],
  'Asia/Kathmandu': ['2027-03-14'],
  'Pacific/Kiritimati': ['2028-02-29'],
  'Pacific/Pago_Pago': ['2027-12-31'],
};

describe.each(Object.entries(DAYS))('in %s', (timeZone, changes) => {
  const dates = changes.flatMap((date) => [-1, 0, 1].map((days) => shiftDate(date, days)));
  const quarters = (max: number) => fc.integer({ min: 0, max }).map((count) => count * 15);
  const wallMinute = fc.oneof(quarters(16), quarters(96), fc.constantFrom(0, 1380, 1440), fc.nat(1440));
  const bound = fc.option(fc.constantFrom(...dates), { freq: 2 });
  const rule = fc
    .record({
      edges: fc.uniqueArray(wallMinute, { minLength: 2, maxLength: 2 }),
      closed: fc.nat(14),
      from: bound,
      to: bound,
    })
    .map(({ edges, closed, from, to }) => ({
      weekdays: [1, 2, 3, 4, 5, 6, 7].filter((day) => day !== closed),
      dayStart: timeOf(Math.min(...edges)),
      dayEnd: timeOf(Math.max(...edges)),
      ...(closed % 3 === 0 && { validFrom: from, validTo: to }),
    }));

  const closure = fc.oneof(
    { weight: 6, arbitrary: rule },
    { weight: 1, arbitrary: fc.record({ validFrom: fc.constantFrom(...dates), validTo: bound }) },
  );

  test('the generator agrees with a minute-by-minute model', () => {
    let slotsCompared = 0;
    fc.assert(
      fc.property(
        fc.constantFrom(...dates),
        fc.record({
          timeZone: fc.constant(timeZone),
          rules: fc.array(rule, { minLength: 1, maxLength: 3 }),
          closures: fc.oneof(fc.constant([]), fc.array(closure, { minLength: 1, maxLength: 2 })),
          durationMin: fc.oneof(fc.constantFrom(5, 30, 60, 90, 1380, 1440), fc.integer({ min: 5, max: 240 })),
          startMinute: fc.option(fc.constantFrom(0, 15, 30, 59), { freq: 2 }),
        }),
        fc.oneof(fc.constant(-3000), quarters(100)),
        fc.array(fc.tuple(fc.integer({ min: -900, max: 2200 }), fc.integer({ min: 5, max: 180 })), {
          maxLength: 4,
        }),
        (date, offer, nowMinute, spans) => {
          const at = (minute: number) => Date.parse(date) + minute * MINUTE;
          const booked = spans.map(([start, length]) => ({ start: at(start), end: at(start + length) }));
          const expected = modelSlots(offer, date, at(nowMinute), booked);
          slotsCompared += expected.length;
          expect(freeSlots(offer, date, at(nowMinute), booked)).toEqual(expected);
        },
      ),
      // Each host zone tries cases of its own.
      { seed: 20270201 + new Date(0).getTimezoneOffset(), numRuns: 120 },
    );
    expect(slotsCompared).toBeGreaterThan(400);
  });

  test('every minute falls on the date that the wall clock shows', () => {
    const minutes = changes.flatMap((date) => wallClock(timeZone, date));
    expect(minutes.filter(({ instant, wall }) => !wall.startsWith(localDateAt(timeZone, instant)))).toEqual(
      [],
    );
  });
});
