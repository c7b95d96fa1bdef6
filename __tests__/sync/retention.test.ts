import { deleteSubtree } from '../../src/outline/deleteCommands';
import { restoreDeletedEntry } from '../../src/stores/deletedEntriesStore';
import { createFakeApiServer } from '../../test/fakeApiServer';
import { storeEntry } from '../../test/storeEntry';
import {
  addPhoto,
  listDeletedEntries,
  listHomeEntries,
  listPhotos,
  runCommand,
} from '../../test/sync/editing';
import {
  createConnectedDevice,
  launchApp,
  syncApps,
} from '../../test/sync/signedInDevice';
import {
  createSyncedApps,
  relaunchApp,
  selectColumn,
} from '../../test/sync/syncFixture';
import { skipDays } from '../../test/sync/testClock';

async function createDeletedEntry() {
  const apps = await createSyncedApps('- x');
  await addPhoto(apps.appA, apps.entryId, 'x');
  await apps.appA.entryActions.deleteEntry(apps.entryId);
  await syncApps(apps.appA, apps.appB);
  return apps;
}

it('restores an entry with its photo on another device after 29 days', async () => {
  const { appA, appB, entryId } = await createDeletedEntry();
  skipDays(29);
  await syncApps(appA, appB);

  await restoreDeletedEntry(appB, entryId);
  await syncApps(appB, appA);

  expect(await listHomeEntries(appA)).toMatchObject([
    { title: 'Notes', previewTexts: ['x'] },
  ]);
  expect(await listPhotos(appA)).toHaveLength(1);
});

it('erases a deleted entry’s content on the server after 30 days', async () => {
  const { server, userId, appA } = await createDeletedEntry();
  skipDays(31);

  await syncApps(appA);

  expect(server.listRecords(userId, 'entries')).toMatchObject([
    { purged: true, title: '' },
  ]);
  expect(server.listRecords(userId, 'bullets')).toMatchObject([
    { purged: true, text: '' },
  ]);
  expect(server.listRecords(userId, 'photos')).toMatchObject([
    { deleted: true },
  ]);
});

it('purges nothing while signed in until a pull completes', async () => {
  const { server, appA } = await createDeletedEntry();
  server.addFault({ type: 'dropRequest' });
  skipDays(31);

  expect(await listDeletedEntries(await relaunchApp(appA))).toHaveLength(1);
});

it('counts a tombstone’s 30 days from its sync', async () => {
  const { appA, entryId } = await createSyncedApps();
  await runCommand(appA, entryId, 'x', deleteSubtree);
  const tombstoneCounts = [];

  for (const dayCount of [40, 29, 2]) {
    skipDays(dayCount);
    await syncApps(appA);
    tombstoneCounts.push(
      ...(await selectColumn(appA, 'SELECT sum(purged) FROM bullets')),
    );
  }

  expect(tombstoneCounts).toEqual([1, 1, 0]);
});

it('purges and later removes a deleted entry on a device with no account', async () => {
  const device = await createConnectedDevice(createFakeApiServer());
  await storeEntry(device, 'Notes', '- x', { deleted: true });
  let app = await launchApp(device);
  const storedTexts = [];

  for (const dayCount of [29, 2, 31]) {
    skipDays(dayCount);
    app = await relaunchApp(app);
    storedTexts.push(await selectColumn(app, 'SELECT text FROM bullets'));
  }

  expect(storedTexts).toEqual([['x'], [''], []]);
});
