import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Connectivity } from '../types';

/** Online means that our own server answers, so a Wi-Fi login page is offline. */
export function createConnectivity(apiUrl: string): Connectivity {
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    useNativeReachability: false,
  });

  return {
    watch(listener) {
      let wasOnline: boolean | undefined;
      return addEventListener(({ isConnected, isInternetReachable }) => {
        // Each is null until it is known, and a write shouldn't wait for that.
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}
