import { defineRoute, defineTransactionalRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { disputeInputSchema, disputeReplySchema, disputeSchema } from './schemas.js';
import { getDispute, replyToDispute, submitDispute, withdrawDispute } from './service.js';

export const disputeRoutes: Route[] = [
  defineTransactionalRoute(
    {
      method: 'post',
      path: '/needs/{id}/disputes',
      operationId: 'openDispute',
      summary: 'Open a dispute on an awarded need',
      access: 'signedIn',
      params: idParamsSchema,
      body: disputeInputSchema,
      response: disputeSchema,
      status: 201,
    },
    (unitOfWork, { user, params, body }) => submitDispute(unitOfWork, user.id, params.id, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/disputes/{id}',
      operationId: 'getDispute',
      summary: 'Get a dispute with its timeline and evidence',
      access: 'signedIn',
      params: idParamsSchema,
      response: disputeSchema,
    },
    ({ database }, { user, params }) => getDispute(database, user.id, params.id),
  ),
  defineTransactionalRoute(
    {
      method: 'post',
      path: '/disputes/{id}/replies',
      operationId: 'replyToDispute',
      summary: 'Add text and photos to an unresolved dispute',
      access: 'signedIn',
      params: idParamsSchema,
      body: disputeReplySchema,
      response: disputeSchema,
      status: 201,
    },
    (unitOfWork, { user, params, body }) => replyToDispute(unitOfWork, user.id, params.id, body),
  ),
  defineTransactionalRoute(
    {
      method: 'post',
      path: '/disputes/{id}/withdraw',
      operationId: 'withdrawDispute',
      summary: 'Withdraw a dispute, which resumes the need',
      access: 'signedIn',
      params: idParamsSchema,
      response: disputeSchema,
    },
    (unitOfWork, { user, params }) => withdrawDispute(unitOfWork, user.id, params.id),
  ),
];
