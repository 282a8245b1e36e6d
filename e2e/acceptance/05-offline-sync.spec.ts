import { expect, getButton, getTextbox, getVisibleText, test } from '../support';
import { addTask, openTask } from '../support/editor';
import { listTaskNames, pushTasks } from '../support/tasks';

test('5. Three changes made in airplane mode reach a second device within 30 s', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  await pushTasks(user, [{ name: 'Call supplier' }]);
  const phone = await openDevice({ user });
  const secondDevice = await openDevice({ user });
  await expect(getButton(phone, 'Call supplier')).toBeVisible();

  await phone.context().setOffline(true);
  await addTask(phone, 'Book train');
  await addTask(phone, 'Order paper');
  await openTask(phone, 'Call supplier');
  await getTextbox(phone, 'Task name').fill('Call the mill');
  await getButton(phone, 'Close').click();
  await expect(getVisibleText(phone, 'Offline · 3 changes waiting')).toBeVisible();
  expect(await listTaskNames(secondDevice)).toEqual(['Call supplier']);
  await phone.context().setOffline(false);

  await expect
    .poll(async () => (await listTaskNames(secondDevice)).sort(), { timeout: 30_000 })
    .toEqual(['Book train', 'Call the mill', 'Order paper']);
});
