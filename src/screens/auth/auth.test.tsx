import { act, screen } from '@testing-library/react-native';

import { createMemoryApiServer, MEMORY_PASSWORD } from '../../../dev/apiServer';
import { pressButton, typeInto } from '../../testing/interactions';
import { renderApp, renderSignedOutApp } from '../../testing/renderApp';

async function submitSignIn(password = MEMORY_PASSWORD) {
  await typeInto('E-mail', 'Ada@Example.com');
  await typeInto('Password', password);
  await pressButton('Sign in');
}

async function renderWithAccount() {
  const server = createMemoryApiServer();
  server.registerUser({ email: 'ada@example.com' });
  return renderSignedOutApp({ server });
}

async function submitRegistration(email: string, password: string) {
  await pressButton('Create an account');
  await typeInto('Your name', 'Grace Hopper');
  await typeInto('E-mail', email);
  await typeInto('Password', password);
  await pressButton('Create account');
}

async function submitPasswordReset(getCode: () => string | undefined) {
  await typeInto('E-mail', 'ada@example.com');
  await pressButton('Forgot password?');
  await pressButton('Send code');
  await screen.findByLabelText('Code');
  await typeInto('Code', getCode() ?? '');
  await typeInto('New password', 'a new passphrase');
  await pressButton('Save and sign in');
}

async function expectSignedIn() {
  expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeOnTheScreen();
}

describe('Sign-in', () => {
  it('opens the Inbox after a correct password', async () => {
    await renderWithAccount();

    await submitSignIn();

    await expectSignedIn();
  });

  it('keeps what was typed after a wrong password', async () => {
    await renderWithAccount();

    await submitSignIn('wrong password');

    expect(await screen.findByText('That e-mail and password don’t match.')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('Ada@Example.com');
  });

  it('signs in with Retry once the server is reachable', async () => {
    const { services } = await renderWithAccount();
    services.settings.setState({ isOnline: false });
    await submitSignIn();
    await screen.findByText('Can’t reach Daymark. Check your connection.');

    services.settings.setState({ isOnline: true });
    await pressButton('Retry');

    await expectSignedIn();
  });

  it('signs in with Google', async () => {
    await renderSignedOutApp({ settings: { googleEmail: 'grace@example.com' } });

    await pressButton('Continue with Google');

    await expectSignedIn();
  });

  it('returns with the address filled in when the server ends the session', async () => {
    const { server, user } = await renderApp();

    await act(async () => server.endSessions(user.id));

    expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ada@example.com');
  });
});

describe('Create account', () => {
  it('opens the Inbox of the new account', async () => {
    await renderSignedOutApp();

    await submitRegistration('grace@example.com', MEMORY_PASSWORD);

    await expectSignedIn();
  });

  it('explains a short password', async () => {
    await renderSignedOutApp();

    await submitRegistration('grace@example.com', 'short');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('explains that an address is taken', async () => {
    await renderWithAccount();

    await submitRegistration('ada@example.com', MEMORY_PASSWORD);

    expect(await screen.findByText('This address already has an account. Sign in instead.')).toBeOnTheScreen();
  });
});

describe('Password reset', () => {
  it('signs in with the mailed code', async () => {
    const { server } = await renderWithAccount();

    await submitPasswordReset(() => server.getResetCode('ada@example.com'));

    await expectSignedIn();
  });

  it('explains a wrong code', async () => {
    await renderWithAccount();

    await submitPasswordReset(() => 'WRNGCDE2');

    expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  });
});
