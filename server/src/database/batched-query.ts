import DataLoader from 'dataloader';
import type { Database } from './database.js';

const MAX_BATCH_SIZE = 100;

/**
 * For a query that every request makes. The calls of one event loop iteration share one statement,
 * so a busy instance makes fewer round trips and an idle one waits for nothing. No result is cached.
 * `runBatch` returns one result for each input, in the same order.
 */
export function batchQuery<Input, Result>(
  runBatch: (database: Database, inputs: readonly Input[]) => Promise<Result[]>,
): (database: Database, input: Input) => Promise<Result> {
  // A transaction is a Database of its own, so its calls never share a statement with others.
  const loaders = new WeakMap<Database, DataLoader<Input, Result>>();
  return (database, input) => {
    const loader =
      loaders.get(database) ??
      new DataLoader((inputs: readonly Input[]) => runBatch(database, inputs), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: setImmediate,
      });
    loaders.set(database, loader);
    return loader.load(input);
  };
}
