import { hoursToMilliseconds } from 'date-fns';
import type { CookieOptions, Request } from 'express';
import { z } from 'zod';
import { runInTransaction } from '../../database/unit-of-work.js';
import { AGENT_COOKIE_NAME } from '../../http/access.js';
import { defineRoute, type Route } from '../../http/route.js';
import { signOut, tokenLifetimeHours } from '../auth/service.js';
import { enforceIpAddressLimit } from '../rate-limits/service.js';
import { signInAgent } from './agent-service.js';
import { agentSchema } from './schemas.js';

// Production refuses plain HTTP, so its cookie is always Secure.
function getCookieOptions(request: Request): CookieOptions {
  return { httpOnly: true, sameSite: 'strict', secure: request.secure, path: '/backoffice/api' };
}

export const agentRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/backoffice/api/config',
      operationId: 'getBackofficeConfig',
      summary: "Get the client id for the back office's Google sign-in",
      access: 'public',
      response: z.object({ googleClientId: z.string() }),
    },
    ({ config }) => ({ googleClientId: config.googleWebClientId }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/backoffice/api/sign-in',
      operationId: 'signInAgent',
      summary: "Exchange an agent's Google ID token for a cookie",
      access: 'public',
      body: z.object({ idToken: z.string() }),
      response: agentSchema,
    },
    async (dependencies, { body, request, response }) => {
      await enforceIpAddressLimit(dependencies, request.ip);
      const { token, agent } = await signInAgent(dependencies, body.idToken);
      const maxAge = hoursToMilliseconds(tokenLifetimeHours.backoffice);
      response.cookie(AGENT_COOKIE_NAME, token, { ...getCookieOptions(request), maxAge });
      return agent;
    },
  ),
  defineRoute(
    {
      method: 'post',
      path: '/backoffice/api/sign-out',
      operationId: 'signOutAgent',
      summary: "Revoke the agent's cookie",
      access: 'agent',
    },
    async (dependencies, { user, request, response }) => {
      await runInTransaction(dependencies, (unitOfWork) => signOut(unitOfWork, user));
      response.clearCookie(AGENT_COOKIE_NAME, getCookieOptions(request));
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: '/backoffice/api/me',
      operationId: 'getAgent',
      summary: 'Get the signed-in agent',
      access: 'agent',
      response: agentSchema,
    },
    (_dependencies, { user }) => user,
  ),
];
