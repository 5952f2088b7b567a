import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { findOrInstall, pathFolders } from '#server/launcher/system/system-packages';

export const OLDEST_POSTGRES = 15;
const PREFERRED_POSTGRES = 17;

// Root's home is closed to the account that runs PostgreSQL.
const condaFolder =
  process.getuid?.() === 0 ? '/opt/resource-booking' : join(homedir(), '.local', 'lib', 'resource-booking');

// Debian, Red Hat, Homebrew (twice) and conda-forge keep each version in a folder that is off the PATH.
const versionedHomes = ['/usr/lib/postgresql', '/usr', '/opt/homebrew/opt', '/usr/local/opt', condaFolder];

function programFolders(): string[] {
  const versioned = versionedHomes.filter(existsSync).flatMap((home) =>
    readdirSync(home)
      .filter((name) => /^(postgresql@|pgsql-)?\d+$/.test(name))
      .map((name) => join(home, name, 'bin')),
  );
  return [...versioned, ...pathFolders()];
}

function majorVersion(path: string): number {
  const { stdout } = spawnSync(path, ['--version'], { encoding: 'utf8' });
  return Number(/\(PostgreSQL\) (\d+)/.exec(stdout)?.[1]);
}

/** The path of a PostgreSQL program of that major version, or of the newest one that is supported. */
export function findPostgresProgram(name: string, major?: number): string | undefined {
  return programFolders()
    .map((folder) => join(folder, name))
    .filter(existsSync)
    .map((path) => ({ path, version: majorVersion(path) }))
    .filter(({ version }) => (major ? version === major : version >= OLDEST_POSTGRES))
    .sort((a, b) => b.version - a.version)[0]?.path;
}

const describeVersion = (major?: number): string => `PostgreSQL ${major ?? `${OLDEST_POSTGRES} or later`}`;

/** Like `findPostgresProgram`, for callers that cannot go on without it. */
export function postgresProgram(name: string, major?: number): string {
  const path = findPostgresProgram(name, major);
  if (path) return path;
  throw new Error(`${name} of ${describeVersion(major)} is not installed.`);
}

/** Like `postgresProgram`, but installs PostgreSQL when the program is missing. */
export function ensurePostgresProgram(name: string, major?: number): Promise<string> {
  const version = major ?? PREFERRED_POSTGRES;
  return findOrInstall(describeVersion(major), () => findPostgresProgram(name, major), {
    apt: major ? `postgresql-${major}` : 'postgresql',
    brew: `postgresql@${version}`,
    conda: { spec: `postgresql=${version}`, folder: join(condaFolder, String(version)) },
  });
}
