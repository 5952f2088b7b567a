import type { Booking } from '@resource-booking/domain/bookings.contract';
import { moveBarrier } from '@resource-booking/domain/booking-rules';
import type { Capability, Resource } from '@resource-booking/domain/catalogue.contract';
import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Callout } from '@/components/feedback/callout';
import { EmptyState } from '@/components/feedback/empty-state';
import { Loaded, NotLoaded } from '@/components/feedback/loaded';
import { ScrollBody } from '@/components/pages/page';
import { ZoneNote } from '@/components/content/zone-note';
import { durationText, slotText } from '@/core/wording';
import { useNow, useToday } from '@/hooks/use-now';
import { useFreeSlots } from '../api/slots.api';
import { useAndroidBack } from '../hooks/use-android-back';
import { useClaim } from '../hooks/use-claim';
import { useDayChoice } from '../hooks/use-day-choice';
import { useLiveSlots } from '../hooks/use-live-slots';
import { useOfferChoice } from '../hooks/use-offer-choice';
import { ConfirmDock } from './confirm-dock';
import { DateStrip } from './date-strip';
import { SlotGrid } from './slot-grid';
import { ChoiceStep, Step } from './step';

export interface BookStepsProps {
  resources: readonly Resource[];
  capabilities: readonly Capability[];
  /** The booking to reschedule, if this is not a new one. */
  moving?: Booking;
  onDone: () => void;
}

export function BookSteps({ resources, capabilities, moving, onDone }: BookStepsProps): ReactElement {
  const now = useNow();
  const today = useToday();
  const { resource, capability, offer } = useOfferChoice(resources, capabilities, moving);
  const { days, date, chooseDate } = useDayChoice(offer, moving);
  const slots = useFreeSlots(offer, date, moving?.id);
  const claim = useClaim({ offer, free: slots.data, moving, onDone });
  useLiveSlots(resource.chosen?.id);
  useAndroidBack(claim.phase === 'ready' ? () => claim.choose(undefined) : undefined);

  /** Changing an earlier step lets go of the slot. Nothing changes while Confirm is under way. */
  const changing =
    (current: string | undefined, choose: (value: string) => void) =>
    (value: string): void => {
      if (claim.phase === 'sending' || value === current) return;
      claim.choose(undefined);
      choose(value);
    };

  if (resource.options.length === 0 && !claim.slot) {
    return (
      <EmptyState
        icon="hourglass-outline"
        title="Nothing to book yet"
        hint="No resource has any availability. It shows here as soon as a manager adds some."
      />
    );
  }

  const reached = [resource.chosen, capability.chosen, date, claim.slot, undefined].findIndex(
    (done) => !done,
  );
  const isHeldOffer =
    moving?.resource.id === offer?.resourceId && moving?.capability.id === offer?.capabilityId;
  const offerKey = JSON.stringify(offer);
  const noneFreeHint = days.data?.some(({ free }) => free > 0)
    ? 'Choose another day.'
    : 'Nothing is free on the other days either.';

  return (
    <>
      <ScrollBody>
        {moving && (
          <Callout
            tone="accent"
            text={`Held now: ${moving.resource.name}, ${slotText(moving)}. It is kept until the new time is confirmed.`}
          />
        )}
        <ChoiceStep
          index={0}
          reached={reached}
          choices={resource.options.map(({ id, name }) => ({ value: id, label: name }))}
          value={resource.chosen?.id}
          onChange={changing(resource.chosen?.id, resource.choose)}
        />
        <ChoiceStep
          index={1}
          reached={reached}
          choices={capability.options.map(({ id, name, durationMin }) => ({
            value: id,
            label: `${name} · ${durationText(durationMin)}`,
          }))}
          value={capability.chosen?.id}
          onChange={changing(capability.chosen?.id, capability.choose)}
        />
        <Step index={2} reached={reached}>
          {days.data && date ? (
            <DateStrip
              key={offerKey}
              days={days.data}
              value={date}
              onChange={changing(date, chooseDate)}
              today={today}
              end={
                days.hasNextPage && (
                  <Button
                    look="link"
                    label="Later dates"
                    busy={days.isFetchingNextPage}
                    onPress={() => void days.fetchNextPage()}
                  />
                )
              }
            />
          ) : (
            <NotLoaded query={{ ...days, data: undefined }} />
          )}
        </Step>
        <Step index={3} reached={reached}>
          <ZoneNote />
          <Loaded query={slots}>
            {(free) =>
              free.length === 0 ? (
                <EmptyState
                  icon="calendar-clear-outline"
                  title="No free times this day"
                  hint={noneFreeHint}
                />
              ) : (
                <SlotGrid
                  key={offerKey + date}
                  slots={free}
                  chosen={claim.slot}
                  held={isHeldOffer ? moving : undefined}
                  onChoose={(slot) => {
                    if (claim.phase !== 'sending') chooseDate(slot.localDate);
                    claim.choose(slot);
                  }}
                />
              )
            }
          </Loaded>
        </Step>
      </ScrollBody>
      <ConfirmDock
        claim={claim}
        what={[resource.chosen?.name, capability.chosen?.name].join(' · ')}
        takesNote={!moving}
        barrier={moving ? moveBarrier(moving, now) : null}
      />
    </>
  );
}
