import { type AxiosAdapter, AxiosError, type AxiosResponse } from 'axios';

import { createMemoryStorage } from '../../../dev/testing/memoryStorage';
import { createApiClient } from './client';
import { createSession } from './session';

const DRAFT_REQUEST = { text: 'Buy milk', now: '2027-01-12T15:00:00Z', timezone: 'UTC' };

async function createClient(respond: () => Promise<Partial<AxiosResponse>> = async () => ({})) {
  const session = createSession(createMemoryStorage(), async () => undefined);
  await session.setToken('first');
  const adapter = jest.fn((async (config) => ({
    status: 200,
    headers: {},
    config,
    ...(await respond()),
  })) as AxiosAdapter);
  return { api: createApiClient('http://backend.test', session, adapter), session, adapter };
}

test('a request carries the session token', async () => {
  const { api, adapter } = await createClient();

  await api.listGroups();

  expect(adapter.mock.calls[0]?.[0].headers.Authorization).toBe('Bearer first');
});

test('a request times out after 20 seconds', async () => {
  const { api, adapter } = await createClient();

  await api.listGroups();

  expect(adapter.mock.calls[0]?.[0].timeout).toBe(20_000);
});

test('a draft request times out after 15 seconds', async () => {
  const { api, adapter } = await createClient();

  await api.createDraft(DRAFT_REQUEST);

  expect(adapter.mock.calls[0]?.[0].timeout).toBe(15_000);
});

test('a renewed token replaces the current one', async () => {
  const { api, session } = await createClient(async () => ({
    headers: { 'x-session-token': 'renewed' },
  }));

  await api.listGroups();

  expect(await session.getToken()).toBe('renewed');
});

test('a renewal that arrives after signing out is ignored', async () => {
  const client = await createClient(async () => {
    await client.session.retireToken();
    return { headers: { 'x-session-token': 'renewed' } };
  });

  await client.api.listGroups();

  expect(await client.session.getToken()).toBeNull();
});

function createHttpError(status: number, data: unknown): AxiosError {
  return new AxiosError('Failed', undefined, undefined, null, { status, data } as AxiosResponse);
}

test.each([
  ['rate_limited', createHttpError(429, { code: 'rate_limited', message: 'Slow down' })],
  ['upstream_unavailable', createHttpError(502, '<html>Bad Gateway</html>')],
  ['timeout', new AxiosError('Timeout', AxiosError.ECONNABORTED)],
  ['network', new AxiosError('Network Error', AxiosError.ERR_NETWORK)],
])('a failure is reported with the code %s', async (expected, error) => {
  const { api } = await createClient(() => Promise.reject(error));

  await expect(api.listGroups()).rejects.toMatchObject({ name: 'ApiError', code: expected });
});

test('an aborted draft request is reported as canceled', async () => {
  const { api } = await createClient();

  await expect(api.createDraft(DRAFT_REQUEST, AbortSignal.abort())).rejects.toMatchObject({
    code: 'canceled',
  });
});
