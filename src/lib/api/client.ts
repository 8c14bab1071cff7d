import { type AxiosAdapter, type AxiosInstance, type AxiosRequestConfig, create } from 'axios';

import { convertAxiosError, isApiError } from './errors';
import type { Session } from './session';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 20_000;
const DRAFT_TIMEOUT_MS = 15_000;
/** As long as the server waits for a body: 5 MB take 40 s at 1 Mbit/s. */
const UPLOAD_TIMEOUT_MS = 60_000;

export type ApiClient = ReturnType<typeof createApiClient>;

/** Every method rejects with an `ApiError`. */
export function createApiClient(apiUrl: string, session: Session, adapter?: AxiosAdapter) {
  // Created by the first request, so that the first screen does not wait for axios to load.
  let http: AxiosInstance | undefined;

  async function sendWithToken<Body>(
    token: string | null,
    config: AxiosRequestConfig,
  ): Promise<Body> {
    const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    http ??= create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
    try {
      const response = await http.request<Body>({ ...config, headers });
      const renewedToken: unknown = response.headers['x-session-token'];
      if (typeof renewedToken === 'string') await session.renewToken(token, renewedToken);
      return response.data;
    } catch (cause) {
      const error = convertAxiosError(cause);
      if (isApiError(error, 'session_invalid')) await session.expireToken(token);
      throw error;
    }
  }

  async function send<Body>(config: AxiosRequestConfig): Promise<Body> {
    return sendWithToken(await session.getToken(), config);
  }

  function post<Body>(url: string, data: unknown, config?: AxiosRequestConfig): Promise<Body> {
    return send({ method: 'POST', url, data, ...config });
  }

  return {
    connectAccount: (request: Schemas['ConnectRequest']) =>
      post<Schemas['ConnectResponse']>('/accounts/google', request),

    disconnectAccount: (accountId: string) =>
      send<void>({ method: 'DELETE', url: `/accounts/${encodeURIComponent(accountId)}` }),

    revokeSession: (token: string) =>
      sendWithToken<void>(token, { method: 'DELETE', url: '/session' }),

    syncAccount: (request: Schemas['SyncRequest']) =>
      post<Schemas['SyncResponse']>('/sync', request),

    listEventsInRange: (request: Schemas['EventRangeRequest']) =>
      post<Schemas['EventRangeResponse']>('/events/range', request),

    applyOperations: (request: Schemas['OperationsRequest']) =>
      post<Schemas['OperationsResponse']>('/ops', request),

    listGroups: () => send<Schemas['GroupList']>({ method: 'GET', url: '/groups' }),

    saveGroups: (request: Schemas['SaveGroupsRequest']) =>
      send<Schemas['GroupList']>({ method: 'PUT', url: '/groups', data: request }),

    createDraft: (request: Schemas['DraftRequest'], signal?: AbortSignal) =>
      post<Schemas['Draft']>('/drafts', request, { timeout: DRAFT_TIMEOUT_MS, signal }),

    /** `form` has the parts `file` and `timezone`. */
    previewImport: (form: FormData) =>
      post<Schemas['ImportPreview']>('/imports/preview', form, {
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
      }),

    importEvents: (request: Schemas['ImportRequest']) =>
      post<Schemas['ImportResponse']>('/imports', request),
  };
}
