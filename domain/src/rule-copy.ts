import type { RuleInput } from './contract/availability.contract';

type Terms = Omit<RuleInput, 'resourceId'>;

/** Equal for two rules that give the same times for the same capabilities. */
const termsKey = ({ capabilityIds, weekdays, dayStart, dayEnd, validFrom, validTo }: Terms): string =>
  [[...capabilityIds].sort(), weekdays, dayStart, dayEnd, validFrom, validTo].join(' ');

export const hasEnded = ({ validTo }: Pick<Terms, 'validTo'>, today: string): boolean =>
  validTo !== null && validTo < today;

/** What a copy passes on: the rules that have not ended, each once. */
export const rulesToCopy = <Item extends Terms>(rules: readonly Item[], today: string): Item[] => [
  ...new Map(rules.filter((rule) => !hasEnded(rule, today)).map((rule) => [termsKey(rule), rule])).values(),
];

/** Gives, for the rules that a resource has, those of `copied` that it lacks. */
export function lackingOf<Item extends Terms>(copied: readonly Item[]): (held: readonly Terms[]) => Item[] {
  const keyed = copied.map((rule) => ({ rule, key: termsKey(rule) }));
  return (held) => {
    const heldKeys = new Set(held.map(termsKey));
    return keyed.filter(({ key }) => !heldKeys.has(key)).map(({ rule }) => rule);
  };
}

export function byResource<Item extends { resourceId: string }>(rules: readonly Item[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const rule of rules) {
    if (!groups.get(rule.resourceId)?.push(rule)) groups.set(rule.resourceId, [rule]);
  }
  return groups;
}
