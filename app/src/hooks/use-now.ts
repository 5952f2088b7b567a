import { localDateAt } from '@resource-booking/domain/zoned-day';
import { useEffect, useState } from 'react';
import { useMembership } from '../store/account.store';

const TICK_MS = 15_000;

/** The time, kept current so that a booking locks and a day turns while its screen is open. */
export function useNow(): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

/** Today on the organisation's wall clock. */
export const useToday = (): string => localDateAt(useMembership().organisation.timeZone, useNow());
