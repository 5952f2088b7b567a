import type { ClosedTime, FreeSlot, Slot } from '@resource-booking/domain/contract/schedule.contract';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Column } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';
import { Button } from '@/components/controls/button';
import { Callout } from '@/components/feedback/callout';
import { ChoicePicker } from '@/components/forms/choice-picker';
import { SPACE } from '@/constants/theme';
import { usePlaces } from '../../hooks/use-places';
import { clockChangeText } from '../../lib/booking-text';
import { closedText } from '../../lib/day-text';
import { byHour, byPartOfDay, NIGHT } from '../../lib/slot-groups';
import { SlotCell } from './slot-cell';

/** A day with more slots than this is shown a part at a time, hour by hour. */
const MOST_AT_ONCE = 60;
/** A day that starts earlier runs through the night, and opens on its daytime. */
const EARLY_MORNING = '04:00';

interface SlotGridProps {
  /** Changes with the resource, capability and day. */
  listKey: string;
  slots: readonly FreeSlot[];
  closed: readonly ClosedTime[];
  chosen: Slot | undefined;
  held: Slot | undefined;
  /** The part of the day that the user has opened. */
  part: string | undefined;
  onPart: (part: string) => void;
  onChoose: (slot: Slot) => void;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xxs },
  deaf: { pointerEvents: 'none' },
});

function captionOf(slot: FreeSlot, isHeld: boolean): string | undefined {
  if (isHeld) return 'Held now';
  const count = slot.free ? `${slot.free} free` : undefined;
  return clockChangeText(slot) ? [count, 'Clocks change'].filter(Boolean).join(', ') : count;
}

export function SlotGrid(props: SlotGridProps): ReactElement {
  const { listKey, slots, closed, chosen, held, part, onPart, onChoose } = props;
  const width = useWindowDimensions().fontScale > 1.3 ? '50%' : '25%';
  const { places, haveShifted } = usePlaces(listKey, slots);
  const slotAt = new Map(slots.map((slot) => [slot.localStart, slot]));
  const choose = useLatestCallback((place: string) => {
    const slot = slotAt.get(place);
    if (slot) onChoose(slot);
  });

  const parts = byPartOfDay(places);
  const daytime = parts.filter(({ title }) => title !== NIGHT);
  const openPart = parts.find(({ title }) => title === part) ?? daytime[0] ?? parts[0];
  const isDense = places.length > MOST_AT_ONCE;
  const foldsNight = !isDense && openPart?.title !== NIGHT && (places[0] ?? '') < EARLY_MORNING;
  const groups = isDense ? byHour(openPart?.places ?? []) : foldsNight ? daytime : parts;
  // The first hour is drawn first, and the others once the screen is up.
  const isWhole = useDeferredValue(true, !isDense);

  /** A closure stands where its times would: before the first group that follows its start. */
  const closuresBefore = (index: number): ReactElement[] =>
    closed
      .filter(
        ({ localStart }) => groups.filter((group) => (group.places[0] ?? '') < localStart).length === index,
      )
      .map((time) => <Callout key={time.closureId} tone="amber" text={closedText(time, slots)} />);

  function cell(place: string): ReactElement {
    const slot = slotAt.get(place);
    const isHeld = !!slot && slot.startsAt === held?.startsAt && slot.endsAt === held.endsAt;
    return (
      <SlotCell
        key={place}
        localStart={place}
        localEnd={slot?.localEnd}
        caption={slot && captionOf(slot, isHeld)}
        width={width}
        isChosen={!!slot && slot.startsAt === chosen?.startsAt}
        isHeld={isHeld}
        onChoose={choose}
      />
    );
  }

  return (
    <Column gap="m" style={haveShifted && styles.deaf}>
      {isDense && (
        <ChoicePicker
          oneLine
          label="Part of the day"
          choices={parts.map(({ title }) => ({ value: title, label: title }))}
          value={openPart?.title}
          onChange={onPart}
        />
      )}
      {foldsNight && (
        <Button
          compact
          look="quiet"
          icon="moon-outline"
          label="Times before 06:00"
          onPress={() => onPart(NIGHT)}
        />
      )}
      {groups.slice(0, isWhole ? undefined : 1).map((group, index) => (
        <Column key={group.title} gap="s">
          {closuresBefore(index)}
          <Txt as="label" colour="muted">
            {group.title}
          </Txt>
          <View role="radiogroup" aria-label={group.title} style={styles.grid}>
            {group.places.map(cell)}
          </View>
        </Column>
      ))}
      {closuresBefore(groups.length)}
    </Column>
  );
}
