import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute, defineTransactionalRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getQueuePage } from './case-service.js';
import {
  caseMessageSchema,
  disputeCaseSchema,
  disputeDecisionSchema,
  disputeFilterSchema,
  disputeSummarySchema,
} from './dispute-schemas.js';
import {
  createDisputeQueue,
  decideDisputeCase,
  getDisputeMessagePage,
  getDisputeCase,
} from './dispute-service.js';

export const disputeCaseRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/backoffice/api/disputes',
      operationId: 'listDisputeCases',
      summary: 'List the queue of disputes',
      access: 'agent',
      query: disputeFilterSchema.extend(pageQuerySchema.shape),
      response: createPageSchema(disputeSummarySchema),
    },
    ({ database }, { query }) => getQueuePage(createDisputeQueue(database, query), query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/backoffice/api/disputes/{id}',
      operationId: 'getDisputeCase',
      summary: 'Get a dispute with its need, quote, evidence and payments',
      access: 'agent',
      params: idParamsSchema,
      query: disputeFilterSchema,
      response: disputeCaseSchema,
    },
    ({ database }, { user, params, query }) => getDisputeCase(database, user.id, params.id, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/backoffice/api/disputes/{id}/messages',
      operationId: 'listDisputeMessages',
      summary: 'List the chat between the parties to a dispute, newest first',
      access: 'agent',
      params: idParamsSchema,
      query: pageQuerySchema,
      response: createPageSchema(caseMessageSchema),
    },
    ({ database }, { params, query }) => getDisputeMessagePage(database, params.id, query),
  ),
  defineTransactionalRoute(
    {
      method: 'post',
      path: '/backoffice/api/disputes/{id}/decisions',
      operationId: 'decideDisputeCase',
      summary: 'Decide a dispute',
      access: 'agent',
      params: idParamsSchema,
      body: disputeDecisionSchema,
    },
    (unitOfWork, { user, params, body }) => decideDisputeCase(unitOfWork, user.id, params.id, body),
  ),
];
