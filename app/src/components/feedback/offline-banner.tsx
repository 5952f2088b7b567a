import type { ReactElement } from 'react';
import { useReach, type Outage } from '@/store/reach.store';
import { Strip } from './strip';

const OUTAGES: Record<Outage, string> = {
  unreachable: 'The server is not answering.',
  database: 'The server has a problem with its database.',
  intercepted: 'This network does not reach the server, and may want you to sign in.',
};

export function OfflineBanner(): ReactElement | null {
  const { hasNetwork, outage } = useReach();
  const cause = hasNetwork ? outage && OUTAGES[outage] : 'You are offline.';
  if (!cause) return null;
  return (
    <Strip icon="cloud-offline-outline" tone="amber" text={`${cause} Booking and editing are paused.`} />
  );
}
