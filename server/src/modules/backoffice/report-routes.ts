import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute, defineTransactionalRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getQueuePage } from './case-service.js';
import {
  reportCaseSchema,
  reportDecisionSchema,
  reportFilterSchema,
  reportSummarySchema,
} from './report-schemas.js';
import { createReportQueue, decideReportCase, getReportCase } from './report-service.js';

export const reportCaseRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/backoffice/api/reports',
      operationId: 'listReportCases',
      summary: 'List the queue of reports',
      access: 'agent',
      query: reportFilterSchema.extend(pageQuerySchema.shape),
      response: createPageSchema(reportSummarySchema),
    },
    ({ database }, { query }) => getQueuePage(createReportQueue(database, query), query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/backoffice/api/reports/{id}',
      operationId: 'getReportCase',
      summary: 'Get a report with the reported content',
      access: 'agent',
      params: idParamsSchema,
      query: reportFilterSchema,
      response: reportCaseSchema,
    },
    ({ database }, { user, params, query }) => getReportCase(database, user.id, params.id, query),
  ),
  defineTransactionalRoute(
    {
      method: 'post',
      path: '/backoffice/api/reports/{id}/decisions',
      operationId: 'decideReportCase',
      summary: 'Decide a report',
      access: 'agent',
      params: idParamsSchema,
      body: reportDecisionSchema,
    },
    (unitOfWork, { user, params, body }) => decideReportCase(unitOfWork, user.id, params.id, body),
  ),
];
