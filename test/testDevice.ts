import { createElement } from 'react';
import initSqlJs from 'sql.js/dist/sql-wasm.js';
import {
  createInMemoryFileSystem,
  type FileTable,
} from '../dev/standIns/fileSystem';
import { createSqlJsConnection } from '../dev/standIns/sqlConnection';
import { createI18n } from '../src/i18n/createI18n';
import type { Services, SharedFile, Tokens } from '../src/platform/services';
import { loadAppStores } from '../src/stores/appStores';
import { createTestImageDecoder } from './testImages';

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

function createEventSource<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => listeners.forEach(listener => listener(value)),
  };
}

/**
 * A phone in memory, with real SQLite. Its storage outlives the app, so loading the app on it
 * again is a restart. A test can replace any member of `services` or `connection` to inject a fault.
 */
export async function createTestDevice(
  overrides: Partial<Services> = {},
  databaseFile?: Uint8Array,
) {
  const { Database } = await initSqlJs();
  const sqlite = new Database(databaseFile);
  const connection = createSqlJsConnection(sqlite);
  const files: FileTable = new Map();
  const fileSystem = createInMemoryFileSystem(files);
  const keyValues = new Map<string, string>();
  const network = createEventSource<boolean>();
  const foreground = createEventSource<boolean>();
  const deepLinks = createEventSource<string>();
  const state = {
    tokens: null as Tokens | null,
    isOnline: true,
    clockOffsetMs: 0,
    clipboardText: '',
    sharedFiles: [] as SharedFile[],
    openedUrls: [] as string[],
    nativeTheme: 'system',
    hapticTickCount: 0,
    isLaunchScreenVisible: true,
    hasOpenedSystemSettings: false,
  };

  const services: Services = {
    apiBaseUrl: '',
    getCurrentTime: () => Date.now() + state.clockOffsetMs,
    openSqlConnection: async () => connection,
    keyValueStorage: {
      getItem: async key => keyValues.get(key) ?? null,
      setItem: async (key, value) => void keyValues.set(key, value),
    },
    tokenStorage: {
      readTokens: async () => state.tokens,
      writeTokens: async tokens => void (state.tokens = tokens),
      clearTokens: async () => void (state.tokens = null),
    },
    fileSystem,
    pickImages: async () => ({ status: 'picked', paths: [] }),
    decodeImage: createTestImageDecoder(fileSystem),
    pickDocument: async () => null,
    shareFiles: async sharedFiles => {
      for (const { path } of sharedFiles) {
        if (
          !path.startsWith(`${fileSystem.cacheDirectory}/`) ||
          !files.get(path)
        ) {
          throw new Error(
            `path must be a file in the cache directory, received ${path}`,
          );
        }
      }
      state.sharedFiles = sharedFiles;
    },
    copyToClipboard: text => void (state.clipboardText = text),
    subscribeToNetwork: listener => {
      void Promise.resolve().then(() => listener(state.isOnline));
      return network.subscribe(listener);
    },
    subscribeToForeground: foreground.subscribe,
    subscribeToDeepLinks: deepLinks.subscribe,
    getLocale: () => ({
      languageTag: 'en-US',
      direction: 'ltr',
      uses24HourClock: false,
    }),
    setNativeTheme: theme => void (state.nativeTheme = theme),
    hideLaunchScreen: () => void (state.isLaunchScreenVisible = false),
    playHapticTick: () => void (state.hapticTickCount += 1),
    openUrl: async url => void state.openedUrls.push(url),
    openSystemSettings: async () => void (state.hasOpenedSystemSettings = true),
    HardwareInputView: props =>
      createElement('HardwareInputView', {
        testID: 'hardware-input',
        ...props,
      }),
    RefreshControl: props =>
      createElement('RefreshControl', { testID: 'refresh-control', ...props }),
    ...overrides,
  };

  return {
    services,
    state,
    sqlite,
    connection,
    files,
    keyValues,
    setOnline: (isOnline: boolean) => {
      state.isOnline = isOnline;
      network.emit(isOnline);
    },
    setForeground: foreground.emit,
    openDeepLink: deepLinks.emit,
  };
}

/** The app's stores on `device`, with no screens and no background work. */
export function loadTestStores({ services }: TestDevice) {
  return loadAppStores(
    services,
    createI18n(services.getLocale().languageTag).t,
  );
}

/** Makes every write on `device` fail. Returns the function that ends the fault. */
export function failWrites({ connection }: TestDevice) {
  const { executeBatch } = connection;
  connection.executeBatch = () =>
    Promise.reject(new Error('database or disk is full'));
  return () => void (connection.executeBatch = executeBatch);
}
