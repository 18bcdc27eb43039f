import type { z } from 'zod';
import type { UnitOfWork } from '../../database/unit-of-work.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { defineRoute, defineTransactionalRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getNeedDetail } from './detail-service.js';
import { acceptanceSchema, budgetInputSchema, needInputSchema } from './input-schemas.js';
import { acceptQuote, cancelNeed, markDone, markReceived } from './lifecycle-service.js';
import { listMyNeeds } from './list-service.js';
import { editNeed, postNeed, raiseBudget } from './posting-service.js';
import { myNeedPageSchema, needDetailSchema } from './schemas.js';

interface NeedWriteContract<Body extends z.ZodType> {
  method: 'post' | 'put';
  path: string;
  operationId: string;
  summary: string;
  access: 'active' | 'signedIn';
  body?: Body;
}

/** Declares a write to an existing need, which answers with the need's new detail. */
function defineNeedWriteRoute<Body extends z.ZodType>(
  contract: NeedWriteContract<Body>,
  writeNeed: (
    unitOfWork: UnitOfWork,
    userId: string,
    needId: string,
    body: z.output<Body>,
  ) => Promise<void>,
): Route {
  return defineTransactionalRoute(
    { ...contract, params: idParamsSchema, response: needDetailSchema },
    async (unitOfWork, { user, params, body }) => {
      await writeNeed(unitOfWork, user.id, params.id, body);
      return getNeedDetail(unitOfWork, user, params.id);
    },
  );
}

export const needRoutes: Route[] = [
  defineTransactionalRoute(
    {
      method: 'post',
      path: '/needs',
      operationId: 'postNeed',
      summary: 'Post a need',
      access: 'active',
      body: needInputSchema,
      response: needDetailSchema,
      status: 201,
    },
    async (unitOfWork, { user, body }) =>
      getNeedDetail(unitOfWork, user, await postNeed(unitOfWork, user.id, body)),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/me/needs',
      operationId: 'listMyNeeds',
      summary: "List the user's needs by group, newest first within a group",
      access: 'signedIn',
      query: pageQuerySchema,
      response: myNeedPageSchema,
    },
    ({ database, clock }, { user, query }) =>
      listMyNeeds({ database, now: clock.getTime() }, user, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/needs/{id}',
      operationId: 'getNeed',
      summary: 'Get a need as its client or a provider sees it',
      access: 'signedIn',
      params: idParamsSchema,
      response: needDetailSchema,
    },
    ({ database, clock }, { user, params }) =>
      getNeedDetail({ database, now: clock.getTime() }, user, params.id),
  ),
  defineNeedWriteRoute(
    {
      method: 'put',
      path: '/needs/{id}',
      operationId: 'editNeed',
      summary: 'Edit a need before its first quote. The deadline counts from the edit',
      access: 'active',
      body: needInputSchema,
    },
    editNeed,
  ),
  defineNeedWriteRoute(
    {
      method: 'post',
      path: '/needs/{id}/raise-budget',
      operationId: 'raiseBudget',
      summary: 'Raise the budget of an open need',
      access: 'active',
      body: budgetInputSchema,
    },
    (unitOfWork, userId, needId, body) => raiseBudget(unitOfWork, userId, needId, body.budgetCents),
  ),
  defineNeedWriteRoute(
    {
      method: 'post',
      path: '/needs/{id}/accept',
      operationId: 'acceptQuote',
      summary: 'Accept a quote at the amount that the client saw',
      access: 'active',
      body: acceptanceSchema,
    },
    acceptQuote,
  ),
  defineNeedWriteRoute(
    {
      method: 'post',
      path: '/needs/{id}/cancel',
      operationId: 'cancelNeed',
      summary: 'Cancel an open need',
      access: 'active',
    },
    cancelNeed,
  ),
  defineNeedWriteRoute(
    {
      method: 'post',
      path: '/needs/{id}/mark-done',
      operationId: 'markNeedDone',
      summary: 'Mark the work done, as the awarded provider',
      access: 'signedIn',
    },
    markDone,
  ),
  defineNeedWriteRoute(
    {
      method: 'post',
      path: '/needs/{id}/mark-received',
      operationId: 'markNeedReceived',
      summary: 'Mark the work received, as the client',
      access: 'signedIn',
    },
    markReceived,
  ),
];
