import { createFakeApiServer } from '../../test/fakeApiServer';
import { loadGardenApp } from '../../test/formats/gardenApp';
import {
  readDeviceContent,
  selectDocument,
} from '../../test/formats/transferDevice';
import { createSignedInApp, syncApps } from '../../test/sync/signedInDevice';
import {
  advanceClock,
  installFakeClock,
  waitForPendingWork,
} from '../../test/sync/testClock';

it('syncs a restored backup to another device with no further edit', async () => {
  const source = await loadGardenApp();
  const backup = await source.createBackup();
  const { entries, bullets, photos } = await readDeviceContent(source.device);
  installFakeClock();
  const server = createFakeApiServer();
  const appA = await createSignedInApp(server);
  const appB = await createSignedInApp(server);

  selectDocument(appA.device, backup);
  void appA.transfer.getState().runTransfer('import');
  await advanceClock(5000);
  await syncApps(appB);
  await waitForPendingWork();

  expect(await readDeviceContent(appB.device)).toMatchObject({
    entries,
    bullets,
    photos: photos.map(({ id, file }) => ({ id, file })),
  });
});
