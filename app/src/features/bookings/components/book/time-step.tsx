import { ANY_RESOURCE, type DaySlots, type Slot } from '@resource-booking/domain/contract/schedule.contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/base/layout';
import { ZoneNote } from '@/components/content/zone-note';
import { Callout } from '@/components/feedback/callout';
import { EmptyState } from '@/components/feedback/empty-state';
import { NotLoaded, Staleness } from '@/components/feedback/loaded';
import { useNow } from '@/hooks/use-now';
import type { BookFlow } from '../../hooks/use-book-flow';
import { closedText, WHY_NO_TIMES } from '../../lib/day-text';
import { partOfDay } from '../../lib/slot-groups';
import { SlotGrid } from './slot-grid';

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
  over: { position: 'absolute', left: 0, right: 0 },
});

function NoTimes({ flow: { resource, day }, slots }: { flow: BookFlow; slots: DaySlots }): ReactElement {
  const why = WHY_NO_TIMES[slots.state === 'free' ? 'over' : slots.state];
  const isHopeless = !day.counts.hasNextPage && day.counts.data?.every(({ free }) => free === 0);
  const next = isHopeless ? 'Nothing is free on the other days either.' : 'Choose another day.';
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

  // While a day loads, the last one's cells are hidden and not thrown away: most will serve again, and
  // the page keeps its length, so it does not scroll under the thumb.
  const loaded = slots.data && {
    listKey: JSON.stringify([offer, capability.chosen, day.date]),
    times: slots.data,
  };
  const [last, setLast] = useState(loaded);
  if (loaded && loaded.times !== last?.times) setLast(loaded);
  const waiting = day.date ? slots : { ...day.counts, data: undefined };
  const drawn = loaded ?? (waiting.isFetching ? last : undefined);
  const free = drawn?.times.items.filter(({ startsAt }) => Date.parse(startsAt) > now) ?? [];

  return (
    <Column gap="s">
      <ZoneNote />
      {loaded ? (
        <Staleness query={slots} />
      ) : (
        <View style={free.length > 0 && styles.over}>
          <NotLoaded query={waiting} />
        </View>
      )}
      {loaded && free.length === 0 && <NoTimes flow={flow} slots={loaded.times} />}
      {drawn && free.length > 0 && (
        <View aria-hidden={!loaded} style={!loaded && styles.hidden} {...{ inert: !loaded }}>
          <SlotGrid
            listKey={drawn.listKey}
            slots={free}
            closed={drawn.times.closed}
            chosen={chosen}
            held={held}
            part={part}
            onPart={setPart}
            onChoose={chooseSlot}
          />
        </View>
      )}
    </Column>
  );
}
