import { z } from 'zod';
import { defineRoute, type Route } from '../src/http/route.js';
import { paymentBehaviors } from '../test/support/fake-payment-gateway.js';
import { featuredAccounts } from './seed/featured-accounts.js';
import type { StandIns } from './stand-ins.js';

export const devContract = {
  access: 'public',
  operationId: 'dev',
  summary: 'Development',
} as const;

export function createDevRoutes(standIns: StandIns): Route[] {
  return [
    defineRoute(
      { ...devContract, method: 'get', path: '/dev/accounts', response: z.unknown() },
      () => ({ items: featuredAccounts }),
    ),
    defineRoute(
      {
        ...devContract,
        method: 'post',
        path: '/dev/id-token',
        body: z.object({ subject: z.string().trim().min(1) }),
        response: z.object({ idToken: z.string() }),
      },
      async (_dependencies, { body }) => ({ idToken: await standIns.signIdToken(body.subject) }),
    ),
    defineRoute(
      {
        ...devContract,
        method: 'put',
        path: '/dev/payment-gateway',
        body: z.object({ behavior: z.enum(paymentBehaviors) }),
      },
      (_dependencies, { body }) => {
        standIns.paymentGateway.behavior = body.behavior;
      },
    ),
    defineRoute(
      { ...devContract, method: 'get', path: '/dev/charges', response: z.unknown() },
      () => ({
        items: standIns.paymentGateway.charges,
      }),
    ),
    defineRoute(
      { ...devContract, method: 'get', path: '/dev/pushes', response: z.unknown() },
      () => ({
        items: standIns.pushGateway.sends,
      }),
    ),
  ];
}
