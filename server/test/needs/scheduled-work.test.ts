import { describe, expect, it } from 'vitest';
import { enqueueJob } from '../../src/jobs/job.js';
import { autoCompleteNeedJob, expireNeedJob } from '../../src/modules/needs/jobs.js';
import { runJobsAfter } from '../support/jobs.js';
import {
  createAwardedNeed,
  createDoneNeed,
  createOpenNeed,
  getNeedStatus,
} from '../support/need-factories.js';
import { listNotificationKinds } from '../support/notification-factories.js';
import { needFactories } from '../support/status-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe('expiry', () => {
  it('expires an open need at its deadline', async () => {
    const { needId } = await createOpenNeed(server);

    await runJobsAfter(server, { hours: 74 });

    expect(await getNeedStatus(server, needId)).toBe('expired');
  });

  it('reports a need past its deadline as expired before the job has run', async () => {
    const { client, needId } = await createOpenNeed(server);

    server.clock.advanceTime({ hours: 74 });

    const { body } = await client.get(`/needs/${needId}`);
    expect(body).toMatchObject({ status: 'expired', allowedActions: ['repost'] });
  });

  it('leaves an awarded need as it is', async () => {
    const { needId } = await createAwardedNeed(server);

    await runJobsAfter(server, { hours: 74 });

    expect(await getNeedStatus(server, needId)).toBe('awarded');
  });

  it('ignores a job that runs before the deadline', async () => {
    const { needId } = await createOpenNeed(server);
    await enqueueJob(server.database, expireNeedJob, { needId });

    await server.runDueJobs();

    expect(await getNeedStatus(server, needId)).toBe('open');
  });

  it('notifies once when the job runs twice', async () => {
    const { client, needId } = await needFactories.expired(server);
    await enqueueJob(server.database, expireNeedJob, { needId });

    await server.runDueJobs();

    expect(await listNotificationKinds(server, client)).toEqual(['new_quote', 'need_expired']);
  });
});

describe('auto-completion', () => {
  it('completes a need seven days after the work was marked done', async () => {
    const { client, needId } = await createDoneNeed(server);

    await runJobsAfter(server, { hours: 7 * 24 + 2 });

    const { body } = await client.get(`/needs/${needId}`);
    expect(body.events.at(-1)).toMatchObject({ status: 'completed', actorRole: 'system' });
  });

  it('ignores a job that runs before the seventh day', async () => {
    const { needId } = await createDoneNeed(server);
    await enqueueJob(server.database, autoCompleteNeedJob, { needId });

    await runJobsAfter(server, { hours: 7 * 24 - 2 });

    expect(await getNeedStatus(server, needId)).toBe('done_by_provider');
  });

  it('notifies the client', async () => {
    const { client } = await createDoneNeed(server);

    await runJobsAfter(server, { hours: 7 * 24 + 2 });

    expect(await listNotificationKinds(server, client)).toContain('auto_completed');
  });

  it('charges nothing', async () => {
    const { client, needId } = await createDoneNeed(server);

    await runJobsAfter(server, { hours: 7 * 24 + 2 });

    expect((await client.get(`/needs/${needId}`)).body.payment).toBeNull();
  });

  it('leaves a disputed need as it is', async () => {
    const { needId } = await needFactories.disputed(server);

    await runJobsAfter(server, { hours: 7 * 24 + 2 });

    expect(await getNeedStatus(server, needId)).toBe('disputed');
  });
});
