import type { Booking } from '@resource-booking/domain/bookings.contract';
import type { Capability, Resource } from '@resource-booking/domain/catalogue.contract';
import { useState } from 'react';
import { linkedCapabilities } from '@/features/catalogue/lib/capability-text';
import type { OfferIds } from '../api/slots.api';

interface Step<Item> {
  options: readonly Item[];
  chosen: Item | undefined;
  choose: (id: string) => void;
}

function useStep<Item extends { id: string }>(
  options: readonly Item[],
  first: string | undefined,
): Step<Item> {
  const [id, choose] = useState(first);
  const chosen =
    options.find((option) => option.id === id) ?? (options.length === 1 ? options[0] : undefined);
  // A single option is chosen already, and stays chosen if a second one appears.
  if (chosen && chosen.id !== id) choose(chosen.id);
  return { options, chosen, choose };
}

/** The first two steps of the Book flow. A reschedule starts on what the booking has now. */
export function useOfferChoice(
  resources: readonly Resource[],
  capabilities: readonly Capability[],
  moving: Booking | undefined,
): { resource: Step<Resource>; capability: Step<Capability>; offer: OfferIds | undefined } {
  const bookable = resources.filter(({ capabilityIds }) => capabilityIds.length > 0);
  const resource = useStep(bookable, moving?.resource.id);
  const capability = useStep(
    linkedCapabilities(capabilities, resource.chosen?.capabilityIds ?? []),
    moving?.capability.id,
  );
  const offer = resource.chosen &&
    capability.chosen && { resourceId: resource.chosen.id, capabilityId: capability.chosen.id };
  return { resource, capability, offer };
}
