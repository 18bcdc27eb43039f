import type { Route } from '../../http/route.js';

export const geoRoutes: Route[] = [];
