import { defineConfig } from 'vitest/config';

const HOST_ZONES = ['UTC', 'America/New_York', 'Asia/Tokyo'];

export default defineConfig({
  test: {
    projects: [
      // The slot rules must not depend on the zone of the machine that runs them.
      ...HOST_ZONES.map((TZ) => ({
        test: {
          name: `domain ${TZ}`,
          include: ['domain/test/**/*.test.ts'],
          env: { TZ },
          testTimeout: 60_000,
        },
      })),
      {
        test: {
          name: 'server',
          include: ['server/test/**/*.test.ts'],
          globalSetup: 'server/test/support/postgres.setup.ts',
          setupFiles: 'server/test/support/each-file.setup.ts',
          isolate: false,
          env: { TZ: 'America/Los_Angeles' },
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});
