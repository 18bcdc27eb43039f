import { pageQuerySchema } from '../../http/pagination.js';
import { defineRoute, defineTransactionalRoute, type Route } from '../../http/route.js';
import * as schemas from './schemas.js';
import * as service from './service.js';

export const notificationRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/me/notifications',
      operationId: 'listNotifications',
      summary: 'List notifications, newest first, with the unread count',
      access: 'signedIn',
      query: pageQuerySchema,
      response: schemas.notificationPageSchema,
    },
    ({ database }, { user, query }) => service.getNotificationPage(database, user.id, query),
  ),
  defineTransactionalRoute(
    {
      method: 'post',
      path: '/me/notifications/read',
      operationId: 'readNotifications',
      summary: 'Mark some or all notifications as read',
      access: 'signedIn',
      body: schemas.readRequestSchema,
    },
    (unitOfWork, { user, body }) => service.readNotifications(unitOfWork, user.id, body.ids),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/me/notification-preferences',
      operationId: 'getNotificationPreferences',
      summary: 'Get the groups of notifications that are not pushed',
      access: 'signedIn',
      response: schemas.preferencesSchema,
    },
    ({ database }, { user }) => service.getPreferences(database, user.id),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/me/notification-preferences',
      operationId: 'updateNotificationPreferences',
      summary: 'Mute or unmute the pushes of one group',
      access: 'signedIn',
      body: schemas.preferenceUpdateSchema,
      response: schemas.preferencesSchema,
    },
    ({ database }, { user, body }) => service.updatePreference(database, user.id, body),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/me/push-token',
      operationId: 'registerPushToken',
      summary: "Register this device's push token until sign-out",
      access: 'signedIn',
      body: schemas.pushTokenSchema,
    },
    (dependencies, { user, body }) => service.registerPushToken(dependencies, user, body.token),
  ),
];
