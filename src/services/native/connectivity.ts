import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from '../connectivity';

export function createNetInfoConnectivity(apiUrl: string): Connectivity {
  // The default reachability check calls Google, which says nothing about this server.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });
  // iOS sends no network events to a suspended app, and a check that the suspension interrupted counts as offline.
  AppState.addEventListener('change', (state) => state === 'active' && void NetInfo.refresh());

  return {
    // Either field is null until it is known, and a request may be attempted meanwhile.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false && state.isInternetReachable !== false)),
  };
}
