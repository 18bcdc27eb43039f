import { describe, expect, it } from 'vitest';
import { hideReportedContent } from '../../src/modules/reports/decisions.js';
import { createAwardedNeed, createPaidNeed, needInput } from '../support/need-factories.js';
import { submitReport } from '../support/report-factories.js';
import { useTestServer } from '../support/test-server.js';
import { openDispute, runAsAgent } from '../support/trust-factories.js';
import type { TestUser } from '../support/user-factories.js';

const server = useTestServer();

async function hideNeed({ provider, needId }: { provider: TestUser; needId: string }) {
  const reportId = await submitReport(provider, 'need', needId);
  await runAsAgent(server, (unitOfWork, agentId) =>
    hideReportedContent(unitOfWork, agentId, reportId, 'Προσβλητικός τίτλος.'),
  );
}

async function expectNoTitle(provider: TestUser, path: string) {
  expect((await provider.get(path).expect(200)).text).not.toContain(needInput.title);
}

describe('the title of a hidden need', () => {
  it.each([
    '/me/quotes',
    '/me/threads',
    '/me/notifications',
    '/me/earnings/paid-needs',
    '/needs/{id}/receipt',
  ])('is withheld from its provider at %s', async (path) => {
    const scenario = await createPaidNeed(server);
    await hideNeed(scenario);

    await expectNoTitle(scenario.provider, path.replace('{id}', scenario.needId));
  });

  it("is withheld from its provider's dispute", async () => {
    const scenario = await createAwardedNeed(server);
    await hideNeed(scenario);
    const disputeId = await openDispute(scenario.provider, scenario.needId);

    await expectNoTitle(scenario.provider, `/disputes/${disputeId}`);
  });

  it("is withheld from its provider's deletion status", async () => {
    const scenario = await createAwardedNeed(server);
    await hideNeed(scenario);

    await expectNoTitle(scenario.provider, '/me/deletion-request');
  });
});
