import { Linking } from 'react-native';
import type { Unsubscribe } from './services';

// Android mounts App again when the font size changes, and still reports the same launch URL.
let hasReadLaunchUrl = false;

export function subscribeToDeepLinks(
  listener: (url: string) => void,
): Unsubscribe {
  if (!hasReadLaunchUrl) {
    hasReadLaunchUrl = true;
    void Linking.getInitialURL().then(url => url && listener(url));
  }
  const subscription = Linking.addEventListener('url', ({ url }) =>
    listener(url),
  );
  return () => subscription.remove();
}
