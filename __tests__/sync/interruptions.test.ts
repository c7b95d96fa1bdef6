import {
  addPhoto,
  listPhotos,
  readTexts,
  replaceText,
} from '../../test/sync/editing';
import { interceptDevice, waitForever } from '../../test/sync/interceptDevice';
import { syncApps } from '../../test/sync/signedInDevice';
import { createSyncedApps, relaunchApp } from '../../test/sync/syncFixture';
import { waitForPendingWork } from '../../test/sync/testClock';

/** A's next sync refreshes its token, pulls, merges, pushes, uploads and downloads. */
async function createConflictingApps(intercept) {
  const { server, appA: firstApp, appB, entryId } = await createSyncedApps();
  const { device } = firstApp;
  const fault = { isActive: false };
  const appA = await relaunchApp(
    firstApp,
    interceptDevice(device, async type => fault.isActive && intercept(type)),
  );
  await replaceText(appA, entryId, 'x', 'a');
  await replaceText(appB, entryId, 'x', 'b');
  await addPhoto(appA, entryId, 'y');
  await addPhoto(appB, entryId, 'y');
  await syncApps(appB);
  server.expireAccessTokens();
  fault.isActive = true;
  return { appA, appB, entryId, device, fault };
}

async function expectCompleteSync(appA, appB, entryId) {
  await syncApps(appA, appB);
  await waitForPendingWork();
  const expectedPhoto = { uploadState: 'done', localUri: expect.any(String) };
  for (const app of [appA, appB]) {
    expect(await readTexts(app, entryId)).toEqual(['a', 'b', 'y']);
    expect(await listPhotos(app)).toMatchObject([expectedPhoto, expectedPhoto]);
  }
}

/** Calls `runSync` with a fault at the first step, the second and so on. Returns the number of steps. */
async function interruptEachStep(runSync) {
  for (let faultIndex = 0; ; faultIndex += 1) {
    let stepCount = 0;
    await runSync(() => (stepCount += 1) > faultIndex);
    if (stepCount <= faultIndex) {
      return stepCount;
    }
  }
}

it('completes a sync after the app is killed at any write, request or response', async () => {
  const stepCount = await interruptEachStep(async hasReachedFault => {
    const { appA, appB, entryId, device } = await createConflictingApps(
      type => type !== 'read' && hasReachedFault() && waitForever(),
    );
    void syncApps(appA);
    await waitForPendingWork();

    // A new file system object, because the photo directory's lock is held in memory.
    const newApp = await relaunchApp(
      appA,
      interceptDevice(device, async () => undefined),
    );

    await expectCompleteSync(newApp, appB, entryId);
  });

  expect(stepCount).toBeGreaterThan(30);
});

it('completes a sync, without a restart, after the disk was full from any write on', async () => {
  const stepCount = await interruptEachStep(async hasReachedFault => {
    const { appA, appB, entryId, fault } = await createConflictingApps(type => {
      if (type === 'write' && hasReachedFault()) {
        throw new Error('ENOSPC: no space left on device');
      }
    });
    await syncApps(appA);
    await waitForPendingWork();

    fault.isActive = false;

    await expectCompleteSync(appA, appB, entryId);
  });

  expect(stepCount).toBeGreaterThan(10);
});
