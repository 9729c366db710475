import axios, { AxiosError, isAxiosError, isCancel } from 'axios';
import { createStore } from 'zustand/vanilla';

import type { Transport } from '@/services/transport';

import { OUTAGE_STATUSES } from './api-error';

const CHECK_TIMEOUT_MS = 10_000;
const MIN_CHECK_DELAY_MS = 500;
const MAX_CHECK_DELAY_MS = 8000;

/**
 * Returns a transport that reports a connection only while the server answers `GET /health`. An
 * outage or a network without internet access then has the same effects as airplane mode.
 */
export function addReachabilityCheck(transport: Transport): Transport {
  const state = createStore(() => ({ isConnected: true, isReachable: true }));
  let currentCheck: Promise<void> | undefined;
  let checkTimer: ReturnType<typeof setTimeout> | undefined;
  let checkDelayMs = MIN_CHECK_DELAY_MS;

  function checkServer(): Promise<void> {
    currentCheck ??= isServerReachable(transport).then(applyResult);
    return currentCheck;
  }

  function applyResult(isReachable: boolean): void {
    currentCheck = undefined;
    clearTimeout(checkTimer);
    if (!isReachable && state.getState().isConnected) {
      // The random factor spreads the phones' return after an outage.
      checkTimer = setTimeout(checkServer, checkDelayMs * (1 + Math.random()));
    }
    checkDelayMs = isReachable
      ? MIN_CHECK_DELAY_MS
      : Math.min(checkDelayMs * 2, MAX_CHECK_DELAY_MS);
    state.setState({ isReachable });
  }

  return {
    ...transport,
    async adapter(config) {
      try {
        return await transport.adapter(config);
      } catch (error) {
        // The caller decides by the check's result whether to wait. A timeout has no time left.
        if (isAxiosError(error) && error.code === AxiosError.ETIMEDOUT) void checkServer();
        else if (suggestsOutage(error)) await checkServer();
        throw error;
      }
    },
    subscribeToConnectivity(listener) {
      const unsubscribeFromState = state.subscribe(({ isConnected, isReachable }) =>
        listener(isConnected && isReachable),
      );
      const unsubscribeFromTransport = transport.subscribeToConnectivity((isConnected) => {
        state.setState({ isConnected });
        if (isConnected) void checkServer();
      });
      return () => {
        unsubscribeFromState();
        unsubscribeFromTransport();
      };
    },
  };
}

function suggestsOutage(error: unknown): boolean {
  if (!isAxiosError(error) || isCancel(error)) return false;
  const { response } = error as AxiosError;
  return !response || OUTAGE_STATUSES.includes(response.status);
}

function isServerReachable({ baseUrl, adapter }: Transport): Promise<boolean> {
  return axios.get('/health', { baseURL: baseUrl, adapter, timeout: CHECK_TIMEOUT_MS }).then(
    () => true,
    (error) => !suggestsOutage(error),
  );
}
