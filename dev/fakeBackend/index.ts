import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { Instant } from '@/lib/model';

import { createRoutes, ErrorResponse, type Routes, type Switches } from './routes';
import { createFakeStore } from './store';

export { ErrorResponse };
export type { FakeAccount } from './store';

type Route = keyof Routes;
type RequestBody<Name extends Route> = Parameters<Routes[Name]>[0];
type ResponseBody<Name extends Route> = ReturnType<Routes[Name]>;

/** `respond` runs the route's usual behavior. */
type Override<Name extends Route> = (
  body: RequestBody<Name>,
  respond: () => ResponseBody<Name>,
) => ResponseBody<Name> | Promise<ResponseBody<Name>>;

type AnyHandler = (body: unknown, context: never) => unknown;

export type FakeBackend = ReturnType<typeof createFakeBackend>;

/** Thrown by an override to fail its request without a response. */
export function createNetworkError(): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** Jest's fake timers replace the global `setTimeout`, but not `node:timers/promises`. */
function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function getRoute({ method = '', url = '' }: InternalAxiosRequestConfig): Route {
  const path = url.replace(/^\/accounts\/[0-9a-f]{32}$/, '/accounts/{accountId}');
  return `${method.toUpperCase()} ${path}` as Route;
}

/** Serves the API from memory. Pass `adapter` to `createPlanner`. */
export function createFakeBackend(getNow: () => Instant = Date.now) {
  const store = createFakeStore(getNow);
  const switches: Switches = {
    delayMs: 0,
    hasNetworkError: false,
    revokedAccountIds: new Set(),
    isSessionInvalid: false,
    forcesConflict: false,
  };
  const routes = createRoutes(store, switches);
  const requests: { route: Route; body: unknown }[] = [];
  const overrides: { route: Route; handler: AnyHandler }[] = [];

  function handleRequest(
    route: Route,
    body: { accountId?: string } | undefined,
    hasToken: boolean,
  ): unknown {
    const hasSession = hasToken && !switches.isSessionInvalid;
    if (!hasSession && route !== 'POST /accounts/google')
      throw new ErrorResponse(401, 'session_invalid');
    if (switches.revokedAccountIds.has(body?.accountId ?? ''))
      throw new ErrorResponse(401, 'account_needs_reauth');

    const respond = (): unknown => (routes[route] as AnyHandler)(body, hasSession as never);
    const index = overrides.findIndex((override) => override.route === route);
    const [override] = index === -1 ? [] : overrides.splice(index, 1);
    return override ? override.handler(body, respond as never) : respond();
  }

  const adapter: AxiosAdapter = async (config) => {
    const route = getRoute(config);
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    requests.push({ route, body });

    if (switches.delayMs > 0) await sleep(switches.delayMs);
    if (switches.hasNetworkError) throw createNetworkError();

    function createResponse(status: number, data: unknown): AxiosResponse {
      return { status, statusText: '', headers: {}, config, data: JSON.stringify(data) };
    }
    try {
      return createResponse(
        200,
        await handleRequest(route, body, config.headers.has('Authorization')),
      );
    } catch (error) {
      if (!(error instanceof ErrorResponse)) throw error;
      const { status, code, message } = error;
      throw new AxiosError(
        message,
        undefined,
        config,
        null,
        createResponse(status, { code, message }),
      );
    }
  };

  return {
    ...store,
    adapter,
    switches,

    /** The bodies of the requests to `route` so far, including those that failed. */
    listRequests: <Name extends Route>(route: Name) =>
      requests
        .filter((request) => request.route === route)
        .map(({ body }) => body as RequestBody<Name>),

    clearRequests(): void {
      requests.length = 0;
    },

    /** Answers the next request to `route` with `handler`. */
    overrideOnce<Name extends Route>(route: Name, handler: Override<Name>): void {
      overrides.push({ route, handler: handler as AnyHandler });
    },
  };
}
