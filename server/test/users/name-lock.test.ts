import { describe, expect, it } from 'vitest';
import { updateAccount } from '../../src/modules/users/service.js';
import { getUser } from '../../src/modules/users/queries.js';
import { approveVerification } from '../../src/modules/verification/decisions.js';
import { submitVerification } from '../../src/modules/verification/service.js';
import { createVerificationCase, signInAgent } from '../support/agent-factories.js';
import { runDuringTransaction } from '../support/concurrency.js';
import { uploadPhoto } from '../support/photo-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createVerifiedProvider } from '../support/user-factories.js';

const server = useTestServer();

const currentName = { displayName: 'Νίκος Παππάς' };
const newName = { displayName: 'Γιώργος Μανάς' };

describe("a provider's name", () => {
  it.each(['pending', 'verified'] as const)('is locked while %s', async (verification) => {
    const provider = await createVerifiedProvider(server, { verification });

    const response = await provider.patch('/me', newName);

    expect(response.body).toMatchObject({ status: 409, code: 'name_locked' });
  });

  it.each(['none', 'rejected'] as const)(
    'can change with verification %s',
    async (verification) => {
      const provider = await createVerifiedProvider(server, { verification });

      expect((await provider.patch('/me', newName)).body).toMatchObject(newName);
    },
  );

  it('can change after a revocation', async () => {
    const { provider, path } = await createVerificationCase(server);
    const agent = await signInAgent(server);
    await agent.decide(path, 'approve_verification').expect(204);
    await agent.decide(path, 'revoke_verification').expect(204);

    expect((await provider.patch('/me', newName)).body).toMatchObject(newName);
  });
});

it.each([{ phone: '+306944556677' }, { locale: 'en' }, { ...currentName, phone: '+306944556677' }])(
  'lets a verified provider save %j',
  async (changes) => {
    const provider = await createVerifiedProvider(server, {}, currentName);

    expect((await provider.patch('/me', changes)).body).toMatchObject(changes);
  },
);

describe('a name change in progress', () => {
  it('is refused when a submission commits first', async () => {
    const provider = await createVerifiedProvider(server, { verification: 'none' });
    const documents = { idPhoto: await uploadPhoto(provider), certificatePhotos: [] };

    const [response] = await runDuringTransaction(
      server,
      (unitOfWork) => submitVerification(unitOfWork, provider.id, documents),
      [() => provider.patch('/me', newName)],
    );

    expect(response?.body.code).toBe('name_locked');
  });

  it('is refused when an approval commits first', async () => {
    const { provider, id } = await createVerificationCase(server);
    const agent = await createUser(server, { isAgent: true });

    const [response] = await runDuringTransaction(
      server,
      (unitOfWork) => approveVerification(unitOfWork, agent.id, id),
      [() => provider.patch('/me', newName)],
    );

    expect(response?.body.code).toBe('name_locked');
  });

  it('cannot restore the name that a simultaneous change and submission replaced', async () => {
    const provider = await createVerifiedProvider(server, { verification: 'none' }, currentName);
    const user = await getUser(server.database, provider.id);
    const documents = { idPhoto: await uploadPhoto(provider), certificatePhotos: [] };

    const [response] = await runDuringTransaction(
      server,
      async (unitOfWork) => {
        await updateAccount(unitOfWork, user, newName);
        await submitVerification(unitOfWork, provider.id, documents);
      },
      [() => provider.patch('/me', currentName)],
    );

    expect(response?.body.code).toBe('name_locked');
  });
});
