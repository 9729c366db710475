import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

import type { Transport } from '@/services/transport';

import { openEventSocket } from './event-socket';
import { addReachabilityCheck } from './reachability';

export function createHttpTransport(serverUrl: string): Transport {
  const baseUrl = serverUrl.replace(/\/+$/, '');
  // NetInfo's reachability test would call a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return addReachabilityCheck({
    baseUrl,
    adapter: axios.getAdapter('xhr'),
    subscribeToEvents: (token, listener) => openEventSocket(baseUrl, token, listener),
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  });
}
