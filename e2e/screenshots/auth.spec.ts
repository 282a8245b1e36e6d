import {
  captureScreen,
  expect,
  getButton,
  getTextbox,
  getVisibleText,
  signIn,
  SMALL_PHONE_WITH_LARGE_TEXT,
  test,
} from '../support';

test('Sign-in', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  const page = await openDevice();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'auth/sign-in');

  await getTextbox(page, 'E-mail').fill(user.email);
  await getTextbox(page, 'Password').fill('wrong password');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth/sign-in-refused');

  await page.route('**/auth/login', () => undefined);
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'auth/sign-in-progress');
  await page.clock.fastForward(15_000);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'auth/sign-in-timeout');

  await page.unroute('**/auth/login');
  await signIn(page, user);
  await page.route('**/sync/pull*', (route) => route.fulfill({ status: 401, json: {} }));
  await page.reload();
  await expect(getVisibleText(page, /You were signed out/)).toBeVisible();
  await captureScreen(page, 'auth/sign-in-expired');
});

test('Create account and password reset', async ({ openDevice }) => {
  const page = await openDevice();
  await getButton(page, 'Create an account').click();
  await captureScreen(page, 'auth/create-account');
  await getTextbox(page, 'E-mail').fill('ada@example');
  await getTextbox(page, 'Password').fill('short');
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'auth/create-account-invalid');

  await getButton(page, 'Back').click();
  await getTextbox(page, 'E-mail').fill('ada@example.com');
  await getButton(page, 'Forgot password?').click();
  await captureScreen(page, 'auth/reset-request');
  await getButton(page, 'Send code').click();
  await getTextbox(page, 'Code').fill('K7M2XQ9D');
  await getTextbox(page, 'New password').fill('a new passphrase');
  await getButton(page, 'Save and sign in').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth/reset-wrong-code');
});

test('Sign-in on a small phone', async ({ openDevice }) => {
  const page = await openDevice(SMALL_PHONE_WITH_LARGE_TEXT);
  await getButton(page, 'Sign in').scrollIntoViewIfNeeded();
  await captureScreen(page, 'auth/small-large-text');
});
