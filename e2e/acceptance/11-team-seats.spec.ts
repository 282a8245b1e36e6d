import { expect, getButton, getVisibleText, openMoreEntry, test } from '../support';
import { submitInvitation } from '../support/teams';

test('11. A team owner with all 10 seats in use cannot invite an 11th', async ({ server, openDevice }) => {
  const owner = await server.registerUser();
  await server.callApi('POST', '/dev/plan', { email: owner.email, plan: 'team', seats: 10 });
  for (let seat = 2; seat <= 9; seat++)
    await owner.callApi('POST', '/team/invitations', { email: `seat${seat}@example.com` });
  const page = await openDevice({ user: owner });
  await openMoreEntry(page, 'Team');
  await getButton(page, 'Invite').click();
  await submitInvitation(page, 'seat10@example.com');
  await expect(getVisibleText(page, '10 of 10 seats used')).toBeVisible();

  await getButton(page, 'Invite').click();

  await expect(page.getByRole('dialog', { name: 'All 10 seats are in use' })).toBeVisible();
  await expect(owner.callApi('POST', '/team/invitations', { email: 'seat11@example.com' })).rejects.toThrow(
    'seats_full',
  );
});
