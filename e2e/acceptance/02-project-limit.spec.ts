import { expect, getButton, getVisibleText, openTab, test } from '../support';
import { AFTER_TRIAL_TIME, listActiveProjectNames, registerUserWithProjects } from '../support/accounts';

test('2. New project opens Upgrade on the free plan with 3 active projects', async ({ server, openDevice }) => {
  const user = await registerUserWithProjects(server, ['Finance', 'Hiring', 'Home']);
  await server.setTime(AFTER_TRIAL_TIME);
  const page = await openDevice({ user });
  await openTab(page, 'Projects');
  await expect(getVisibleText(page, 'Hiring')).toBeVisible();

  await getButton(page, 'New project').click();

  await expect(getVisibleText(page, /^You’re using all 3 projects on the free plan/)).toBeVisible();
  expect(await listActiveProjectNames(user)).toEqual(['Finance', 'Hiring', 'Home']);
});
