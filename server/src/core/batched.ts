import DataLoader from 'dataloader';

/**
 * Answers the requests of one turn of the event loop with one statement. Nothing is cached, and the
 * statement starts after the last of them arrived, so each answer is as fresh as one read alone.
 */
export function batched<Key, Value>(
  load: (keys: readonly Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value> {
  const loader = new DataLoader(load, { cache: false, maxBatchSize: 50, batchScheduleFn: setImmediate });
  return (key) => loader.load(key);
}
