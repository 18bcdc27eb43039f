import { join } from 'node:path';
import express, { Router } from 'express';
import helmet from 'helmet';

const GOOGLE_SIGN_IN_URL = 'https://accounts.google.com/gsi/';

/** Matches every URL of the page, and none of its API. */
export const pagePathPattern = /^\/backoffice(\/(?!api\/|assets\/).*)?$/;

// The Google sources and the two relaxed policies are those that Sign in with Google requires.
const setPageHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'", `${GOOGLE_SIGN_IN_URL}client`],
      styleSrc: ["'self'", `${GOOGLE_SIGN_IN_URL}style`],
      connectSrc: ["'self'", GOOGLE_SIGN_IN_URL],
      frameSrc: [GOOGLE_SIGN_IN_URL],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
  referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
});

/** Serves the page that Vite built into `buildDirectory`. */
export function createPageRouter(buildDirectory: string): Router {
  const assetOptions = { immutable: true, maxAge: '1y' };
  return Router()
    .use('/backoffice/assets', express.static(join(buildDirectory, 'assets'), assetOptions))
    .get(pagePathPattern, setPageHeaders, (_request, response) => {
      response.sendFile('index.html', { root: buildDirectory });
    });
}
