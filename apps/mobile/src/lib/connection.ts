import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {SERVER_URL} from './serverUrl';

/** Feeds React Query's two managers, from which the whole app learns "online" and "in front". */
export function watchConnection(): void {
  // "Online" means that our own server answers, well or not. By default iOS would ask Google.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    reachabilityTest: response =>
      Promise.resolve([204, 503].includes(response.status)),
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
    onlineManager.setOnline(
      isConnected !== false && isInternetReachable !== false,
    ),
  );
  AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
}

/** Returns the function that stops listening. */
export function onForeground(listener: () => void): () => void {
  return focusManager.subscribe(focused => focused && listener());
}
