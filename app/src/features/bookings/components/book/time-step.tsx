import { ANY_RESOURCE, type DaySlots, type Slot } from '@resource-booking/domain/schedule.contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/base/layout';
import { ZoneNote } from '@/components/content/zone-note';
import { Callout } from '@/components/feedback/callout';
import { EmptyState } from '@/components/feedback/empty-state';
import { Loaded, NotLoaded } from '@/components/feedback/loaded';
import { useNow } from '@/hooks/use-now';
import type { BookFlow } from '../../hooks/use-book-flow';
import { closedText, WHY_NO_TIMES } from '../../lib/day-text';
import { partOfDay } from '../../lib/slot-groups';
import { SlotGrid } from './slot-grid';

// The page keeps its length while a day loads, so that it does not scroll under the thumb.
const styles = StyleSheet.create({ times: { minHeight: 240 } });

function NoTimes({ flow: { resource, day }, slots }: { flow: BookFlow; slots: DaySlots }): ReactElement {
  const why = WHY_NO_TIMES[slots.state === 'free' ? 'over' : slots.state];
  const next = day.days.some(({ free }) => free)
    ? 'Choose another day.'
    : 'Nothing is free on the other days either.';
  const hasOthers = resource.options.length > 1 && resource.wantedId !== ANY_RESOURCE;
  return (
    <>
      {slots.closed.map((closed) => (
        <Callout key={closed.closureId} tone="amber" text={closedText(closed, [])} />
      ))}
      <EmptyState
        icon="calendar-clear-outline"
        title="No free times this day"
        hint={`${why} ${next}`}
        action={
          hasOthers
            ? { label: 'Try any resource', look: 'quiet', onPress: () => resource.choose(ANY_RESOURCE) }
            : undefined
        }
      />
    </>
  );
}

/** `held` is the slot that the booking being moved holds now. */
export function TimeStep({ flow, held }: { flow: BookFlow; held: Slot | undefined }): ReactElement {
  const { offer, capability, day, slots, claim, chooseSlot } = flow;
  const now = useNow();
  const chosen = claim.selection?.slot;
  // Kept here, so that Evening stays open from day to day.
  const [part, setPart] = useState<string>();
  const anchor = chosen ?? held;
  if (anchor && !part) setPart(partOfDay(anchor.localStart));

  function times(daySlots: DaySlots): ReactElement {
    const free = daySlots.items.filter(({ startsAt }) => Date.parse(startsAt) > now);
    if (free.length === 0) return <NoTimes flow={flow} slots={daySlots} />;
    return (
      <SlotGrid
        listKey={JSON.stringify([offer, capability.chosen, day.date])}
        slots={free}
        closed={daySlots.closed}
        chosen={chosen}
        held={held}
        part={part}
        onPart={setPart}
        onChoose={chooseSlot}
      />
    );
  }

  return (
    <Column gap="s" style={styles.times}>
      <ZoneNote />
      {day.date ? (
        <Loaded query={slots}>{times}</Loaded>
      ) : (
        <NotLoaded query={{ ...day.counts, data: undefined }} />
      )}
    </Column>
  );
}
