import { expect, it } from 'vitest';

import { createGoogleStandIn } from '../../dev/standIns/google';
import { receiveCode } from '../../test/support/mail';
import { setUpTestServer } from '../../test/support/testServer';
import { createTestEmail, logIn, registerUser } from '../../test/support/users';

const server = setUpTestServer();
const INVALID_ID_TOKEN = { status: 401, body: { code: 'invalid_id_token' } };

async function signInWithGoogle(claims: object, google = server.google) {
  const idToken = await google.createIdToken({ email: createTestEmail(), ...claims });
  return server.api.post('/auth/google').send({ idToken, timeZone: 'Europe/Berlin' });
}

it('creates a verified user on the first sign-in', async () => {
  const response = await signInWithGoogle({ name: 'Ada Lovelace' });

  expect(response.body.user).toMatchObject({
    displayName: 'Ada Lovelace',
    authProvider: 'google',
    emailVerifiedAt: '2027-01-11T10:00:00.000Z',
    timeZone: 'Europe/Berlin',
  });
});

it('finds the same user after their Google address changes', async () => {
  const firstResponse = await signInWithGoogle({ sub: 'subject-1' });

  const secondResponse = await signInWithGoogle({ sub: 'subject-1' });

  expect(secondResponse).toMatchObject({ status: 200, body: { user: { id: firstResponse.body.user.id } } });
});

it.each([
  ['another issuer', { iss: 'https://example.com' }],
  ['another audience', { aud: 'another-app' }],
  ['a past expiry', { exp: Date.parse('2027-01-11T09:59:00Z') / 1000 }],
  ['no expiry', { exp: undefined }],
  ['an unverified address', { email_verified: false }],
])('refuses a token with %s', async (_description, claims) => {
  expect(await signInWithGoogle(claims)).toMatchObject(INVALID_ID_TOKEN);
});

it('refuses a token that another key signed', async () => {
  const otherIssuer = await createGoogleStandIn(server.dependencies.clock);

  expect(await signInWithGoogle({}, otherIssuer)).toMatchObject(INVALID_ID_TOKEN);
});

it('refuses text that is not a token', async () => {
  expect(await server.api.post('/auth/google').send({ idToken: 'a.b.c' })).toMatchObject(INVALID_ID_TOKEN);
});

it('ends the password and sessions of an account whose address was never verified', async () => {
  const { email, api } = await registerUser(server);

  await signInWithGoogle({ email });

  expect((await logIn(server, email)).status).toBe(401);
  expect((await api.get('/account')).status).toBe(401);
});

it('keeps the password and sessions of a verified account', async () => {
  const { id, email, api } = await registerUser(server);
  await api.post('/auth/verify').send({ code: await receiveCode(server, email, 'Verify') });

  const response = await signInWithGoogle({ email });

  expect(response.body.user.id).toBe(id);
  expect((await logIn(server, email)).status).toBe(200);
  expect((await api.get('/account')).status).toBe(200);
});
