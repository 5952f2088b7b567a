import { create } from 'zustand';

interface Reach {
  hasNetwork: boolean;
  serverAnswers: boolean;
}

export const useReach = create<Reach>(() => ({ hasNetwork: true, serverAnswers: true }));

export const isOffline = ({ hasNetwork, serverAnswers }: Reach): boolean => !hasNetwork || !serverAnswers;

export const useIsOffline = (): boolean => useReach(isOffline);
