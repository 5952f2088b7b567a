import { create } from 'zustand';

/** Why the server is of no use: it does not answer, it lacks its database, or something else answers for it. */
export type Outage = 'unreachable' | 'database' | 'intercepted';

interface Reach {
  hasNetwork: boolean;
  outage: Outage | null;
}

export const useReach = create<Reach>(() => ({ hasNetwork: true, outage: null }));

export const isOffline = ({ hasNetwork, outage }: Reach): boolean => !hasNetwork || outage !== null;

export const useIsOffline = (): boolean => useReach(isOffline);
