import type {
  DeviceLocale,
  Services,
  Tokens,
  Unsubscribe,
} from '../../src/platform/services';
import { PREVIEW_API_PORT } from '../ports';
import { decodeImage } from './decodeImage';
import { createFileDialogs } from './fileDialogs';
import HardwareInputView from './HardwareInputView';
import { openPersistentConnection } from './persistentDatabase';
import { openPersistentFileSystem } from './persistentFileSystem';
import RefreshControl from './RefreshControl';

const TOKENS_KEY = 'tokens';
const RTL_LANGUAGE = /^(ar|fa|he|ur)\b/;

function subscribeToEvents(types: string[], listener: () => void): Unsubscribe {
  types.forEach(type => window.addEventListener(type, listener));
  return () =>
    types.forEach(type => window.removeEventListener(type, listener));
}

function getLocale(): DeviceLocale {
  // Chromium on Linux can report a POSIX locale such as en-US@posix.
  const languageTag = navigator.language.replace(/@.*/, '');
  const direction = RTL_LANGUAGE.test(languageTag) ? 'rtl' : 'ltr';
  return { languageTag, direction, uses24HourClock: null };
}

/** `?api=` in the page's URL sets the API's address, and `#dotleaf://new` opens a deep link. */
export async function createBrowserServices(): Promise<Services> {
  const fileSystem = await openPersistentFileSystem();
  return {
    apiBaseUrl:
      new URLSearchParams(location.search).get('api') ??
      `http://127.0.0.1:${PREVIEW_API_PORT}`,
    getCurrentTime: () => Date.now(),
    openSqlConnection: openPersistentConnection,
    keyValueStorage: {
      getItem: key => Promise.resolve(localStorage.getItem(key)),
      setItem: (key, value) =>
        Promise.resolve(localStorage.setItem(key, value)),
    },
    tokenStorage: {
      readTokens: () =>
        Promise.resolve(
          JSON.parse(
            localStorage.getItem(TOKENS_KEY) ?? 'null',
          ) as Tokens | null,
        ),
      writeTokens: tokens =>
        Promise.resolve(
          localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
        ),
      clearTokens: () => Promise.resolve(localStorage.removeItem(TOKENS_KEY)),
    },
    fileSystem,
    ...createFileDialogs(fileSystem),
    decodeImage: uri => decodeImage(fileSystem, uri),
    copyToClipboard: text => void navigator.clipboard.writeText(text),
    subscribeToNetwork: listener => {
      const reportState = (): void => listener(navigator.onLine);
      queueMicrotask(reportState);
      return subscribeToEvents(['online', 'offline'], reportState);
    },
    subscribeToForeground: listener =>
      subscribeToEvents(['visibilitychange'], () => listener(!document.hidden)),
    subscribeToDeepLinks: listener => {
      const reportUrl = (): void => listener(location.hash.slice(1));
      queueMicrotask(reportUrl);
      return subscribeToEvents(['hashchange'], reportUrl);
    },
    getLocale,
    setNativeTheme: theme => {
      document.documentElement.style.colorScheme =
        theme === 'system' ? 'light dark' : theme;
    },
    hideLaunchScreen: () => undefined,
    playHapticTick: () => undefined,
    openUrl: url =>
      Promise.resolve(void window.open(url, '_blank', 'noopener')),
    openSystemSettings: () =>
      Promise.resolve(alert('A phone opens its settings here.')),
    HardwareInputView,
    RefreshControl,
  };
}
