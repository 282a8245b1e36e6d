import { randomUUID } from 'node:crypto';

import { draftCreation } from '@daymark/domain';

import { dragByTouch, expect, getButton, getTextbox, getVisibleText, test } from '../support';
import { attachFile, openQuickAdd, openTask } from '../support/editor';

test('quick add turns one sentence into a task with its fields', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  const [projectId, categoryId] = [randomUUID(), randomUUID()];
  await user.pushChanges([
    draftCreation('project', projectId, { name: 'Website launch', color: 'blue' }),
    draftCreation('category', categoryId, { name: 'Calls' }),
  ]);
  const page = await openDevice({ user });

  const input = await openQuickAdd(page);
  await input.pressSequentially('Send proposal Friday 3pm ~45m +Website #Calls !');
  await input.press('Enter');

  await expect
    .poll(async () => (await user.pullRecords()).tasks)
    .toMatchObject([
      {
        name: 'Send proposal',
        deadline: '2027-01-15T15:00:00.000Z',
        reminderAt: '2027-01-15T15:00:00.000Z',
        timeNeededMin: 45,
        projectId,
        categoryIds: [categoryId],
        starred: true,
      },
    ]);
});

test('a checklist keeps its dragged order and its ticks on a second device', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  await user.pushChanges([draftCreation('task', randomUUID(), { name: 'Pack' })]);
  const phone = await openDevice({ user });
  await openTask(phone, 'Pack');

  await getTextbox(phone, 'New checklist item').pressSequentially('Laptop\nCharger\nTickets\n');
  await phone.getByRole('checkbox', { name: 'Charger' }).click();
  await dragByTouch(getButton(phone, 'Reorder Tickets'), { deltaY: -100 });

  const tablet = await openDevice({ user });
  await openTask(tablet, 'Pack');
  await expect(getTextbox(tablet, 'Checklist item').first()).toHaveValue('Tickets');
  await expect(tablet.getByRole('checkbox', { name: 'Charger' })).toBeChecked();
});

test('a file attached offline uploads, and opens offline on a device that opened it once', async ({
  server,
  openDevice,
}) => {
  const user = await server.registerUser();
  await user.pushChanges([draftCreation('task', randomUUID(), { name: 'Sign the lease' })]);
  const phone = await openDevice({ user });
  await openTask(phone, 'Sign the lease');

  await phone.context().setOffline(true);
  await attachFile(phone, { name: 'résumé.txt', mimeType: 'text/plain', buffer: Buffer.from('Signed') });
  await getButton(phone, 'Send comment').click();
  await expect(getVisibleText(phone, '6 B · Uploads when you’re online')).toBeVisible();
  await phone.context().setOffline(false);

  const tablet = await openDevice({ user });
  await openTask(tablet, 'Sign the lease');
  for (const isOffline of [false, true]) {
    await tablet.context().setOffline(isOffline);
    const download = tablet.waitForEvent('download');
    await getButton(tablet, /^Open résumé\.txt/).click();
    expect(String(await (await (await download).createReadStream()).toArray())).toBe('Signed');
  }
});
