import { describe, expect, it } from 'vitest';
import type { NeedStatus, PartyRole } from '../../src/database/generated/schema.js';
import { getNeedStatus } from '../support/need-factories.js';
import { listNotificationKinds } from '../support/notification-factories.js';
import { needFactories, type NeedScenario } from '../support/status-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const statuses = Object.keys(needFactories) as NeedStatus[];

const transitions: { path: string; role: PartyRole; from: NeedStatus; to: NeedStatus }[] = [
  { path: 'accept', role: 'client', from: 'open', to: 'awarded' },
  { path: 'cancel', role: 'client', from: 'open', to: 'cancelled' },
  { path: 'mark-done', role: 'provider', from: 'awarded', to: 'done_by_provider' },
  { path: 'mark-received', role: 'client', from: 'done_by_provider', to: 'completed' },
];

function sendTransition(scenario: NeedScenario, role: PartyRole, path: string) {
  const { needId, quoteId, amountCents } = scenario;
  const body = path === 'accept' ? { quoteId, expectedAmountCents: amountCents } : undefined;
  return scenario[role].post(`/needs/${needId}/${path}`, body);
}

describe.each(transitions)('POST /needs/{id}/$path', ({ path, role, from, to }) => {
  const otherRole = role === 'client' ? 'provider' : 'client';

  it(`moves the need from ${from} to ${to} and records the ${role} as actor`, async () => {
    const scenario = await needFactories[from](server);

    const { body } = await sendTransition(scenario, role, path);

    expect(body.status).toBe(to);
    expect(body.events.at(-1)).toMatchObject({ status: to, actorRole: role });
  });

  it.each([
    ...statuses.filter((status) => status !== from).map((status) => [role, status] as const),
    ...statuses.map((status) => [otherRole, status] as const),
  ])('refuses the %s while the need is %s', async (actorRole, status) => {
    const scenario = await needFactories[status](server);

    const response = await sendTransition(scenario, actorRole, path);

    expect([404, 409]).toContain(response.status);
    expect(await getNeedStatus(server, scenario.needId)).toBe(status);
  });
});

describe('notifications of a transition', () => {
  it.each([
    ['cancelled', 'provider', 'need_cancelled'],
    ['expired', 'provider', 'need_expired'],
    ['expired', 'client', 'need_expired'],
    ['done_by_provider', 'client', 'work_done'],
    ['completed', 'provider', 'work_received'],
  ] as const)('a need that becomes %s sends the %s %s', async (status, role, expectedKind) => {
    const scenario = await needFactories[status](server);

    expect(await listNotificationKinds(server, scenario[role])).toContain(expectedKind);
  });
});

describe('closing a need without an award', () => {
  it.each(['cancelled', 'expired'] as const)('loses the quotes when it is %s', async (status) => {
    const { provider, needId } = await needFactories[status](server);

    expect((await provider.get(`/needs/${needId}`)).body.ownQuote.status).toBe('lost');
  });
});

describe('allowedActions', () => {
  it.each<[NeedStatus, PartyRole, string[]]>([
    ['open', 'client', ['accept', 'cancel', 'raise_budget']],
    ['open', 'provider', ['edit_quote', 'withdraw_quote', 'boost']],
    ['awarded', 'client', ['open_dispute', 'propose_visit']],
    ['awarded', 'provider', ['mark_done', 'open_dispute', 'propose_visit']],
    ['done_by_provider', 'client', ['mark_received', 'open_dispute']],
    ['done_by_provider', 'provider', ['open_dispute']],
    ['completed', 'client', ['pay', 'open_dispute']],
    ['completed', 'provider', ['open_dispute']],
    ['paid', 'client', ['review']],
    ['paid', 'provider', ['review']],
    ['cancelled', 'client', ['repost']],
    ['cancelled', 'provider', []],
    ['expired', 'client', ['repost']],
    ['expired', 'provider', []],
    ['disputed', 'client', []],
    ['disputed', 'provider', []],
  ])('of a need that is %s offers the %s %j', async (status, role, expectedActions) => {
    const scenario = await needFactories[status](server);

    const { body } = await scenario[role].get(`/needs/${scenario.needId}`);

    expect(body.allowedActions).toEqual(expectedActions);
  });

  it('offers a suspended client nothing on an open need', async () => {
    const { client, needId } = await needFactories.open(server);
    await server.database
      .updateTable('users')
      .set({ suspensionReason: 'Spam' })
      .where('id', '=', client.id)
      .execute();

    expect((await client.get(`/needs/${needId}`)).body.allowedActions).toEqual([]);
  });
});
