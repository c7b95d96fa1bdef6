import { millisecondsInDay } from 'date-fns/constants';
import { moveSubtree } from '../../src/outline/moveCommands';
import { toggleCollapsed } from '../../src/outline/stateCommands';
import { findNode, formatOutline } from '../../test/buildOutline';
import {
  addPhoto,
  getEditor,
  listPhotos,
  loadStoredOutline,
  readOutline,
  readTexts,
  replaceText,
  runCommand,
} from '../../test/sync/editing';
import {
  createSignedInApp,
  signIn,
  syncApps,
} from '../../test/sync/signedInDevice';
import {
  createSyncedApps,
  runBeforeNextPush,
} from '../../test/sync/syncFixture';
import { advanceClock, skipDays } from '../../test/sync/testClock';

const DROP_PUSH_RESPONSE = {
  type: 'dropResponse',
  route: 'POST /sync/push',
  requestCount: 1,
} as const;

describe('concurrent edits', () => {
  it('delivers an offline edit that is older than the other device’s last pull', async () => {
    const { appA, appB, entryId } = await createSyncedApps();
    await replaceText(appA, entryId, 'x', 'offline');
    skipDays(1);
    await replaceText(appB, entryId, 'y', 'online');

    await syncApps(appB, appB, appA, appB);

    expect(await readOutline(appB, entryId)).toBe('- offline\n- online');
  });

  it('keeps the later text in the bullet and the other beside it when a push is overtaken', async () => {
    const { appA, appB, entryId } = await createSyncedApps('- x');
    const { id } = findNode(await loadStoredOutline(appA, entryId), 'x').bullet;
    await replaceText(appA, entryId, 'x', 'earlier');
    await advanceClock(100);
    await replaceText(appB, entryId, 'x', 'later');
    runBeforeNextPush(appB, 'entries', () => syncApps(appA));

    await syncApps(appB, appA);

    const outline = await loadStoredOutline(appA, entryId);
    expect(findNode(outline, 'later').bullet.id).toBe(id);
    expect(findNode(outline, 'earlier').bullet.conflictSourceId).toBe(id);
  });

  it('keeps both texts of a record that is dated a year ahead', async () => {
    const { appA, appB, entryId } = await createSyncedApps('- x');
    appA.device.state.clockOffsetMs = 365 * millisecondsInDay;
    await replaceText(appA, entryId, 'x', 'future');
    appA.device.state.clockOffsetMs = 0;
    await syncApps(appA, appB);
    await replaceText(appA, entryId, 'future', 'a');
    await replaceText(appB, entryId, 'future', 'b');
    runBeforeNextPush(appB, 'entries', () => syncApps(appA));

    await syncApps(appB, appA);

    expect(await readTexts(appA, entryId)).toEqual(['a', 'b']);
  });

  it('keeps an edit and a later collapse of the same bullet', async () => {
    const { appA, appB, entryId } = await createSyncedApps('- x\n  - y');
    await replaceText(appA, entryId, 'x', 'edited');
    await advanceClock(100);
    await runCommand(appB, entryId, 'x', toggleCollapsed);

    await syncApps(appA, appB, appA);

    expect(await readOutline(appA, entryId)).toBe('- edited >\n  - y');
  });

  it('shows both bullets alike on each device after opposite moves', async () => {
    const { appA, appB, entryId } = await createSyncedApps();
    const createMove = parentText => (outline, node) =>
      moveSubtree(outline, node, {
        parent: findNode(outline, parentText),
        index: 0,
      });
    await runCommand(appA, entryId, 'x', createMove('y'));
    await runCommand(appB, entryId, 'y', createMove('x'));

    await syncApps(appA, appB, appA);

    expect(await readTexts(appA, entryId)).toEqual(['x', 'y']);
    expect(await readOutline(appA, entryId)).toBe(
      await readOutline(appB, entryId),
    );
  });
});

describe('interrupted pushes', () => {
  it('syncs text that is typed while a push is in flight', async () => {
    const { appA, appB, entryId } = await createSyncedApps('- x');
    await replaceText(appA, entryId, 'x', 'first');
    runBeforeNextPush(appA, 'bullets', () =>
      replaceText(appA, entryId, 'first', 'second'),
    );

    await syncApps(appA, appA, appB);

    expect(await readOutline(appB, entryId)).toBe('- second');
  });

  it('makes no conflict copy when typing continues after a dropped response', async () => {
    const { server, appA, appB, entryId } = await createSyncedApps('- x');
    await replaceText(appA, entryId, 'x', 'first');
    runBeforeNextPush(appA, 'bullets', async () =>
      server.addFault(DROP_PUSH_RESPONSE),
    );
    await syncApps(appA);
    await replaceText(appA, entryId, 'first', 'second');

    await syncApps(appA, appB);

    expect(await readOutline(appB, entryId)).toBe('- second');
  });

  it('keeps text that undo brings back after a dropped response', async () => {
    const { server, appA, appB, entryId } =
      await createSyncedApps('- one two\n  - y');
    await replaceText(appA, entryId, 'one two', 'one');
    runBeforeNextPush(appA, 'bullets', async () =>
      server.addFault(DROP_PUSH_RESPONSE),
    );
    await syncApps(appA, appB);
    (await getEditor(appA, entryId)).undoEdit();
    await runCommand(appB, entryId, 'one', toggleCollapsed);

    await syncApps(appB, appA);

    expect(await readOutline(appA, entryId)).toBe('- one two >\n  - y');
  });
});

describe('resuming', () => {
  it('makes no conflict copy when the same account signs in again', async () => {
    const { appA, appB, entryId } = await createSyncedApps();
    await appA.account.getState().signOut('keep');
    await replaceText(appA, entryId, 'y', 'signed out');
    await replaceText(appB, entryId, 'x', 'edited');
    await syncApps(appB);

    await signIn(appA);

    expect(await readOutline(appA, entryId)).toBe('- edited\n- signed out');
  });

  it('sends a restored server the records and files that its backup lacks', async () => {
    const { server, userId, appA, entryId } = await createSyncedApps();
    const backup = server.createSnapshot();
    await replaceText(appA, entryId, 'x', 'edited');
    await addPhoto(appA, entryId, 'y');
    await syncApps(appA, appA);
    server.restoreSnapshot(backup);

    await syncApps(appA);

    const newApp = await createSignedInApp(server);
    const [photo] = await listPhotos(newApp);
    expect(await readOutline(newApp, entryId)).toBe('- edited\n- y');
    expect(server.getMediaFile(userId, photo.remoteKey)).toBeDefined();
  });
});

describe('an open editor', () => {
  it('adopts pulled text', async () => {
    const { appA, appB, entryId } = await createSyncedApps('- x');
    const editor = await getEditor(appB, entryId);
    await replaceText(appA, entryId, 'x', 'edited');

    await syncApps(appA, appB);

    expect(formatOutline(editor.outline)).toBe('- edited');
  });

  it('keeps its undo history when its own records are pulled back', async () => {
    const { appA, entryId } = await createSyncedApps('- x');
    await replaceText(appA, entryId, 'x', 'edited');
    await syncApps(appA, appA);

    (await getEditor(appA, entryId)).undoEdit();

    expect(await readOutline(appA, entryId)).toBe('- x');
  });

  it('keeps a keystroke that arrives while a pulled page commits', async () => {
    const { appA, appB, entryId } = await createSyncedApps('- x');
    await getEditor(appB, entryId);
    await replaceText(appA, entryId, 'x', 'pulled');
    const { connection } = appB.device;
    const { executeBatch } = connection;
    connection.executeBatch = async statements => {
      if (
        statements.some(({ parameters }) =>
          String(parameters).includes('"pulled"'),
        )
      ) {
        connection.executeBatch = executeBatch;
        await replaceText(appB, entryId, 'x', 'typed');
      }
      return executeBatch(statements);
    };

    await syncApps(appA, appB, appA);

    expect(await readTexts(appA, entryId)).toEqual(['pulled', 'typed']);
  });
});
