import { dateAtUtc } from '@resource-booking/domain/calendar';
import { buildPlan, type Plan, type Schedule } from '@resource-booking/domain/schedule/plan';
import { notFound } from '@resource-booking/domain/refusal';
import { ANY_RESOURCE } from '@resource-booking/domain/contract/schedule.contract';
import { millisecondsInDay } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import { batched } from '#server/core/batched';
import { noOrganisation } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { readTogether } from '#server/core/lanes';
import {
  readBookedOfOrganisation,
  readBookedOfResources,
  type Booked,
  type BookedQuestion,
  type ResourceQuestion,
} from './booked.queries';
import { readPlanRecords, type PlanScope, type StampedRecords } from './plan.queries';

/** One capability on one resource, or on `any`. */
export interface OfferScope {
  orgId: string;
  resourceId: string;
  capabilityId: string;
}

export interface StampedPlan extends Plan {
  stamp: string;
}

/** The records in scope. Each id that the scope names must be the organisation's. */
export async function requirePlanRecords(query: Query, scope: PlanScope): Promise<StampedRecords> {
  const records = await readPlanRecords(query, scope);
  if (!records) throw noOrganisation();
  if (records.resources.length < (scope.resourceIds?.length ?? 0)) throw notFound('resource');
  if (records.capabilities.length < (scope.capabilityIds?.length ?? 0)) throw notFound('capability');
  return records;
}

/** A date that is over in every zone. */
export const dayBefore = (now: number): string => dateAtUtc(now - 2 * millisecondsInDay);

// Rules and closures are kept, but used only with proof that their stamp is current. Bookings are never kept.
const plans = new LRUCache<string, StampedPlan>({ maxSize: 50_000 });

const keyOf = ({ orgId, resourceId, capabilityId }: OfferScope): string =>
  `${orgId} ${resourceId} ${capabilityId}`;

/** The last plan seen, whose stamp the caller must prove. */
export const lastPlanFor = async (query: Query, offer: OfferScope, now: number): Promise<StampedPlan> =>
  plans.get(keyOf(offer)) ?? readTogether(offer.orgId, keyOf(offer), () => loadPlan(query, offer, now));

/** Never call it under the exclusive lock: a half-made change would be kept under the new stamp. */
async function loadPlan(query: Query, offer: OfferScope, now: number): Promise<StampedPlan> {
  const { orgId, resourceId, capabilityId } = offer;
  const records = await requirePlanRecords(query, {
    orgId,
    resourceIds: resourceId === ANY_RESOURCE ? null : [resourceId],
    capabilityIds: [capabilityId],
    since: dayBefore(now),
  });
  const plan = { ...buildPlan(records), stamp: records.stamp };
  const { resources, rules, closures } = records;
  const named = closures.reduce((sum, { resourceIds }) => sum + (resourceIds?.length ?? 0), 0);
  const size = 2 + 2 * resources.length + rules.length + closures.length + Math.ceil(named / 10);
  plans.set(keyOf(offer), plan, { size });
  return plan;
}

export type ScheduleReader = (question: OfferScope & BookedQuestion, now: number) => Promise<Schedule>;

/** Reads rules, closures and bookings. Questions about single resources that arrive together share a statement. */
export function scheduleReader(query: Query): ScheduleReader {
  const ofResource = batched((questions: readonly ResourceQuestion[]) =>
    readBookedOfResources(query, questions),
  );
  // A whole organisation's bookings are read alone, so that nobody else waits for them.
  const readBooked = (question: ResourceQuestion): Promise<Booked> =>
    question.resourceId === ANY_RESOURCE ? readBookedOfOrganisation(query, question) : ofResource(question);

  return async (question, now) => {
    const { stamp, booked } = await readBooked(question);
    const kept = plans.get(keyOf(question));
    const { timeZone, capabilities, resources, closures } =
      kept?.stamp === stamp ? kept : await loadPlan(query, question, now);
    return { timeZone, capabilities, resources, closures, booked };
  };
}
