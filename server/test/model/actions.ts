import { randomUUID } from 'node:crypto';
import { runDueJobs } from '../../dev/due-jobs.js';
import { pickCyclically } from '../../dev/pick-cyclically.js';
import { ProblemError } from '../../src/http/problem.js';
import { paymentBehaviors } from '../support/fake-payment-gateway.js';
import { createQuoteInput } from '../support/need-factories.js';
import type { TestServer } from '../support/test-server.js';
import { disputeInput, resolveDisputeAsAgent } from '../support/trust-factories.js';
import type { TestUser } from '../support/user-factories.js';

interface ActionContext {
  server: TestServer;
  user: TestUser;
  needId: string;
  /** The need as `user` sees it, or the 404 problem. */
  need: {
    quotes?: { id: string; amountCents: number }[];
    ownQuote?: { id: string };
    dispute?: { id: string };
  };
  /** Varies the action's input. */
  variant: number;
}

const createQuoteBody = ({ server, variant }: ActionContext) =>
  createQuoteInput(server, { amountCents: 10_000 + (variant % 20_001) });
const getQuotePath = ({ need }: ActionContext) => `/quotes/${need.ownQuote?.id ?? randomUUID()}`;

/** Keyed by the name in `allowedActions`, which must predict whether the request succeeds. */
export const userActions = {
  quote: (context: ActionContext) =>
    context.user.post(`/needs/${context.needId}/quotes`, createQuoteBody(context)),
  edit_quote: (context: ActionContext) =>
    context.user.patch(getQuotePath(context), createQuoteBody(context)),
  withdraw_quote: (context: ActionContext) =>
    context.user.post(`${getQuotePath(context)}/withdraw`),
  accept({ user, needId, need, variant }: ActionContext) {
    const quote = need.quotes?.length
      ? pickCyclically(need.quotes, variant)
      : { id: randomUUID(), amountCents: 100 };
    return user.post(`/needs/${needId}/accept`, {
      quoteId: quote.id,
      expectedAmountCents: quote.amountCents,
    });
  },
  cancel: ({ user, needId }: ActionContext) => user.post(`/needs/${needId}/cancel`),
  mark_done: ({ user, needId }: ActionContext) => user.post(`/needs/${needId}/mark-done`),
  mark_received: ({ user, needId }: ActionContext) => user.post(`/needs/${needId}/mark-received`),
  pay({ server, user, needId, variant }: ActionContext) {
    server.paymentGateway.behavior = pickCyclically(paymentBehaviors, variant);
    return user.post(`/needs/${needId}/payments`);
  },
  open_dispute: ({ user, needId }: ActionContext) =>
    user.post(`/needs/${needId}/disputes`, disputeInput),
  review: ({ user, needId, variant }: ActionContext) =>
    user.post(`/needs/${needId}/reviews`, { stars: 1 + (variant % 5), text: '' }),
};
export type UserAction = keyof typeof userActions;

/** What the agent, the bank, the clock and the job queue do, and a dispute's withdrawal. */
export const otherActions = {
  async withdrawDispute({ user, need }: ActionContext) {
    if (need.dispute) await user.post(`/disputes/${need.dispute.id}/withdraw`);
  },
  async resolveDispute({ server, need, variant }: ActionContext) {
    if (!need.dispute) return;
    const resolution = pickCyclically(['resolved_client', 'resolved_provider'] as const, variant);
    await resolveDisputeAsAgent(server, need.dispute.id, resolution).catch((error) => {
      if (!(error instanceof ProblemError)) throw error;
    });
  },
  async resolveCharges({ server, variant }: ActionContext) {
    server.paymentGateway.resolvePendingCharges(
      pickCyclically(['succeeded', 'failed'] as const, variant),
    );
  },
  async advanceClock({ server, variant }: ActionContext) {
    server.clock.advanceTime({ hours: pickCyclically([1, 2, 25, 170], variant) });
  },
  async runJobs({ server }: ActionContext) {
    await runDueJobs(server);
  },
};
