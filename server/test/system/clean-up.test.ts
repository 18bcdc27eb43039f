import { describe, expect, it } from 'vitest';
import { enqueueJob } from '../../src/jobs/job.js';
import { replaceNeedPhotos } from '../../src/modules/needs/posting-queries.js';
import { cleanUpJob } from '../../src/modules/system/jobs.js';
import { deleteExpiredData } from '../../src/modules/system/service.js';
import { runDuringTransaction } from '../support/concurrency.js';
import { needInput, postNeed } from '../support/need-factories.js';
import { countPhotoFiles, uploadPhoto } from '../support/photo-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/user-factories.js';

const server = useTestServer();

async function runCleanUpAfterDays(days: number) {
  server.clock.advanceTime({ days });
  await enqueueJob(server.database, cleanUpJob, {});
  await server.runDueJobs();
}

describe('the clean-up job', () => {
  it('deletes an upload that is still unattached after a week', async () => {
    const photoId = await uploadPhoto(await createUser(server));

    await runCleanUpAfterDays(8);

    expect(await countPhotoFiles(server, [photoId])).toBe(0);
  });

  it('deletes the request counter of an IP address after its minute', async () => {
    await server.anonymous.post('/auth/google', { idToken: 'invalid' }).expect(401);

    await runCleanUpAfterDays(1);

    expect(await server.database.selectFrom('rateLimits').selectAll().execute()).toEqual([]);
  });

  it('keeps a current request counter', async () => {
    await server.anonymous.post('/auth/google', { idToken: 'invalid' }).expect(401);

    await runCleanUpAfterDays(0);

    expect(await server.database.selectFrom('rateLimits').selectAll().execute()).toHaveLength(1);
  });

  it('keeps a recent upload', async () => {
    const photoId = await uploadPhoto(await createUser(server));

    await runCleanUpAfterDays(6);

    expect(await countPhotoFiles(server, [photoId])).toBe(2);
  });

  it("keeps a need's photo", async () => {
    const client = await createUser(server);
    const photoId = await uploadPhoto(client);
    await postNeed(client, { photos: [photoId] });

    await runCleanUpAfterDays(8);

    expect(await countPhotoFiles(server, [photoId])).toBe(2);
  });

  it('deletes a photo that was removed from its need after an earlier clean-up', async () => {
    const client = await createUser(server);
    const photoId = await uploadPhoto(client);
    const needId = await postNeed(client, { photos: [photoId], deadlineDays: 14 });
    await runCleanUpAfterDays(8);
    await client.put(`/needs/${needId}`, needInput).expect(200);

    await runCleanUpAfterDays(1);

    expect(await countPhotoFiles(server, [photoId])).toBe(0);
  });

  it('deletes expired tokens', async () => {
    await createUser(server);

    await runCleanUpAfterDays(91);

    expect(await server.database.selectFrom('authTokens').select('id').execute()).toEqual([]);
  });

  it('deletes stored responses after a day', async () => {
    const client = await createUser(server);
    await client.post('/needs', needInput).set('Idempotency-Key', 'key').expect(201);

    await runCleanUpAfterDays(2);

    expect(await server.database.selectFrom('idempotentResponses').selectAll().execute()).toEqual(
      [],
    );
  });

  it('keeps an old upload that is being attached', async () => {
    const client = await createUser(server);
    const photoId = await uploadPhoto(client);
    const needId = await postNeed(client);
    server.clock.advanceTime({ days: 8 });

    await runDuringTransaction(
      server,
      ({ database }) => replaceNeedPhotos(database, needId, [photoId]),
      [() => deleteExpiredData(server.dependencies)],
    );

    expect(await countPhotoFiles(server, [photoId])).toBe(2);
  });
});
