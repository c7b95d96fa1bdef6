import { toggleCollapsed } from '../../src/outline/stateCommands';
import { moveBulletToEntry } from '../../src/stores/editor/editorActions';
import { purgeEntry } from '../../src/sync/entryDeletion';
import { findNode } from '../../test/buildOutline';
import {
  readSharedFiles,
  selectDocument,
} from '../../test/formats/transferDevice';
import {
  createImages,
  listFilePaths,
  pauseDecoding,
  selectInAlbum,
} from '../../test/photos/album';
import { storeEntry } from '../../test/storeEntry';
import {
  addPhoto,
  getEditor,
  listPhotos,
  readTexts,
  replaceText,
  runCommand,
} from '../../test/sync/editing';
import { signIn, syncApps } from '../../test/sync/signedInDevice';
import { createSyncedApps, relaunchApp } from '../../test/sync/syncFixture';
import {
  advanceClock,
  skipDays,
  waitForPendingWork,
} from '../../test/sync/testClock';

async function runTransfer(app, kind) {
  const result = app.transfer.getState().runTransfer(kind);
  await advanceClock(100);
  return result;
}

async function restoreBackup(sourceApp, targetApp) {
  await runTransfer(sourceApp, 'backup');
  selectDocument(targetApp.device, readSharedFiles(sourceApp.device)[0]);
  await runTransfer(targetApp, 'import');
}

describe('signing out', () => {
  it('purges no entry that another device has edited since', async () => {
    const { appA, appB, entryId } = await createSyncedApps();
    await appA.account.getState().signOut('keep');
    await appA.entryActions.deleteEntry(entryId);
    await replaceText(appB, entryId, 'x', 'x edited');
    await syncApps(appB);
    skipDays(31);

    await signIn(await relaunchApp(appA));
    await syncApps(appB);

    expect(await readTexts(appB, entryId)).toEqual(['x edited', 'y']);
  });

  it('removes the exported copies with the data', async () => {
    const { appA } = await createSyncedApps();
    await runTransfer(appA, 'backup');

    await appA.account.getState().signOut('remove');

    expect(listFilePaths(appA.device)).toEqual([]);
  });
});

it('keeps the account when a photo cannot be downloaded before its deletion', async () => {
  const { server, userId, appA, appB, entryId } = await createSyncedApps();
  await addPhoto(appA, entryId, 'x');
  await syncApps(appA);
  server.addFault({ type: 'dropRequest', route: 'GET /media' });

  await appB.account.getState().deleteAccount();

  expect(server.listRecords(userId, 'photos')).toHaveLength(1);
  expect(appB.shownToasts.at(-1)).toMatch('Your account wasn’t deleted');
});

describe('a bullet that moves to another entry', () => {
  async function moveAndClose(app, editor, bulletId) {
    const { entry } = await storeEntry(app.device, 'Target');
    await moveBulletToEntry(app, editor, bulletId, entry.id);
    editor.close();
  }

  it('keeps its photo when another device purges the first entry', async () => {
    const { appA, appB, entryId } = await createSyncedApps();
    await addPhoto(appA, entryId, 'x');
    await syncApps(appA, appB);
    const editor = await getEditor(appA, entryId);

    await moveAndClose(appA, editor, findNode(editor.outline, 'x').bullet.id);
    await appB.entryActions.deleteEntry(entryId);
    await purgeEntry(appB, entryId);
    await syncApps(appA, appB, appA);

    expect(await listPhotos(appA)).toHaveLength(1);
  });

  it('receives the photos that were being processed', async () => {
    const { appA, entryId } = await createSyncedApps();
    const editor = await getEditor(appA, entryId);
    const bulletId = findNode(editor.outline, 'x').bullet.id;
    selectInAlbum(appA.device, createImages(3));
    const resumeDecoding = pauseDecoding(appA.device);
    const adding = appA.photos.getState().addPhotos(editor, bulletId);

    await moveAndClose(appA, editor, bulletId);
    await appA.editors.openEntry(entryId);
    resumeDecoding();
    await adding;

    expect(await listPhotos(appA)).toHaveLength(3);
  });
});

describe('an import', () => {
  it('keeps text that a later collapse in the backup would replace', async () => {
    const { appA, appB, entryId } = await createSyncedApps('- x\n  - child');
    await replaceText(appA, entryId, 'x', 'x typed');
    skipDays(1);
    await runCommand(appB, entryId, 'x', toggleCollapsed);

    await restoreBackup(appB, appA);

    expect(await readTexts(appA, entryId)).toContain('x typed');
  });

  it('keeps a title that a later bullet edit in the backup would replace', async () => {
    const { appA, appB, entryId } = await createSyncedApps();
    (await getEditor(appA, entryId)).applyEdit({ title: 'Renamed' });
    skipDays(1);
    await replaceText(appB, entryId, 'y', 'y edited');

    await restoreBackup(appB, appA);

    expect(await readTexts(appA, entryId)).toEqual([
      'Renamed',
      'x',
      'y edited',
    ]);
  });

  it('uploads a restored file that the account lacks', async () => {
    const { server, appA, appB, entryId } = await createSyncedApps();
    await addPhoto(appA, entryId, 'x');
    server.addFault({ type: 'dropRequest', route: 'GET /media' });
    await syncApps(appA, appB);
    await appB.account.getState().signOut('keep');
    await signIn(appB, 'other@example.com');

    await restoreBackup(appA, appB);
    await syncApps(appB);

    const [photo] = await listPhotos(appB);
    const { userId } = appB.device.state.tokens;
    expect(server.getMediaFile(userId, photo.id)).toBeDefined();
  });

  it('lets typed text be saved while Android has stopped the timers', async () => {
    const { appA, entryId } = await createSyncedApps();
    await getEditor(appA, entryId);
    selectDocument(appA.device, {
      name: 'long.txt',
      content: '- line\n'.repeat(2500),
    });
    const runTransaction = jest.spyOn(appA.database, 'runTransaction');
    void appA.transfer.getState().runTransfer('import');
    while (runTransaction.mock.calls.length === 0) {
      jest.advanceTimersByTime(1);
      await waitForPendingWork();
    }

    await replaceText(appA, entryId, 'x', 'x typed');
    await waitForPendingWork();

    const sql = "SELECT text FROM bullets WHERE text LIKE 'x%'";
    expect(await appA.device.connection.runQuery(sql)).toEqual([
      { text: 'x typed' },
    ]);
  });
});

it('has nothing to upload after downloading a photo whose queued file was removed', async () => {
  const { appA, entryId } = await createSyncedApps();
  await addPhoto(appA, entryId, 'x');
  await syncApps(appA);
  appA.device.sqlite.run(
    "UPDATE photos SET localUri = NULL, uploadState = 'queued'",
  );

  await syncApps(appA);
  await waitForPendingWork();

  expect(await listPhotos(appA)).toMatchObject([
    { localUri: expect.any(String), uploadState: 'done' },
  ]);
});

it('restores a deleted bullet when the upload of its new photo completes', async () => {
  const { appA, entryId } = await createSyncedApps('- x');
  await addPhoto(appA, entryId, 'x');
  appA.device.sqlite.run(
    "UPDATE bullets SET text = '', deleted = 1, purged = 1",
  );

  await syncApps(appA);

  const sql = 'SELECT deleted, purged FROM bullets';
  expect(await appA.device.connection.runQuery(sql)).toEqual([
    { deleted: 0, purged: 0 },
  ]);
});
