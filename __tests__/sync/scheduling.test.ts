import { readOutline, replaceText } from '../../test/sync/editing';
import { syncApps } from '../../test/sync/signedInDevice';
import {
  countRequests,
  createSyncedApps,
  relaunchApp,
} from '../../test/sync/syncFixture';
import { advanceClock, waitForPendingWork } from '../../test/sync/testClock';

async function createEditedApps() {
  const apps = await createSyncedApps('- x');
  await replaceText(apps.appA, apps.entryId, 'x', 'edited');
  const getServerText = () =>
    apps.server.listRecords(apps.userId, 'bullets')[0].text;
  return { ...apps, getServerText };
}

it('syncs 2 s after the last edit', async () => {
  const { appA, entryId, getServerText } = await createEditedApps();
  await advanceClock(1500);
  await replaceText(appA, entryId, 'edited', 'edited again');

  await advanceClock(1999);
  expect(getServerText()).toBe('x');
  await advanceClock(1);
  expect(getServerText()).toBe('edited again');
});

it('sends the last edit when the app goes to the background', async () => {
  const { appA, getServerText } = await createEditedApps();

  appA.device.setForeground(false);
  await waitForPendingWork();

  expect(getServerText()).toBe('edited');
});

it('syncs at launch', async () => {
  const { appA, getServerText } = await createEditedApps();

  await relaunchApp(appA);

  expect(getServerText()).toBe('edited');
});

it('does not pull the records that it has pushed', async () => {
  const { appA } = await createSyncedApps();
  const { transferredCount } = appA.account.getState();

  await syncApps(appA);

  expect(appA.account.getState().transferredCount).toBe(transferredCount);
});

it('pulls no record again at launch', async () => {
  const { server, appB } = await createSyncedApps();

  const { account } = await relaunchApp(appB);

  expect(countRequests(server, 'POST /sync/pull')).toBeGreaterThan(0);
  expect(account.getState().transferredCount).toBe(0);
});

it('syncs when the app comes to the foreground', async () => {
  const { appA, appB, entryId } = await createEditedApps();
  await syncApps(appA);

  appB.device.setForeground(true);
  await waitForPendingWork();

  expect(await readOutline(appB, entryId)).toBe('- edited');
});

it('syncs an idle device once a minute', async () => {
  const { appB, entryId } = await createEditedApps();

  await advanceClock(60_000);

  expect(await readOutline(appB, entryId)).toBe('- edited');
});

it('does not poll in the background', async () => {
  const { appB, entryId } = await createEditedApps();
  appB.device.setForeground(false);

  await advanceClock(120_000);

  expect(await readOutline(appB, entryId)).toBe('- x');
});

it('waits without a toast while offline', async () => {
  const { appA, getServerText } = await createEditedApps();
  appA.device.setOnline(false);

  await advanceClock(120_000);

  expect(getServerText()).toBe('x');
  expect(appA.shownToasts).toEqual([]);
});

it('syncs on reconnection', async () => {
  const { appA, getServerText } = await createEditedApps();
  appA.device.setOnline(false);
  await advanceClock(5000);

  appA.device.setOnline(true);
  await waitForPendingWork();

  expect(getServerText()).toBe('edited');
});
