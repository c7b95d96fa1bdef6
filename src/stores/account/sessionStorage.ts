// A session is stored in three places that no transaction spans: the keychain,
// the settings and the database. The device is signed in only while all three agree.
import {
  buildOwnerStatements,
  prepareAccountLink,
  selectAccountLink,
} from '../../database/accountLink';
import { buildDataRemoval, compactDatabase } from '../../database/dataRemoval';
import { SHARE_DIRECTORY } from '../../formats/fileNames';
import { getPhotoDirectoryLock } from '../../photos/photoDirectoryLock';
import { PHOTO_DIRECTORY, resolveLocalUri } from '../../photos/photoFiles';
import type { Tokens } from '../../platform/services';
import type { SettingsStore } from '../settingsStore';
import type { StoreDependencies } from '../storeDependencies';

export interface SessionStorage {
  /** Null when signed out. Clears an incomplete session, and keeps every record. */
  loadSession: () => Promise<Tokens | null>;
  saveSession: (tokens: Tokens, email: string) => Promise<void>;
  /** Keeps every record. Never rejects. */
  clearSession: (options: { hasSessionExpired: boolean }) => Promise<void>;
  /** Rejects only if nothing was removed. */
  removeLocalData: () => Promise<void>;
}

export function createSessionStorage(
  { services, database }: StoreDependencies,
  settings: SettingsStore,
): SessionStorage {
  const { tokenStorage, fileSystem } = services;
  const { updateSettings } = settings.getState();

  const clearSession: SessionStorage['clearSession'] = async ({
    hasSessionExpired,
  }) => {
    // One success is enough: the next launch finds the disagreement and clears the rest.
    await Promise.allSettled([
      database.runTransaction('sync', () => ({
        statements: buildOwnerStatements(null),
      })),
      tokenStorage.clearTokens(),
      updateSettings({
        accountUserId: null,
        accountEmail: null,
        lastSyncAt: null,
        hasSessionExpired,
      }),
    ]);
  };

  return {
    clearSession,
    loadSession: async () => {
      // Android can lose the key that decrypts the tokens.
      const tokens = await tokenStorage.readTokens().catch(() => null);
      const { ownerId } = await database.runRead(selectAccountLink);
      const { accountUserId } = settings.getState();
      if (tokens?.userId === ownerId && ownerId === accountUserId) {
        return tokens;
      }
      if (ownerId !== null || accountUserId !== null) {
        await clearSession({ hasSessionExpired: true });
      } else if (tokens) {
        // The iOS keychain survives an uninstall.
        await tokenStorage.clearTokens();
      }
      return null;
    },
    saveSession: async (tokens, email) => {
      try {
        await tokenStorage.writeTokens(tokens);
        await database.runTransaction('sync', runQuery =>
          prepareAccountLink(runQuery, tokens.userId),
        );
        await updateSettings({
          accountUserId: tokens.userId,
          accountEmail: email,
          lastSyncAt: null,
          hasSessionExpired: false,
        });
      } catch (error) {
        await clearSession({ hasSessionExpired: false });
        throw error;
      }
    },
    removeLocalData: async () => {
      await database.runTransaction('sync', buildDataRemoval);
      // The next launch also replaces a missing device id and deletes unreferenced files.
      await Promise.allSettled([
        database.resetDeviceId(),
        getPhotoDirectoryLock(fileSystem).runExclusively(() =>
          fileSystem.deletePath(resolveLocalUri(fileSystem, PHOTO_DIRECTORY)),
        ),
        fileSystem.deletePath(
          `${fileSystem.cacheDirectory}/${SHARE_DIRECTORY}`,
        ),
        database.runRead(compactDatabase),
      ]);
    },
  };
}
