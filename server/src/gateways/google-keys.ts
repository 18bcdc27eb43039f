import { createRemoteJWKSet } from 'jose';

export const googleKeySet = createRemoteJWKSet(
  new URL('https://www.googleapis.com/oauth2/v3/certs'),
);
