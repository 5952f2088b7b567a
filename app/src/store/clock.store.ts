import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptAs } from './kept';

// A smaller difference is not worth drawing every screen again.
const TOLERANCE_MS = 2000;

/** How far the server's clock is ahead of this device's. */
export const useClock = create<{ aheadMs: number }>()(persist(() => ({ aheadMs: 0 }), keptAs('clock')));

/** The server's time, in epoch milliseconds. It decides what has started and which day it is. */
export const serverNow = (): number => Date.now() + useClock.getState().aheadMs;

/** The server read `time` at some moment of a call that has just ended. */
export function noteServerTime(time: number, callMs: number): void {
  const likely = time + callMs / 2;
  if (Math.abs(likely - serverNow()) > callMs / 2 + TOLERANCE_MS)
    useClock.setState({ aheadMs: Math.round(likely - Date.now()) });
}
