import { defineTransactionalRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { visitConfirmationSchema, visitProposalSchema, visitSchema } from './schemas.js';
import { confirmVisit, proposeVisit } from './service.js';

export const visitRoutes: Route[] = [
  defineTransactionalRoute(
    {
      method: 'put',
      path: '/needs/{id}/visit',
      operationId: 'proposeVisit',
      summary: 'Propose a date and time for the visit, in place of any earlier one',
      access: 'signedIn',
      params: idParamsSchema,
      body: visitProposalSchema,
      response: visitSchema,
    },
    (unitOfWork, { user, params, body }) =>
      proposeVisit(unitOfWork, user.id, params.id, body.scheduledAt),
  ),
  defineTransactionalRoute(
    {
      method: 'post',
      path: '/needs/{id}/visit/confirm',
      operationId: 'confirmVisit',
      summary: "Confirm the other party's proposal",
      access: 'signedIn',
      params: idParamsSchema,
      body: visitConfirmationSchema,
      response: visitSchema,
    },
    (unitOfWork, { user, params, body }) =>
      confirmVisit(unitOfWork, user.id, params.id, body.expectedScheduledAt),
  ),
];
