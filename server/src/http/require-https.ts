import type { IncomingMessage } from 'node:http';
import { TLSSocket } from 'node:tls';
import type { RequestHandler } from 'express';
import proxyAddress from 'proxy-addr';
import { ProblemError } from './problem.js';

export type HttpsGuard = (request: IncomingMessage) => void;

/**
 * Express's `request.secure` does not cover WebSocket handshakes, so both use this guard. It refuses
 * instead of redirecting: by the time of a redirect, the token has travelled in clear.
 */
export function createHttpsGuard(trustedProxies: string[]): HttpsGuard {
  const isTrustedProxy = proxyAddress.compile(trustedProxies);
  return ({ socket, headers }) => {
    if (socket instanceof TLSSocket) return;
    const isForwardedHttps = headers['x-forwarded-proto'] === 'https';
    if (isForwardedHttps && isTrustedProxy(socket.remoteAddress ?? '', 0)) return;
    throw new ProblemError('https_required', 'the request did not arrive over HTTPS');
  };
}

export function createHttpsMiddleware(requireHttps: HttpsGuard): RequestHandler {
  return (request, _response, next) => {
    // A load balancer probes /health directly, and the response holds no data.
    if (request.path !== '/health') requireHttps(request);
    next();
  };
}
