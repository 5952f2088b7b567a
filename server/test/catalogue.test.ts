import { expect, test } from 'vitest';
import { allPages, ok, outcome } from './support/api-client';
import { MONDAY } from './support/clock';
import { openClub } from './support/club';
import { testServer } from './support/test-server';

const { api } = await testServer();

test('resources are listed in the order that people expect, across pages', async () => {
  const { manager } = await openClub(api);
  for (const name of ['Court 10', 'court 2', 'Äußere Halle', 'Court 1'])
    await ok(manager.post('/resources', { name }));
  const names = (await allPages(manager, '/resources?limit=2')).map(({ name }) => name);
  expect(names).toEqual(['Äußere Halle', 'Court 1', 'Court 1', 'court 2', 'Court 10']);
});

test('a change keeps the fields that it does not name, and start minute 0 is a value', async () => {
  const { manager, match, court } = await openClub(api);
  const path = `/capabilities/${match.id}`;
  await ok(manager.patch(path, { name: 'Singles' }));
  expect(await ok(manager.get(path))).toEqual({
    id: match.id,
    name: 'Singles',
    durationMin: 60,
    startMinute: 0,
    version: 2,
  });
  await ok(manager.patch(path, { startMinute: null }));
  expect((await ok(manager.get(path))).startMinute).toBeNull();

  const oneOff = { kind: 'one_off', validFrom: MONDAY, validTo: MONDAY };
  await ok(manager.patch(`/rules/${court.rule.id}`, oneOff));
  await ok(manager.patch(`/rules/${court.rule.id}`, { dayStart: '09:00' }));
  expect(await allPages(manager, `/rules?resource=${court.id}`)).toEqual([
    { ...court.rule, ...oneOff, dayStart: '09:00', version: 3 },
  ]);
});

test.each([
  { durationMin: 4 },
  { durationMin: 1441 },
  { durationMin: 7.5 },
  { startMinute: 60 },
  { name: ' ' },
])('a capability with %j is refused at that field', async (wrong) => {
  const { status, body } = await (
    await openClub(api)
  ).manager.post('/capabilities', { name: 'Lesson', durationMin: 30, ...wrong });
  expect([status, Object.keys(body.fields)]).toEqual([422, Object.keys(wrong)]);
});

test.each([
  ['dayEnd', { dayStart: '12:00', dayEnd: '12:00' }],
  ['dayStart', { dayStart: '24:00' }],
  ['weekdays', { weekdays: [] }],
  ['weekdays', { weekdays: [0] }],
  ['weekdays', { weekdays: [6, 7], validFrom: MONDAY, validTo: '2027-02-05' }],
  ['capabilityIds', { capabilityIds: [] }],
  ['validTo', { validFrom: '2027-02-02', validTo: MONDAY }],
  ['validTo', { kind: 'one_off', validFrom: MONDAY }],
  ['validFrom', { validFrom: '2027-02-30', validTo: '2027-03-09' }],
])('a new or changed rule is refused at %s for %j', async (field, wrong) => {
  const { manager, court, ruleFor } = await openClub(api);
  for (const { status, body } of [
    await manager.post('/rules', ruleFor(court, wrong)),
    await manager.patch(`/rules/${court.rule.id}`, wrong),
  ]) {
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  }
});

test('a one-off only adds time, and a resource offers only what its rules link', async () => {
  const club = await openClub(api, { timeZone: 'Europe/Berlin' });
  const lesson = await club.addCapability({ name: 'Lesson' });
  const court = await club.addCourt('Court 2', {
    weekdays: [1, 2, 3, 4, 5],
    dayStart: '09:00',
    dayEnd: '12:00',
  });
  const evening = { kind: 'one_off', dayStart: '18:00', dayEnd: '19:00', validFrom: MONDAY, validTo: MONDAY };
  await ok(club.manager.post('/rules', club.ruleFor(court, evening)));
  const consumer = await club.addConsumer();
  const starts = (date: string, query = {}) =>
    club.freeStarts(consumer, date, { resource: court.id, ...query });
  expect(await starts(MONDAY)).toEqual(['09:00', '10:00', '11:00', '18:00']);
  expect(await starts('2027-02-08')).toEqual(['09:00', '10:00', '11:00']);
  expect(await starts(MONDAY, { capability: lesson.id })).toEqual([]);
  expect(await ok(consumer.get(`/resources/${court.id}`))).toEqual({
    id: court.id,
    name: 'Court 2',
    capabilityIds: [club.match.id],
    version: 1,
  });
  const unlinked = { resourceId: court.id, capabilityId: lesson.id };
  expect(outcome(await club.book(consumer, '2027-02-01T08:00:00Z', unlinked))).toBe('422 slot_not_offered');
});

test('the preview gives seven days of an unsaved rule, or says why there are none', async () => {
  const { manager, court, match, ruleFor } = await openClub(api);
  const preview = (fields: object) =>
    ok(manager.post('/rules/preview', ruleFor(court, { dayStart: '08:00', dayEnd: '10:00', ...fields })));
  const { items, reason } = await preview({});
  expect([items.length, reason]).toEqual([13, undefined]);
  expect(items[0]).toMatchObject({ capabilityId: match.id, localDate: '2027-01-27', localStart: '09:00' });
  expect(items[12]).toMatchObject({ localDate: '2027-02-02', localStart: '09:00' });

  expect((await preview({ dayEnd: '08:30' })).reason).toContain('shorter than the duration');
  expect((await preview({ validFrom: '2027-03-01' })).reason).toContain('starts later, on Mon 1 Mar 2027');
  expect((await preview({ validTo: '2027-01-20' })).reason).toBe('This rule ended on Wed 20 Jan 2027.');
  expect((await preview({ weekdays: [3], dayEnd: '09:00' })).reason).toContain("Today's times have passed");
  expect(await allPages(manager, '/rules')).toHaveLength(1);
});
