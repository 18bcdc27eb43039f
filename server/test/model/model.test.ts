import fc from 'fast-check';
import { expect, it } from 'vitest';
import { pickCyclically } from '../../dev/pick-cyclically.js';
import { resetServer } from '../../dev/reset.js';
import { listViolations } from '../support/invariants.js';
import { createOpenNeed, getNeedStatus } from '../support/need-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createVerifiedProvider, type TestUser } from '../support/user-factories.js';
import { otherActions, userActions, type UserAction } from './actions.js';

const server = useTestServer();
const settings = {
  seed: Number(process.env.MODEL_SEED ?? 1),
  numRuns: Number(process.env.MODEL_RUN_COUNT ?? 40),
};

// The product's rules, stated apart from the server's own table.
const nextStatuses: Record<string, string[]> = {
  open: ['awarded', 'expired', 'cancelled'],
  awarded: ['done_by_provider', 'disputed'],
  done_by_provider: ['completed', 'disputed'],
  completed: ['paid', 'disputed'],
  disputed: ['awarded', 'done_by_provider', 'completed', 'cancelled'],
};

const stepArbitrary = fc.record({
  // Most steps take an allowed action, so that sequences reach the late statuses.
  kind: fc.constantFrom('allowed', 'allowed', 'allowed', 'any', 'other', 'other'),
  userIndex: fc.nat(2),
  actionIndex: fc.noBias(fc.nat(1000)),
  variant: fc.noBias(fc.nat(100_000)),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runStep(user: TestUser, needId: string, { kind, actionIndex, variant }: Step) {
  const need = (await user.get(`/needs/${needId}`)).body;
  const context = { server, user, needId, need, variant };
  if (kind === 'other') {
    return pickCyclically(Object.values(otherActions), actionIndex)(context);
  }

  const allowedActions: string[] = need.allowedActions ?? [];
  const candidates = (Object.keys(userActions) as UserAction[]).filter(
    (name) => kind === 'any' || (allowedActions.includes(name) && name !== 'cancel'),
  );
  if (candidates.length === 0) return;
  const action = pickCyclically(candidates, actionIndex);
  const response = await userActions[action](context);

  const isRepeatedPayment =
    action === 'pay' && need.status === 'paid' && need.viewerRole === 'client';
  const description = `${action} on a need with status ${need.status}: ${response.text}`;
  expect(response.status, description).toBeLessThan(500);
  expect(response.ok, description).toBe(allowedActions.includes(action) || isRepeatedPayment);
}

async function expectLegalHistory() {
  const events = await server.database
    .selectFrom('needEvents')
    .select('status')
    .orderBy('id')
    .execute();
  let allowedStatuses = ['open'];
  for (const { status } of events) {
    expect(allowedStatuses).toContain(status);
    allowedStatuses = nextStatuses[status] ?? [];
  }
  return events.map((event) => event.status);
}

/** Once the bank has answered and the jobs have run, the client has paid for a paid need only. */
async function expectSettledMoney(needId: string) {
  server.paymentGateway.behavior = 'succeed';
  server.paymentGateway.resolvePendingCharges('succeeded');
  server.clock.advanceTime({ days: 2 });
  await server.runDueJobs();

  const status = await getNeedStatus(server, needId);
  const keptCharges = server.paymentGateway.charges.filter(
    (charge) => charge.status === 'succeeded',
  );
  if (status !== 'disputed') expect(keptCharges).toHaveLength(status === 'paid' ? 1 : 0);
}

it('keeps the invariants under random sequences of actions', { timeout: 900_000 }, async () => {
  const reachedStatuses = new Set<string>();

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 35, maxLength: 45 }),
    async (steps) => {
      await resetServer(server.pool, server);
      const { client, needId } = await createOpenNeed(server);
      const users = [
        client,
        await createVerifiedProvider(server),
        await createVerifiedProvider(server),
      ];

      for (const step of steps) {
        await runStep(pickCyclically(users, step.userIndex), needId, step);
        expect(await listViolations(server.pool, server.paymentGateway.charges)).toEqual([]);
      }
      await expectSettledMoney(needId);
      for (const status of await expectLegalHistory()) reachedStatuses.add(status);
    },
  );
  await fc.assert(property, { ...settings, endOnFailure: true });

  expect(reachedStatuses.size).toBe(8);
});
