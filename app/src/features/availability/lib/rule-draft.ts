import type { RuleInput } from '@resource-booking/domain/availability.contract';
import type { FieldErrors } from 'react-hook-form';

/** What each part of the rule editor gets. */
export interface RulePartProps {
  rule: RuleInput;
  errors: FieldErrors<RuleInput>;
  change: (changes: Partial<RuleInput>) => void;
}

export const WORKING_HOURS = { dayStart: '09:00', dayEnd: '17:00' };
export const MIDNIGHT = '24:00';

export const toggled = <Item>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item].sort();
