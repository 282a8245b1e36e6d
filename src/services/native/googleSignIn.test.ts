import { AuthRequest, type AuthSessionResult, exchangeCodeAsync } from 'expo-auth-session';

import { createGoogleSignIn } from './googleSignIn';

jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'id-token' })),
}));

function setPromptResult(result: Partial<AuthSessionResult>) {
  jest.spyOn(AuthRequest.prototype, 'promptAsync').mockImplementation(async function (this: AuthRequest) {
    this.codeVerifier = 'verifier';
    return result as AuthSessionResult;
  });
}

it('exchanges the code with its PKCE verifier', async () => {
  setPromptResult({ type: 'success', params: { code: 'code-1' } });

  const idToken = await createGoogleSignIn('client-1').requestIdToken();

  expect(idToken).toBe('id-token');
  expect(jest.mocked(exchangeCodeAsync).mock.calls[0][0]).toMatchObject({
    code: 'code-1',
    extraParams: { code_verifier: 'verifier' },
  });
});

it.each([{ type: 'dismiss' as const }, { type: 'error' as const, params: { error: 'access_denied' } }])(
  'treats %j as a cancellation',
  async (result) => {
    setPromptResult(result);

    expect(await createGoogleSignIn('client-1').requestIdToken()).toBeNull();
  },
);
