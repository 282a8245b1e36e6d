import { expect, getVisibleText, openMoreEntry, test } from '../support';
import { AFTER_TRIAL_TIME } from '../support/accounts';

test('12. Settings shows the free plan and its 100 MB after the trial', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  await server.setTime(AFTER_TRIAL_TIME);
  const page = await openDevice({ user });

  await openMoreEntry(page, 'Settings');

  await expect(getVisibleText(page, 'Free plan')).toBeVisible();
  await expect(getVisibleText(page, '0 B of 100 MB')).toBeVisible();
});
