import { defineRoute, defineTransactionalRoute, type Route } from '../../http/route.js';
import { ownProviderProfileSchema, providerProfileInputSchema } from './schemas.js';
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
];
