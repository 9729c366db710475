import { onlineManager } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useApi, useWriteQueue } from './use-api';
import { isSameRequest, type Write } from './write';

type SendOrQueue = <Data>(write: Write) => Promise<Data | null>;

/**
 * Returns a function for AI calls. It resolves to the response's data, or to null if there is no
 * connection and the call was queued. An equal call that is already queued is not queued again.
 */
export function useSendOrQueue(): SendOrQueue {
  const api = useApi();
  const writeQueue = useWriteQueue();

  return useCallback(
    async (write) => {
      const { method, url, body } = write;
      if (onlineManager.isOnline()) {
        try {
          return (await api.request({ method, url, data: body })).data;
        } catch (error) {
          if (onlineManager.isOnline()) throw error;
        }
      }
      const isQueued = writeQueue.getPending().some((other) => isSameRequest(other, write));
      if (!isQueued) writeQueue.enqueue({ ...write, isSingleAttempt: true });
      return null;
    },
    [api, writeQueue],
  );
}
