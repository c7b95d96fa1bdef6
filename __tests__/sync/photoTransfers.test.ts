import { resolveLocalUri } from '../../src/photos/photoFiles';
import {
  addPhoto,
  listPhotos,
  readOutline,
  replaceText,
} from '../../test/sync/editing';
import { syncApps } from '../../test/sync/signedInDevice';
import { countRequests, createSyncedApps } from '../../test/sync/syncFixture';
import { advanceClock, waitForPendingWork } from '../../test/sync/testClock';
import { decodeTestImage } from '../../test/testImages';

/** The first attempt has just failed. */
async function createFailingUpload() {
  const apps = await createSyncedApps();
  apps.server.addFault({ type: 'refuse', route: 'PUT /media' });
  await addPhoto(apps.appA, apps.entryId, 'x');
  await advanceClock(2000);
  return apps;
}

async function createUploadedPhotos(photoCount) {
  const apps = await createSyncedApps();
  for (let index = 0; index < photoCount; index += 1) {
    await addPhoto(apps.appA, apps.entryId, 'x', `photo ${index}`);
  }
  await syncApps(apps.appA);
  return apps;
}

describe('uploads', () => {
  it('retries after 5 s, 30 s and 5 min', async () => {
    const { server } = await createFailingUpload();
    const attemptCounts = [];

    for (const durationMs of [4999, 1, 29_999, 1, 299_999, 1, 600_000]) {
      await advanceClock(durationMs);
      attemptCounts.push(countRequests(server, 'PUT /media'));
    }

    expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
  });

  it('keeps the photo queued until the last retry', async () => {
    const { appA } = await createFailingUpload();

    await advanceClock(334_999);

    expect(await listPhotos(appA)).toMatchObject([{ uploadState: 'queued' }]);
  });

  it('marks the photo failed after the last retry', async () => {
    const { appA } = await createFailingUpload();

    await advanceClock(335_000);

    expect(await listPhotos(appA)).toMatchObject([{ uploadState: 'failed' }]);
  });

  it('uploads and pushes a failed photo on retryUpload', async () => {
    const { server, userId, appA } = await createFailingUpload();
    await advanceClock(335_000);
    server.clearFaults();
    const [{ id }] = await listPhotos(appA);

    appA.account.getState().retryUpload(id);
    await advanceClock(2000);

    expect(server.listRecords(userId, 'photos')).toMatchObject([
      { id, remoteKey: id },
    ]);
  });

  it('pushes no record before its file is uploaded', async () => {
    const { server, userId } = await createFailingUpload();

    await advanceClock(60_000);

    expect(server.listRecords(userId, 'photos')).toEqual([]);
  });

  it('uses up no retry while offline', async () => {
    const { server, appA } = await createFailingUpload();
    appA.device.setOnline(false);
    await advanceClock(600_000);
    server.clearFaults();

    appA.device.setOnline(true);
    await waitForPendingWork();

    expect(await listPhotos(appA)).toMatchObject([{ uploadState: 'done' }]);
  });

  it('syncs text during a slow upload', async () => {
    const { server, appA, appB, entryId } = await createSyncedApps('- x');
    server.addFault({ type: 'delay', delayMs: 14_000, route: 'PUT /media' });
    await addPhoto(appA, entryId, 'x');
    await advanceClock(2000);

    await replaceText(appA, entryId, 'x', 'edited');
    await advanceClock(2000);
    await syncApps(appB);

    expect(await listPhotos(appA)).toMatchObject([
      { uploadState: 'uploading' },
    ]);
    expect(await readOutline(appB, entryId)).toBe('- edited');
  });
});

describe('downloads', () => {
  it('stores the file on another device', async () => {
    const { appB } = await createUploadedPhotos(1);

    await syncApps(appB);
    await waitForPendingWork();

    const { fileSystem } = appB.services;
    const [{ localUri }] = await listPhotos(appB);
    const bytes = await fileSystem.readBytes(
      resolveLocalUri(fileSystem, localUri),
    );
    expect(decodeTestImage(bytes).label).toBe('photo 0');
  });

  it('downloads a visible photo next', async () => {
    const { server, appB } = await createUploadedPhotos(5);
    server.addFault({ type: 'delay', delayMs: 1000, route: 'GET /media' });
    await syncApps(appB);
    await waitForPendingWork();
    const { id } = (await listPhotos(appB))[2];

    appB.account.getState().prioritizeDownload(id);
    await advanceClock(1000);

    expect(countRequests(server, 'GET /media')).toBe(2);
    expect(server.requestLog.at(-1).path).toBe(`/media/${id}`);
  });

  it('continues past files that the server lacks', async () => {
    const { server, appB } = await createUploadedPhotos(5);
    server.addFault({
      type: 'refuse',
      code: 'not_found',
      route: 'GET /media',
      requestCount: 4,
    });

    await syncApps(appB);
    await waitForPendingWork();

    expect(
      (await listPhotos(appB)).filter(({ localUri }) => localUri),
    ).toHaveLength(1);
  });

  it('tries a failed download again after the next sync', async () => {
    const { server, appB } = await createUploadedPhotos(1);
    server.addFault({
      type: 'dropResponse',
      route: 'GET /media',
      requestCount: 1,
    });
    await syncApps(appB);

    await advanceClock(60_000);

    expect(await listPhotos(appB)).toMatchObject([
      { localUri: expect.any(String) },
    ]);
  });
});
