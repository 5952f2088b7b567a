import type pg from 'pg';
import { expect } from 'vitest';
import { outcome, type Answer } from './api-client';

type Call = () => Promise<Answer>;

/**
 * Makes calls race in a chosen order, and gives their outcomes, such as "201, 422 capability_in_use".
 * The first is stopped just before it commits, holding its locks. Each other starts only then, and all are let
 * go when it waits for a lock or has answered. The database must be idle, and a process lets three wait.
 */
export async function raceInOrder(pool: pg.Pool, ...calls: Call[]): Promise<string> {
  const gate = await pool.connect();
  const waiting = async () =>
    (
      await pool.query(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      )
    ).rowCount!;
  const answers: Promise<Answer>[] = [];
  let answered = 0;
  try {
    await gate.query(STOP_AT_COMMIT);
    await gate.query('SELECT pg_advisory_lock(1, 1)');
    for (const call of calls) {
      answers.push(call().finally(() => answered++));
      await expect
        .poll(async () => answered + (await waiting()), { interval: 5 })
        .toBeGreaterThanOrEqual(answers.length);
    }
  } finally {
    await gate.query('SELECT pg_advisory_unlock_all()');
    gate.release();
  }
  return (await Promise.all(answers)).map(outcome).join(', ');
}

// Every write that matters here changes one of these tables.
const STOP_AT_COMMIT = `DO $$ DECLARE changed text; BEGIN
  IF to_regproc('stop_at_commit') IS NOT NULL THEN RETURN; END IF;
  CREATE FUNCTION stop_at_commit() RETURNS trigger LANGUAGE plpgsql
    AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(1, 1); RETURN NULL; END';
  FOREACH changed IN ARRAY '{bookings,organisations,profiles}'::text[] LOOP
    EXECUTE format('CREATE CONSTRAINT TRIGGER stop_at_commit AFTER INSERT OR UPDATE OR DELETE ON %I
                    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION stop_at_commit()', changed);
  END LOOP;
END $$`;
