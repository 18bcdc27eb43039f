import type { Route } from '../../http/route.js';

export const verificationRoutes: Route[] = [];
