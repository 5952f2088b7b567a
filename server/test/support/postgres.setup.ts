import { mkdtemp, rm } from 'node:fs/promises';
import type { TestProject } from 'vitest/node';
import { migrate } from '#server/core/migrate';
import { createClusterIfMissing } from '#server/launcher/postgres/database-cluster';
import { withConnection } from '#server/launcher/postgres/database-connection';
import { startTestPostgres, urlOfDatabase } from './postgres';

declare module 'vitest' {
  interface ProvidedContext {
    /** The server that all test files share. Its database `migrated` is there to be copied. */
    postgresUrl: string;
    /** The folder of a private database that was never started. */
    databaseTemplate: string;
  }
}

export default async function startPostgres(project: TestProject) {
  const template = await mkdtemp('/tmp/booking-template-');
  await createClusterIfMissing(template);
  const postgres = await startTestPostgres(template);
  await withConnection(postgres.url, (client) => client.query('CREATE DATABASE migrated'));
  await migrate(urlOfDatabase(postgres.url, 'migrated'));
  project.provide('postgresUrl', postgres.url);
  project.provide('databaseTemplate', template);
  return async () => {
    await postgres.stop();
    await rm(template, { recursive: true });
  };
}
