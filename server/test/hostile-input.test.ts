import { endpoints } from '@resource-booking/domain/contract/endpoints';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ok, outcome } from './support/api-client';
import { openClub } from './support/club';
import { likelyRequests, type Likely } from './support/likely-requests';
import { listen } from './support/live-client';
import { testServer } from './support/test-server';

const server = await testServer();
const { api } = server;
const { paths } = await ok(api.get('/openapi.json'));

const cursorOf = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url');
const ID = '6f1c0a52-3a57-4a0e-9d53-0c5d3f0f7e11';
const AWKWARD = [
  ...[
    '',
    ' ',
    'a\0b',
    '\ud800',
    'x'.repeat(3000),
    "'; DROP TABLE bookings; --",
    '\r\nBcc: x@example.com',
    '%',
    '{}',
    'ﷺ'.repeat(60),
  ],
  ...['2027-02-30', '0000-01-01', '9999-12-31', '1970-01-01', '2999-12-31', '24:00', '25:61', 'infinity'],
  ...[
    '2027-02-01T10:00:00',
    '0000-01-01T00:00:00Z',
    '1970-01-01T00:00:00+23:59',
    '2999-12-31T23:59:59.9999999-23:59',
  ],
  ...[
    ['a\0', ID],
    ['0000-01-01T00:00:00.000Z', ID],
    [`2027-02-01T10:00:00.${'0'.repeat(200)}Z`, ID],
    ['2027-02-01T10:00:00.000Z', '9'.repeat(30)],
    '1e99',
    {},
  ].map(cursorOf),
  ...[0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, null, true, [], [[]], [null], ['a\0'], {}, { toString: 1 }],
];

/** Values that an OpenAPI schema allows. */
function allowedBy(schema: any): fc.Arbitrary<unknown> {
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(allowedBy));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.type === 'array') return fc.array(allowedBy(schema.items), { minLength: 1, maxLength: 4 });
  if (schema.type === 'integer') return fc.integer({ min: schema.minimum, max: schema.maximum });
  if (schema.type === 'boolean') return fc.boolean();
  return schema.pattern
    ? fc.stringMatching(new RegExp(schema.pattern))
    : fc.string({ unit: 'grapheme', minLength: 2 });
}

const asText = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();

/** Optional fields without which a request would do nothing. */
const WANTED = ['code', 'displayName', 'bookings'];

test.each(Object.values<any>(endpoints).filter(({ params, query, body }) => params || query || body))(
  '$method $path never answers 5xx, and refuses what its schema refuses',
  async (endpoint) => {
    const operation = paths[endpoint.path.replace(':id', '{id}')][endpoint.method.toLowerCase()];
    const bodySchema = operation.requestBody?.content['application/json'].schema;
    const fields = [
      ...(operation.parameters ?? []),
      ...Object.entries(bodySchema?.properties ?? {}).map(([name, schema]) => ({
        name,
        schema,
        in: 'body',
        required: bodySchema.required?.includes(name),
      })),
    ];
    const nextLikely = await likelyRequests(server, endpoint);

    /** A right request, apart from one field. */
    function compose({ values }: Likely, spoiled?: unknown, value?: unknown) {
      const part = (place: string, write = (given: unknown) => given) =>
        Object.fromEntries(
          fields
            .filter(
              (field) =>
                field.in === place && (field === spoiled || field.required || WANTED.includes(field.name)),
            )
            .map((field) => [field.name, write(field === spoiled ? value : values[field.name])]),
        );
      const [params, query, body] = [part('path', asText), part('query', asText), bodySchema && part('body')];
      const headers = part('header', (given) => encodeURIComponent(asText(given)));
      const path = `${endpoint.path.replace(':id', encodeURIComponent(params.id))}?${new URLSearchParams(query)}`;
      const isInvalid = Object.entries({ params, query, body, headers }).some(
        ([name, given]) => endpoint[name]?.safeParse(given).error,
      );
      return { request: [endpoint.method, path, body, headers] as const, isInvalid };
    }

    let likely = await nextLikely();
    for (const [at, field] of fields.entries()) {
      const values = [...AWKWARD, ...fc.sample(allowedBy(field.schema), { seed: at, numRuns: 5 })];
      for (const [index, value] of values.entries()) {
        const { request, isInvalid } = compose(likely, field, value);
        // Every value that gets past the schema is sent. Those that it refuses all end alike, so a sixth do.
        if (isInvalid && (index + at) % 6 !== 0) continue;
        const answer = await likely.caller.request(...request);
        const sent = JSON.stringify(request).slice(0, 400);
        expect(answer.status, sent).toBeLessThan(500);
        if (isInvalid || answer.status >= 400)
          expect(answer.body, sent).toMatchObject({
            code: expect.any(String),
            message: expect.stringMatching(/\w/),
          });
        else likely = await nextLikely();
      }
      // So none of them was refused merely because an earlier one had used something up.
      await ok(likely.caller.request(...compose(likely).request));
      likely = await nextLikely();
    }
  },
);

test.each([
  ['application/json', '{"name": ', '400 unreadable'],
  ['application/json', '{"__proto__": {"name": "x"}}', '400 unreadable'],
  ['application/json', '{"name": 1e999}', '422 invalid'],
  ['application/json', 'null', '422 invalid'],
  ['application/json', '', '422 invalid'],
  ['text/plain', 'name=Court', '400 unreadable'],
  ['application/json; charset=utf-8', '\ufeff{"name": "Court"}', '201'],
])('a body of type %s holding %j answers %s', async (type, body, expected) => {
  const { manager } = await openClub(api);
  const headers = { authorization: `Bearer ${manager.token}`, 'content-type': type };
  const response = await fetch(`${api.url}/resources`, { method: 'POST', headers, body });
  expect(outcome({ status: response.status, body: await response.json(), headers: response.headers })).toBe(
    expected,
  );
});

test('broken addresses and cursors are refused in the one error shape', async () => {
  const { manager } = await openClub(api);
  expect(outcome(await manager.get('/resources/%E0%A4%A'))).toBe('400 unreadable');
  expect(outcome(await manager.get('/resources/not-an-id'))).toBe('404 not_found');
  expect(outcome(await manager.get('/nowhere'))).toBe('404 not_found');
  expect((await manager.get('/resources?cursor=broken')).body.fields.cursor).toContain(
    'Start from the first page',
  );
});

test('nonsense on the live connection harms nothing', async () => {
  const { manager } = await openClub(api);
  const live = await listen(manager);
  for (const value of AWKWARD) live.socket.emit('watch', value, value);
  await live.watch(null);
  expect(live.socket.connected).toBe(true);
  await expect(listen(api.as({ toString: 1 } as never))).rejects.toThrow('signed_out');
});
