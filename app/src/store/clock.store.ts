import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptAs } from './kept';

// A smaller difference is the time that a reply spent on its way.
const TOLERANCE_MS = 2000;

/** How far the server's clock is ahead of this device's. */
export const useClock = create<{ aheadMs: number }>()(persist(() => ({ aheadMs: 0 }), keptAs('clock')));

/** The server's time, in epoch milliseconds. It decides what has started and which day it is. */
export const serverNow = (): number => Date.now() + useClock.getState().aheadMs;

export function noteServerTime(time: number): void {
  if (Math.abs(time - serverNow()) > TOLERANCE_MS) useClock.setState({ aheadMs: time - Date.now() });
}
