import { defineRoute, type Route } from '../../http/route.js';
import { priceGuideQuerySchema, priceGuideSchema } from './schemas.js';
import { getPriceGuide } from './service.js';

export const priceGuideRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/price-guide',
      operationId: 'getPriceGuide',
      summary: 'Get the typical price and the provider coverage of a category at a point',
      access: 'active',
      query: priceGuideQuerySchema,
      response: priceGuideSchema,
    },
    ({ database }, { user, query }) => getPriceGuide(database, user.id, query),
  ),
];
