import { defineRoute, defineTransactionalRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { boostOfferSchema, purchaseProofSchema, purchaseSchema } from './schemas.js';
import { cancelBoost, confirmBoost, getBoostOffer, startBoost } from './service.js';

export const boostRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/me/boost-offer',
      operationId: 'getBoostOffer',
      summary: "Get a boost's price and the number of paid boosts that the caller has not used",
      access: 'signedIn',
      response: boostOfferSchema,
    },
    ({ database }, { user }) => getBoostOffer(database, user.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/quotes/{id}/boost',
      operationId: 'startBoost',
      summary: 'Create the pending purchase of a boost, or spend an unused one',
      access: 'active',
      params: idParamsSchema,
      response: purchaseSchema,
      status: 201,
    },
    (dependencies, { user, params }) => startBoost(dependencies, params.id, user.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/quotes/{id}/boost/confirm',
      operationId: 'confirmBoost',
      summary: "Verify the store's proof of purchase and boost the quote",
      access: 'signedIn',
      params: idParamsSchema,
      body: purchaseProofSchema,
      response: purchaseSchema,
    },
    (dependencies, { user, params, body }) =>
      confirmBoost(dependencies, params.id, user.id, body.proof),
  ),
  defineTransactionalRoute(
    {
      method: 'post',
      path: '/quotes/{id}/boost/cancel',
      operationId: 'cancelBoost',
      summary: 'Mark the pending purchase of a boost failed',
      access: 'signedIn',
      params: idParamsSchema,
    },
    (unitOfWork, { user, params }) => cancelBoost(unitOfWork, params.id, user.id),
  ),
];
