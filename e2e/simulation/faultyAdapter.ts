import axios, { type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { settleResponse } from '../../test/apiServer/axiosTransport';

export const FAULTS = [
  'lostRequest',
  'lostResponse',
  'duplicate',
  'status429',
  'status500',
  'status502',
] as const;

export type Fault = (typeof FAULTS)[number] | null;

const sendHttpRequest = axios.getAdapter('http');

/** @param onResponse receives every successful response of the server, also one that the app never gets */
export function createFaultyAdapter(selectFault: () => Fault, onResponse: (response: AxiosResponse) => void) {
  const deliveries = new Set<Promise<unknown>>();

  function deliverRequest(config: InternalAxiosRequestConfig) {
    // A request that has left the phone reaches the server even if the app ends.
    const delivery = sendHttpRequest({ ...config, signal: undefined })
      .then((response) => {
        onResponse(response);
        return response;
      })
      .finally(() => deliveries.delete(delivery));
    deliveries.add(delivery);
    return delivery;
  }

  const adapter: AxiosAdapter = async (config) => {
    const respondWithStatus = (status: number) => settleResponse(config, { status, headers: {}, body: '' });
    switch (selectFault()) {
      case 'lostRequest':
        return settleResponse(config, null);
      case 'lostResponse':
        await Promise.allSettled([deliverRequest(config)]);
        return settleResponse(config, null);
      case 'duplicate':
        return Promise.race([deliverRequest(config), deliverRequest(config)]);
      case 'status429':
        return respondWithStatus(429);
      case 'status500':
        return respondWithStatus(500);
      case 'status502':
        await Promise.allSettled([deliverRequest(config)]);
        return respondWithStatus(502);
      case null:
        return deliverRequest(config);
    }
  };

  return { adapter, waitForDeliveries: () => Promise.allSettled(deliveries) };
}
