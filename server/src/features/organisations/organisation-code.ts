import { randomInt } from 'node:crypto';
import pg from 'pg';

// I and O are left out: people copying a code mistake them for 1 and 0.
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const LENGTH = 8;
const TRIES = 5;

const randomCode = (): string =>
  Array.from({ length: LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** Runs `save` with a fresh code, and again with another if that one is in use. */
export async function withFreshCode<Result>(
  save: (code: string) => Promise<Result>,
  nextCode: () => string = randomCode,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await save(nextCode());
    } catch (error) {
      const collided = error instanceof pg.DatabaseError && error.constraint === 'organisations_code_key';
      if (!collided || attempt === TRIES) throw error;
    }
  }
}
