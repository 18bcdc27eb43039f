import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute, defineTransactionalRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { providerReviewSchema } from '../reviews/schemas.js';
import { getPublicProvider, listProviderReviews } from './public-profile-service.js';
import {
  ownProviderProfileSchema,
  providerProfileInputSchema,
  publicProviderSchema,
} from './schemas.js';
import { getOwnProviderProfile, saveProviderProfile } from './service.js';

export const providerRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/me/provider-profile',
      operationId: 'getOwnProviderProfile',
      summary: "Get the signed-in user's provider profile",
      access: 'signedIn',
      response: ownProviderProfileSchema,
    },
    ({ database }, { user }) => getOwnProviderProfile(database, user),
  ),
  defineTransactionalRoute(
    {
      method: 'put',
      path: '/me/provider-profile',
      operationId: 'saveProviderProfile',
      summary: 'Become a provider, or edit the provider profile',
      access: 'active',
      body: providerProfileInputSchema,
      response: ownProviderProfileSchema,
    },
    (unitOfWork, { user, body }) => saveProviderProfile(unitOfWork, user, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/providers/{id}',
      operationId: 'getProvider',
      summary: 'Get the profile of a provider who has quoted the caller',
      access: 'signedIn',
      params: idParamsSchema,
      response: publicProviderSchema,
    },
    ({ database }, { user, params }) => getPublicProvider(database, params.id, user),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/providers/{id}/reviews',
      operationId: 'listProviderReviews',
      summary: "List a provider's reviews, newest first",
      access: 'signedIn',
      params: idParamsSchema,
      query: pageQuerySchema,
      response: createPageSchema(providerReviewSchema),
    },
    ({ database }, { user, params, query }) =>
      listProviderReviews(database, params.id, user.id, query),
  ),
];
