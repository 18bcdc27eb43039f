import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute, defineTransactionalRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getQueuePage } from './case-service.js';
import {
  verificationCaseSchema,
  verificationDecisionSchema,
  verificationFilterSchema,
  verificationSummarySchema,
} from './verification-schemas.js';
import {
  createVerificationQueue,
  decideVerificationCase,
  getVerificationCase,
} from './verification-service.js';

export const verificationCaseRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/backoffice/api/verifications',
      operationId: 'listVerificationCases',
      summary: 'List the queue of verifications',
      access: 'agent',
      query: verificationFilterSchema.extend(pageQuerySchema.shape),
      response: createPageSchema(verificationSummarySchema),
    },
    ({ database }, { query }) => getQueuePage(createVerificationQueue(database, query), query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/backoffice/api/verifications/{id}',
      operationId: 'getVerificationCase',
      summary: 'Get a verification with its provider and documents',
      access: 'agent',
      params: idParamsSchema,
      query: verificationFilterSchema,
      response: verificationCaseSchema,
    },
    ({ database }, { user, params, query }) =>
      getVerificationCase(database, user.id, params.id, query),
  ),
  defineTransactionalRoute(
    {
      method: 'post',
      path: '/backoffice/api/verifications/{id}/decisions',
      operationId: 'decideVerificationCase',
      summary: 'Decide a verification',
      access: 'agent',
      params: idParamsSchema,
      body: verificationDecisionSchema,
    },
    (unitOfWork, { user, params, body }) =>
      decideVerificationCase(unitOfWork, user.id, params.id, body),
  ),
];
