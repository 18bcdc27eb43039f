import {
  createLocalJWKSet,
  exportJWK,
  generateKeyPair,
  type JWTPayload,
  type JWTVerifyGetKey,
  SignJWT,
} from 'jose';
import type { Clock } from '../src/gateways/clock.js';

export const LOCAL_CLIENT_ID = 'timio-local';

export interface LocalIdTokens {
  keySet: JWTVerifyGetKey;
  signIdToken(subject: string, claims?: JWTPayload): Promise<string>;
}

/** Stands in for Google: the server verifies these tokens with its production code. */
export async function createLocalIdTokens(clock: Clock): Promise<LocalIdTokens> {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  return {
    keySet: createLocalJWKSet({ keys: [await exportJWK(publicKey)] }),
    signIdToken: (subject, claims) =>
      new SignJWT({
        sub: subject,
        iss: 'https://accounts.google.com',
        aud: LOCAL_CLIENT_ID,
        exp: Math.floor(clock.getTime().getTime() / 1000) + 3600,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(privateKey),
  };
}
