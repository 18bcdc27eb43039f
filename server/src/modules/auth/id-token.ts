import { errors, jwtVerify } from 'jose';
import type { Gateways } from '../../dependencies.js';
import { ProblemError } from '../../http/problem.js';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

/** Returns the subject of a Google ID token that was issued to one of `clientIds`. */
export async function verifyIdToken(
  { googleKeySet, clock }: Pick<Gateways, 'googleKeySet' | 'clock'>,
  idToken: string,
  clientIds: string[],
): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sub: string }>(idToken, googleKeySet, {
      algorithms: ['RS256'],
      issuer: GOOGLE_ISSUERS,
      audience: clientIds,
      requiredClaims: ['sub', 'exp'],
      currentDate: clock.getTime(),
    });
    return payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError && !(error instanceof errors.JWKSTimeout)) {
      throw new ProblemError('invalid_id_token', `idToken was rejected: ${error.code}`);
    }
    throw error;
  }
}
