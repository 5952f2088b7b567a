import type { Slot } from '@resource-booking/domain/contract/schedule.contract';

/** The slot that holds a local time. When the clocks go back, one can end at the time it starts. */
export const slotAt = (slots: readonly Slot[], time: string): Slot | undefined =>
  slots.findLast(({ localStart, localEnd }) => localStart === time || (localStart < time && time < localEnd));

// A place is where a slot is drawn, named by its local start.
interface PlaceGroup {
  title: string;
  places: string[];
}

export const NIGHT = 'Night';
const PARTS_OF_DAY = [NIGHT, 'Morning', 'Afternoon', 'Evening'];

const hourOf = (place: string): string => place.slice(0, 2);

export const partOfDay = (place: string): string =>
  PARTS_OF_DAY[Math.floor(Number(hourOf(place)) / 6)] ?? NIGHT;

function groupBy(places: readonly string[], titleOf: (place: string) => string): PlaceGroup[] {
  const groups: PlaceGroup[] = [];
  for (const place of places) {
    const title = titleOf(place);
    const last = groups.at(-1);
    if (last?.title === title) last.places.push(place);
    else groups.push({ title, places: [place] });
  }
  return groups;
}

export const byPartOfDay = (places: readonly string[]): PlaceGroup[] => groupBy(places, partOfDay);

export const byHour = (places: readonly string[]): PlaceGroup[] =>
  groupBy(places, (place) => `From ${hourOf(place)}:00`);
