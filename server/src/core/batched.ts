import DataLoader from 'dataloader';

/**
 * Answers with one statement all the requests that arrive while the last one runs, or within one turn of the
 * event loop. Nothing is cached, and the statement starts after the last of them arrived, so each answer is as
 * fresh as one made alone.
 */
export function batched<Key, Value>(
  load: (keys: readonly Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value> {
  let running: Promise<unknown> = Promise.resolve();
  const loader = new DataLoader(
    (keys: readonly Key[]) => {
      const loading = load(keys);
      running = loading.catch(() => undefined);
      return loading;
    },
    {
      cache: false,
      maxBatchSize: 50,
      batchScheduleFn: (send) => void running.then(() => setImmediate(send)),
    },
  );
  return (key) => loader.load(key);
}
