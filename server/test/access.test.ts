import { beforeAll, expect, test } from 'vitest';
import { createHttpServer } from '#server/core/http/http-server';
import { guardRoutes } from '#server/core/http/router';
import { readSettings } from '#server/core/settings';
import { ok, type Api } from './support/api-client';
import { MONDAY, monday } from './support/clock';
import { openClub, PASSWORD, signUp, type Club, type User } from './support/club';
import { testServer } from './support/test-server';

const { api, dump } = await testServer();

const CALLERS = {
  'signed out': async () => api,
  'no organisation': () => signUp(api),
  'waiting manager': async (w: World) => w.waiting,
  consumer: async (w: World) => w.consumer,
  'another consumer': (w: World) => w.addConsumer(),
  manager: async (w: World) => w.manager,
  "rival's consumer": (w: World) => w.rival.addConsumer(),
  "rival's manager": async (w: World) => w.rival.manager,
  'removed member': async (w: World) => w.removed,
  'former manager': formerManager,
  'removed member, now a consumer elsewhere': async (w: World) =>
    joinAnother(await removedMember(w), 'consumer'),
  'former manager, now a manager elsewhere': async (w: World) =>
    joinAnother(await formerManager(w), 'manager'),
};

async function removedMember(club: Club) {
  const user = await club.addConsumer();
  await ok(club.book(user, monday('20:00')));
  await ok(club.manager.delete(`/orgs/members/${user.id}`));
  return user;
}

async function formerManager(club: Club) {
  const user = await club.addManager();
  await ok(user.post('/orgs/leave'));
  return user;
}

async function joinAnother(user: User, role: string) {
  const rival = await openClub(api);
  await ok(user.post('/orgs/join', { code: rival.organisation.code, role }));
  if (role === 'manager') await ok(rival.manager.post(`/orgs/managers/${user.id}/confirm`));
  return user;
}

async function buildWorld() {
  const [club, rival] = await Promise.all([openClub(api), openClub(api)]);
  const closing = {
    resourceIds: [club.court.id],
    validFrom: '2027-03-01',
    validTo: '2027-03-01',
    reason: 'Repair',
  };
  const [waiting, consumer, removed, spare, closure] = await Promise.all([
    club.addWaitingManager(),
    club.addConsumer(),
    removedMember(club),
    club.addCapability({ name: 'Unused' }),
    ok(club.manager.post('/closures', closing)),
  ]);
  const booking = await ok(club.book(consumer, monday('10:00')));
  const [notice] = (await ok(club.manager.get('/notifications'))).items;
  return {
    ...club,
    ...{ rival, waiting, consumer, removed, booking, notice, spare, closing, closure },
    offer: `resource=${club.court.id}&capability=${club.match.id}`,
    slot: { resourceId: club.court.id, capabilityId: club.match.id, startsAt: monday('12:00') },
    rule: club.ruleFor(club.court),
  };
}
type World = Awaited<ReturnType<typeof buildWorld>>;

// A row gives the first eight callers. Those who are gone get what someone gets who never belonged, unless it gives more.
const forEveryone = (statuses: number[]) =>
  statuses.length > 8 ? statuses : [...statuses, statuses[1], statuses[1], statuses[6], statuses[7]];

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
  ['GET /auth/mail', all(200)],
  ['POST /auth/link', all(422), (w) => ({ body: { purpose: 'reset', token: w.consumer.token } })],
  ['POST /writes/settle', signedIn(200), () => ({ body: { key: 'unknown' } })],
  ['POST /auth/resend', signedIn(204)],
  ['POST /auth/logout', signedIn(204)],
  ['GET /me', signedIn(200)],
  ['PATCH /me', signedIn(200), () => ({ body: { displayName: 'New' } })],
  ['DELETE /me', [401, 204, 204, 204, 204, 422, 204, 422, 204, 204, 204, 204]],
  ['POST /orgs', unattachedOnly(201), () => ({ body: { name: 'New', timeZone: 'UTC', isPublic: false } })],
  ['GET /orgs', anyMember(200)],
  ['PATCH /orgs', anyManager(200), () => ({ body: { isPublic: true } })],
  ['POST /orgs/code', anyManager(200)],
  ['GET /orgs/public', signedIn(200)],
  [
    'POST /orgs/join',
    [...unattachedOnly(200), 422, 200, 422, 422],
    (w) => ({ body: { code: w.organisation.code } }),
  ],
  ['POST /orgs/join', unattachedOnly(404), (w) => ({ body: { orgId: w.organisation.id } })],
  ['DELETE /orgs/join', [401, 204, 204, 422, 422, 422, 422, 422]],
  ['GET /orgs/managers', anyManager(200)],
  ['POST /orgs/managers/{id}/confirm', ourManager(204), (w) => w.waiting],
  ['POST /orgs/managers/{id}/confirm', anyManager(404), (w) => w.consumer],
  ['POST /orgs/managers/{id}/decline', ourManager(204), (w) => w.waiting],
  ['GET /orgs/members', anyManager(200)],
  ['GET /orgs/members/{id}', ourManager(200), (w) => w.consumer],
  ['GET /orgs/members/{id}', anyManager(404), (w) => w.waiting],
  ['DELETE /orgs/members/{id}', ourManager(204), (w) => w.consumer],
  ['DELETE /orgs/members/{id}', anyManager(404), (w) => w.waiting],
  ['POST /orgs/members/{id}/allow', ourManager(204), (w) => w.removed],
  ['POST /orgs/leave', [...OUTSIDERS, 204, 204, 422, 204, 422, 403, 403, 204, 204]],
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
  [
    'POST /rules/copy',
    ourManager(200),
    (w) => ({ body: { fromResourceId: w.court.id, toResourceIds: [w.court.id] } }),
  ],
  ['GET /rules/{id}', ourManager(200), (w) => w.court.rule],
  ['PATCH /rules/{id}', ourManager(200), (w) => ({ id: w.court.rule.id, body: { dayEnd: '12:00' } })],
  ['DELETE /rules/{id}', ourManager(204), (w) => w.court.rule],
  ['GET /closures', anyManager(200)],
  ['GET /closures', ourManager(200), (w) => ({ query: `resource=${w.court.id}` })],
  ['POST /closures', ourManager(201), (w) => ({ body: w.closing })],
  ['POST /closures/preview', ourManager(200), (w) => ({ body: w.closing })],
  [
    'POST /closures/preview',
    ourManager(200),
    (w) => ({ query: `editing=${w.closure.id}`, body: { ...w.closing, resourceIds: null } }),
  ],
  ['GET /closures/{id}', ourManager(200), (w) => w.closure],
  ['PATCH /closures/{id}', ourManager(200), (w) => ({ id: w.closure.id, body: { reason: 'New' } })],
  ['DELETE /closures/{id}', ourManager(204), (w) => w.closure],
  ['GET /schedule', anyManager(200), () => ({ query: `date=${MONDAY}` })],
  ['GET /slots/check', ourMembers, (w) => ({ query: `${w.offer}&startsAt=${monday('12:00')}` })],
  ['GET /slots', ourMembers, (w) => ({ query: `resource=any&capability=${w.match.id}&date=${MONDAY}` })],
  ['GET /slots', ourMembers, (w) => ({ query: `${w.offer}&date=${MONDAY}` })],
  ['GET /slots', ownerOrManager, (w) => ({ query: `${w.offer}&date=${MONDAY}&moving=${w.booking.id}` })],
  ['GET /slots/days', ourMembers, (w) => ({ query: w.offer })],
  ['GET /slots/days', ownerOrManager, (w) => ({ query: `${w.offer}&moving=${w.booking.id}` })],
  ['POST /bookings', [...OUTSIDERS, 201, 201, 403, 404, 403], (w) => ({ body: w.slot })],
  [
    'POST /bookings',
    [...OUTSIDERS, 201, 404, 201, 404, 404],
    (w) => ({ body: { ...w.slot, consumerId: w.consumer.id } }),
  ],
  ['POST /bookings', anyMember(404), (w) => ({ body: { ...w.slot, consumerId: w.removed.id } })],
  ['GET /bookings/standing', ownerOrManager, (w) => ({ query: `consumer=${w.consumer.id}` })],
  ['GET /bookings', ownerOrManager, (w) => ({ query: `consumer=${w.consumer.id}` })],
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
const untouchedCallers: Record<string, Api> = {};
beforeAll(async () => {
  untouched = await buildWorld();
  for (const [who, enter] of Object.entries(CALLERS)) untouchedCallers[who] = await enter(untouched);
});

test('the table holds every route of the server', async () => {
  const { paths } = await ok(api.get('/openapi.json'));
  const served = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(new Set(TABLE.map(([route]) => route))).toEqual(new Set(served));
});

test.each(TABLE)('%s answers each caller with %j', async (route, statuses, request = () => ({})) => {
  const [method, path] = route.split(' ');
  const expected = forEveryone(statuses);
  const callers = Object.entries(CALLERS).map(([who, enter], index) => ({
    ...{ who, enter, status: expected[index] },
    writes: expected[index] < 300 && method !== 'GET',
  }));
  async function expectAnswer({ who, status }: (typeof callers)[number], caller: Api, world: World) {
    const { id = '', query = '', body } = request(world);
    const answer = await caller.request(method, `${path.replace('{id}', id)}?${query}`, body);
    expect({ who, status: answer.status }).toEqual({ who, status });
  }

  const before = await dump();
  for (const caller of callers)
    if (!caller.writes) await expectAnswer(caller, untouchedCallers[caller.who], untouched);
  expect(await dump(), 'a read or a refusal changed something').toBe(before);

  const writers = callers.filter(({ writes }) => writes);
  // Only those who share the club's slot would disturb each other.
  for (const group of path.startsWith('/bookings') ? writers.map((writer) => [writer]) : [writers]) {
    if (group.length === 0) continue;
    const world = await buildWorld();
    const entered: Api[] = [];
    for (const { enter } of group) entered.push(await enter(world));
    for (const [index, writer] of group.entries()) await expectAnswer(writer, entered[index], world);
  }
});

test("lists hold nothing of another organisation's, nor of one that the caller has left", async () => {
  const { organisation, court, match, booking, closure, manager, waiting, consumer, removed } = untouched;
  const ours = [organisation, court, match, booking, closure, manager, waiting, consumer, removed];
  const paths = [
    ...[
      '/orgs',
      '/orgs/managers',
      '/orgs/members',
      '/orgs/members?removed=true',
      '/capabilities',
      '/resources',
    ],
    ...['/rules', '/closures', `/schedule?date=${MONDAY}`, `/bookings?date=${MONDAY}`, '/bookings?when=past'],
    ...['/bookings/standing', '/notifications'],
  ];
  for (const [who, caller] of Object.entries(untouchedCallers).slice(6)) {
    const text = JSON.stringify(await Promise.all(paths.map((path) => caller.get(path))));
    expect(
      ours.filter(({ id }) => text.includes(id)),
      who,
    ).toEqual([]);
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
