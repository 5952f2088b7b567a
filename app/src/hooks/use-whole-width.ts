import { useLayoutEffect } from 'react';
import { create } from 'zustand';

export const useWidthClaims = create(() => ({ count: 0 }));

/** Lifts the limit on the app's column while `isWanted`. */
export function useWholeWidth(isWanted: boolean): void {
  useLayoutEffect(() => {
    if (!isWanted) return;
    useWidthClaims.setState(({ count }) => ({ count: count + 1 }));
    return () => useWidthClaims.setState(({ count }) => ({ count: count - 1 }));
  }, [isWanted]);
}
