import type { NeedStatus } from '../../src/database/generated/schema.js';
import {
  createAwardedNeed,
  createCompletedNeed,
  createDoneNeed,
  createPaidNeed,
  createQuotedNeed,
} from './need-factories.js';
import type { TestServer } from './test-server.js';
import { openDispute } from './trust-factories.js';

export type NeedScenario = Awaited<ReturnType<typeof createQuotedNeed>>;

/** Each factory reaches its status through the API, with one client and one provider. */
export const needFactories: Record<NeedStatus, (server: TestServer) => Promise<NeedScenario>> = {
  open: createQuotedNeed,
  awarded: createAwardedNeed,
  done_by_provider: createDoneNeed,
  completed: createCompletedNeed,
  paid: createPaidNeed,
  async cancelled(server) {
    const scenario = await createQuotedNeed(server);
    await scenario.client.post(`/needs/${scenario.needId}/cancel`).expect(200);
    return scenario;
  },
  async expired(server) {
    const scenario = await createQuotedNeed(server);
    server.clock.advanceTime({ days: 4 });
    await server.runDueJobs();
    return scenario;
  },
  async disputed(server) {
    const scenario = await createDoneNeed(server);
    await openDispute(scenario.client, scenario.needId);
    return scenario;
  },
};
