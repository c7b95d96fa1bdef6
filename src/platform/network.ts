import NetInfo from '@react-native-community/netinfo';
import type { Unsubscribe } from './services';

/**
 * By default, NetInfo on iOS polls a Google URL. Call this before subscribeToNetwork,
 * because NetInfo.configure removes the existing listeners.
 */
export function disableReachabilityRequests(): void {
  NetInfo.configure({ reachabilityShouldRun: () => false });
}

export function subscribeToNetwork(
  listener: (isOnline: boolean) => void,
): Unsubscribe {
  // isConnected is null while the state is unknown, when a request can still succeed.
  return NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
}
