import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppStores } from './appContext';

/** An import or a first sync writes many batches; a list follows them at this interval. */
const RELOAD_INTERVAL_MS = 100;

/** Calls `reload` when the screen gains the focus, the app returns, or stored records change. */
export function useReloadWhileFocused(reload: () => Promise<void>): void {
  const { database, services } = useAppStores();
  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const scheduleReload = (): void => {
        timer ??= setTimeout(() => {
          timer = undefined;
          void reload();
        }, RELOAD_INTERVAL_MS);
      };
      void reload();
      const subscriptions = [
        database.subscribeToRecords(scheduleReload),
        services.subscribeToForeground(scheduleReload),
        // Queries return the records of a failed write only once its retry succeeds.
        database.saveStatus.subscribe((status, previousStatus) => {
          if (previousStatus.hasWriteFailed && !status.hasWriteFailed) {
            scheduleReload();
          }
        }),
      ];
      return () => {
        clearTimeout(timer);
        subscriptions.forEach(unsubscribe => unsubscribe());
      };
    }, [database, services, reload]),
  );
}
