import type { LocalDatabase } from '../database/localDatabase';
import type { Services } from '../platform/services';

export const EDIT_SYNC_DELAY_MS = 2000;
export const POLL_INTERVAL_MS = 60_000;

export interface SyncScheduler {
  /** False once the device has reported that it has no connection. */
  isOnline: () => boolean;
  stop: () => void;
}

/** Calls `onSyncDue` whenever an automatic sync should start, and never while offline. */
export function startSyncScheduler(
  services: Services,
  database: LocalDatabase,
  onSyncDue: () => void,
): SyncScheduler {
  let isOnline: boolean | null = null;
  let editTimer: ReturnType<typeof setTimeout> | undefined;
  let pollTimer = setInterval(requestSync, POLL_INTERVAL_MS);

  function requestSync(): void {
    clearTimeout(editTimer);
    editTimer = undefined;
    if (isOnline) {
      onSyncDue();
    }
  }

  const subscriptions = [
    // The first report starts the sync at launch.
    services.subscribeToNetwork(isNowOnline => {
      if (isNowOnline !== isOnline) {
        isOnline = isNowOnline;
        requestSync();
      }
    }),
    services.subscribeToForeground(isForeground => {
      clearInterval(pollTimer);
      if (isForeground) {
        pollTimer = setInterval(requestSync, POLL_INTERVAL_MS);
      }
      // Timers stop in the background, so the last edit is sent at once.
      if (isForeground || editTimer !== undefined) {
        requestSync();
      }
    }),
    database.subscribeToRecords((_, source) => {
      if (source === 'user') {
        clearTimeout(editTimer);
        editTimer = setTimeout(requestSync, EDIT_SYNC_DELAY_MS);
      }
    }),
  ];

  return {
    isOnline: () => isOnline !== false,
    stop: () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      clearTimeout(editTimer);
      clearInterval(pollTimer);
    },
  };
}
