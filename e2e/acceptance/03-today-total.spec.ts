import { expect, getButton, getVisibleText, openTab, test } from '../support';
import { addTask } from '../support/editor';
import { pushTasks } from '../support/tasks';

test('3. a task due today is listed in Today and counts in the total', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  await pushTasks(user, [
    { name: 'Review the contract', deadline: '2027-01-11', timeNeededMin: 60 },
    { name: 'Plan the offsite', deadline: '2027-01-12', timeNeededMin: 120 },
  ]);
  const page = await openDevice({ user });

  await addTask(page, 'Call the bank today ~45m');
  await openTab(page, 'Today');

  await expect(getVisibleText(page, '1 h 45 min to do · 4 h 15 min free')).toBeVisible();
  await expect(getButton(page, 'Call the bank')).toBeVisible();
});
