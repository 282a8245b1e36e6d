import { displayNameSchema, emailSchema, LIMITS, type User } from '@daymark/domain';
import { eq } from 'drizzle-orm';
import { errors, jwtVerify } from 'jose';
import { z } from 'zod';

import { createUser } from '../account/createUser';
import { readUser } from '../account/readAccount';
import { lockUserRow, updateUser } from '../account/updateUser';
import { runInTransaction, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { endAllSessions, findUserRowByEmail, signInUser, type SignInResponse } from './signIn';
import { users } from './tables';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const claimsSchema = z.object({
  sub: z.string(),
  email: emailSchema,
  email_verified: z.literal(true),
  name: displayNameSchema.optional().catch(undefined),
});
type GoogleClaims = z.infer<typeof claimsSchema>;

async function verifyIdToken({ googleKeySet, config, clock }: Dependencies, idToken: string): Promise<GoogleClaims> {
  try {
    const { payload } = await jwtVerify(idToken, googleKeySet, {
      algorithms: ['RS256'],
      issuer: GOOGLE_ISSUERS,
      audience: config.googleClientIds,
      requiredClaims: ['exp'],
      currentDate: new Date(clock.now()),
    });
    return claimsSchema.parse(payload);
  } catch (error) {
    // Failing to fetch Google's keys is not the client's fault.
    const isTokenInvalid =
      error instanceof z.ZodError || (error instanceof errors.JOSEError && !(error instanceof errors.JWKSTimeout));
    if (!isTokenInvalid) throw error;
    throw new ApiError(401, 'invalid_id_token', 'idToken is not a valid Google ID token for a verified address');
  }
}

async function linkGoogleAccount(
  transaction: Transaction<Dependencies>,
  userId: string,
  googleSubject: string,
): Promise<User> {
  const { emailVerifiedAt } = await lockUserRow(transaction, userId);
  if (emailVerifiedAt !== null) return updateUser(transaction, userId, { googleSubject });
  // Anyone could have registered an address that was never verified, so their access ends.
  await endAllSessions(transaction, userId);
  return updateUser(transaction, userId, { googleSubject, passwordHash: null, emailVerifiedAt: transaction.now });
}

async function findOrCreateUser(
  transaction: Transaction<Dependencies>,
  claims: GoogleClaims,
  timeZone: string,
): Promise<User> {
  const { sub: googleSubject, email, name } = claims;
  const [linkedRow] = await transaction.db.select().from(users).where(eq(users.googleSubject, googleSubject));
  if (linkedRow) return readUser(transaction, linkedRow.id);

  const rowWithEmail = await findUserRowByEmail(transaction, email);
  if (rowWithEmail) return linkGoogleAccount(transaction, rowWithEmail.id, googleSubject);

  const displayName = name ?? email.slice(0, Math.min(email.indexOf('@'), LIMITS.displayNameLength));
  return createUser(transaction, { email, displayName, timeZone, googleSubject, emailVerifiedAt: transaction.now });
}

export async function signInWithGoogle(
  dependencies: Dependencies,
  { idToken, timeZone }: { idToken: string; timeZone: string },
): Promise<SignInResponse> {
  if (dependencies.config.googleClientIds.length === 0) {
    throw new ApiError(403, 'google_not_configured', 'GOOGLE_CLIENT_IDS is not set on this server');
  }
  const claims = await verifyIdToken(dependencies, idToken);
  return runInTransaction(dependencies, async (transaction) =>
    signInUser(transaction, await findOrCreateUser(transaction, claims, timeZone)),
  );
}
