// Posts labelled sentences to a running server and prints the share of correct drafts.
// Settings: API_URL, and SESSION_TOKEN for a server that uses the real Google.
import { setTimeout as sleep } from 'node:timers/promises';

import { type AxiosInstance, type AxiosResponse, create as createAxios } from 'axios';

import type { components } from '../../src/lib/api/schema';
import { grantConsent } from '../testing/consent';
import { listMismatches, readSentences } from './sentences';

type ConnectResponse = components['schemas']['ConnectResponse'];
type Draft = components['schemas']['Draft'];
type DraftRequest = components['schemas']['DraftRequest'];

const API_URL = process.env.API_URL ?? 'http://localhost:8080';
const DEFAULT_RETRY_SECONDS = 60;

/** Waits out the server's rate limit. A 5xx response is returned, since it counts as a miss. */
async function postDraft(api: AxiosInstance, request: DraftRequest): Promise<AxiosResponse<Draft>> {
  const response = await api.post<Draft>('/drafts', request, {
    validateStatus: (status) => status === 200 || status === 429 || status >= 500,
  });
  if (response.status !== 429) return response;

  const delaySeconds = Number(response.headers['retry-after'] ?? DEFAULT_RETRY_SECONDS);
  console.log(`Rate limited; waiting ${delaySeconds} s.`);
  await sleep(delaySeconds * 1000);
  return postDraft(api, request);
}

/** Returns a session token of the dev server. */
async function signInThroughFakeGoogle(api: AxiosInstance): Promise<string> {
  const request = await grantConsent(API_URL, 'empty@example.com');
  const { data } = await api.post<ConnectResponse>('/accounts/google', request);
  return data.sessionToken;
}

async function evaluateDrafts(): Promise<void> {
  const api = createAxios({ baseURL: API_URL, timeout: 15_000 });
  const sessionToken = process.env.SESSION_TOKEN ?? (await signInThroughFakeGoogle(api));
  api.defaults.headers.common.Authorization = `Bearer ${sessionToken}`;

  const sentences = readSentences();
  let correctCount = 0;
  for (const { expected, ...request } of sentences) {
    const { status, data } = await postDraft(api, request);
    const mismatches = status === 200 ? listMismatches(expected, data) : [`HTTP status ${status}`];
    if (mismatches.length === 0) correctCount += 1;
    else console.log([request.text, ...mismatches].join('\n  '));
  }
  const percentage = Math.round((100 * correctCount) / sentences.length);
  console.log(`${correctCount} of ${sentences.length} drafts are correct (${percentage}%).`);
}

evaluateDrafts().catch((error: unknown) => {
  console.error(`Evaluation against API_URL=${API_URL} failed: ${String(error)}`);
  process.exitCode = 1;
});
