import type { Named } from '@resource-booking/domain/contract/schedule.contract';

/** The list with this item added or replaced, in the server's order: "Court 2" before "Court 10". */
export function withInOrder<Item extends Named>(list: readonly Item[], item: Item): Item[] {
  const { compare } = new Intl.Collator('en', { numeric: true });
  const others = list.filter(({ id }) => id !== item.id);
  const next = others.findIndex(({ id, name }) => (compare(item.name, name) || (item.id < id ? -1 : 1)) < 0);
  others.splice(next < 0 ? others.length : next, 0, item);
  return others;
}
