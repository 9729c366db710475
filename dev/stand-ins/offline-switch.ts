import { AxiosError } from 'axios';

import type { Transport } from '@/services/transport';

import { createDevSetting } from '../dev-settings';

export const offlineSetting = createDevSetting('offline', false);

/** Returns a transport that behaves like airplane mode while `offlineSetting` is on. */
export function addOfflineSwitch(transport: Transport): Transport {
  return {
    ...transport,
    adapter: (config) =>
      offlineSetting.get()
        ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config))
        : transport.adapter(config),
    subscribeToConnectivity(listener) {
      let isConnected = true;
      const notifyListener = () => listener(isConnected && !offlineSetting.get());
      const unsubscribeFromSetting = offlineSetting.subscribe(notifyListener);
      const unsubscribeFromTransport = transport.subscribeToConnectivity((isOnline) => {
        isConnected = isOnline;
        notifyListener();
      });
      notifyListener();
      return () => {
        unsubscribeFromSetting();
        unsubscribeFromTransport();
      };
    },
  };
}
