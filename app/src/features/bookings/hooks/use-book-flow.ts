import type { Booking, Standing } from '@resource-booking/domain/contract/bookings.contract';
import type { Capability, Resource } from '@resource-booking/domain/contract/catalogue.contract';
import type { DaySlots, Slot } from '@resource-booking/domain/contract/schedule.contract';
import { useEffect, useMemo, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Fetched } from '@/components/feedback/loaded';
import type { BookStart } from '@/core/route-types';
import { useToday } from '@/hooks/use-now';
import { useFreeSlots, type Offer } from '../api/slots.api';
import { notFreeText } from '../lib/claim-wording';
import { openingChoice, type ResourceOption } from '../lib/offer-options';
import { slotAt } from '../lib/slot-groups';
import { useAndroidBack } from './use-android-back';
import { useClaim, type ClaimState } from './use-claim';
import { useDayChoice, type DayChoice } from './use-day-choice';
import { useLiveSlots } from './use-live-slots';
import { useOfferChoice, type Choosing } from './use-offer-choice';

export interface BookFlowOptions {
  resources: readonly Resource[];
  capabilities: readonly Capability[];
  start: BookStart;
  standing: Standing | undefined;
  /** The booking to reschedule, if this is not a new one. */
  moving: Booking | undefined;
  onDone: () => void;
}

export interface BookFlow {
  today: string;
  resource: Choosing<ResourceOption>;
  capability: Choosing<Capability>;
  offer: Offer | undefined;
  day: DayChoice;
  slots: Fetched<DaySlots>;
  claim: ClaimState;
  /** Chooses a time, on another resource than the chosen one if that is named. */
  chooseSlot: (slot: Slot, resourceId?: string) => void;
}

/** The four steps, and how each bears on the later ones. */
export function useBookFlow(options: BookFlowOptions): BookFlow {
  const { resources, capabilities, start, standing, moving, onDone } = options;
  const today = useToday();
  const { resource, capability } = useOfferChoice(resources, capabilities, (offered) =>
    openingChoice(offered, start, standing?.lastChoice),
  );
  const [resourceId, capabilityId, movingId] = [resource.chosen?.id, capability.chosen?.id, moving?.id];
  const offer = useMemo(
    () => (resourceId && capabilityId ? { resourceId, capabilityId, moving: movingId } : undefined),
    [resourceId, capabilityId, movingId],
  );
  const day = useDayChoice(offer, today, start.date);
  const slots = useFreeSlots(offer, day.date);
  const free = slots.data?.items;
  const claim = useClaim({ offer, free, moving, consumerId: start.consumerId, onDone });

  useLiveSlots(resourceId);
  useAndroidBack(claim.selection && !claim.isBusy ? () => claim.choose(undefined) : undefined);

  const chooseSlot = useLatestCallback((slot: Slot, elsewhere?: string) => {
    if (claim.isBusy || !offer) return;
    if (elsewhere) resource.choose(elsewhere);
    day.choose(slot.localDate);
    claim.choose({ ...offer, resourceId: elsewhere ?? offer.resourceId, slot });
  });

  // The time that Book was opened on is suggested once for each capability, and only on its own resource.
  const suggestedFor = useRef<Offer>(undefined);
  const asked = start.start;
  const suggests = day.date === start.date && resourceId === start.resourceId && !claim.selection;
  const suggest = useLatestCallback((time: string, slot: Slot | undefined) =>
    slot ? chooseSlot(slot) : claim.decline(notFreeText(time)),
  );
  useEffect(() => {
    if (!asked || !suggests || !free || suggestedFor.current === offer) return;
    suggestedFor.current = offer;
    suggest(asked, slotAt(free, asked));
  }, [asked, suggests, free, offer, suggest]);

  /** Changing an earlier step lets go of the slot. Nothing changes while Confirm is under way. */
  const changing =
    (current: string | undefined, choose: (value: string) => void) =>
    (value: string): void => {
      if (claim.isBusy || value === current) return;
      claim.choose(undefined);
      choose(value);
    };

  return {
    today,
    resource: { ...resource, choose: changing(resourceId, resource.choose) },
    capability: { ...capability, choose: changing(capabilityId, capability.choose) },
    offer,
    day: { ...day, choose: changing(day.date, day.choose) },
    slots,
    claim,
    chooseSlot,
  };
}
