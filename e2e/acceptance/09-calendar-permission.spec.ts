import { expect, getButton, openMoreEntry, test } from '../support';

test('9. calendar export reverts and explains itself when the permission is denied', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.registerUser(), settings: { calendarPermission: 'denied' } });
  await openMoreEntry(page, 'Settings');
  const exportSwitch = page.getByRole('switch', { name: 'Export to calendar' });

  await exportSwitch.click();

  await expect(page.getByRole('dialog')).toContainText('Daymark needs permission to add your deadlines');
  await getButton(page, 'Not now').click();
  await expect(exportSwitch).not.toBeChecked();
});
