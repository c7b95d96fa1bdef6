import { formatTimestamp } from '../../records/timestamps';
import { hasSyncFinished, type SyncResult } from '../../sync/syncSession';
import type { SettingsStore } from '../settingsStore';
import type { StoreDependencies } from '../storeDependencies';

export function showSyncResult(
  { showToast, t }: StoreDependencies,
  result: SyncResult,
): void {
  if (result !== 'cancelled') {
    showToast(t(`account.syncResult.${result}`));
  }
}

/** Stores the time of each sync. Failures show one toast until a sync succeeds again. */
export function createSyncReporter(
  dependencies: StoreDependencies,
  settings: SettingsStore,
): (result: SyncResult) => void {
  let hasShownFailure = false;
  return result => {
    if (hasSyncFinished(result)) {
      const currentTime = dependencies.services.getCurrentTime();
      settings
        .getState()
        .updateSettings({ lastSyncAt: formatTimestamp(currentTime) })
        .catch(() => {
          // lastSyncAt is only displayed, and the next sync stores it again.
        });
    }
    if (result === 'synced') {
      hasShownFailure = false;
    } else if (result !== 'offline' && !hasShownFailure) {
      hasShownFailure = true;
      showSyncResult(dependencies, result);
    }
  };
}
