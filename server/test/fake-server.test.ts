import { expect, test } from 'vitest';
import { FakeServer } from '../../app/test/fake-server/fake-server';
import { apiClient } from './support/api-client';
import { bookingContract } from './support/booking-contract';
import { START } from './support/clock';

const clock = { now: START };
const api = apiClient('http://fake.invalid', undefined, new FakeServer(() => clock.now).fetch);

// The app's screen tests rely on the fake, so it passes the same suite as the real server.
bookingContract(api, clock);

test('a route that the fake lacks throws, so no test can mistake it for a refusal', async () => {
  await expect(api.post('/orgs/code')).rejects.toThrow('The fake server has no POST /orgs/code.');
});
