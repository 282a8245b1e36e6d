import { emailSchema, PLAN_LIMITS, seatCountSchema } from '@daymark/domain';
import { z } from 'zod';

import { readAccount, readUser } from '../account/readAccount';
import { findUserRowByEmail } from '../auth/signIn';
import { StartupError } from '../config';
import { runInTransaction } from '../database/transaction';
import type { DatabaseDependencies } from '../dependencies';
import { setPlan } from './subscription';

const { minTeamSeats, maxTeamSeats } = PLAN_LIMITS;
const USAGE = `Usage: npm run set-plan -- <email> <free|premium|team> [seats]. seats applies to team, from ${minTeamSeats} to ${maxTeamSeats}.`;

const argumentsSchema = z.union([
  z.tuple([emailSchema, z.enum(['free', 'premium', 'team'])]),
  z.tuple([emailSchema, z.literal('team'), z.coerce.number().pipe(seatCountSchema)]),
]);

/** Returns the line to print. */
export async function runSetPlanCommand(
  dependencies: DatabaseDependencies,
  commandArguments: string[],
): Promise<string> {
  const parsedArguments = argumentsSchema.safeParse(commandArguments);
  if (!parsedArguments.success) throw new StartupError(USAGE);
  const [email, plan, seats] = parsedArguments.data;

  return runInTransaction(dependencies, async (transaction) => {
    const row = await findUserRowByEmail(transaction, email);
    if (!row) throw new StartupError(`No account has the address ${email}.`);
    const { accountId } = await readUser(transaction, row.id);
    const previousAccount = await readAccount(transaction, accountId);
    await setPlan(transaction, accountId, plan, seats ?? Math.max(previousAccount.seats, minTeamSeats));
    const account = await readAccount(transaction, accountId);
    return `${email} is on the ${account.plan} plan${plan === 'team' ? ` with ${account.seats} seats` : ''}.`;
  });
}
