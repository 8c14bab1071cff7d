import { createHash, randomBytes } from 'node:crypto';

import type { AxiosInstance, AxiosResponse } from 'axios';

import type { components } from '../../src/lib/api/schema';

const TEST_LOGIN = 'empty@example.com';
const EXPECT_REDIRECT = { maxRedirects: 0, validateStatus: (status: number) => status === 302 };

/** Runs the consent flow against the dev server's fake Google and returns a session token. */
export async function signInThroughFakeGoogle(api: AxiosInstance): Promise<string> {
  const codeVerifier = randomBytes(32).toString('base64url');
  const params = {
    redirect_uri: 'daybraid://oauth',
    state: 'eval-drafts',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  };
  const consentUrl = getLocation(
    await api.get('/oauth/google/authorize', { ...EXPECT_REDIRECT, params }),
  );
  if (consentUrl.hostname === 'accounts.google.com') {
    throw new Error('The server at API_URL uses the real Google. Set SESSION_TOKEN.');
  }
  const form = new URLSearchParams({ email: TEST_LOGIN });
  const callbackUrl = getLocation(await api.post(consentUrl.href, form, EXPECT_REDIRECT));
  const appUrl = getLocation(await api.get(callbackUrl.href, EXPECT_REDIRECT));
  const { data } = await api.post<components['schemas']['ConnectResponse']>('/accounts/google', {
    code: appUrl.searchParams.get('code'),
    codeVerifier,
  });
  return data.sessionToken;
}

function getLocation(response: AxiosResponse): URL {
  return new URL(String(response.headers.location));
}
