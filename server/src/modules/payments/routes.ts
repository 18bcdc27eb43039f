import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { paymentSchema, receiptSchema } from './schemas.js';
import { getReceipt, payNeed } from './service.js';

export const paymentRoutes: Route[] = [
  defineRoute(
    {
      method: 'post',
      path: '/needs/{id}/payments',
      operationId: 'payNeed',
      summary: 'Charge the accepted amount at most once. A decline or timeout also answers 201',
      access: 'signedIn',
      params: idParamsSchema,
      response: paymentSchema,
      status: 201,
    },
    (dependencies, { user, params }) => payNeed(dependencies, params.id, user.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/needs/{id}/receipt',
      operationId: 'getReceipt',
      summary: "Get the receipt of a need's successful or refunded payment",
      access: 'signedIn',
      params: idParamsSchema,
      response: receiptSchema,
    },
    ({ database }, { user, params }) => getReceipt(database, params.id, user.id),
  ),
];
