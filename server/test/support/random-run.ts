import { ok, outcome, type Answer, type Api } from './api-client';
import { openClub, type Club, type User } from './club';

interface World extends Club {
  managers: User[];
  consumers: User[];
  courts: { id: string; rule: { id: string } }[];
  capabilityIds: string[];
  bookings: { id: string; owner: User }[];
  closureIds: string[];
}

/** Lehmer's generator: the same seed gives the same choices, though not the same interleaving. */
const seeded = (seed: number) => () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;

async function buildWorld(api: Api): Promise<World> {
  const club = await openClub(api);
  const long = await club.addCapability({ name: 'Long', durationMin: 150 });
  const capabilityIds = [club.match.id, long.id];
  return {
    ...club,
    capabilityIds,
    managers: [club.manager, await club.addManager()],
    consumers: await Promise.all([1, 2, 3, 4].map(() => club.addConsumer())),
    courts: await Promise.all(['A', 'B', 'C'].map((name) => club.addCourt(name, { capabilityIds }))),
    bookings: [],
    closureIds: [],
  };
}

async function rejoin({ organisation, manager, managers }: World, member: User) {
  const role = managers.includes(member) ? 'manager' : 'consumer';
  await ok(member.post('/orgs/join', { code: organisation.code, role }));
  if (role === 'manager') await ok(manager.post(`/orgs/managers/${member.id}/confirm`));
}

/**
 * Books, moves, cancels, edits rules, closes, leaves, removes and deletes, all at once, in two small
 * organisations. No closure keeps a booking. `firstDay` is a UTC midnight in the future. Gives a count of each operation's outcomes.
 */
export async function randomRun(
  api: Api,
  { operations, seed, firstDay }: { operations: number; seed: number; firstDay: number },
) {
  const random = seeded(seed);
  const index = (list: unknown[]) => Math.floor(random() * list.length);
  const pick = <T>(list: T[]) => list[index(list)]!;
  const startsAt = () => new Date(firstDay + Math.floor(random() * 96) * 3_600_000).toISOString();
  const place = (world: World) => ({
    startsAt: startsAt(),
    resourceId: random() < 0.25 ? 'any' : pick(world.courts).id,
    capabilityId: pick(world.capabilityIds),
  });
  const worlds = await Promise.all([buildWorld(api), buildWorld(api)]);
  const tally: Record<string, number> = {};

  /** What was deleted is replaced. A replacement may itself lose a race, but never with a 5xx. */
  async function replacing(deletion: Promise<Answer>, replace: () => Promise<unknown>) {
    const answer = await deletion;
    if (answer.status === 204)
      await replace().catch((error) => (/got 4\d\d/.test(error.message) ? null : Promise.reject(error)));
    return answer;
  }
  const onBooking = (act: (actor: User, path: string, world: World) => Promise<Answer>) => (world: World) => {
    const { id, owner } = pick(world.bookings) ?? { id: world.court.id, owner: world.manager };
    return act(random() < 0.7 ? owner : pick(world.managers), `/bookings/${id}`, world);
  };

  const steps: [name: string, weight: number, run: (world: World) => Promise<Answer>][] = [
    [
      'book',
      500,
      async (world) => {
        const owner = pick(world.consumers);
        const actor = random() < 0.15 ? pick(world.managers) : owner;
        const request = { ...place(world), ...(actor !== owner && { consumerId: owner.id }) };
        const answer = await actor.post('/bookings', request, { 'idempotency-key': `${random()}` });
        if (answer.status === 201)
          world.bookings = [...world.bookings.slice(-80), { id: answer.body.id, owner }];
        return answer;
      },
    ],
    [
      'rush to the cap',
      3,
      async (world) => {
        const owner = pick(world.consumers);
        // Days of their own, where little is in the way.
        const later = () => new Date(Date.parse(startsAt()) + 10 * 86_400_000).toISOString();
        const request = () => ({ resourceId: 'any', capabilityId: world.match.id, startsAt: later() });
        const answers = await Promise.all(
          Array.from({ length: 24 }, () => owner.post('/bookings', request())),
        );
        return answers.sort((a, b) => b.status - a.status)[0]!;
      },
    ],
    ['move', 220, onBooking((actor, path, world) => actor.patch(path, place(world)))],
    ['cancel', 150, onBooking((actor, path) => actor.delete(path))],
    [
      'read notifications',
      40,
      (world) => pick([...world.managers, ...world.consumers]).post('/notifications/read', {}),
    ],
    [
      'edit rule',
      40,
      (world) =>
        pick(world.managers).patch(`/rules/${pick(world.courts).rule.id}`, {
          dayStart: pick(['00:00', '06:00']),
          capabilityIds: world.capabilityIds,
        }),
    ],
    [
      'close',
      12,
      async (world) => {
        const [validFrom, from] = [startsAt().slice(0, 10), 10 + Math.floor(random() * 10)];
        const answer = await pick(world.managers).post('/closures', {
          ...{
            validFrom,
            validTo: validFrom,
            dayStart: `${from}:30`,
            dayEnd: `${from + 4}:00`,
            reason: 'Repair',
          },
          resourceIds: random() < 0.3 ? null : [pick(world.courts).id],
          bookings: pick(['cancel', 'cancel', undefined]),
        });
        if (answer.status === 201) world.closureIds.push(answer.body.id);
        return answer;
      },
    ],
    ['reopen', 6, (world) => world.manager.delete(`/closures/${world.closureIds.shift() ?? world.court.id}`)],
    [
      'leave',
      8,
      (world) => {
        const member = pick([...world.consumers, world.managers[1]!]);
        return replacing(member.post('/orgs/leave'), () => rejoin(world, member));
      },
    ],
    [
      'remove',
      8,
      (world) => {
        const member = pick([...world.consumers, ...world.managers]);
        return replacing(pick(world.managers).delete(`/orgs/members/${member.id}`), async () => {
          await ok(world.manager.post(`/orgs/members/${member.id}/allow`));
          await rejoin(world, member);
        });
      },
    ],
    [
      'delete rule',
      5,
      (world) => {
        const court = pick(world.courts);
        return replacing(world.manager.delete(`/rules/${court.rule.id}`), async () => {
          court.rule = await ok(world.manager.post('/rules', world.ruleFor(court)));
        });
      },
    ],
    [
      'delete resource',
      10,
      (world) => {
        const at = index(world.courts);
        return replacing(pick(world.managers).delete(`/resources/${world.courts[at]!.id}`), async () => {
          world.courts[at] = await world.addCourt('Again', { capabilityIds: world.capabilityIds });
        });
      },
    ],
    [
      'delete capability',
      20,
      (world) =>
        replacing(pick(world.managers).delete(`/capabilities/${world.capabilityIds[1]}`), async () => {
          world.capabilityIds[1] = (await world.addCapability({ name: 'Long', durationMin: 150 })).id;
        }),
    ],
    [
      'delete consumer',
      8,
      (world) => {
        const at = index(world.consumers);
        return replacing(
          world.consumers[at]!.delete('/me'),
          async () => (world.consumers[at] = await world.addConsumer()),
        );
      },
    ],
    [
      'delete manager',
      5,
      (world) =>
        replacing(
          world.managers[1]!.delete('/me'),
          async () => (world.managers[1] = await world.addManager()),
        ),
    ],
    [
      'delete organisation',
      2,
      async (world) => {
        const at = worlds.indexOf(world);
        const replacement = await buildWorld(api);
        await world.managers[1]!.delete('/me');
        const answer = await world.manager.delete('/me?deleteOrganisation=true');
        worlds[at] = replacement;
        return answer;
      },
    ],
  ];
  // Shuffled once and dealt in turn, so that even the rarest step has its share of every run.
  const deck = steps
    .flatMap((step) => Array.from({ length: step[1] }, () => ({ step, place: random() })))
    .sort((a, b) => a.place - b.place);

  let started = 0;
  await Promise.all(
    Array.from({ length: 24 }, async () => {
      while (started++ < operations) {
        const [name, , run] = deck[started % deck.length]!.step;
        const result = `${name}: ${outcome(await run(pick(worlds)))}`;
        tally[result] = (tally[result] ?? 0) + 1;
      }
    }),
  );
  return tally;
}
