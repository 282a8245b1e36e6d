import { userSchema, type User } from '@daymark/domain';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../database/connection';
import type { Transaction } from '../database/transaction';
import { createSession } from './sessions';
import { sessions, users, type UserRow } from './tables';

export const signInResponseSchema = z.object({ token: z.string(), user: userSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export async function findUserRowByEmail({ db }: { db: Database }, email: string): Promise<UserRow | undefined> {
  const [row] = await db.select().from(users).where(eq(users.email, email));
  return row;
}

export async function signInUser(transaction: Transaction, user: User): Promise<SignInResponse> {
  const token = await createSession(transaction, { kind: 'phone', userId: user.id, accountId: user.accountId });
  return { token, user };
}

export async function endAllSessions({ db }: Transaction, userId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.userId, userId));
}
