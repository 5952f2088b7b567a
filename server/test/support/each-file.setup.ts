import { afterAll, vi } from 'vitest';

// Still argon2id, at its lowest cost. The launcher's tests run the real command, which hashes at full cost.
vi.mock('@node-rs/argon2', async (original) => {
  const argon2 = await original<typeof import('@node-rs/argon2')>();
  return { ...argon2, hash: (password: string) => argon2.hash(password, { memoryCost: 8, timeCost: 1 }) };
});

// Files share a process, so that libraries load once. Our own modules start afresh for each.
vi.resetModules();
afterAll(() => {
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
  vi.useRealTimers();
});
