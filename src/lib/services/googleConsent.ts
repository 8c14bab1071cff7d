import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import { CONSENT_REDIRECT_PATH } from './consentRedirect';
import type { ConsentResult } from './types';

/** Runs Google's consent through the server, which holds the OAuth client and picks the scopes. */
export async function requestGoogleConsent(
  apiUrl: string,
  loginHint?: string,
): Promise<ConsentResult> {
  const request = new AuthRequest({
    // Required by AuthRequest and ignored by the server.
    clientId: 'daybraid',
    redirectUri: makeRedirectUri({ path: CONSENT_REDIRECT_PATH }),
    extraParams: loginHint ? { login_hint: loginHint } : {},
  });
  const result = await request.promptAsync({
    authorizationEndpoint: `${apiUrl}/oauth/google/authorize`,
  });

  if (result.type === 'success' && result.params.code && request.codeVerifier) {
    return { status: 'granted', code: result.params.code, codeVerifier: request.codeVerifier };
  }
  if (result.type === 'success' || result.type === 'error') {
    return { status: result.params.error === 'access_denied' ? 'refused' : 'failed' };
  }
  return { status: 'cancelled' };
}
