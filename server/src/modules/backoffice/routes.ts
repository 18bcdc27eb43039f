import { createPageSchema } from '../../http/pagination.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { photoQuerySchema } from '../photos/schemas.js';
import { sendPhoto } from '../photos/transfer.js';
import { agentRoutes } from './agent-routes.js';
import { getAuditPage } from './audit-service.js';
import { countWaitingCases } from './case-service.js';
import { disputeCaseRoutes } from './dispute-routes.js';
import { authorizePhotoView } from './photo-service.js';
import { reportCaseRoutes } from './report-routes.js';
import { auditEntrySchema, auditQuerySchema, waitingCountsSchema } from './schemas.js';
import { verificationCaseRoutes } from './verification-routes.js';

export const backofficeRoutes: Route[] = [
  ...agentRoutes,
  ...verificationCaseRoutes,
  ...disputeCaseRoutes,
  ...reportCaseRoutes,
  defineRoute(
    {
      method: 'get',
      path: '/backoffice/api/counts',
      operationId: 'countWaitingCases',
      summary: 'Count the waiting cases of each queue',
      access: 'agent',
      response: waitingCountsSchema,
    },
    ({ database }) => countWaitingCases(database),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/backoffice/api/audit-log',
      operationId: 'listAuditEntries',
      summary: 'List decisions, document views and role changes, newest first',
      access: 'agent',
      query: auditQuerySchema,
      response: createPageSchema(auditEntrySchema),
    },
    ({ database }, { query }) => getAuditPage(database, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/backoffice/api/photos/{id}',
      operationId: 'getCasePhoto',
      summary: 'Download a photo that belongs to a case',
      access: 'agent',
      params: idParamsSchema,
      query: photoQuerySchema,
      responseMediaType: 'image/jpeg',
    },
    async (dependencies, { user, params, query, response }) => {
      await authorizePhotoView(dependencies, user.id, params.id);
      sendPhoto(response, dependencies.config.uploadDirectory, params.id, query.size);
    },
  ),
];
