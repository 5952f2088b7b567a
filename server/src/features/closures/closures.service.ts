import {
  closureInputSchema,
  type BookingsChoice,
  type Closure,
  type ClosureInput,
  type ClosureListQuery,
} from '@resource-booking/domain/contract/closures.contract';
import type { Page } from '@resource-booking/domain/contract/endpoint';
import { invalidInput, requireUnchanged } from '@resource-booking/domain/refusal';
import { localDateAt } from '@resource-booking/domain/zoned-day';
import type { Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { rooms } from '#server/core/live/rooms';
import { memberLocks, withLocks } from '#server/core/locks';
import type { Services } from '#server/core/services';
import { createOnce, type Created } from '#server/core/write-keys';
import { announceChanges, NO_CHANGES } from '#server/features/bookings/booking-changes';
import { requireWithin } from '#server/features/catalogue/catalogue.service';
import { applyChoice, requireResources } from './bookings-inside.service';
import {
  countNotEnded,
  deleteClosure,
  insertClosure,
  readClosure,
  selectClosures,
  updateClosure,
} from './closures.queries';

export async function listClosures(
  { database: { query }, now }: Services,
  { orgId, timeZone }: Member,
  asked: ClosureListQuery,
): Promise<Page<Closure>> {
  if (asked.resource) await requireResources(query, orgId, [asked.resource]);
  return selectClosures(query, orgId, asked, localDateAt(timeZone, now()));
}

export const showClosure = ({ database }: Services, { orgId }: Member, id: string): Promise<Closure> =>
  readClosure(database.query, orgId, id);

type Save = BookingsChoice & { closure: ClosureInput; before?: Closure };

/** Closures that have ended do not count, so history never has to be deleted. */
async function requireRoom(
  query: Query,
  { orgId, timeZone }: Member,
  { closure, before }: Save,
  now: number,
): Promise<void> {
  const today = localDateAt(timeZone, now);
  const hasEnded = ({ validTo }: ClosureInput): boolean => (validTo ?? today) < today;
  const hasSameDates = before?.validFrom === closure.validFrom && before.validTo === closure.validTo;
  if (hasSameDates || (before && !hasEnded(before) && !hasEnded(closure))) return;
  // One that is entered in hindsight counts with those of its own time.
  const since = hasEnded(closure) ? closure.validFrom : today;
  const others =
    (await countNotEnded(query, orgId, since)) - (before && (before.validTo ?? since) >= since ? 1 : 0);
  requireWithin('closuresPerOrganisation', others + 1);
}

/** Runs while no booking does. `work` stores a closure through `save`, which also deals with its bookings. */
async function changeClosures<Result>(
  services: Services,
  manager: Member,
  work: (query: Query, save: (asked: Save) => Promise<Closure>) => Promise<Result>,
): Promise<Result> {
  const { orgId } = manager;
  let changes = NO_CHANGES;
  const result = await withLocks(services.database, memberLocks(manager, 'exclusive'), (query) =>
    work(query, async (asked) => {
      await requireRoom(query, manager, asked, services.now());
      changes = await applyChoice(query, manager, asked, services.now());
      const saved = { ...asked.closure, cancelled: changes.touched.length };
      return asked.before
        ? updateClosure(query, orgId, asked.before.id, saved)
        : insertClosure(query, orgId, saved);
    }),
  );
  services.live.announce(rooms.members(orgId), { topic: 'catalogue', about: 'closures' });
  announceChanges(services, orgId, changes);
  return result;
}

export const addClosure = (
  services: Services,
  manager: Member,
  { bookings, shown, ...closure }: ClosureInput & BookingsChoice,
): Promise<Created<Closure>> =>
  changeClosures(services, manager, (query, save) =>
    createOnce(query, manager, {
      asked: { closure, bookings },
      create: () => save({ closure, bookings, shown }),
      read: (id) => readClosure(query, manager.orgId, id),
    }),
  );

export const editClosure = (
  services: Services,
  manager: Member,
  id: string,
  { bookings, shown, version, ...edits }: Partial<ClosureInput> & BookingsChoice & { version?: number },
): Promise<Closure> =>
  changeClosures(services, manager, async (query, save) => {
    const before = await readClosure(query, manager.orgId, id);
    requireUnchanged(before, version, 'closure');
    const { data: closure, error } = closureInputSchema.safeParse({ ...before, ...edits });
    if (error) throw invalidInput(error.issues);
    return save({ closure, before, bookings, shown });
  });

export async function removeClosure(services: Services, manager: Member, id: string): Promise<void> {
  await changeClosures(services, manager, (query) => deleteClosure(query, manager.orgId, id));
}
