import { expect, test } from 'vitest';
import { MONDAY } from './support/clock';
import { countBreaches, NO_BREACHES } from './support/invariants';
import { randomRun } from './support/random-run';
import { testServer } from './support/test-server';

const { api, clock, sql } = await testServer();

// The server does not retry a deadlock, so one would show here as a 500.
test('a random mix of every change breaks no promise and gives no 5xx', async () => {
  const tally = await randomRun(api, { operations: 2500, seed: 20270201, firstDay: Date.parse(MONDAY) });
  const seen = Object.keys(tally);
  expect(seen.filter((result) => /: 5\d\d/.test(result))).toEqual([]);
  expect(await countBreaches(sql, clock.now)).toEqual(NO_BREACHES);
  expect(seen).toEqual(
    expect.arrayContaining([
      ...[
        'book: 201',
        'book: 409 slot_taken',
        'rush to the cap: 422 booking_limit',
        'move: 200',
        'move: 409 slot_taken',
        'cancel: 200',
      ],
      ...[
        'edit rule: 200',
        'close: 201',
        'leave: 204',
        'remove: 204',
        'delete resource: 204',
        'delete consumer: 204',
        'delete manager: 204',
        'delete organisation: 204',
      ],
    ]),
  );
});
