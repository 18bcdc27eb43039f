import { expect, it } from 'vitest';
import { seedDatabase } from '../dev/seed/seed.js';
import { needStatusSchema } from '../src/modules/needs/state-schemas.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

it('seeds a need in every status', { timeout: 300_000 }, async () => {
  await seedDatabase(server, server.clock);

  const needs = await server.database.selectFrom('needs').select('status').distinct().execute();

  expect(needs.map((need) => need.status).sort()).toEqual(needStatusSchema.options.toSorted());
});
