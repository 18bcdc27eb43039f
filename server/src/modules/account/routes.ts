import { defineRoute, type Route } from '../../http/route.js';
import { renderDeletionPage } from './deletion-page.js';
import { getDeletionStatus, requestDeletion } from './deletion-service.js';
import { exportUserData } from './export-service.js';
import { dataExportSchema, deletionStatusSchema } from './schemas.js';

export const accountRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/me/export',
      operationId: 'exportUserData',
      summary: "Export the signed-in user's data",
      access: 'signedIn',
      response: dataExportSchema,
    },
    (dependencies, { user }) => exportUserData(dependencies, user.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/me/deletion-request',
      operationId: 'getDeletionStatus',
      summary: 'Get the state of the deletion request and the needs that delay erasure',
      access: 'signedIn',
      response: deletionStatusSchema,
    },
    ({ database }, { user }) => getDeletionStatus(database, user.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/me/deletion-request',
      operationId: 'requestDeletion',
      summary: "Request deletion of the signed-in user's account",
      access: 'signedIn',
      response: deletionStatusSchema,
    },
    (dependencies, { user }) => requestDeletion(dependencies, user.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/account-deletion',
      operationId: 'getDeletionPage',
      summary: 'Get the public page that explains how to delete an account',
      access: 'public',
      responseMediaType: 'text/html',
    },
    ({ config }, { response }) => {
      response.type('html').send(renderDeletionPage(config.operator));
    },
  ),
];
