export const BOOKING_WINDOW_DAYS = 90;
export const STRIP_DAYS = 30;
export const PREVIEW_DAYS = 7;

export const LIMITS = {
  futureBookingsPerConsumer: 20,
  resourcesPerOrganisation: 2000,
  capabilitiesPerOrganisation: 500,
  rulesPerResource: 200,
  rulesPerOrganisation: 10_000,
  closuresPerOrganisation: 500,
  resourcesPerClosure: 200,
  managersPerOrganisation: 100,
  capabilitiesPerRule: 30,
  devicesPerUser: 50,
  connectionsPerUser: 50,
  bookingChangesPerMinute: 60,
  noteCharacters: 500,
  reasonCharacters: 200,
  bodyKilobytes: 64,
  pageSize: 50,
  largestPageSize: 500,
} as const;
