// Every later version must open these files. Add fixtures for a new format; never regenerate these.
import { decode } from 'jpeg-js';
import { readFixture } from '../../test/formats/readFixture';
import {
  importOnEmptyDevice,
  loadTransferApp,
  readDeviceContent,
} from '../../test/formats/transferDevice';
import { encodeTestImage } from '../../test/testImages';

const EXPECTED_ENTRIES = [
  'Garden plans\n- Fence >\n  - [x] Buy stain\n  - Paint <b> & "seal"\n- Seeds 🌱',
  'قائمة التسوق\n- خضار\n  - طماطم',
  '\n- An entry with no title',
];

/** The test decoder reads no real JPEG, so it is given a test image in place of each. */
async function loadAppForRealJpeg() {
  const app = await loadTransferApp();
  const { services, files } = app.device;
  const { decodeImage } = services;
  files.set('/cache/image', [encodeTestImage({ width: 16, height: 12 })]);
  services.decodeImage = () => decodeImage('file:///cache/image');
  return app;
}

it('opens the version 1 JSON export', async () => {
  const { entries, device } = await importOnEmptyDevice(
    readFixture('export-v1.json'),
  );

  expect(entries).toEqual(EXPECTED_ENTRIES);
  expect((await readDeviceContent(device)).entries).toContainEqual(
    expect.objectContaining({
      title: 'Garden plans',
      pinned: true,
      pinnedAt: '2027-01-03T09:00:00.000Z',
      createdAt: '2027-01-01T09:00:00.000Z',
      updatedAt: '2027-01-02T09:00:00.000Z',
    }),
  );
});

it('opens the version 1 text export', async () => {
  const { entries } = await importOnEmptyDevice(readFixture('export-v1.txt'));

  expect(entries).toEqual([
    'Garden plans\n- Fence\n  - [x] Buy stain\n  - Paint <b> & "seal"\n- Seeds 🌱 [photo]',
    ...EXPECTED_ENTRIES.slice(1),
  ]);
});

// The second is the first, compressed again by Info-ZIP with `zip -r -fz`.
it.each(['backup-v1.zip', 'backup-v1-zip64.zip'])(
  'opens %s with its photo',
  async name => {
    const app = await loadAppForRealJpeg();

    await app.importFile(readFixture(name));

    const { photos } = await readDeviceContent(app.device);
    expect(await app.readEntries()).toEqual(EXPECTED_ENTRIES);
    expect(photos.map(({ file }) => decode(file![0]!))).toMatchObject([
      { width: 16, height: 12 },
    ]);
  },
);
