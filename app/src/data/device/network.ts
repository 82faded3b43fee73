import { systemRoutes } from '@kwian/core/contract/services/system';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Network } from '../../domain/device';

/**
 * Reports whether the phone has a network connection. netinfo's `isInternetReachable` is
 * ignored: one lost ping clears it, which would abort a bid in flight.
 */
export function createNetwork(apiUrl: string): Network {
  const isConnected = createStore<boolean>(() => true);

  // By default netinfo pings Google.
  NetInfo.configure({
    reachabilityUrl: apiUrl + systemRoutes.ping.path,
    useNativeReachability: false,
  });
  // `state.isConnected` is null until it is known.
  NetInfo.addEventListener(state =>
    isConnected.setState(state.isConnected !== false),
  );
  // iOS misses changes while the app is in the background.
  AppState.addEventListener('change', state => {
    if (state === 'active') void NetInfo.refresh();
  });

  return {
    onChange(listener) {
      listener(isConnected.getState());
      return isConnected.subscribe(state => listener(state));
    },
  };
}
