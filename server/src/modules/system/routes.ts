import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.js';
import { checkHealth } from './service.js';

const publicConfigSchema = z
  .object({
    capabilities: z.object({ payments: z.boolean(), boost: z.boolean() }),
    operator: z.object({ name: z.string(), email: z.string() }),
  })
  .meta({ id: 'PublicConfig' });

export const systemRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/health',
      operationId: 'getHealth',
      summary: 'Check that the database answers and is migrated',
      access: 'public',
      response: z.object({ status: z.literal('ok') }),
    },
    ({ database }) => checkHealth(database),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/config',
      operationId: 'getConfig',
      summary: "Get the server's capabilities and its operator",
      access: 'public',
      response: publicConfigSchema,
    },
    ({ config, paymentGateway, purchaseVerifier }) => ({
      capabilities: {
        payments: paymentGateway !== undefined,
        boost: purchaseVerifier !== undefined,
      },
      operator: config.operator,
    }),
  ),
];
