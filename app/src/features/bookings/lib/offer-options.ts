import type { Capability, Resource } from '@resource-booking/domain/contract/catalogue.contract';
import { ANY_RESOURCE } from '@resource-booking/domain/contract/schedule.contract';

export type ResourceOption = Pick<Resource, 'id' | 'name' | 'capabilityIds'>;

export interface OfferChoice {
  resourceId?: string;
  capabilityId?: string;
}

/** The resources that can be booked, led by Any when there are several. */
export function resourceOptions(resources: readonly Resource[]): ResourceOption[] {
  const bookable = resources.filter(({ capabilityIds }) => capabilityIds.length > 0);
  if (bookable.length < 2) return bookable;
  const capabilityIds = [...new Set(bookable.flatMap((resource) => resource.capabilityIds))];
  return [{ id: ANY_RESOURCE, name: 'Any', capabilityIds }, ...bookable];
}

/** Shortest first. */
export const capabilityOptions = (
  capabilities: readonly Capability[],
  resource: ResourceOption | undefined,
): Capability[] =>
  capabilities
    .filter(({ id }) => resource?.capabilityIds.includes(id))
    .sort((a, b) => a.durationMin - b.durationMin);

/** What Book opens on: what was asked for, or else what was booked last, as far as that is still offered. */
export function openingChoice(
  options: readonly ResourceOption[],
  asked: OfferChoice,
  last: OfferChoice | null | undefined,
): OfferChoice {
  const resource = options.find(({ id }) => id === (asked.resourceId ?? last?.resourceId)) ?? options[0];
  const offered = resource?.capabilityIds ?? [];
  const usual = offered.length === 1 ? offered[0] : offered.find((id) => id === last?.capabilityId);
  return { resourceId: resource?.id, capabilityId: asked.capabilityId ?? usual };
}
