import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';

import type { Clock } from '../../src/clock';

export const DEV_GOOGLE_CLIENT_ID = 'daymark-dev.apps.googleusercontent.com';

/** Signs ID tokens in Google's format with a key that exists only in this process. */
export async function createGoogleStandIn(clock: Clock) {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  return {
    keySet: createLocalJWKSet({ keys: [await exportJWK(publicKey)] }),

    createIdToken(claims: JWTPayload & { email: string }): Promise<string> {
      const issuedAt = Math.floor(Date.parse(clock.now()) / 1000);
      return new SignJWT({
        iss: 'https://accounts.google.com',
        aud: DEV_GOOGLE_CLIENT_ID,
        sub: `google-${claims.email.toLowerCase()}`,
        email_verified: true,
        iat: issuedAt,
        exp: issuedAt + 3600,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(privateKey);
    },
  };
}
