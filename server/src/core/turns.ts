import { setImmediate as nextTurn } from 'node:timers/promises';

const SHARE_MS = 3;

const spent = new Map<string, number>();
let turnEnded: Promise<void> | undefined;

/** Runs a computation now, or in a later turn of the event loop if its organisation has had its share of this one. */
export async function inTurn<Result>(orgId: string, compute: () => Result): Promise<Result> {
  while ((spent.get(orgId) ?? 0) > SHARE_MS) await turnEnded;
  turnEnded ??= nextTurn().then(() => {
    spent.clear();
    turnEnded = undefined;
  });
  const started = performance.now();
  try {
    return compute();
  } finally {
    spent.set(orgId, (spent.get(orgId) ?? 0) + performance.now() - started);
  }
}
