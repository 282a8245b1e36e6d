import { eq } from 'drizzle-orm';

import { users } from '../../src/auth/tables';
import { runInTransaction } from '../../src/database/transaction';
import { joinTeam } from '../../src/team/membership';
import { setUserPlan } from './plans';
import { addProjectMember, createProject } from './sync';
import type { TestServer } from './testServer';
import { registerUser, type TestUser } from './users';

/** Sends the queued mail, and returns the code of the latest invitation to `email`. */
export async function readInvitationCode(server: TestServer, email: string): Promise<string> {
  await server.runDueJobs();
  const codes = server.mailbox.listMails(email).flatMap((mail) => /\/join\?code=(\w+)/.exec(mail.text)?.[1] ?? []);
  const code = codes.at(-1);
  if (!code) throw new Error(`No invitation was mailed to ${email}`);
  return code;
}

export async function verifyEmail({ dependencies }: TestServer, user: TestUser): Promise<void> {
  await dependencies.db.update(users).set({ emailVerifiedAt: dependencies.clock.now() }).where(eq(users.id, user.id));
}

/** Gives `user` a seat without an invitation. */
export function addTeamMember({ dependencies }: TestServer, owner: TestUser, user: TestUser): Promise<void> {
  return runInTransaction(dependencies, (transaction) =>
    joinTeam(transaction, owner.accountId, { userId: user.id, accountId: user.accountId }),
  );
}

/** A team with 10 seats, of which the owner and one member hold two. */
export async function createTeam(server: TestServer) {
  const owner = await registerUser(server, { displayName: 'Maya' });
  const member = await registerUser(server, { displayName: 'Rosa' });
  await setUserPlan(server, owner, 'team');
  await addTeamMember(server, owner, member);
  return { owner, member };
}

/** Two users on their trials. */
export async function createSharedProject(server: TestServer) {
  const owner = await registerUser(server, { displayName: 'Maya' });
  const member = await registerUser(server, { displayName: 'Rosa' });
  const projectId = await createProject(owner);
  await addProjectMember(server, projectId, member);
  return { owner, member, projectId };
}
