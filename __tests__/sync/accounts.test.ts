import { updateSearchIndex } from '../../src/database/searchIndex';
import { setHidesCompleted } from '../../src/stores/editor/editorActions';
import { createFakeApiServer } from '../../test/fakeApiServer';
import { storeEntry } from '../../test/storeEntry';
import {
  addPhoto,
  getEditor,
  listPhotos,
  readOutline,
  replaceText,
} from '../../test/sync/editing';
import {
  createConnectedDevice,
  createSignedInApp,
  launchApp,
  signIn,
  syncApps,
  TEST_EMAIL,
} from '../../test/sync/signedInDevice';
import {
  countRequests,
  createSyncedApps,
  relaunchApp,
  selectColumn,
} from '../../test/sync/syncFixture';
import { advanceClock, waitForPendingWork } from '../../test/sync/testClock';

const OTHER_EMAIL = 'kim@example.com';

async function expectSignedOutWithEntry(app) {
  expect(app.settings.getState().accountEmail).toBeNull();
  expect(app.device.state.tokens).toBeNull();
  expect(await selectColumn(app, 'SELECT ownerId FROM entries')).toEqual([
    null,
  ]);
}

describe('a device with no account', () => {
  async function createLocalApp() {
    const server = createFakeApiServer();
    const device = await createConnectedDevice(server);
    const { entry } = await storeEntry(device, 'Notes', '- x');
    return { server, app: await launchApp(device), entryId: entry.id };
  }

  it('sends no request', async () => {
    const { server, app, entryId } = await createLocalApp();

    await replaceText(app, entryId, 'x', 'edited');
    await addPhoto(app, entryId, 'edited');
    app.device.setForeground(true);
    await advanceClock(120_000);

    expect(server.requestLog).toEqual([]);
  });

  it('sets the ownerId of its entries at the first sign-in', async () => {
    const { app } = await createLocalApp();

    await signIn(app);

    expect(await selectColumn(app, 'SELECT ownerId FROM entries')).toEqual([
      app.device.state.tokens.userId,
    ]);
  });
});

describe('an expired session', () => {
  it('stores the refreshed token', async () => {
    const { server, appA } = await createSyncedApps();
    const { token, refreshToken } = appA.device.state.tokens;
    server.expireAccessTokens();

    await syncApps(appA);

    expect(appA.device.state.tokens).toMatchObject({
      refreshToken,
      token: expect.not.stringMatching(token),
    });
  });

  it('signs out and keeps the entries when the refresh is refused', async () => {
    const { server, appA } = await createSyncedApps();
    server.expireSessions();

    await advanceClock(60_000);

    await expectSignedOutWithEntry(appA);
    expect(appA.settings.getState().hasSessionExpired).toBe(true);
  });
});

describe('start-up', () => {
  it.each([
    ['the tokens are missing', device => (device.state.tokens = null)],
    [
      'the tokens are another account’s',
      device =>
        (device.state.tokens = device.server.createSession(OTHER_EMAIL)),
    ],
    [
      'the tokens are unreadable',
      device =>
        (device.services.tokenStorage.readTokens = () =>
          Promise.reject(new Error('decryption failed'))),
    ],
    ['the settings are missing', device => device.keyValues.clear()],
    [
      'the database has no owner',
      device => device.sqlite.run('UPDATE device SET ownerId = NULL'),
    ],
  ])('signs out and keeps the entries when %s', async (_, corruptSession) => {
    const { server, appA } = await createSyncedApps();
    corruptSession(appA.device);

    await expectSignedOutWithEntry(await relaunchApp(appA));
    expect(server.requestLog).toEqual([]);
  });
});

describe('signing out', () => {
  it('works while the server is unreachable', async () => {
    const { server, appA } = await createSyncedApps();
    server.addFault({ type: 'dropRequest' });

    await appA.account.getState().signOut('keep');

    await expectSignedOutWithEntry(appA);
  });

  it('revokes the tokens and then sends nothing', async () => {
    const { server, appA, entryId } = await createSyncedApps();

    await appA.account.getState().signOut('keep');
    await replaceText(appA, entryId, 'x', 'edited');
    await advanceClock(5000);

    expect(server.requestLog).toMatchObject([{ route: 'POST /auth/sign-out' }]);
  });

  it('saves later edits with the syncState local', async () => {
    const { appA, entryId } = await createSyncedApps();
    await appA.account.getState().signOut('keep');

    await replaceText(appA, entryId, 'x', 'edited');

    expect(
      await selectColumn(
        appA,
        `SELECT text FROM bullets WHERE syncState = 'local'`,
      ),
    ).toEqual(['edited']);
  });

  it('removes every record, file, search row and preference', async () => {
    const { appA, entryId } = await createSyncedApps('- confidential');
    await addPhoto(appA, entryId, 'confidential');
    await syncApps(appA);
    setHidesCompleted(appA, await getEditor(appA, entryId), true);
    await updateSearchIndex(appA.database);

    await appA.account.getState().signOut('remove');

    const { sqlite, files } = appA.device;
    const databaseFile = Buffer.from(sqlite.export());
    expect(databaseFile.includes('confidential')).toBe(false);
    expect(databaseFile.includes(entryId)).toBe(false);
    expect([...files.keys()]).toEqual(['/documents', '/cache']);
  });

  it('pulls everything again after a removal', async () => {
    const { appA, entryId } = await createSyncedApps();
    await replaceText(appA, entryId, 'x', 'unsent');
    await appA.account.getState().syncAndRemoveData(jest.fn());
    expect(await selectColumn(appA, 'SELECT id FROM entries')).toEqual([]);

    await signIn(appA);

    expect(await readOutline(appA, entryId)).toBe('- unsent\n- y');
  });

  it('removes nothing when another device has deleted the account', async () => {
    const { appA, appB } = await createSyncedApps();
    await appB.account.getState().deleteAccount();

    await appA.account.getState().syncAndRemoveData(jest.fn());

    await expectSignedOutWithEntry(appA);
  });

  it('stays signed in when the removal fails', async () => {
    const { appA } = await createSyncedApps();
    jest
      .spyOn(appA.device.connection, 'executeBatch')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await appA.account.getState().signOut('remove');

    expect(appA.settings.getState().accountEmail).toBe(TEST_EMAIL);
    expect(appA.shownToasts).toEqual(['That didn’t work. Try again.']);
  });
});

describe('another account', () => {
  it('receives every kept record and file', async () => {
    const { server, appA, entryId } = await createSyncedApps();
    await addPhoto(appA, entryId, 'x');
    await syncApps(appA);
    await appA.account.getState().signOut('keep');

    await signIn(appA, OTHER_EMAIL);
    await advanceClock(2000);

    const otherApp = await createSignedInApp(server, OTHER_EMAIL);
    await waitForPendingWork();
    expect(await readOutline(otherApp, entryId)).toBe('- x\n- y');
    expect(await listPhotos(otherApp)).toMatchObject([
      { localUri: expect.any(String) },
    ]);
  });

  it('gets an untitled entry for a bullet whose entry had not arrived', async () => {
    const { appA, entryId } = await createSyncedApps('- x');
    appA.device.sqlite.run('DELETE FROM entries');

    await signIn(appA, OTHER_EMAIL);

    expect(await readOutline(appA, entryId)).toBe('- x');
  });

  it('receives no file before the first pull succeeds', async () => {
    const { server, appA, entryId } = await createSyncedApps();
    await addPhoto(appA, entryId, 'x');
    server.addFault({ type: 'refuse', route: 'POST /sync/pull' });

    await signIn(appA, OTHER_EMAIL);
    await waitForPendingWork();

    expect(countRequests(server, 'PUT /media')).toBe(0);
  });

  it('receives nothing from a pull that was running at the sign-out', async () => {
    const { server, appA, appB, entryId } = await createSyncedApps();
    await replaceText(appB, entryId, 'x', 'edited');
    await syncApps(appB);
    server.addFault({ type: 'delay', delayMs: 5000, requestCount: 1 });
    void syncApps(appA);
    await waitForPendingWork();
    server.requestLog.length = 0;

    await appA.account.getState().signOut('remove');
    await signIn(appA, OTHER_EMAIL);
    await advanceClock(60_000);

    expect(await selectColumn(appA, 'SELECT id FROM entries')).toEqual([]);
    expect(countRequests(server, 'POST /sync/push')).toBe(0);
  });
});

describe('deleting the account', () => {
  it('deletes the server’s records and keeps the local ones', async () => {
    const { server, userId, appA } = await createSyncedApps();

    await appA.account.getState().deleteAccount();

    expect(server.listRecords(userId, 'entries')).toEqual([]);
    await expectSignedOutWithEntry(appA);
  });

  it('first downloads the photos that only the server has', async () => {
    const { appA, appB, entryId } = await createSyncedApps();
    await addPhoto(appB, entryId, 'x');
    await syncApps(appB);

    await appA.account.getState().deleteAccount();

    expect(await listPhotos(appA)).toMatchObject([
      { localUri: expect.any(String) },
    ]);
  });

  it.each(['POST /sync/pull', 'DELETE /account'])(
    'keeps the account when %s fails',
    async route => {
      const { server, userId, appA } = await createSyncedApps();
      server.addFault({ type: 'refuse', route });

      await appA.account.getState().deleteAccount();

      expect(server.listRecords(userId, 'entries')).toHaveLength(1);
      expect(appA.settings.getState().accountEmail).toBe(TEST_EMAIL);
    },
  );
});
