import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { join } from 'node:path';
import { packageRoot } from '#server/core/package-root';

export const inProject = (...parts: string[]): string => join(packageRoot, ...parts);

/** Starts a tool from node_modules. `cwd` is within the project, and `env` adds to this process's own. */
export function spawnTool(
  name: string,
  args: string[],
  options: SpawnOptions & { cwd?: string } = {},
): ChildProcess {
  return spawn(inProject('node_modules', '.bin', name), args, {
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    cwd: inProject(options.cwd ?? '.'),
    env: { EXPO_NO_TELEMETRY: '1', ...process.env, ...options.env },
  });
}
