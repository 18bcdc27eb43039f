import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/database/unit-of-work.js';
import { recordDeletionRequestByPhone } from '../../src/modules/account/deletion-service.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/user-factories.js';
import { isErased } from '../support/account-factories.js';

const server = useTestServer();
const phone = '+306944556677';

function requestByPhone() {
  return runInTransaction(server.dependencies, (unitOfWork) =>
    recordDeletionRequestByPhone(unitOfWork, phone),
  );
}

describe("the operator's deletion request", () => {
  it('erases the user with that phone when jobs run', async () => {
    const user = await createUser(server, { phone });
    await requestByPhone();
    await server.runDueJobs();
    expect(await isErased(server, user)).toBe(true);
  });

  it('refuses a phone that two users share', async () => {
    await createUser(server, { phone });
    await createUser(server, { phone });
    await expect(requestByPhone()).rejects.toThrow('phone matches 2 users');
  });
});
