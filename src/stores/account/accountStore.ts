import { createStore, type StoreApi } from 'zustand/vanilla';
import { createAccountApi } from '../../api/accountApi';
import {
  selectUnsentCounts,
  type UnsentCounts,
} from '../../database/unsentRecords';
import type { Tokens } from '../../platform/services';
import { removeExpiredRecords } from '../../sync/entryDeletion';
import { startSyncSession, type SyncSession } from '../../sync/syncSession';
import { createSerialQueue } from '../../utils/createSerialQueue';
import type { SettingsStore } from '../settingsStore';
import type { StoreDependencies } from '../storeDependencies';
import { createSessionStorage } from './sessionStorage';
import { createSyncReporter, showSyncResult } from './syncReporter';

type AccountAction = 'syncNow' | 'signOut' | 'deleteAccount';

export interface AccountState {
  runningAction: AccountAction | null;
  /** The number of records pulled and pushed since the sign-in or the launch. */
  transferredCount: number;
  /** Restores the session and starts automatic sync. Returns the function that stops it. */
  startSync: () => () => void;
  /** Queues a photo whose `uploadState` is `failed` again. */
  retryUpload: (photoId: string) => void;
  /** Moves a photo that is on screen but not downloaded to the front of the queue. */
  prioritizeDownload: (photoId: string) => void;
  /** Links the local records and runs the first sync. Rejects only if the session cannot be stored. */
  signIn: (tokens: Tokens, email: string) => Promise<void>;
  syncNow: () => Promise<void>;
  loadUnsentCounts: () => Promise<UnsentCounts>;
  signOut: (localData: 'keep' | 'remove') => Promise<void>;
  /** Syncs, then signs out and removes the data. Calls `onUnsent` instead if that would lose any. */
  syncAndRemoveData: (
    onUnsent: (counts: UnsentCounts) => void,
  ) => Promise<void>;
  /** Keeps the local records. */
  deleteAccount: () => Promise<void>;
}

export type AccountStore = StoreApi<AccountState>;

export function createAccountStore(
  dependencies: StoreDependencies,
  settings: SettingsStore,
): AccountStore {
  const { services, database, showToast, t } = dependencies;
  const storage = createSessionStorage(dependencies, settings);
  /** Orders every change of `session` and of its stored copy. */
  const enqueueTask = createSerialQueue();
  let session: (SyncSession & { tokens: Tokens }) | null = null;

  const showFailure = (): void => showToast(t('common.actionFailed'));

  function startSession(tokens: Tokens): SyncSession {
    const enqueueIfCurrent = (task: () => Promise<void>): Promise<void> =>
      enqueueTask(async () =>
        session?.tokens === tokens ? task() : undefined,
      );

    store.setState({ transferredCount: 0 });
    const syncSession = startSyncSession({
      services,
      database,
      tokens,
      onTokensRefreshed: newTokens => {
        enqueueIfCurrent(() =>
          services.tokenStorage.writeTokens(newTokens),
        ).catch(() => {
          // The stored refresh token stays valid, so the next launch refreshes again.
        });
      },
      onSessionExpired: () =>
        void enqueueIfCurrent(async () => {
          await stopSession();
          await storage.clearSession({ hasSessionExpired: true });
          showToast(t('account.sessionExpiredToast'));
        }),
      onRecordsTransferred: recordCount =>
        store.setState(({ transferredCount }) => ({
          transferredCount: transferredCount + recordCount,
        })),
      onSyncEnd: createSyncReporter(dependencies, settings),
    });
    session = { ...syncSession, tokens };
    return session;
  }

  async function stopSession(): Promise<void> {
    await session?.stop();
    session = null;
  }

  /** While signed in, each sync does this after its pull. */
  async function cleanUpIfSignedOut(): Promise<void> {
    if (settings.getState().accountUserId === null) {
      await removeExpiredRecords(dependencies).catch(() => {
        // The records stay until the app next comes to the foreground.
      });
    }
  }

  async function restoreSession(): Promise<void> {
    const tokens = await storage.loadSession();
    if (tokens) {
      startSession(tokens);
    }
    await cleanUpIfSignedOut();
  }

  async function endSession(localData: 'keep' | 'remove'): Promise<void> {
    const tokens = session?.tokens;
    await stopSession();
    if (localData === 'remove') {
      await storage.removeLocalData().catch(async (error: unknown) => {
        await restoreSession();
        throw error;
      });
    }
    await storage.clearSession({ hasSessionExpired: false });
    if (tokens) {
      createAccountApi({ baseUrl: services.apiBaseUrl, tokens })
        .revokeTokens()
        .catch(() => {
          // Signing out works offline. The server lets unused tokens expire.
        });
    }
  }

  async function runAction(
    runningAction: AccountAction,
    action: () => Promise<void>,
  ): Promise<void> {
    store.setState({ runningAction });
    await action().catch(showFailure);
    if (store.getState().runningAction === runningAction) {
      store.setState({ runningAction: null });
    }
  }

  /** Waits for a launch, sign-in or sign-out that is in progress. Rejects when signed out. */
  function getSession(): Promise<SyncSession> {
    return enqueueTask(() =>
      session
        ? Promise.resolve(session)
        : Promise.reject(
            new Error('session is null: the device is signed out'),
          ),
    );
  }

  const store: AccountStore = createStore<AccountState>(() => ({
    runningAction: null,
    transferredCount: 0,
    startSync: () => {
      enqueueTask(restoreSession).catch(() => {
        if (settings.getState().accountUserId !== null) {
          showSyncResult(dependencies, 'failed');
        }
      });
      const unsubscribe = services.subscribeToForeground(isForeground => {
        if (isForeground) {
          void enqueueTask(cleanUpIfSignedOut);
        }
      });
      return () => {
        unsubscribe();
        void enqueueTask(stopSession);
      };
    },
    retryUpload: photoId => {
      if (session) {
        session.retryUpload(photoId).catch(showFailure);
      } else {
        showToast(t('account.signInToUpload'));
      }
    },
    prioritizeDownload: photoId => session?.prioritizeDownload(photoId),
    signIn: async (tokens, email) => {
      const newSession = await enqueueTask(async () => {
        await stopSession();
        await storage.saveSession(tokens, email);
        return startSession(tokens);
      });
      await newSession.waitForFirstSync();
    },
    syncNow: () =>
      runAction('syncNow', async () => {
        const { syncNow } = await getSession();
        showSyncResult(dependencies, await syncNow());
      }),
    loadUnsentCounts: () => database.runRead(selectUnsentCounts),
    signOut: localData =>
      runAction('signOut', () => enqueueTask(() => endSession(localData))),
    syncAndRemoveData: onUnsent =>
      runAction('signOut', async () => {
        await (await getSession()).syncNow();
        // Rejects if the sync ended the session, as when another device deleted the account.
        await getSession();
        await database.flushChanges();
        const counts = await store.getState().loadUnsentCounts();
        if (counts.changeCount + counts.photoCount > 0) {
          onUnsent(counts);
        } else {
          await enqueueTask(() => endSession('remove'));
        }
      }),
    deleteAccount: () =>
      runAction('deleteAccount', async () => {
        try {
          await (await getSession()).deleteAccount();
        } catch {
          return showToast(t('account.accountNotDeleted'));
        }
        await enqueueTask(async () => {
          await stopSession();
          await storage.clearSession({ hasSessionExpired: false });
        });
        showToast(t('account.accountDeleted'));
      }),
  }));
  return store;
}
