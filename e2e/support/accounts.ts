import { randomUUID } from 'node:crypto';

import { COLOR_NAMES, draftCreation } from '@daymark/domain';

import type { TestServer, TestUser } from './testServer';

export const FIVE_PROJECT_NAMES = ['Website launch', 'Hiring', 'Finance', 'Home', 'Spring trip'];

/** A day after the trial of a user who registered at the start of the test. */
export const AFTER_TRIAL_TIME = '2027-02-11T09:00:00.000Z';

export async function registerUserWithProjects(server: TestServer, projectNames: string[]): Promise<TestUser> {
  const user = await server.registerUser();
  await user.pushChanges(
    projectNames.map((name, index) => draftCreation('project', randomUUID(), { name, color: COLOR_NAMES[index] })),
  );
  return user;
}

export async function listActiveProjectNames(user: TestUser): Promise<string[]> {
  const projects: { name: string; status: string }[] = (await user.pullRecords()).projects;
  return projects
    .filter(({ status }) => status === 'active')
    .map(({ name }) => name)
    .sort();
}
