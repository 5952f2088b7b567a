import { describe, expect, test } from 'vitest';
import { allPages, ok, outcome } from './support/api-client';
import { MONDAY, monday } from './support/clock';
import { openClub, type Club } from './support/club';
import { listen } from './support/live-client';
import { testServer } from './support/test-server';

const { api, sql } = await testServer();

const KINDS = {
  resources: (club: Club) => ({
    saved: club.court,
    created: { name: 'New' },
    edits: [{ name: 'A' }, { name: 'B' }],
  }),
  capabilities: (club: Club) => ({
    saved: club.match,
    created: { name: 'New', durationMin: 30 },
    edits: [{ startMinute: null }, { name: 'B' }],
  }),
  rules: (club: Club) => ({
    saved: club.court.rule,
    created: club.ruleFor(club.court),
    edits: [{ weekdays: [2] }, { dayEnd: '12:00' }],
  }),
};

describe.each(Object.entries(KINDS))('%s', (kind, casesOf) => {
  test('of two edits based on one version, one is stored and the other refused', async () => {
    const club = await openClub(api);
    const { saved, edits } = casesOf(club);
    const path = `/${kind}/${saved.id}`;
    const managers = [club.manager, await club.addManager()];
    const answers = await Promise.all(
      managers.map((manager, index) => manager.patch(path, { ...edits[index], version: saved.version })),
    );
    expect(answers.map(outcome).sort()).toEqual(['200', '422 changed_meanwhile']);
    const winner = answers.findIndex(({ status }) => status === 200);
    expect(await ok(club.manager.get(path))).toMatchObject(answers[winner]!.body);

    // Saving what is stored already puts nobody's draft out of date.
    expect((await ok(club.manager.patch(path, { ...edits[winner], version: 2 }))).version).toBe(2);
  });

  test('a key creates once, also when its repeats arrive together', async () => {
    const club = await openClub(api);
    const { created, edits } = casesOf(club);
    const send = (body: object) => club.manager.post(`/${kind}`, body, { 'idempotency-key': 'once' });
    const answers = await Promise.all([send(created), send(created), send(created)]);
    expect(answers.map(outcome).sort()).toEqual(['200', '200', '201']);
    expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
    expect(outcome(await send({ ...created, ...edits[1] }))).toBe('422 key_reused');
    expect(await allPages(club.manager, `/${kind}`)).toHaveLength(2);
    expect(await ok(club.manager.post('/writes/settle', { key: 'once' }))).toEqual({
      landed: true,
      id: answers[0].body.id,
    });
  });
});

test('deleting a capability outdates the rules that lose it, and a blocked deletion counts the bookings', async () => {
  const club = await openClub(api);
  const lesson = await club.addCapability({ name: 'Lesson' });
  const { rule } = await club.addCourt('Court 2', { capabilityIds: [club.match.id, lesson.id] });
  await ok(club.manager.delete(`/capabilities/${lesson.id}`));
  expect(outcome(await club.manager.patch(`/rules/${rule.id}`, { version: rule.version }))).toBe(
    '422 changed_meanwhile',
  );

  const consumer = await club.addConsumer();
  for (const time of ['10:00', '11:00']) await ok(club.book(consumer, monday(time)));
  expect((await club.manager.delete(`/capabilities/${club.match.id}`)).body).toMatchObject({
    code: 'capability_in_use',
    count: 2,
  });
});

test('events say what changed, and a new name reaches only the bookings that carry it', async () => {
  const club = await openClub(api);
  const { manager, court } = club;
  const other = await club.addCourt('Court 2');
  const [holder, bystander] = await Promise.all([club.addConsumer(), club.addConsumer()]);
  await ok(club.book(holder, monday('10:00')));
  await ok(club.book(bystander, '2027-02-02T10:00:00Z', { resourceId: other.id }));
  const [held, heard, managing] = await Promise.all([listen(holder), listen(bystander), listen(manager)]);
  const catalogue = (about: string, resourceId?: string) => ({ topic: 'catalogue', about, resourceId });

  await ok(manager.patch(`/resources/${court.id}`, { name: 'Centre Court' }));
  await ok(manager.patch(`/rules/${court.rule.id}`, { dayEnd: '12:00' }));
  await club.addCapability({ name: 'Lesson' });
  const news = [catalogue('resource', court.id), catalogue('rules', court.id), catalogue('capability')];
  const undated = (stale: any[]) => stale.filter(({ date }) => !date);
  await expect.poll(() => undated(heard.stale)).toEqual(news);
  await expect
    .poll(() => undated(held.stale))
    .toEqual(expect.arrayContaining([...news, { topic: 'bookings' }]));
  await expect.poll(() => undated(managing.stale)).toEqual(news);
  expect(managing.stale).toContainEqual({ topic: 'bookings', date: MONDAY });
});

describe('copying availability', () => {
  const copy = (club: Club, toResourceIds: string[]) =>
    club.manager.post('/rules/copy', { fromResourceId: club.court.id, toResourceIds });
  const addBare = (club: Club, name: string) => ok(club.manager.post('/resources', { name }));
  const fill = (club: Club, resourceIds: string[], each: number) =>
    sql(
      `INSERT INTO availability_rules (org_id, resource_id, capability_ids, weekdays, day_start, day_end)
       SELECT $1, unnest($2::uuid[]), ARRAY[$3::uuid], '{1}', '09:00', '10:00' FROM generate_series(1, $4)`,
      [club.organisation.id, resourceIds, club.match.id, each],
    );

  test('adds what each resource lacks, once, and leaves out rules that have ended', async () => {
    const club = await openClub(api);
    const { manager, court, match, ruleFor } = club;
    const lesson = await club.addCapability({ name: 'Lesson' });
    const evening = { kind: 'one_off', dayStart: '18:00', validFrom: MONDAY, validTo: MONDAY };
    for (const fields of [
      {},
      { ...evening, capabilityIds: [match.id, lesson.id] },
      { validTo: '2027-01-26' },
    ])
      await ok(manager.post('/rules', ruleFor(court, fields)));
    const bare = await addBare(club, 'Bare');
    const partly = await club.addCourt('Partly', { ...evening, capabilityIds: [lesson.id, match.id] });

    const targets = [bare.id, partly.id, bare.id.toUpperCase(), court.id];
    const answers = await Promise.all([ok(copy(club, targets)), ok(copy(club, targets))]);
    expect(answers).toContainEqual({ rulesAdded: 3, resourcesChanged: 2 });
    expect(answers).toContainEqual({ rulesAdded: 0, resourcesChanged: 0 });
    expect(await allPages(manager, `/rules?resource=${bare.id}`)).toMatchObject([
      ruleFor(bare),
      ruleFor(bare, { ...evening, capabilityIds: [match.id, lesson.id] }),
    ]);
    expect(await allPages(manager, `/rules?resource=${partly.id}`)).toHaveLength(2);
    expect(await club.freeStarts(manager, MONDAY, { resource: bare.id })).toHaveLength(24);
  });

  test('changes nothing if one resource is deleted, is not ours or is full', async () => {
    const [club, rival] = await Promise.all([openClub(api), openClub(api)]);
    const [bare, gone, full] = await Promise.all(['Bare', 'Gone', 'Full'].map((name) => addBare(club, name)));
    await ok(club.manager.delete(`/resources/${gone.id}`));
    await fill(club, [full.id], 200);
    const answers = await Promise.all([gone, rival.court, full].map(({ id }) => copy(club, [bare.id, id])));
    expect(answers.map(outcome)).toEqual(['404 not_found', '404 not_found', '422 limit_reached']);
    expect(await allPages(club.manager, `/rules?resource=${bare.id}`)).toEqual([]);
  });

  test('stops at the rules that an organisation may have; one that is past it keeps and edits them', async () => {
    const club = await openClub(api);
    const rooms = await sql(
      `INSERT INTO resources (org_id, name) SELECT $1, 'Room ' || n FROM generate_series(1, 51) n RETURNING id`,
      [club.organisation.id],
    );
    await fill(
      club,
      rooms.map(({ id }) => id),
      197,
    );
    const bare = await addBare(club, 'Bare');
    for (const { body } of [
      await copy(club, [bare.id]),
      await club.manager.post('/rules', club.ruleFor(bare)),
    ])
      expect(body.message).toBe('An organisation can have at most 10000 rules. Delete 49 first.');
    await ok(club.manager.patch(`/rules/${club.court.rule.id}`, { resourceId: bare.id, dayEnd: '12:00' }));
  });
});
