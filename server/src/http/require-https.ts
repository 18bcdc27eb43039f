import type { RequestHandler } from 'express';
import { ProblemError } from './problem.js';

/** Refuses instead of redirecting: by the time of a redirect, the token has travelled in clear. */
export const requireHttps: RequestHandler = (request, _response, next) => {
  // A load balancer probes /health directly, and the response holds no data.
  if (request.secure || request.path === '/health') return next();
  throw new ProblemError('https_required', 'the request did not arrive over HTTPS');
};
