import type { Rule } from '../contract/availability.contract';
import type { Capability } from '../contract/catalogue.contract';
import { notFound } from '../refusal';
import type { Named } from '../contract/schedule.contract';
import type { RuleWindow, Span, WallWindow } from './slots';

export interface PlannedClosure extends WallWindow {
  id: string;
  reason: string;
}

export interface PlannedResource extends Named {
  /** By capability. Resources with the same hours share one list, so its slots are generated once. */
  rules: ReadonlyMap<string, readonly RuleWindow[]>;
  /** Those that name it. */
  closures: readonly PlannedClosure[];
}

/** What managers have set up, for some of an organisation's resources, in name order. */
export interface Plan {
  timeZone: string;
  capabilities: readonly Capability[];
  resources: readonly PlannedResource[];
  /** Those that close every resource. */
  closures: readonly PlannedClosure[];
}

export interface BookedSpan extends Span {
  /** Held by the consumer on whose behalf the schedule was read. */
  yours?: boolean;
}

/** A plan with the active bookings of some days, by resource. */
export interface Schedule extends Plan {
  booked: Pick<ReadonlyMap<string, readonly BookedSpan[]>, 'get'>;
}

export interface PlanRecords extends Pick<Plan, 'timeZone' | 'capabilities'> {
  resources: readonly Named[];
  rules: readonly (RuleWindow & Pick<Rule, 'resourceId' | 'capabilityIds'>)[];
  /** Null `resourceIds` close every resource. */
  closures: readonly (PlannedClosure & { resourceIds: readonly string[] | null })[];
}

export function buildPlan({ timeZone, capabilities, resources, rules, closures }: PlanRecords): Plan {
  const planned = new Map(
    resources.map(({ id, name }) => [
      id,
      { id, name, rules: new Map<string, RuleWindow[]>(), closures: [] as PlannedClosure[] },
    ]),
  );
  for (const { resourceId, capabilityIds, weekdays, dayStart, dayEnd, validFrom, validTo } of rules) {
    const window = { weekdays, dayStart, dayEnd, validFrom, validTo };
    const byCapability = planned.get(resourceId)?.rules;
    for (const id of capabilityIds) {
      if (!byCapability?.get(id)?.push(window)) byCapability?.set(id, [window]);
    }
  }
  for (const { resourceIds, ...closure } of closures) {
    for (const id of resourceIds ?? []) planned.get(id)?.closures.push(closure);
  }

  const distinct = new Map<string, RuleWindow[]>();
  for (const { rules: byCapability } of planned.values()) {
    for (const [id, windows] of byCapability) {
      const key = JSON.stringify(windows);
      const twin = distinct.get(key);
      if (twin) byCapability.set(id, twin);
      else distinct.set(key, windows);
    }
  }
  return {
    timeZone,
    capabilities,
    resources: [...planned.values()],
    closures: closures.filter(({ resourceIds }) => !resourceIds),
  };
}

export function capabilityIn({ capabilities }: Plan, id: string): Capability {
  const capability = capabilities.find((candidate) => candidate.id === id);
  if (!capability) throw notFound('capability');
  return capability;
}
