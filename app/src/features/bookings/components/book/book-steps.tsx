import { LIMITS } from '@resource-booking/domain/limits';
import { ANY_RESOURCE } from '@resource-booking/domain/contract/schedule.contract';
import type { ReactElement } from 'react';
import { Callout } from '@/components/feedback/callout';
import { EmptyState } from '@/components/feedback/empty-state';
import { ScrollBody } from '@/components/pages/page';
import { durationText } from '@/core/wording';
import { useMembership } from '@/store/account.store';
import { useBookFlow, type BookFlowOptions } from '../../hooks/use-book-flow';
import { placeText } from '../../lib/booking-text';
import { capText } from '../../lib/claim-wording';
import { ConfirmDock } from './confirm-dock';
import { DateStep } from './date-step';
import { ChoiceStep, Step } from './step';
import { TimeStep } from './time-step';

export function BookSteps(options: BookFlowOptions): ReactElement {
  const { capabilities, standing, moving } = options;
  const { role } = useMembership();
  const flow = useBookFlow(options);
  const { resource, capability, claim } = flow;

  if (resource.options.length === 0 && !claim.selection && !claim.problem) {
    return (
      <EmptyState
        icon="hourglass-outline"
        title="Nothing to book yet"
        hint="No resource has any availability. It shows here as soon as a manager adds some."
      />
    );
  }

  const reached = [resource.chosen, capability.chosen, true, claim.selection, undefined].findIndex(
    (done) => !done,
  );
  // The booking under way may be the one that reaches the cap.
  const isAtCap = !claim.isBusy && (standing?.futureBookings ?? 0) >= LIMITS.futureBookingsPerConsumer;
  const missing = capability.chosen ? undefined : capabilities.find(({ id }) => id === capability.wantedId);
  const isHeldOffer =
    moving?.capability.id === capability.wantedId &&
    [moving?.resource.id, ANY_RESOURCE].includes(resource.wantedId);

  return (
    <>
      <ScrollBody>
        {isAtCap && <Callout tone="amber" text={capText(role)} />}
        {moving && (
          <Callout
            tone="accent"
            text={`Held now: ${placeText(moving)}. It is kept until the new time is confirmed.`}
          />
        )}
        <ChoiceStep
          index={0}
          reached={reached}
          choices={resource.options.map(({ id, name }) => ({ value: id, label: name }))}
          value={resource.chosen?.id}
          onChange={resource.choose}
        />
        <ChoiceStep
          index={1}
          reached={reached}
          aside={missing && `${missing.name} is not offered here`}
          choices={capability.options.map(({ id, name, durationMin }) => ({
            value: id,
            label: `${name} · ${durationText(durationMin)}`,
          }))}
          value={capability.chosen?.id}
          onChange={capability.choose}
        />
        <DateStep index={2} reached={reached} flow={flow} />
        <Step index={3} reached={reached}>
          <TimeStep flow={flow} held={isHeldOffer ? moving : undefined} />
        </Step>
      </ScrollBody>
      <ConfirmDock flow={flow} takesNote={!moving} isBarred={isAtCap} />
    </>
  );
}
