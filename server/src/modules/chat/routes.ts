import { pageQuerySchema } from '../../http/pagination.js';
import { defineRoute, type Route } from '../../http/route.js';
import {
  messagePageSchema,
  threadPageSchema,
  threadParamsSchema,
  threadSchema,
} from './schemas.js';
import { getMessagePage, getThread, getThreadPage } from './service.js';

export const chatRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/me/threads',
      operationId: 'listThreads',
      summary: 'List chat threads in both roles, by latest activity',
      access: 'signedIn',
      query: pageQuerySchema,
      response: threadPageSchema,
    },
    ({ database }, { user, query }) => getThreadPage(database, user.id, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/needs/{id}/threads/{providerId}',
      operationId: 'getThread',
      summary: "Get a thread's other party, quote and visit",
      access: 'signedIn',
      params: threadParamsSchema,
      response: threadSchema,
    },
    ({ database }, { user, params: { id: needId, providerId } }) =>
      getThread(database, user.id, { needId, providerId }),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/needs/{id}/threads/{providerId}/messages',
      operationId: 'listMessages',
      summary: "List a thread's messages, newest first",
      access: 'signedIn',
      params: threadParamsSchema,
      query: pageQuerySchema,
      response: messagePageSchema,
    },
    ({ database }, { user, params: { id: needId, providerId }, query }) =>
      getMessagePage(database, user.id, { needId, providerId }, query),
  ),
];
