import type { Network } from '../Device';

import { getHealth } from '@cordon/contract/health';
import { addEventListener, configure } from '@react-native-community/netinfo';

export function createNetwork(serverUrl: string): Network {
  // By default it asks Google, whose answer says nothing of our server.
  configure({
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ ok }) => ok,
    reachabilityUrl: serverUrl + getHealth.path,
    useNativeReachability: false,
  });

  return {
    onChange(listener) {
      let last: { online: boolean; type: string } | undefined;
      return addEventListener(({ isConnected, isInternetReachable, type }) => {
        const online = isConnected !== false && isInternetReachable !== false;
        // It also fires on subscribing and as signal strength wavers, and neither is a change.
        if (last && (last.online !== online || last.type !== type)) {
          listener(online);
        }
        last = { online, type };
      });
    },
  };
}
