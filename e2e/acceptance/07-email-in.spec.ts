import { sendInboundMail } from '../../server/test/support/smtp';
import { expect, getVisibleText, test } from '../support';

test('7. mail to the e-mail-in address appears in the Inbox with source email', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  const page = await openDevice({ user });
  const address = await getVisibleText(page, /^\w+@in\./).innerText();

  await sendInboundMail(server.inboundSmtpPort, { to: address, subject: 'Call supplier' });

  await expect(getVisibleText(page, 'Call supplier')).toBeVisible();
  await expect(getVisibleText(page, 'By e-mail')).toBeVisible();
  expect((await user.pullRecords()).tasks).toMatchObject([{ name: 'Call supplier', source: 'email' }]);
});
