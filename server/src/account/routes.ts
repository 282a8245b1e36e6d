import { accountSchema, userSchema } from '@daymark/domain';
import { z } from 'zod';

import { runInTransaction } from '../database/transaction';
import { defineRoute, type Route } from '../http/defineRoute';
import { deleteAccount } from './deleteAccount';
import { readUser, requireExisting } from './readAccount';
import { refreshAccountUsage } from './storageUsage';
import { createEmailInToken, updateUser } from './updateUser';

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/account',
    summary: 'Read the user and their account, with its current plan and storage use',
    auth: 'user',
    response: z.object({ user: userSchema, account: accountSchema }),
    handle: ({ session }, dependencies) =>
      runInTransaction(dependencies, async (transaction) => ({
        user: await readUser(transaction, session.userId),
        account: requireExisting(await refreshAccountUsage(transaction, session.accountId)),
      })),
  }),
  defineRoute({
    method: 'delete',
    path: '/account',
    summary: 'Delete the user with their data, files, sessions and owned projects',
    auth: 'user',
    handle: ({ session }, dependencies) =>
      runInTransaction(dependencies, (transaction) => deleteAccount(transaction, session.userId)),
  }),
  defineRoute({
    method: 'post',
    path: '/account/email-in/rotate',
    summary: 'Replace the e-mail-in address',
    auth: 'user',
    response: z.object({ user: userSchema }),
    handle: ({ session }, dependencies) =>
      runInTransaction(dependencies, async (transaction) => ({
        user: await updateUser(transaction, session.userId, { emailInToken: createEmailInToken() }),
      })),
  }),
];
