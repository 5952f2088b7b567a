import { knownZone } from '@resource-booking/domain/organisations.contract';

export const deviceZone = (): string => new Intl.DateTimeFormat('en').resolvedOptions().timeZone;

/** Both sides are resolved, because one zone can have an old and a new name. */
export const isDeviceZone = (zone: string): boolean => knownZone(zone) === knownZone(deviceZone());
