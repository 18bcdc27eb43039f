import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute, type Route } from '../../http/route.js';
import { earningsSchema, paidNeedSchema, savingsSchema } from './schemas.js';
import { getEarnings, getSavings, listPaidNeeds } from './service.js';

export const earningsRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/me/earnings',
      operationId: 'getEarnings',
      summary: "Get the caller's earnings as a provider",
      access: 'signedIn',
      response: earningsSchema,
    },
    ({ database, clock }, { user }) => getEarnings(database, user.id, clock.getTime()),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/me/earnings/paid-needs',
      operationId: 'listPaidNeeds',
      summary: 'List the needs that the caller was paid for, latest payment first',
      access: 'signedIn',
      query: pageQuerySchema,
      response: createPageSchema(paidNeedSchema),
    },
    ({ database }, { user, query }) => listPaidNeeds(database, user.id, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/me/savings',
      operationId: 'getSavings',
      summary: 'Get how much less than their budgets the caller has paid as a client',
      access: 'signedIn',
      response: savingsSchema,
    },
    ({ database }, { user }) => getSavings(database, user.id),
  ),
];
