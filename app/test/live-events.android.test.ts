import { afterEach, expect, jest, test } from '@jest/globals';
import { QueryObserver } from '@tanstack/react-query';
import { followEvent } from '@/core/live-events';
import { isOutdated, queryCache, type Shows } from '@/core/query-cache';
import { pause } from '@/core/waiting';

const [MONDAY, TUESDAY] = ['2027-02-01', '2027-02-02'];
const FETCH_MS = 30;
const pass = (milliseconds: number) => jest.advanceTimersByTimeAsync(milliseconds);

afterEach(() => queryCache.clear());

/** A query on screen, whose data is the time at which the server read it. */
async function show(topic: string, meta: Shows) {
  const fetch = jest.fn(async () => {
    const readAt = Date.now();
    await pause(FETCH_MS);
    return readAt;
  });
  const observer = new QueryObserver(queryCache, { queryKey: [topic, meta], queryFn: fetch, meta });
  const leave = observer.subscribe(() => undefined);
  await pass(FETCH_MS);
  fetch.mockClear();
  return { fetch, leave, result: () => observer.getCurrentResult() };
}

test('an event fetches at once what shows it, and nothing else', async () => {
  const queries = {
    monday: await show('slots', { date: MONDAY, resourceId: 'one' }),
    any: await show('slots', { date: MONDAY, resourceId: 'any' }),
    month: await show('slots', { from: MONDAY, to: '2027-02-28', resourceId: 'one' }),
    tuesday: await show('slots', { date: TUESDAY, resourceId: 'one' }),
    other: await show('slots', { date: MONDAY, resourceId: 'two' }),
    list: await show('bookings', { about: ['resource'] }),
  };
  const fetched = () =>
    Object.entries(queries).flatMap(([name, { fetch }]) => fetch.mock.calls.splice(0).map(() => name));

  followEvent({ topic: 'slots', resourceId: 'one', date: MONDAY });
  await pass(0);
  expect(fetched()).toEqual(['monday', 'any', 'month']);

  await pass(1000);
  followEvent({ topic: 'catalogue', about: 'rules', resourceId: 'two' });
  await pass(1000);
  expect(fetched()).toEqual(['any', 'other']);
});

test('the counts of free slots let the open day go first', async () => {
  const [day, counts] = [await show('slots', { date: MONDAY }), await show('slots', { unhurried: true })];
  followEvent({ topic: 'slots', resourceId: 'one', date: MONDAY });
  await pass(400);
  expect(day.fetch).toHaveBeenCalledTimes(1);
  expect(counts.fetch).not.toHaveBeenCalled();
  await pass(1000);
  expect(counts.fetch).toHaveBeenCalledTimes(1);
});

test('16 events a second cost about one fetch in two seconds, and the last is not missed', async () => {
  const day = await show('bookings', { date: MONDAY });
  let lastEventAt = 0;
  for (let event = 0; event < 16 * 60; event++) {
    await pass(62);
    lastEventAt = Date.now();
    followEvent({ topic: 'bookings', date: MONDAY });
  }
  await pass(5000);
  expect(day.fetch.mock.calls.length).toBeLessThan(36);
  expect(day.result().data).toBeGreaterThanOrEqual(lastEventAt);
});

test('a query that no screen shows is marked, and not fetched', async () => {
  const day = await show('bookings', { date: MONDAY });
  const { dataUpdatedAt } = day.result();
  day.leave();
  expect(isOutdated(dataUpdatedAt)).toBe(false);
  followEvent({ topic: 'bookings', date: MONDAY });
  await pass(1000);
  expect(day.fetch).not.toHaveBeenCalled();
  expect(isOutdated(dataUpdatedAt)).toBe(true);
});

test('a query that patches itself is fetched whole only when the patch fails', async () => {
  const patch = jest.fn(async () => undefined);
  const list = await show('catalogue', { patch });
  const renamed = { topic: 'catalogue', about: 'resource', resourceId: 'one' } as const;
  followEvent(renamed);
  await pass(1000);
  expect(patch.mock.calls).toEqual([[[renamed]]]);
  expect(list.fetch).not.toHaveBeenCalled();

  patch.mockRejectedValue(new Error('Not found'));
  followEvent(renamed);
  await pass(1000);
  expect(list.fetch).toHaveBeenCalledTimes(1);
});
