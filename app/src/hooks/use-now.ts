import { localDateAt } from '@resource-booking/domain/zoned-day';
import { knownZone } from '@resource-booking/domain/contract/organisations.contract';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { deviceZone } from '@/core/device-zone';
import { useMembership } from '@/store/account.store';
import { useClock } from '@/store/clock.store';

const TICK_MS = 15_000;

/** The server's time, kept current so that a booking locks and a day turns while its screen is open. */
export function useNow(): number {
  const aheadMs = useClock((clock) => clock.aheadMs);
  const [deviceNow, setDeviceNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setDeviceNow(Date.now());
    const timer = setInterval(tick, TICK_MS);
    const stops = [useClock.subscribe(tick), focusManager.subscribe(tick), () => clearInterval(timer)];
    return () => stops.forEach((stop) => stop());
  }, []);
  return deviceNow + aheadMs;
}

/** The organisation's zone, or the device's if it is too old to know that one. */
export function useZone(): string {
  const { timeZone } = useMembership().organisation;
  return useMemo(() => knownZone(timeZone) ?? deviceZone(), [timeZone]);
}

/** Today on the organisation's wall clock. */
export const useToday = (): string => localDateAt(useZone(), useNow());
