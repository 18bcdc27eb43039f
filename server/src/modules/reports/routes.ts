import { z } from 'zod';
import { defineTransactionalRoute, type Route } from '../../http/route.js';
import { reportInputSchema } from './schemas.js';
import { submitReport } from './service.js';

export const reportRoutes: Route[] = [
  defineTransactionalRoute(
    {
      method: 'post',
      path: '/reports',
      operationId: 'submitReport',
      summary: 'Report a need, profile, review or message to support',
      access: 'active',
      body: reportInputSchema,
      response: z.object({ id: z.uuid() }),
      status: 201,
    },
    (unitOfWork, { user, body }) => submitReport(unitOfWork, user, body),
  ),
];
