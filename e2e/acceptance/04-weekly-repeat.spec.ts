import { expect, getButton, getVisibleText, test } from '../support';
import { addTask, openTask } from '../support/editor';

test('4. Completing a weekly task due Monday creates one due the following Monday', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  const page = await openDevice({ user });
  await addTask(page, 'Weekly review today');
  await openTask(page, 'Weekly review');
  await getButton(page, 'Repeat, Never').click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Repeat, Every week on Monday')).toBeVisible();
  await getButton(page, 'Close').click();

  await page.getByRole('checkbox', { name: 'Complete Weekly review' }).click();

  await expect(getVisibleText(page, '18 Jan')).toBeVisible();
  await expect
    .poll(async () => (await user.pullRecords()).tasks.filter((task) => task.completedAt === null))
    .toMatchObject([{ name: 'Weekly review', deadline: '2027-01-18' }]);
});
