import { z } from 'zod';

export interface Tally {
  passed: number;
  failed: number;
}

// A skipped or flaky test has not passed, so it counts as failed.

/** The JSON report of Jest, which Vitest writes too. */
export const jestReport = z
  .object({ numPassedTests: z.number(), numTotalTests: z.number() })
  .transform((report) => ({
    passed: report.numPassedTests,
    failed: report.numTotalTests - report.numPassedTests,
  }));

export const playwrightReport = z
  .object({
    stats: z.object({ expected: z.number(), unexpected: z.number(), flaky: z.number(), skipped: z.number() }),
  })
  .transform(({ stats }) => ({
    passed: stats.expected,
    failed: stats.unexpected + stats.flaky + stats.skipped,
  }));
