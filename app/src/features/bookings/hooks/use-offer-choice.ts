import type { Capability, Resource } from '@resource-booking/domain/contract/catalogue.contract';
import { useMemo, useState } from 'react';
import {
  capabilityOptions,
  resourceOptions,
  type OfferChoice,
  type ResourceOption,
} from '../lib/offer-options';

export interface Choosing<Item> {
  options: readonly Item[];
  /** It is kept while it is not among the options, so that a glance at another resource changes nothing. */
  wantedId: string | undefined;
  chosen: Item | undefined;
  choose: (id: string) => void;
}

function useChoosing<Item extends { id: string }>(
  options: readonly Item[],
  first: string | undefined,
): Choosing<Item> {
  const [wantedId, choose] = useState(first);
  const [only] = options.length === 1 ? options : [];
  if (only && !wantedId) choose(only.id);
  return { options, wantedId, chosen: options.find(({ id }) => id === wantedId), choose };
}

/** The first two steps of the Book flow. */
export function useOfferChoice(
  resources: readonly Resource[],
  capabilities: readonly Capability[],
  opening: (options: readonly ResourceOption[]) => OfferChoice,
): { resource: Choosing<ResourceOption>; capability: Choosing<Capability> } {
  const options = useMemo(() => resourceOptions(resources), [resources]);
  const [first] = useState(() => opening(options));
  const resource = useChoosing(options, first.resourceId);
  const capability = useChoosing(capabilityOptions(capabilities, resource.chosen), first.capabilityId);
  return { resource, capability };
}
