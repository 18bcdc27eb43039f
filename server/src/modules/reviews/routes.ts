import { defineTransactionalRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { reviewInputSchema, reviewSchema } from './schemas.js';
import { createReview, editReview } from './service.js';

export const reviewRoutes: Route[] = [
  defineTransactionalRoute(
    {
      method: 'post',
      path: '/needs/{id}/reviews',
      operationId: 'createReview',
      summary: 'Review the other party of a paid need',
      access: 'active',
      params: idParamsSchema,
      body: reviewInputSchema,
      response: reviewSchema,
      status: 201,
    },
    (unitOfWork, { user, params, body }) => createReview(unitOfWork, params.id, user.id, body),
  ),
  defineTransactionalRoute(
    {
      method: 'put',
      path: '/reviews/{id}',
      operationId: 'editReview',
      summary: 'Replace the stars and text of an own review, within 14 days',
      access: 'active',
      params: idParamsSchema,
      body: reviewInputSchema,
      response: reviewSchema,
    },
    (unitOfWork, { user, params, body }) => editReview(unitOfWork, params.id, user.id, body),
  ),
];
