import type { Club } from './club';

export const LONG_DAY = { dayStart: '08:00', dayEnd: '22:00' };

export const hourText = (hour: number) => `${String(hour).padStart(2, '0')}:00`;

/** Grows the club to this many courts, all open from 08:00 to 22:00 on weekdays, and gives their ids. */
export async function growTo(club: Club, count: number): Promise<string[]> {
  await club.manager.api.patch(`/rules/${club.court.ruleId}`, LONG_DAY);
  const added = await Promise.all(
    Array.from({ length: count - 1 }, (_, at) => club.addResource(`Court ${at + 2}`, LONG_DAY)),
  );
  return [club.court, ...added].map(({ id }) => id);
}
