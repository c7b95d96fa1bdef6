import { deleteSubtree } from '../../src/outline/deleteCommands';
import { createLine, insertLines } from '../../src/outline/insertCommands';
import { toggleCollapsed } from '../../src/outline/stateCommands';
import {
  purgeDeletedEntry,
  restoreDeletedEntry,
} from '../../src/stores/deletedEntriesStore';
import {
  addPhoto,
  getEditor,
  listHomeEntries,
  listPhotos,
  readOutline,
  replaceText,
  runCommand,
} from '../../test/sync/editing';
import { syncApps } from '../../test/sync/signedInDevice';
import {
  createSyncedApps,
  runBeforeNextPush,
} from '../../test/sync/syncFixture';
import { skipDays } from '../../test/sync/testClock';

it.each(['delete', 'edit'])(
  'keeps an edit of a deleted bullet when the %s syncs first',
  async first => {
    const { appA, appB, entryId } = await createSyncedApps();
    await runCommand(appA, entryId, 'x', deleteSubtree);
    await replaceText(appB, entryId, 'x', 'edited');

    await syncApps(first === 'delete' ? appA : appB, appB, appA);

    expect(await readOutline(appA, entryId)).toBe('- edited\n- y');
  },
);

it('restores a whole entry, 31 days later, that was deleted between two pushes', async () => {
  const { appA, appB, entryId } = await createSyncedApps();
  await replaceText(appB, entryId, 'x', 'edited');
  runBeforeNextPush(appB, 'bullets', async () => {
    await syncApps(appA);
    await appA.entryActions.deleteEntry(entryId);
    await syncApps(appA);
  });
  await syncApps(appB);
  skipDays(31);

  await syncApps(appA, appB);

  expect(await listHomeEntries(appB)).toMatchObject([
    { title: 'Notes', previewTexts: ['edited', 'y'] },
  ]);
});

it('keeps an entry deleted when another device only collapsed a bullet in it', async () => {
  const { appA, appB, entryId } = await createSyncedApps('- x\n  - y');
  await appA.entryActions.deleteEntry(entryId);
  await runCommand(appB, entryId, 'x', toggleCollapsed);

  await syncApps(appA, appB, appA);

  expect(await listHomeEntries(appA)).toEqual([]);
});

it('returns everything when one device restores an entry that another purges', async () => {
  const { appA, appB, entryId } = await createSyncedApps();
  await addPhoto(appA, entryId, 'x');
  await appA.entryActions.deleteEntry(entryId);
  await syncApps(appA, appB);
  await restoreDeletedEntry(appB, entryId);
  await purgeDeletedEntry(appA, entryId);

  await syncApps(appA, appB, appA);

  expect(await listHomeEntries(appA)).toMatchObject([
    { title: 'Notes', previewTexts: ['x', 'y'] },
  ]);
  expect(await listPhotos(appA)).toHaveLength(1);
});

it('shows at the root a child that is added to a deleted bullet', async () => {
  const { appA, appB, entryId } = await createSyncedApps('- x');
  await runCommand(appA, entryId, 'x', deleteSubtree);
  await runCommand(appB, entryId, 'x', (outline, parent) =>
    insertLines(outline, { parent, index: 0 }, [createLine('child')]),
  );

  await syncApps(appA, appB, appA);

  expect(await readOutline(appA, entryId)).toBe('- child');
});

it('deletes a bullet on a device that was offline for 90 days', async () => {
  const { appA, appB, entryId } = await createSyncedApps();
  await runCommand(appA, entryId, 'x', deleteSubtree);
  await syncApps(appA);
  skipDays(90);

  await syncApps(appA, appB);

  expect(await readOutline(appB, entryId)).toBe('- y');
});

it('shows a deleted empty bullet again with the photo that was uploading', async () => {
  const { appA, appB, entryId } = await createSyncedApps('- _\n- y');
  await addPhoto(appA, entryId, '');
  await runCommand(appB, entryId, '', deleteSubtree);
  runBeforeNextPush(appA, 'photos', () => syncApps(appB));

  await syncApps(appA, appB, appA);

  for (const app of [appA, appB]) {
    expect(await readOutline(app, entryId)).toBe('- _\n- y');
    expect(await listPhotos(app)).toHaveLength(1);
  }
});

it('syncs an undone delete whose tombstone the device has removed', async () => {
  const { appA, appB, entryId } = await createSyncedApps();
  await runCommand(appA, entryId, 'x', deleteSubtree);
  await syncApps(appA);
  skipDays(31);
  await syncApps(appA);
  (await getEditor(appA, entryId)).undoEdit();

  await syncApps(appA, appB);

  expect(await readOutline(appB, entryId)).toBe('- x\n- y');
});
