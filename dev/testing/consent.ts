import { createHash, randomBytes } from 'node:crypto';

import type { Schemas } from '@/lib/api/types';

async function getRedirect(url: string, init?: RequestInit): Promise<string> {
  const response = await fetch(url, { ...init, redirect: 'manual' });
  const body = await response.text();
  const location = response.headers.get('location');
  if (!location) {
    throw new Error(`Expected a redirect, received status ${response.status}: ${body}`);
  }
  return location;
}

/** Does what the phone's browser does: from the server to Google's consent page, and back. */
export async function grantConsent(
  apiUrl: string,
  email: string,
): Promise<Schemas['ConnectRequest']> {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    redirect_uri: 'daybraid://oauth',
    state: 'state',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const consentUrl = await getRedirect(`${apiUrl}/oauth/google/authorize?${query}`);
  if (new URL(consentUrl).hostname === 'accounts.google.com') {
    throw new Error(`The server at ${apiUrl} uses the real Google, which has no test logins`);
  }
  const callbackUrl = await getRedirect(consentUrl, {
    method: 'POST',
    body: new URLSearchParams({ email }),
  });
  const returnUrl = await getRedirect(callbackUrl);
  return { code: new URL(returnUrl).searchParams.get('code') ?? '', codeVerifier };
}
