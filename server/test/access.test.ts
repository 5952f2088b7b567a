import { beforeAll, expect, test } from 'vitest';
import { createHttpServer } from '#server/core/http/http-server';
import { guardRoutes } from '#server/core/http/router';
import { readSettings } from '#server/core/settings';
import { ok, type Api } from './support/api-client';
import { MONDAY, monday } from './support/clock';
import { openClub, PASSWORD, signUp } from './support/club';
import { testServer } from './support/test-server';

const { api, dump } = await testServer();

async function buildWorld() {
  const [club, rival] = await Promise.all([openClub(api), openClub(api)]);
  const [nobody, waiting, consumer, other, rivalConsumer, spare] = await Promise.all([
    signUp(api),
    club.addWaitingManager(),
    club.addConsumer(),
    club.addConsumer(),
    rival.addConsumer(),
    club.addCapability({ name: 'Unused' }),
  ]);
  const booking = await ok(club.book(consumer, monday('10:00')));
  const [notice] = (await ok(club.manager.get('/notifications'))).items;
  const callers = {
    'signed out': api,
    'no organisation': nobody,
    'waiting manager': waiting,
    consumer,
    'another consumer': other,
    manager: club.manager,
    "rival's consumer": rivalConsumer,
    "rival's manager": rival.manager,
  };
  const offer = `resource=${club.court.id}&capability=${club.match.id}`;
  return {
    ...club,
    callers,
    waiting,
    consumer,
    booking,
    notice,
    spare,
    offer,
    rule: club.ruleFor(club.court),
  };
}
type World = Awaited<ReturnType<typeof buildWorld>>;

const all = (status: number) => Array(8).fill(status);
const signedIn = (status: number) => [401, ...Array(7).fill(status)];
// Signed out, no organisation, waiting manager, consumer, another consumer, manager, rival's consumer, rival's manager.
const OUTSIDERS = [401, 403, 403];
const anyMember = (status: number) => [...OUTSIDERS, status, status, status, status, status];
const ourMembers = [...OUTSIDERS, 200, 200, 200, 404, 404];
const anyManager = (status: number) => [...OUTSIDERS, 403, 403, status, 403, status];
const ourManager = (status: number) => [...OUTSIDERS, 403, 403, status, 403, 404];
const ownerOrManager = [...OUTSIDERS, 200, 404, 200, 404, 404];
const unattachedOnly = (status: number) => [401, status, 422, 422, 422, 422, 422, 422];

const TABLE: [
  route: string,
  statuses: number[],
  request?: (world: World) => { id?: string; query?: string; body?: unknown },
][] = [
  ['GET /health', all(200)],
  ['GET /openapi.json', all(200)],
  ['POST /auth/register', all(422), (w) => ({ body: { email: w.consumer.email, password: PASSWORD } })],
  ['POST /auth/login', all(401), (w) => ({ body: { email: w.consumer.email, password: 'wrong password' } })],
  ['POST /auth/verify', all(422), (w) => ({ body: { token: w.consumer.token } })],
  ['POST /auth/forgot', all(204), () => ({ body: { email: 'unknown@example.com' } })],
  ['POST /auth/reset', all(422), (w) => ({ body: { token: w.consumer.token, password: PASSWORD } })],
  ['POST /auth/resend', signedIn(204)],
  ['POST /auth/logout', signedIn(204)],
  ['GET /me', signedIn(200)],
  ['PATCH /me', signedIn(200), () => ({ body: { displayName: 'New' } })],
  ['DELETE /me', [401, 204, 204, 204, 204, 422, 204, 422]],
  ['POST /orgs', unattachedOnly(201), () => ({ body: { name: 'New', timeZone: 'UTC', isPublic: false } })],
  ['GET /orgs', anyMember(200)],
  ['PATCH /orgs', anyManager(200), () => ({ body: { isPublic: true } })],
  ['POST /orgs/code', anyManager(200)],
  ['GET /orgs/public', signedIn(200)],
  ['POST /orgs/join', unattachedOnly(200), (w) => ({ body: { code: w.organisation.code } })],
  ['POST /orgs/join', unattachedOnly(404), (w) => ({ body: { orgId: w.organisation.id } })],
  ['DELETE /orgs/join', signedIn(204)],
  ['GET /orgs/managers', anyManager(200)],
  ['POST /orgs/managers/{id}/confirm', ourManager(204), (w) => w.waiting],
  ['POST /orgs/managers/{id}/confirm', anyManager(404), (w) => w.consumer],
  ['POST /orgs/managers/{id}/decline', ourManager(204), (w) => w.waiting],
  ['GET /capabilities', anyMember(200)],
  ['POST /capabilities', anyManager(201), () => ({ body: { name: 'New', durationMin: 30 } })],
  ['GET /capabilities/{id}', ourMembers, (w) => w.match],
  ['PATCH /capabilities/{id}', ourManager(200), (w) => ({ id: w.match.id, body: { name: 'New' } })],
  ['DELETE /capabilities/{id}', ourManager(204), (w) => w.spare],
  ['GET /resources', anyMember(200)],
  ['POST /resources', anyManager(201), () => ({ body: { name: 'New' } })],
  ['GET /resources/{id}', ourMembers, (w) => w.court],
  ['PATCH /resources/{id}', ourManager(200), (w) => ({ id: w.court.id, body: { name: 'New' } })],
  ['DELETE /resources/{id}', ourManager(204), (w) => w.court],
  ['GET /rules', anyManager(200)],
  ['GET /rules', ourManager(200), (w) => ({ query: `resource=${w.court.id}` })],
  ['POST /rules', ourManager(201), (w) => ({ body: w.rule })],
  ['POST /rules/preview', ourManager(200), (w) => ({ body: w.rule })],
  ['GET /rules/{id}', ourManager(200), (w) => w.court.rule],
  ['PATCH /rules/{id}', ourManager(200), (w) => ({ id: w.court.rule.id, body: { dayEnd: '12:00' } })],
  ['DELETE /rules/{id}', ourManager(204), (w) => w.court.rule],
  ['GET /slots', ourMembers, (w) => ({ query: `${w.offer}&date=${MONDAY}` })],
  ['GET /slots', ownerOrManager, (w) => ({ query: `${w.offer}&date=${MONDAY}&moving=${w.booking.id}` })],
  ['GET /slots/days', ourMembers, (w) => ({ query: w.offer })],
  ['GET /slots/days', ownerOrManager, (w) => ({ query: `${w.offer}&moving=${w.booking.id}` })],
  [
    'POST /bookings',
    [...OUTSIDERS, 201, 201, 403, 404, 403],
    (w) => ({ body: { resourceId: w.court.id, capabilityId: w.match.id, startsAt: monday('12:00') } }),
  ],
  ['GET /bookings', anyMember(200)],
  ['GET /bookings', ourMembers, (w) => ({ query: `resource=${w.court.id}&date=${MONDAY}` })],
  ['GET /bookings/{id}', ownerOrManager, (w) => w.booking],
  [
    'PATCH /bookings/{id}',
    ownerOrManager,
    (w) => ({ id: w.booking.id, body: { startsAt: monday('12:00') } }),
  ],
  ['DELETE /bookings/{id}', ownerOrManager, (w) => w.booking],
  ['GET /notifications', signedIn(200)],
  [
    'POST /notifications/read',
    [401, 404, 404, 404, 404, 204, 404, 404],
    (w) => ({ body: { ids: [w.notice.id] } }),
  ],
  ['POST /devices', signedIn(204), () => ({ body: { token: 'device', platform: 'ios' } })],
];

let untouched: World;
beforeAll(async () => void (untouched = await buildWorld()));

test('the table holds every route of the server', async () => {
  const { paths } = await ok(api.get('/openapi.json'));
  const served = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(new Set(TABLE.map(([route]) => route))).toEqual(new Set(served));
});

test.each(TABLE)('%s answers each caller with %j', async (route, statuses, request = () => ({})) => {
  const [method, path] = route.split(' ');
  let scratch: World | undefined;
  for (const [index, who] of Object.keys(untouched.callers).entries()) {
    const writes = statuses[index] < 300 && method !== 'GET';
    // Only the two who share the club's slot would disturb each other.
    if (writes && (!scratch || path.startsWith('/bookings'))) scratch = await buildWorld();
    const world = writes ? scratch! : untouched;
    const { id = '', query = '', body } = request(world);
    const caller: Api = world.callers[who as keyof World['callers']];

    const before = await dump();
    const { status } = await caller.request(method, `${path.replace('{id}', id)}?${query}`, body);
    expect({ who, status }).toEqual({ who, status: statuses[index] });
    if (!writes) expect(await dump(), `${who} changed something`).toBe(before);
  }
});

test("lists hold nothing of another organisation's", async () => {
  const { callers, ...club } = untouched;
  const ours = [
    club.organisation.id,
    club.court.id,
    club.match.id,
    club.booking.id,
    club.manager.id,
    club.waiting.id,
  ];
  for (const path of [
    '/orgs',
    '/orgs/managers',
    '/capabilities',
    '/resources',
    '/rules',
    `/bookings?date=${MONDAY}`,
    '/notifications',
  ]) {
    const text = JSON.stringify(await ok(callers["rival's manager"].get(path)));
    expect(ours.filter((id) => text.includes(id))).toEqual([]);
  }
});

test("a rule or a move cannot reach into another organisation's catalogue", async () => {
  const { manager, consumer, court, rule, booking } = untouched;
  const rival = await openClub(api);
  const answers = await Promise.all([
    manager.post('/rules', { ...rule, capabilityIds: [rival.match.id] }),
    manager.patch(`/rules/${court.rule.id}`, { capabilityIds: [rival.match.id] }),
    manager.patch(`/rules/${court.rule.id}`, { resourceId: rival.court.id }),
    consumer.patch(`/bookings/${booking.id}`, { startsAt: monday('12:00'), resourceId: rival.court.id }),
    consumer.patch(`/bookings/${booking.id}`, { startsAt: monday('12:00'), capabilityId: rival.match.id }),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
});

test('a route that does not say who may call it cannot be registered', async () => {
  const app = await createHttpServer(readSettings({}));
  guardRoutes(app, {} as never);
  expect(() => app.get('/secrets', () => 'all')).toThrow('GET /secrets does not say who may call it.');
});
