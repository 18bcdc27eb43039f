import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute, defineTransactionalRoute, type Route } from '../../http/route.js';
import { blockParamsSchema, blockSchema } from './schemas.js';
import { blockUser, listBlocks, unblockUser } from './service.js';

export const blockRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/me/blocks',
      operationId: 'listBlocks',
      summary: 'List the blocked users, latest first',
      access: 'signedIn',
      query: pageQuerySchema,
      response: createPageSchema(blockSchema),
    },
    ({ database }, { user, query }) => listBlocks(database, user.id, query),
  ),
  defineTransactionalRoute(
    {
      method: 'put',
      path: '/me/blocks/{userId}',
      operationId: 'blockUser',
      summary: 'Block a user, which withdraws the active quotes between the two',
      access: 'active',
      params: blockParamsSchema,
    },
    (unitOfWork, { user, params }) => blockUser(unitOfWork, user.id, params.userId),
  ),
  defineTransactionalRoute(
    {
      method: 'delete',
      path: '/me/blocks/{userId}',
      operationId: 'unblockUser',
      summary: 'Unblock a user',
      access: 'active',
      params: blockParamsSchema,
    },
    (unitOfWork, { user, params }) => unblockUser(unitOfWork, user.id, params.userId),
  ),
];
