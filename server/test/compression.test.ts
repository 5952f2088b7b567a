import { get } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { MONDAY } from './support/clock';
import { openClub } from './support/club';
import { testServer } from './support/test-server';

const { api } = await testServer();

test('a long list is compressed for a client that takes it, and plain for one that does not', async () => {
  const { manager, court, addCapability, ruleFor } = await openClub(api);
  const { id } = await addCapability({ durationMin: 5, startMinute: null });
  await manager.post('/rules', ruleFor(court, { capabilityIds: [id] }));
  const path = `/slots?resource=${court.id}&capability=${id}&date=${MONDAY}`;
  const headers = { authorization: `Bearer ${manager.token}` };

  const [packed, plain] = await Promise.all([
    manager.get(path),
    new Promise((resolve) => get(api.url + path, { headers }, (response) => resolve(json(response)))),
  ]);
  expect(packed.headers.get('content-encoding')).toBe('gzip');
  expect(packed.body.items).toHaveLength(288);
  expect(plain).toEqual(packed.body);
});
