import { dragByTouch, expect, getButton, getVisibleText, openTab, test } from '../support';
import { listTaskNames, pushTasks, selectByLongPress } from '../support/tasks';

const TODAY = '2027-01-11';

test('a swipe deletes a task, and Undo brings it back', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  await pushTasks(user, [{ name: 'Call supplier' }]);
  const page = await openDevice({ user });
  await expect(getButton(page, 'Call supplier')).toBeVisible();

  await dragByTouch(getButton(page, 'Call supplier'), { deltaX: -150 });
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(getButton(page, 'Call supplier')).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getButton(page, 'Call supplier')).toBeVisible();
});

test('a dragged task has its new position on a second device', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  await pushTasks(user, [
    { name: 'First', sortKey: 'a0' },
    { name: 'Second', sortKey: 'a1' },
    { name: 'Third', sortKey: 'a2' },
  ]);
  const page = await openDevice({ user });
  await expect(getButton(page, 'First')).toBeVisible();

  await selectByLongPress(page, 'First');
  await dragByTouch(page.getByRole('button', { name: 'Reorder First' }), { deltaY: 120 });

  const secondPage = await openDevice({ user });
  await expect.poll(() => listTaskNames(secondPage)).toEqual(['Second', 'Third', 'First']);
});

test('selected tasks are scheduled together', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  await pushTasks(user, [
    { name: 'Short', timeNeededMin: 15 },
    { name: 'Long', timeNeededMin: 60 },
    { name: 'Unselected', timeNeededMin: 5 },
  ]);
  const page = await openDevice({ user });
  await expect(getButton(page, 'Short')).toBeVisible();

  await selectByLongPress(page, 'Short');
  await getButton(page, 'Long').click();
  await page.getByRole('button', { name: 'Schedule' }).click();
  await page
    .getByRole('button', { name: /^Today/ })
    .first()
    .click();
  await openTab(page, 'Today');

  await expect.poll(() => listTaskNames(page)).toEqual(['Short', 'Long']);
});

test('Fit my day moves the excess to the next working day', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  await pushTasks(user, [
    { name: 'Workshop', deadline: TODAY, timeNeededMin: 300, starred: true },
    { name: 'Sort the receipts', deadline: TODAY, timeNeededMin: 90 },
  ]);
  const page = await openDevice({ user });
  await openTab(page, 'Today');

  await page.getByRole('button', { name: 'Fit my day' }).click();
  await expect(page.getByRole('button', { name: 'New deadline for Sort the receipts, Tomorrow' })).toBeVisible();
  await page.getByRole('button', { name: 'Move 1 task' }).click();

  await expect(getVisibleText(page, '5 h to do · 1 h free')).toBeVisible();
});

test('Today updates when the app stays open past midnight', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  await pushTasks(user, [{ name: 'Water the plants', deadline: '2027-01-12' }]);
  const page = await openDevice({ user });
  await openTab(page, 'Today');
  await expect(getVisibleText(page, 'Your day is clear')).toBeVisible();

  await page.clock.fastForward('15:00:00');

  await expect(getVisibleText(page, 'Due today')).toBeVisible();
  await expect(getButton(page, 'Water the plants')).toBeVisible();
});

test('a selected task is duplicated', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  await pushTasks(user, [{ name: 'Call supplier' }]);
  const page = await openDevice({ user });
  await expect(getButton(page, 'Call supplier')).toBeVisible();

  await selectByLongPress(page, 'Call supplier');
  await getButton(page, 'Other').click();
  await getVisibleText(page, 'Duplicate').click();

  await expect
    .poll(async () => (await user.pullRecords()).tasks)
    .toMatchObject([{ name: 'Call supplier' }, { name: 'Call supplier' }]);
});

test('Move all to today reschedules the overdue tasks', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  await pushTasks(user, [
    { name: 'Send the invoice', deadline: '2027-01-08' },
    { name: 'Order paper', deadline: '2027-01-04' },
  ]);
  const page = await openDevice({ user });
  await openTab(page, 'Today');

  await getButton(page, 'Move all to today').click();

  await expect
    .poll(async () => (await user.pullRecords()).tasks)
    .toMatchObject([{ deadline: TODAY }, { deadline: TODAY }]);
});

test('Today narrows to the tasks that fit 15 minutes', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  await pushTasks(user, [
    { name: 'Short', deadline: TODAY, timeNeededMin: 10 },
    { name: 'Long', deadline: TODAY, timeNeededMin: 60 },
  ]);
  const page = await openDevice({ user });
  await openTab(page, 'Today');
  await expect.poll(() => listTaskNames(page)).toEqual(['Short', 'Long']);

  await page.getByLabel('I have 15 minutes').click();

  await expect.poll(() => listTaskNames(page)).toEqual(['Short']);
});
