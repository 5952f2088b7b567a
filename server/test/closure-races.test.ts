import { expect, test } from 'vitest';
import { ok, type Answer } from './support/api-client';
import { MONDAY, monday } from './support/clock';
import { openClub } from './support/club';
import { raceInOrder } from './support/race';
import { testServer } from './support/test-server';

const { api, pool } = await testServer();

async function setUp() {
  const club = await openClub(api);
  const alex = await club.addConsumer();
  const outside = await ok(club.book(alex, monday('20:00')));
  const morning = { resourceIds: null, validFrom: MONDAY, dayEnd: '12:00', reason: 'Repair' };
  const { digest } = await ok(club.manager.post('/closures/preview', morning));
  const calls: Record<string, () => Promise<Answer>> = {
    book: () => club.book(alex, monday('10:00')),
    'book any': () => club.book(alex, monday('10:00'), { resourceId: 'any' }),
    move: () => alex.patch(`/bookings/${outside.id}`, { startsAt: monday('10:00') }),
    close: () => club.manager.post('/closures', { ...morning, bookings: 'cancel' }),
    'close as shown': () => club.manager.post('/closures', { ...morning, bookings: 'cancel', shown: digest }),
  };
  const held = async () => (await ok(alex.get('/bookings'))).items.map(({ localStart }: any) => localStart);
  return { calls, held };
}

test.each([
  ['book', 'close', '201, 201', ['20:00']],
  ['book any', 'close', '201, 201', ['20:00']],
  ['move', 'close', '200, 201', []],
  ['close', 'book', '201, 422 slot_not_offered', ['20:00']],
  ['close', 'book any', '201, 422 slot_not_offered', ['20:00']],
  ['close', 'move', '201, 422 slot_not_offered', ['20:00']],
  ['book', 'close as shown', '201, 422 closure_has_bookings', ['10:00', '20:00']],
  ['move', 'close as shown', '200, 422 closure_has_bookings', ['10:00']],
])('%s, with %s right behind it, gives %s', async (first, second, outcomes, stillHeld) => {
  const { calls, held } = await setUp();
  expect(await raceInOrder(pool, calls[first]!, calls[second]!)).toBe(outcomes);
  expect(await held()).toEqual(stillHeld);
});
