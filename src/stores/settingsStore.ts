import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage, ThemePreference } from '../platform/services';

const SETTINGS_KEY = 'settings';

export interface Settings {
  theme: ThemePreference;
  accountUserId: string | null;
  accountEmail: string | null;
  lastSyncAt: string | null;
  /** True after a forced sign-out, until the user signs in or dismisses the banner. */
  hasSessionExpired: boolean;
}

interface SettingsState extends Settings {
  /** Applies `changes` at once. Rejects if they cannot be stored. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  accountUserId: null,
  accountEmail: null,
  lastSyncAt: null,
  hasSessionExpired: false,
};

export async function loadSettingsStore(
  storage: KeyValueStorage,
): Promise<SettingsStore> {
  const storedJson = await storage.getItem(SETTINGS_KEY);
  return createStore<SettingsState>((set, get) => ({
    ...DEFAULT_SETTINGS,
    ...(JSON.parse(storedJson ?? '{}') as Partial<Settings>),
    updateSettings: changes => {
      set(changes);
      return storage.setItem(SETTINGS_KEY, JSON.stringify(get()));
    },
  }));
}
