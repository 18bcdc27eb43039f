import { describe, expect, it } from 'vitest';
import type { UnitOfWork } from '../../src/database/unit-of-work.js';
import { recordDeletionRequestByPhone } from '../../src/modules/account/deletion-service.js';
import { suspendReportedAuthor } from '../../src/modules/reports/decisions.js';
import { requestDeletion } from '../support/account-factories.js';
import { runDuringTransaction } from '../support/concurrency.js';
import {
  createOpenNeed,
  createQuotedNeed,
  createQuoteInput,
  needInput,
} from '../support/need-factories.js';
import { createMessagedNeed, submitReport } from '../support/report-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createVerifiedProvider, type TestUser } from '../support/user-factories.js';

const server = useTestServer();
const PROVIDER_PHONE = '+306987654321';

type Restriction = (unitOfWork: UnitOfWork) => Promise<unknown>;

/** Each factory prepares the write that restricts `provider`. */
const restrictionFactories: Record<string, (provider: TestUser) => Promise<Restriction>> = {
  async account_suspended(provider) {
    const { client, messageId } = await createMessagedNeed(server, { provider });
    const reportId = await submitReport(client, 'message', messageId);
    const agent = await createUser(server, { isAgent: true });
    return (unitOfWork) => suspendReportedAuthor(unitOfWork, agent.id, reportId, 'Απάτη.');
  },
  async deletion_pending() {
    return (unitOfWork) => recordDeletionRequestByPhone(unitOfWork, PROVIDER_PHONE);
  },
};

describe.each(Object.entries(restrictionFactories))(
  'a request in progress when %s takes effect',
  (code, createRestriction) => {
    it('leaves no quote', async () => {
      const provider = await createVerifiedProvider(server, {}, { phone: PROVIDER_PHONE });
      const { needId } = await createOpenNeed(server);

      const [response] = await runDuringTransaction(server, await createRestriction(provider), [
        () => provider.post(`/needs/${needId}/quotes`, createQuoteInput(server)),
      ]);

      expect(response?.body.code).toBe(code);
    });

    it('leaves no need', async () => {
      const provider = await createVerifiedProvider(server, {}, { phone: PROVIDER_PHONE });

      const [response] = await runDuringTransaction(server, await createRestriction(provider), [
        () => provider.post('/needs', needInput),
      ]);

      expect(response?.body.code).toBe(code);
    });
  },
);

describe('simultaneous deletion requests', () => {
  it("succeed for two users who have quoted on each other's needs", async () => {
    const first = await createVerifiedProvider(server);
    const second = await createVerifiedProvider(server);
    await createQuotedNeed(server, { client: first, provider: second });
    await createQuotedNeed(server, { client: second, provider: first });

    const responses = await runDuringTransaction(
      server,
      ({ database }) => database.selectFrom('needs').select('id').forUpdate().execute(),
      [() => requestDeletion(first), () => requestDeletion(second)],
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });
});
