import { existsSync } from 'node:fs';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { millisecondsInDay } from 'date-fns/constants';
import type { SyncedPhoto } from '../../protocol/records';
import { deleteExpiredData } from '../../server/cleanUpJob';
import { openDatabase } from '../../server/database/connection';
import { openMediaStore } from '../../server/mediaStore';
import {
  createEmail,
  signIn,
  type SignedInClient,
} from '../../test/server/apiClient';
import { advanceExpiryTime } from '../../test/server/contractServers';
import { buildJpegBytes, buildPhoto } from '../../test/server/fixtures';
import {
  startTestServer,
  type TestServer,
} from '../../test/server/startTestServer';

let server: TestServer;
let client: SignedInClient;
let photo: SyncedPhoto;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  client = await signIn(server);
  photo = buildPhoto();
  const { body } = await client.uploadPhoto(photo.id, buildJpegBytes());
  photo = { ...photo, remoteKey: body.remoteKey };
});

async function runCleanUp() {
  const database = openDatabase(server.database.url, () => {});
  await deleteExpiredData(
    database,
    await openMediaStore(server.mediaDirectory),
  );
  await database.close();
}

async function advancePhotoTime(dayCount: number) {
  await server.database.query(`
    UPDATE photos SET server_updated_at = server_updated_at - interval '${dayCount} days';
    UPDATE media_files SET uploaded_at = uploaded_at - interval '${dayCount} days'`);
}

const getDownloadStatus = async () =>
  (await client.downloadPhoto(photo.remoteKey!)).status;
const hasOwnerDirectory = () =>
  existsSync(path.join(server.mediaDirectory, client.userId));

it('deletes expired codes and tokens when an instance starts', async () => {
  await client.requestCode(createEmail());
  await advanceExpiryTime(server, 181 * millisecondsInDay);

  const instance = await server.startInstance();
  await instance.waitForLog(/clean-up completed/);

  const rows = await server.database.query(`
    SELECT FROM sign_in_codes UNION ALL SELECT FROM code_requests
    UNION ALL SELECT FROM sessions UNION ALL SELECT FROM access_tokens`);
  expect(rows).toEqual([]);
});

it('keeps unexpired codes and tokens', async () => {
  await client.requestCode(client.email);

  await runCleanUp();

  expect((await client.pull('entries')).status).toBe(200);
  expect(
    (await client.verifyCode(client.email, server.getLastCode(client.email)))
      .status,
  ).toBe(200);
});

it.each([
  ['deletes a file 31 days after its tombstone', { deleted: true }, 31, 404],
  [
    'deletes a file whose tombstone has no remoteKey',
    { deleted: true, remoteKey: null },
    31,
    404,
  ],
  ['keeps a file 29 days after its tombstone', { deleted: true }, 29, 200],
  ['keeps the file of a live photo', { deleted: false }, 400, 200],
])('%s', async (_title, changes, dayCount, expectedStatus) => {
  await advancePhotoTime(100);
  await client.push('photos', [{ ...photo, ...changes }]);
  await advancePhotoTime(dayCount);

  await runCleanUp();

  expect(await getDownloadStatus()).toBe(expectedStatus);
});

it('keeps a file whose record has not been pushed', async () => {
  await advancePhotoTime(400);

  await runCleanUp();

  expect(await getDownloadStatus()).toBe(200);
});

it('keeps a file that a live photo shares with a tombstone', async () => {
  await client.push('photos', [
    { ...photo, deleted: true },
    buildPhoto({ remoteKey: photo.remoteKey }),
  ]);
  await advancePhotoTime(31);

  await runCleanUp();

  expect(await getDownloadStatus()).toBe(200);
});

it("keeps a file whose key is on another account's tombstone", async () => {
  const otherAccount = await signIn(server);
  await otherAccount.push('photos', [{ ...photo, deleted: true }]);
  await advancePhotoTime(31);

  await runCleanUp();

  expect(await getDownloadStatus()).toBe(200);
});

it('keeps a file that was uploaded again after its tombstone', async () => {
  await client.push('photos', [{ ...photo, deleted: true }]);
  await advancePhotoTime(31);
  await client.uploadPhoto(photo.id, buildJpegBytes());

  await runCleanUp();

  expect(await getDownloadStatus()).toBe(200);
});

it('keeps a tombstone for devices that have not pulled it', async () => {
  const tombstone = { ...photo, deleted: true, purged: true };
  await client.push('photos', [tombstone]);
  await advancePhotoTime(400);

  await runCleanUp();

  expect(await client.pullAllRecords('photos')).toEqual([tombstone]);
});

it('removes the files of a deleted account without a clean-up run', async () => {
  expect(hasOwnerDirectory()).toBe(true);

  await client.send('DELETE', '/account');

  expect(hasOwnerDirectory()).toBe(false);
});

it('removes the files that an interrupted account deletion left', async () => {
  await server.database.query('DELETE FROM users WHERE id = $1', [
    client.userId,
  ]);

  await runCleanUp();

  expect(hasOwnerDirectory()).toBe(false);
});

it('deletes only the temporary files older than a day', async () => {
  const temporaryDirectory = path.join(server.mediaDirectory, 'tmp');
  const staleTime = new Date(Date.now() - 2 * millisecondsInDay);
  await writeFile(path.join(temporaryDirectory, 'recent'), '');
  await writeFile(path.join(temporaryDirectory, 'stale'), '');
  await utimes(path.join(temporaryDirectory, 'stale'), staleTime, staleTime);

  await runCleanUp();

  expect(await readdir(temporaryDirectory)).toEqual(['recent']);
});
