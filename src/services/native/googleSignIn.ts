import { AuthRequest, exchangeCodeAsync, ResponseType } from 'expo-auth-session';

import type { GoogleSignIn } from '../googleSignIn';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** Google requires an installed app's redirect scheme to be its bundle identifier or package name. */
const REDIRECT_URI = 'app.daymark.mobile:/oauthredirect';

/** Runs the authorization code flow with PKCE in the system browser, which expo-web-browser opens. */
export function createGoogleSignIn(clientId: string | undefined): GoogleSignIn {
  return {
    isConfigured: Boolean(clientId),
    async requestIdToken() {
      if (!clientId) throw new Error('Google sign-in requires a clientId for this platform');

      const request = new AuthRequest({
        clientId,
        redirectUri: REDIRECT_URI,
        responseType: ResponseType.Code,
        usePKCE: true,
        scopes: ['openid', 'email', 'profile'],
        extraParams: { prompt: 'select_account' },
      });
      const result = await request.promptAsync(GOOGLE_ENDPOINTS);
      if (result.type === 'error' && result.params.error !== 'access_denied') {
        throw new Error(`Google authorization failed with ${result.error?.code}`);
      }
      if (result.type !== 'success') return null;

      const { idToken } = await exchangeCodeAsync(
        {
          clientId,
          redirectUri: REDIRECT_URI,
          code: result.params.code ?? '',
          extraParams: { code_verifier: request.codeVerifier ?? '' },
        },
        GOOGLE_ENDPOINTS,
      );
      if (!idToken) throw new Error('Google’s token response has no id_token');
      return idToken;
    },
  };
}
