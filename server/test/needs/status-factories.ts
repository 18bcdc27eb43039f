import type { NeedStatus } from '../../src/database/generated/schema.js';
import {
  createAwardedNeed,
  createCompletedNeed,
  createDoneNeed,
  createPaidNeed,
  createQuotedNeed,
} from '../support/need-factories.js';
import type { TestServer } from '../support/test-server.js';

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
    const dispute = { reason: 'quality', description: 'Ο θερμοσίφωνας στάζει ακόμη.' };
    await scenario.client.post(`/needs/${scenario.needId}/disputes`, dispute).expect(201);
    return scenario;
  },
};
