import { describe, expect, it } from 'vitest';
import { batchQuery } from '../../src/database/batched-query.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function createRecordingQuery() {
  const batches: number[][] = [];
  const doubleNumber = batchQuery<number, number>(async (_database, inputs) => {
    batches.push([...inputs]);
    return inputs.map((input) => input * 2);
  });
  return { batches, doubleNumber };
}

describe('a batched query', () => {
  it('runs concurrent calls as one batch', async () => {
    const { batches, doubleNumber } = createRecordingQuery();

    await Promise.all([doubleNumber(server.database, 1), doubleNumber(server.database, 2)]);

    expect(batches).toEqual([[1, 2]]);
  });

  it('caches no result', async () => {
    const { batches, doubleNumber } = createRecordingQuery();

    await doubleNumber(server.database, 1);
    await doubleNumber(server.database, 1);

    expect(batches).toEqual([[1], [1]]);
  });

  it("keeps a transaction's calls in a batch of their own", async () => {
    const { batches, doubleNumber } = createRecordingQuery();

    await server.database
      .transaction()
      .execute((transaction) =>
        Promise.all([doubleNumber(transaction, 1), doubleNumber(server.database, 2)]),
      );

    expect(batches).toEqual([[1], [2]]);
  });
});
