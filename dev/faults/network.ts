import axios, { type AxiosAdapter, AxiosError } from 'axios';

import type { Schemas } from '@/lib/api/types';

import { createNetworkError } from '../fakeBackend';

/** After a `timeout` the phone's request fails at once, while the server still processes it. */
export const NETWORK_FAULT_TYPES = ['lostRequest', 'lostResponse', 'timeout'] as const;

export type NetworkFault = { type: (typeof NETWORK_FAULT_TYPES)[number]; path: string };

const httpAdapter = axios.getAdapter('http');

/** The network between one phone and the server. Each fault hits the next request to its path. */
export function createNetwork() {
  const state = {
    isOnline: true,
    faults: [] as NetworkFault[],
    /** The tasks that the server has named in a result, whether or not the phone received it. */
    recordedTaskIds: new Set<string>(),
  };
  const requestsInFlight = new Set<Promise<unknown>>();

  const sendRequest: AxiosAdapter = async (config) => {
    config.headers.set('Accept-Encoding', 'identity');
    const request = httpAdapter({ ...config, proxy: false, maxRedirects: 0 });
    requestsInFlight.add(request);
    const response = await request.finally(() => requestsInFlight.delete(request));
    if (config.url === '/ops') {
      const { results }: Schemas['OperationsResponse'] = JSON.parse(response.data);
      results.forEach(({ task }) => task && state.recordedTaskIds.add(task.remoteId));
    }
    return response;
  };

  const adapter: AxiosAdapter = async (config) => {
    if (!state.isOnline) throw createNetworkError();
    const index = state.faults.findIndex((fault) => fault.path === config.url);
    const [fault] = index === -1 ? [] : state.faults.splice(index, 1);
    if (!fault) return sendRequest(config);
    if (fault.type === 'lostRequest') throw createNetworkError();

    const delivery = sendRequest(config).catch(() => undefined);
    if (fault.type === 'timeout') throw new AxiosError('Timeout', AxiosError.ECONNABORTED);
    await delivery;
    throw createNetworkError();
  };

  return Object.assign(state, { adapter, isBusy: () => requestsInFlight.size > 0 });
}
