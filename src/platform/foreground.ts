import { AppState } from 'react-native';
import type { Unsubscribe } from './services';

export function subscribeToForeground(
  listener: (isForeground: boolean) => void,
): Unsubscribe {
  let wasForeground = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', state => {
    // iOS reports 'inactive' for an app that is still visible, as under Control Center.
    const isForeground = state !== 'background';
    if (isForeground !== wasForeground) {
      wasForeground = isForeground;
      listener(isForeground);
    }
  });
  return () => subscription.remove();
}
