import { ok, outcome, type Answer, type Api } from './api-client';
import { openClub, type Club, type User } from './club';

interface World extends Club {
  managers: User[];
  consumers: User[];
  courts: { id: string; rule: { id: string } }[];
  capabilityIds: string[];
  bookings: { id: string; owner: User }[];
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
  };
}

/**
 * Books, moves, cancels, edits rules and deletes everything that can be deleted, all at once, in two small
 * organisations. `firstDay` is a UTC midnight in the future. Gives a count of each operation's outcomes.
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
    resourceId: pick(world.courts).id,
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
        const answer = await owner.post('/bookings', place(world), { 'idempotency-key': `${random()}` });
        if (answer.status === 201)
          world.bookings = [...world.bookings.slice(-80), { id: answer.body.id, owner }];
        return answer;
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
  const weighted = steps.flatMap((step) => Array<typeof step>(step[1]).fill(step));

  let started = 0;
  await Promise.all(
    Array.from({ length: 24 }, async () => {
      while (started++ < operations) {
        const [name, , run] = pick(weighted);
        const result = `${name}: ${outcome(await run(pick(worlds)))}`;
        tally[result] = (tally[result] ?? 0) + 1;
      }
    }),
  );
  return tally;
}
