// The address is inlined at build time, so a build without one holds no Sentry code.
const reporter = process.env.EXPO_PUBLIC_SENTRY_DSN ? import('./sentry-reporter').catch(() => null) : null;

export function startCrashReports(): void {
  void reporter?.then((sentry) => sentry?.startSentry());
}

export function reportCrash(error: unknown): void {
  void reporter?.then((sentry) => sentry?.sendCrash(error));
}

/** `route` is the contract's pattern, such as "GET /bookings/:id", and never an address. */
export function reportFailedCall(route: string, outcome: number | string): void {
  void reporter?.then((sentry) => sentry?.sendFailedCall(`${route} failed: ${outcome}`));
}
