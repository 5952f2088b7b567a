export const BOOKING_WINDOW_DAYS = 90;
export const STRIP_DAYS = 30;
export const PREVIEW_DAYS = 7;

export const LIMITS = {
  futureBookingsPerConsumer: 20,
  resourcesPerOrganisation: 2000,
  capabilitiesPerOrganisation: 500,
  rulesPerResource: 200,
  capabilitiesPerRule: 30,
  devicesPerUser: 50,
  noteCharacters: 500,
  bodyKilobytes: 64,
  pageSize: 50,
  largestPageSize: 500,
} as const;
