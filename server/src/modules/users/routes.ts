import { defineRoute, defineTransactionalRoute, type Route } from '../../http/route.js';
import { userSchema, userUpdateSchema } from './schemas.js';
import { updateAccount } from './service.js';

export const userRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/me',
      operationId: 'getMe',
      summary: 'Get the signed-in user',
      access: 'signedIn',
      response: userSchema,
    },
    (_dependencies, { user }) => user,
  ),
  defineTransactionalRoute(
    {
      method: 'patch',
      path: '/me',
      operationId: 'updateMe',
      summary: 'Change name, phone or language',
      access: 'signedIn',
      body: userUpdateSchema,
      response: userSchema,
    },
    (unitOfWork, { user, body }) => updateAccount(unitOfWork, user, body),
  ),
];
