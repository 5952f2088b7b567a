import { create } from 'zustand';

// A finger that tapped this recently may still be on its way down again.
const RECENT_MS = 3000;

interface Spot {
  x: number;
  y: number;
}

export const useShield = create<{ spot: Spot | null }>(() => ({ spot: null }));

let lastTouch: (Spot & { at: number }) | undefined;

export function noteTouch(spot: Spot): void {
  lastTouch = { ...spot, at: performance.now() };
}

/** For a moment, nothing takes a tap where the last one fell. Call it when what lies there changes. */
export function shieldLastTap(): void {
  if (lastTouch && performance.now() - lastTouch.at < RECENT_MS)
    useShield.setState({ spot: { ...lastTouch } });
}
