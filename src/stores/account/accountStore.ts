import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SettingsStore } from '../settingsStore';
import type { StoreDependencies } from '../storeDependencies';

export interface AccountState {
  /** Restores the session and starts automatic sync. Returns the function that stops it. */
  startSync: () => () => void;
  /** Queues a photo whose `uploadState` is `failed` again. */
  retryUpload: (photoId: string) => void;
  /** Moves a photo that is on screen but not downloaded to the front of the queue. */
  prioritizeDownload: (photoId: string) => void;
}

export type AccountStore = StoreApi<AccountState>;

export function createAccountStore(
  _dependencies: StoreDependencies,
  _settings: SettingsStore,
): AccountStore {
  return createStore<AccountState>(() => ({
    startSync: () => () => {},
    retryUpload: () => {},
    prioritizeDownload: () => {},
  }));
}
