import { useMemo, type ReactElement } from 'react';
import { isDeviceZone } from '@/core/device-zone';
import { zoneText } from '@/core/wording';
import { useMembership } from '@/store/account.store';
import { FactLine } from './fact-line';

/** Names the organisation's zone when this device is in another. */
export function ZoneNote(): ReactElement | null {
  const { timeZone } = useMembership().organisation;
  const isHere = useMemo(() => isDeviceZone(timeZone), [timeZone]);
  return isHere ? null : <FactLine icon="globe-outline" text={`Times are in ${zoneText(timeZone)}`} />;
}
