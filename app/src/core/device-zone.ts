const resolved = (timeZone?: string): string =>
  new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;

export const deviceZone = (): string => resolved();

/** Both sides are resolved, because one zone can have an old and a new name. */
export const isDeviceZone = (zone: string): boolean => resolved(zone) === resolved();
