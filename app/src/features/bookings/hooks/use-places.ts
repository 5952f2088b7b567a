import type { Slot } from '@resource-booking/domain/contract/schedule.contract';
import { useEffect, useState } from 'react';

const SETTLE_MS = 600;

interface Places {
  places: readonly string[];
  /** A new time has just pushed others aside, so a tap was aimed at what was there before. */
  haveShifted: boolean;
}

/** The local starts that one list has held while on show. A slot that goes leaves its place, so the others stay put. */
export function usePlaces(listKey: string, slots: readonly Slot[]): Places {
  const starts = slots.map(({ localStart }) => localStart);
  const [seen, setSeen] = useState({ listKey, places: starts, haveShifted: false });

  let current = seen;
  const places = [...new Set([...seen.places, ...starts])].sort();
  if (seen.listKey !== listKey) current = { listKey, places: starts, haveShifted: false };
  else if (places.length > seen.places.length) current = { listKey, places, haveShifted: true };
  if (current !== seen) setSeen(current);

  useEffect(() => {
    if (!seen.haveShifted) return;
    const timer = setTimeout(() => setSeen({ ...seen, haveShifted: false }), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [seen]);
  return current;
}
