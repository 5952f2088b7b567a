// One organisation's requests wait for each other here, in memory, and leave the pool to the others.
import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';
import { tooBusy } from './database';

/** By then the app has nearly given up, and a write should not land after it has. */
const LONGEST_WAIT_MS = 5_000;

export type Lanes = <Result>(owner: string, work: () => Promise<Result>) => Promise<Result>;

function lanesOf(width: number): Lanes {
  const lanes = new LRUCache<string, LimitFunction>({ max: 5_000, memoMethod: () => pLimit(width) });
  return (owner, work) => {
    const arrived = performance.now();
    return lanes.memo(owner)(() =>
      performance.now() - arrived > LONGEST_WAIT_MS ? Promise.reject(tooBusy()) : work(),
    );
  };
}

// Together they are narrower than the pool.
export const inWriteLane = lanesOf(3);
export const inReadLane = lanesOf(3);

/** For a read that may keep a core busy, here or in the database. It is entered from the read lane. */
export const oneAtATime = lanesOf(1);

const waiting = new Map<string, Promise<unknown>>();

/**
 * Those who ask the same while it waits in the lane get one answer. It is read after the last of them
 * arrived, so it is as fresh as their own would be.
 */
export function readTogether<Result>(
  owner: string,
  question: string,
  read: () => Promise<Result>,
): Promise<Result> {
  const key = `${owner} ${question}`;
  let answer = waiting.get(key) as Promise<Result> | undefined;
  if (!answer) {
    const close = (): void => void (waiting.get(key) === answer && waiting.delete(key));
    answer = inReadLane(owner, () => (close(), read()));
    answer.catch(close);
    waiting.set(key, answer);
  }
  return answer;
}
