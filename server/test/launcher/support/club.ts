import { apiClient } from '../../support/api-client';
import { openClub } from '../../support/club';

export interface Attempt {
  token: string;
  key: string;
  body: { resourceId: string; capabilityId: string; startsAt: string };
}

/** A club on a server with the real clock. Slots are numbered in hours, from three days ahead. */
export async function createClub(url: string, consumerCount = 1) {
  const { manager, court, match, addConsumer } = await openClub(apiClient(url), { name: 'Clüb 网球' });
  const consumers = await Promise.all(Array.from({ length: consumerCount }, () => addConsumer()));
  const firstStart = new Date().setUTCHours(72, 0, 0, 0);
  const attempt = (consumer: number, slot: number): Attempt => ({
    token: consumers[consumer]!.token,
    key: `slot-${slot}`,
    body: {
      resourceId: court.id,
      capabilityId: match.id,
      startsAt: new Date(firstStart + slot * 3_600_000).toISOString(),
    },
  });
  return { manager, consumers, court, attempt };
}

// Below, a status of 0 means that no whole reply came.

export const book = (url: string, { token, key, body }: Attempt) =>
  apiClient(url, token)
    .post('/bookings', body, { 'idempotency-key': key })
    .then(
      (answer) => ({ status: answer.status, id: answer.body.id, code: answer.body.code }),
      () => ({ status: 0, id: undefined, code: undefined }),
    );

export const healthOf = (url: string) =>
  apiClient(url)
    .get('/health')
    .then(
      ({ status }) => status,
      () => 0,
    );
