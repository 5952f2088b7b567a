/** A Wednesday. */
export const START = Date.parse('2027-01-27T08:30:00Z');
export const MONDAY = '2027-02-01';

export const monday = (time: string) => `${MONDAY}T${time}:00.000Z`;

/** Full hours from Monday 00:00 UTC. */
export const hour = (index: number) => new Date(Date.parse(MONDAY) + index * 3_600_000).toISOString();

export interface Clock {
  now: number;
}
