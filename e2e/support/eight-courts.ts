import { ok } from '../../server/test/support/api-client';
import { growTo, LONG_DAY } from './busy-club';
import type { Club } from './club';

export const THURSDAY = '2027-02-04';
export const onThursday = (time: string) => `${THURSDAY}T${time}:00+01:00`;

/** Court 1 has only Match. The other seven also have Practice. */
export async function withEightCourts(club: Club) {
  const practice = await club.addCapability('Practice', 30);
  const courtIds = await growTo(club, 8);
  const rule = { ...LONG_DAY, weekdays: [1, 2, 3, 4, 5], capabilityIds: [practice.id] };
  await Promise.all(
    courtIds.slice(1).map((resourceId) => ok(club.manager.api.post('/rules', { ...rule, resourceId }))),
  );
  return { practice, courtIds };
}
