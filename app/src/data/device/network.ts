import { systemRoutes } from '@kwian/core/contract/system';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Network } from '../../domain/device';

/** Online means that the market answers, which netinfo would otherwise ask of Google. */
export function createNetwork(apiUrl: string): Network {
  const online = createStore<boolean>(() => true);

  NetInfo.configure({
    reachabilityUrl: apiUrl + systemRoutes.ping.path,
    useNativeReachability: false,
    // Android's own verdict still reaches the listener, and netinfo
    // corrects it only if this test's answer changes. So each pass counts here.
    reachabilityTest({ status }) {
      const answered = status === 204;
      if (answered) online.setState(true);
      return Promise.resolve(answered);
    },
  });
  // Each is null until it is known.
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    online.setState(isConnected !== false && isInternetReachable !== false),
  );
  // iOS misses changes while the app is in the background.
  AppState.addEventListener('change', state => {
    if (state === 'active') void NetInfo.refresh();
  });

  return {
    onChange(listener) {
      listener(online.getState());
      return online.subscribe(state => listener(state));
    },
  };
}
