import { pageQuerySchema } from '../../http/pagination.js';
import { defineRoute, defineTransactionalRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { ownQuotePageSchema } from './own-quote-schemas.js';
import { listOwnQuotes } from './own-quote-service.js';
import {
  quoteInputSchema,
  quoteSchema,
  quoteUpdateSchema,
  recentMessagesSchema,
} from './schemas.js';
import { editQuote, listRecentMessages, submitQuote, withdrawQuote } from './service.js';

export const quoteRoutes: Route[] = [
  defineTransactionalRoute(
    {
      method: 'post',
      path: '/needs/{id}/quotes',
      operationId: 'submitQuote',
      summary: 'Quote on an open need',
      access: 'active',
      params: idParamsSchema,
      body: quoteInputSchema,
      response: quoteSchema,
      status: 201,
    },
    (unitOfWork, { user, params, body }) => submitQuote(unitOfWork, user.id, params.id, body),
  ),
  defineTransactionalRoute(
    {
      method: 'patch',
      path: '/quotes/{id}',
      operationId: 'editQuote',
      summary: 'Edit an own active quote',
      access: 'active',
      params: idParamsSchema,
      body: quoteUpdateSchema,
      response: quoteSchema,
    },
    (unitOfWork, { user, params, body }) => editQuote(unitOfWork, user.id, params.id, body),
  ),
  defineTransactionalRoute(
    {
      method: 'post',
      path: '/quotes/{id}/withdraw',
      operationId: 'withdrawQuote',
      summary: 'Withdraw an own active quote',
      access: 'active',
      params: idParamsSchema,
      response: quoteSchema,
    },
    (unitOfWork, { user, params }) => withdrawQuote(unitOfWork, user.id, params.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/me/quotes',
      operationId: 'listOwnQuotes',
      summary: 'List own quotes, those that require an action first',
      access: 'signedIn',
      query: pageQuerySchema,
      response: ownQuotePageSchema,
    },
    (dependencies, { user, query }) => listOwnQuotes(dependencies, user, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/me/quote-messages',
      operationId: 'listRecentQuoteMessages',
      summary: 'List the messages of recent own quotes, for reuse',
      access: 'signedIn',
      response: recentMessagesSchema,
    },
    async ({ database }, { user }) => ({ messages: await listRecentMessages(database, user.id) }),
  ),
];
