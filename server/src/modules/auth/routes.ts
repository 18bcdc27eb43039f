import { z } from 'zod';
import { defineRoute, defineTransactionalRoute, type Route } from '../../http/route.js';
import { enforceIpAddressLimit } from '../rate-limits/service.js';
import { userSchema } from '../users/schemas.js';
import { signInWithGoogle, signOut } from './service.js';

export const authRoutes: Route[] = [
  defineRoute(
    {
      method: 'post',
      path: '/auth/google',
      operationId: 'signInWithGoogle',
      summary: 'Exchange a Google ID token for a bearer token',
      access: 'public',
      body: z.object({ idToken: z.string() }),
      response: z.object({ token: z.string(), user: userSchema }),
    },
    async (dependencies, { body, request }) => {
      await enforceIpAddressLimit(dependencies, request.ip);
      return signInWithGoogle(dependencies, body.idToken);
    },
  ),
  defineTransactionalRoute(
    {
      method: 'post',
      path: '/auth/sign-out',
      operationId: 'signOut',
      summary: 'Revoke the bearer token',
      access: 'signedIn',
    },
    (unitOfWork, { user }) => signOut(unitOfWork, user),
  ),
];
