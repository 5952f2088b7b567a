import type { Rule } from '@resource-booking/domain/contract/availability.contract';
import type { Capability } from '@resource-booking/domain/contract/catalogue.contract';
import { hasEnded } from '@resource-booking/domain/rule-copy';
import { fitsHours } from '@resource-booking/domain/schedule/slots';
import { linkedCapabilities, namesText } from '@/features/catalogue/lib/capability-text';

type Offer = Pick<Rule, 'capabilityIds' | 'dayStart' | 'dayEnd'>;

const misfitsOf = (rule: Offer, capabilities: readonly Capability[] | undefined): Capability[] =>
  linkedCapabilities(capabilities, rule.capabilityIds).filter((capability) => !fitsHours(rule, capability));

/** Names the linked capabilities for which the rule's hours hold no slot. */
export function misfitText(rule: Offer, capabilities: readonly Capability[] | undefined): string | undefined {
  const misfits = misfitsOf(rule, capabilities);
  return misfits.length > 0 ? `These hours give no slot for ${namesText(misfits)}.` : undefined;
}

/** Why a resource with these rules cannot be booked, if it cannot. */
export function unbookableText(
  rules: readonly Rule[],
  capabilities: readonly Capability[] | undefined,
  today: string,
): string | undefined {
  if (rules.length === 0) return 'Not bookable yet: add its availability';
  const current = rules.filter((rule) => !hasEnded(rule, today));
  if (current.length === 0) return 'Not bookable: its rules have ended';
  const givesNone = current.every(
    (rule) => misfitsOf(rule, capabilities).length === rule.capabilityIds.length,
  );
  return givesNone ? 'Not bookable: its hours are too short for a slot' : undefined;
}
