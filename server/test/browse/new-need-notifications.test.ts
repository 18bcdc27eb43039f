import { describe, expect, it } from 'vitest';
import { enqueueJob } from '../../src/jobs/job.js';
import { notifyMatchingProvidersJob } from '../../src/modules/browse/jobs.js';
import { createOpenNeed } from '../support/need-factories.js';
import { listNotificationKinds } from '../support/notification-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createVerifiedProvider, type TestUser } from '../support/user-factories.js';

const server = useTestServer();
// 105 km from the need in Heraklion.
const chaniaBase = { baseLat: 35.5138, baseLng: 24.018 };

async function runJobsAndListKinds(provider: TestUser) {
  await server.runDueJobs();
  return listNotificationKinds(server, provider);
}

describe('a new need', () => {
  it('notifies a provider whose radius covers it', async () => {
    const provider = await createVerifiedProvider(server, { ...chaniaBase, radiusKm: 110 });
    await createOpenNeed(server);

    expect(await runJobsAndListKinds(provider)).toEqual(['new_need']);
  });

  it.each([
    ['is too far away', { ...chaniaBase, radiusKm: 100 }, {}],
    ['works in another category', { categories: ['home' as const] }, {}],
    ['is not verified', { verification: 'pending' as const }, {}],
    ['is suspended', {}, { suspensionReason: 'Spam' }],
  ])('does not notify a provider who %s', async (_description, profile, user) => {
    const provider = await createVerifiedProvider(server, profile, user);
    await createOpenNeed(server);

    expect(await runJobsAndListKinds(provider)).toEqual([]);
  });

  it('does not notify its own client', async () => {
    const provider = await createVerifiedProvider(server);
    await createOpenNeed(server, { client: provider });

    expect(await runJobsAndListKinds(provider)).toEqual([]);
  });

  it('does not notify a blocked provider', async () => {
    const provider = await createVerifiedProvider(server);
    const { client } = await createOpenNeed(server);
    await client.put(`/me/blocks/${provider.id}`);

    expect(await runJobsAndListKinds(provider)).toEqual([]);
  });

  it('notifies nobody when it was cancelled before the job ran', async () => {
    const provider = await createVerifiedProvider(server);
    const { client, needId } = await createOpenNeed(server);
    await client.post(`/needs/${needId}/cancel`).expect(200);

    expect(await runJobsAndListKinds(provider)).toEqual([]);
  });

  it('notifies once when the job runs twice', async () => {
    const provider = await createVerifiedProvider(server);
    const { needId } = await createOpenNeed(server);
    await server.runDueJobs();
    await enqueueJob(server.database, notifyMatchingProvidersJob, { needId });

    expect(await runJobsAndListKinds(provider)).toEqual(['new_need']);
  });
});
