import type { Slot } from '@resource-booking/domain/schedule.contract';

export interface SlotGroup {
  title: string;
  slots: Slot[];
}

const PARTS_OF_DAY = ['Night', 'Morning', 'Afternoon', 'Evening'];

const hourOf = (slot: Slot): string => slot.localStart.slice(0, 2);

function groupBy(slots: readonly Slot[], titleOf: (slot: Slot) => string): SlotGroup[] {
  return [...new Set(slots.map(titleOf))].map((title) => ({
    title,
    slots: slots.filter((slot) => titleOf(slot) === title),
  }));
}

export const byPartOfDay = (slots: readonly Slot[]): SlotGroup[] =>
  groupBy(slots, (slot) => PARTS_OF_DAY[Math.floor(Number(hourOf(slot)) / 6)] ?? '');

export const byHour = (slots: readonly Slot[]): SlotGroup[] =>
  groupBy(slots, (slot) => `From ${hourOf(slot)}:00`);
