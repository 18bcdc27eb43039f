import { defineRoute, type Route } from '../../http/route.js';
import { browsePageSchema, browseQuerySchema } from './schemas.js';
import { browseNeeds } from './service.js';

export const browseRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/needs',
      operationId: 'browseNeeds',
      summary: "List the open needs in the provider's categories and radius",
      access: 'signedIn',
      query: browseQuerySchema,
      response: browsePageSchema,
    },
    (dependencies, { user, query }) => browseNeeds(dependencies, user, query),
  ),
];
