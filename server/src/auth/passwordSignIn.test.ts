import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { receiveCode } from '../../test/support/mail';
import { setUpTestServer } from '../../test/support/testServer';
import { createAuthenticatedApi, createTestEmail, logIn, registerUser, TEST_PASSWORD } from '../../test/support/users';
import { sessions } from './tables';
import { findUserRowByEmail } from './signIn';

const server = setUpTestServer();

function register(overrides: object) {
  const body = { email: createTestEmail(), password: TEST_PASSWORD, displayName: 'Ada', timeZone: 'UTC' };
  return server.api.post('/auth/register').send({ ...body, ...overrides });
}

describe('registration', () => {
  it('refuses an address that differs from a registered one only in case', async () => {
    const { email } = await registerUser(server);

    expect(await register({ email: email.toUpperCase() })).toMatchObject({
      status: 409,
      body: { code: 'email_taken' },
    });
  });

  it('accepts one of two parallel registrations of an address', async () => {
    const email = createTestEmail();

    const responses = await Promise.all([register({ email }), register({ email })]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it.each([
    { email: 'ada' },
    { password: 'short' },
    { displayName: '  ' },
    { displayName: 'A\0' },
    { timeZone: 'Mars/Olympus' },
  ])('refuses %o', async (overrides) => {
    expect(await register(overrides)).toMatchObject({ status: 400, body: { code: 'invalid' } });
  });

  it('stores the password as an Argon2id hash', async () => {
    const { email } = await registerUser(server);

    expect((await findUserRowByEmail(server.dependencies, email))?.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('does not store the session token', async () => {
    const { id, token } = await registerUser(server);

    const rows = await server.dependencies.db.select().from(sessions).where(eq(sessions.userId, id));

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(token);
  });
});

describe('login', () => {
  it('accepts the address in any case', async () => {
    const { id, email } = await registerUser(server);

    expect(await logIn(server, email.toUpperCase())).toMatchObject({ status: 200, body: { user: { id } } });
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const { email } = await registerUser(server);

    const wrongPassword = await logIn(server, email, 'wrong password');
    const unknownAddress = await logIn(server, createTestEmail());

    expect(wrongPassword).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
    expect(unknownAddress).toMatchObject({ status: 401, body: wrongPassword.body });
  });

  it('refuses even the right password after 10 failures', async () => {
    const { email } = await registerUser(server);
    await Promise.all(Array.from({ length: 10 }, () => logIn(server, email, 'wrong password').expect(401)));

    expect(await logIn(server, email)).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });

  it('does not count successes as failures', async () => {
    const { email } = await registerUser(server);
    await Promise.all(Array.from({ length: 10 }, () => logIn(server, email).expect(200)));

    expect((await logIn(server, email)).status).toBe(200);
  });
});

it('ends only the session that logs out', async () => {
  const user = await registerUser(server);
  const otherDevice = createAuthenticatedApi(server.url, (await logIn(server, user.email)).body.token);

  await user.api.post('/auth/logout').expect(204);

  expect((await user.api.get('/account')).status).toBe(401);
  expect((await otherDevice.get('/account')).status).toBe(200);
});

describe('password reset', () => {
  const INVALID_CODE = { status: 400, body: { code: 'invalid_code' } };

  async function requestCode(email: string): Promise<string> {
    await server.api.post('/auth/reset').send({ email }).expect(204);
    return receiveCode(server, email, 'Reset');
  }

  function confirmReset(email: string, code: string) {
    return server.api.post('/auth/reset/confirm').send({ email, code, password: 'a new password' });
  }

  it('replaces the password, with the code in any case', async () => {
    const { email } = await registerUser(server);

    await confirmReset(email, (await requestCode(email)).toLowerCase()).expect(200);

    expect((await logIn(server, email, 'a new password')).status).toBe(200);
    expect((await logIn(server, email)).status).toBe(401);
  });

  it('ends the other sessions', async () => {
    const { email, api } = await registerUser(server);

    const { body } = await confirmReset(email, await requestCode(email));

    expect((await api.get('/account')).status).toBe(401);
    expect((await createAuthenticatedApi(server.url, body.token).get('/account')).status).toBe(200);
  });

  it('answers an unknown address like a known one, and sends no mail', async () => {
    const email = createTestEmail();

    await server.api.post('/auth/reset').send({ email }).expect(204);
    await server.runDueJobs();

    expect(server.mailbox.listMails(email)).toEqual([]);
    expect(await confirmReset(email, 'AAAAAAAA')).toMatchObject(INVALID_CODE);
  });

  it('refuses a used code', async () => {
    const { email } = await registerUser(server);
    const code = await requestCode(email);
    await confirmReset(email, code).expect(200);

    expect(await confirmReset(email, code)).toMatchObject(INVALID_CODE);
  });

  it('refuses a code after 30 minutes', async () => {
    const { email } = await registerUser(server);
    const code = await requestCode(email);

    await server.setTime('2027-01-11T10:30:00Z');

    expect(await confirmReset(email, code)).toMatchObject(INVALID_CODE);
  });

  it('refuses a verification code', async () => {
    const { email } = await registerUser(server);

    expect(await confirmReset(email, await receiveCode(server, email, 'Verify'))).toMatchObject(INVALID_CODE);
  });

  it('refuses even the right code after 10 failures', async () => {
    const { email } = await registerUser(server);
    const code = await requestCode(email);
    await Promise.all(Array.from({ length: 10 }, () => confirmReset(email, '00000000').expect(400)));

    expect((await confirmReset(email, code)).status).toBe(429);
  });
});

describe('address verification', () => {
  it('accepts the code that registration mailed', async () => {
    const { email, api } = await registerUser(server);

    const response = await api.post('/auth/verify').send({ code: await receiveCode(server, email, 'Verify') });

    expect(response.body.user.emailVerifiedAt).toBe('2027-01-11T10:00:00.000Z');
  });

  it('refuses a code that a newer one replaced', async () => {
    const { email, api } = await registerUser(server);
    const firstCode = await receiveCode(server, email, 'Verify');
    await api.post('/auth/verify/resend').expect(204);
    await server.runDueJobs();

    expect((await api.post('/auth/verify').send({ code: firstCode })).body.code).toBe('invalid_code');
  });
});
