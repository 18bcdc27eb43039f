import { expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';
import {
  createVerificationCase,
  listAuditActions,
  signInAgent,
} from '../support/agent-factories.js';

const server = useTestServer();

async function createViewedAndApprovedCase() {
  const verification = await createVerificationCase(server);
  const agent = await signInAgent(server);
  await agent.get(`/photos/${verification.idPhoto}`).expect(200);
  await agent.decide(verification.path, 'approve_verification').expect(204);
  return { ...verification, agent };
}

it("logs who viewed which verification's document", async () => {
  const { id, agent } = await createViewedAndApprovedCase();

  const response = await agent.get('/audit-log?type=views');

  expect(response.body.items).toMatchObject([
    { action: 'view_document', agentId: agent.id, targetId: id, targetName: 'Νίκος Παππάς' },
  ]);
});

it('keeps a document out of the browser cache, so that every view is logged', async () => {
  const { idPhoto, agent } = await createViewedAndApprovedCase();

  await agent.get(`/photos/${idPhoto}`).expect('Cache-Control', 'no-store');
});

it('lists the newest entry first', async () => {
  const { path, agent } = await createViewedAndApprovedCase();
  await agent.decide(path, 'revoke_verification').expect(204);

  expect(await listAuditActions(agent, '?type=decisions')).toEqual([
    'revoke_verification',
    'approve_verification',
  ]);
});

it('pages to older entries', async () => {
  const { agent } = await createViewedAndApprovedCase();
  const { nextCursor } = (await agent.get('/audit-log?limit=1')).body;

  expect(await listAuditActions(agent, `?cursor=${nextCursor}`)).toEqual(['view_document']);
});

it("keeps the entries, without the name, after the provider's erasure", async () => {
  const { provider, agent } = await createViewedAndApprovedCase();

  await provider.post('/me/deletion-request');
  await server.runDueJobs();

  const response = await agent.get('/audit-log');
  expect(response.body.items).toMatchObject([{ targetName: null }, { targetName: null }]);
});
