import { defineRoute, defineTransactionalRoute, type Route } from '../../http/route.js';
import { verificationInputSchema, verificationSchema } from './schemas.js';
import { getVerification, submitVerification } from './service.js';

export const verificationRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/me/verification',
      operationId: 'getVerification',
      summary: 'Get the verification status and the latest submission',
      access: 'signedIn',
      response: verificationSchema,
    },
    ({ database }, { user }) => getVerification(database, user.id),
  ),
  defineTransactionalRoute(
    {
      method: 'post',
      path: '/me/verification',
      operationId: 'submitVerification',
      summary: 'Submit an ID photo and certificate photos to support',
      access: 'active',
      body: verificationInputSchema,
      response: verificationSchema,
      status: 201,
    },
    (unitOfWork, { user, body }) => submitVerification(unitOfWork, user.id, body),
  ),
];
