import type { TFunction } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';
import { openLocalDatabase } from '../database/localDatabase';
import type { Services } from '../platform/services';
import { createAccountStore, type AccountStore } from './account/accountStore';
import { createOpenEditors, type OpenEditors } from './editor/openEditors';
import { createEntryActions, type EntryActions } from './entryActions';
import { createPhotoStore, type PhotoStore } from './photoStore';
import { loadSettingsStore, type SettingsStore } from './settingsStore';
import type { StoreDependencies } from './storeDependencies';
import { createToastStore, type ToastState } from './toastStore';
import { createTransferStore, type TransferStore } from './transferStore';

/** The state that outlives a screen. */
export interface AppStores extends StoreDependencies {
  settings: SettingsStore;
  toasts: StoreApi<ToastState>;
  entryActions: EntryActions;
  editors: OpenEditors;
  photos: PhotoStore;
  account: AccountStore;
  transfer: TransferStore;
}

export async function loadAppStores(
  services: Services,
  t: TFunction,
): Promise<AppStores> {
  const [settings, database] = await Promise.all([
    loadSettingsStore(services.keyValueStorage),
    openLocalDatabase(services),
  ]);
  const toasts = createToastStore();
  const { showToast } = toasts.getState();
  const dependencies = { services, database, t, showToast };
  const editors = createOpenEditors(dependencies);
  return {
    ...dependencies,
    settings,
    toasts,
    entryActions: createEntryActions(dependencies),
    editors,
    photos: createPhotoStore(dependencies, editors),
    account: createAccountStore(dependencies, settings),
    transfer: createTransferStore(dependencies),
  };
}

/** Starts sync and storage clean-up. Returns the function that stops them. */
export function startBackgroundWork({
  account,
  photos,
}: AppStores): () => void {
  const stopSync = account.getState().startSync();
  const stopCleanUp = photos.getState().startCleanUp();
  return () => {
    stopSync();
    stopCleanUp();
  };
}
