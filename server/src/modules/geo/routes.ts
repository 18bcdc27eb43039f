import { defineRoute, type Route } from '../../http/route.js';
import {
  addressQuerySchema,
  namedLocationSchema,
  pointSchema,
  resolvedLocationSchema,
} from './schemas.js';
import { describePoint, resolveLocation } from './service.js';

export const geoRoutes: Route[] = [
  defineRoute(
    {
      method: 'post',
      path: '/geo/resolve',
      operationId: 'resolveAddress',
      summary: 'Find the town of a typed address',
      access: 'signedIn',
      body: addressQuerySchema,
      response: resolvedLocationSchema,
    },
    (_dependencies, { user, body }) => resolveLocation(body.query, user.locale),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/geo/reverse',
      operationId: 'reverseGeocode',
      summary: 'Name the town nearest to a device location',
      access: 'signedIn',
      body: pointSchema,
      response: namedLocationSchema,
    },
    (_dependencies, { user, body }) => describePoint(body, user.locale),
  ),
];
