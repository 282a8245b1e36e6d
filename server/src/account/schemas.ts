import { accountSchema, userSchema } from '@daymark/domain';
import { z } from 'zod';

export const signInResponseSchema = z.object({ token: z.string(), user: userSchema });
export const accountResponseSchema = z.object({ user: userSchema, account: accountSchema });
