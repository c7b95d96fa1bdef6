import { screen } from '@testing-library/react-native';
import { failWritesAfter } from '../../test/formats/failWritesAfter';
import { readFixture } from '../../test/formats/readFixture';
import {
  readSharedFiles,
  selectDocument,
  storeBulletPhoto,
} from '../../test/formats/transferDevice';
import {
  advanceTime,
  pressButton,
  renderApp,
  renderEditor,
} from '../../test/screen/renderApp';
import { storeEntry } from '../../test/storeEntry';
import { createTestDevice, type TestDevice } from '../../test/testDevice';

const JOB_DURATION_MS = 100;

async function renderSettings(existingDevice?: TestDevice) {
  const device = await renderApp(existingDevice);
  await pressButton('Settings');
  return device;
}

async function renderSettingsWithEntry(photoFields = {}) {
  const device = await createTestDevice();
  const { bullets } = await storeEntry(device, 'Garden', '- Fence\n- Seeds');
  await storeBulletPhoto(device, bullets[0]!, photoFields);
  return renderSettings(device);
}

async function runJob(buttonName: string) {
  await pressButton(buttonName);
  await advanceTime(JOB_DURATION_MS);
}

it('shares a text and a JSON file from Export all', async () => {
  const device = await renderSettingsWithEntry();

  await runJob('Export all');

  expect(readSharedFiles(device).map(({ name }) => name)).toEqual([
    'dotleaf-export-2027-01-08.txt',
    'dotleaf-export-2027-01-08.json',
  ]);
  expect(
    screen.getByText('Export created: 1 entry, 2 bullets.'),
  ).toBeOnTheScreen();
});

it('says that an empty device has nothing to export', async () => {
  const device = await renderSettings();

  await runJob('Export all');

  expect(
    screen.getByText('There are no entries to export yet.'),
  ).toBeOnTheScreen();
  expect(device.state.sharedFiles).toEqual([]);
});

it('restores a backup on an empty device', async () => {
  const source = await renderSettingsWithEntry();
  await runJob('Back up with photos');
  await screen.unmount();
  selectDocument(await renderSettings(), readSharedFiles(source)[0]!);

  await runJob('Import');

  expect(
    screen.getByText('Imported 1 entry, 2 bullets, 1 photo.'),
  ).toBeOnTheScreen();
  await pressButton('OK');
  await pressButton('Back');
  expect(screen.getByText('Garden')).toBeOnTheScreen();
});

it('says how many photos a backup lacks', async () => {
  await renderSettingsWithEntry({ localUri: null });

  await runJob('Back up with photos');

  expect(
    screen.getByText(/1 photo isn’t on this device yet/),
  ).toBeOnTheScreen();
});

it('shows progress and disables the other rows during a job', async () => {
  const device = await renderSettingsWithEntry();
  device.services.fileSystem.appendBytes = () => new Promise(() => {});

  await runJob('Back up with photos');

  expect(screen.getByText('Backing up… 50%')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

it.each([
  [
    'the counts of a UTF-16 file',
    { name: 'a.txt', content: Buffer.from('\ufeffa\nb', 'utf16le') },
    'Imported 1 entry, 2 bullets.',
  ],
  [
    'photos missing from a JSON export',
    readFixture('export-v1.json'),
    /1 photo is missing from this file/,
  ],
  [
    'nesting past depth 8',
    {
      name: 'a.opml',
      content: `<opml>${'<outline text="a">'.repeat(10)}${'</outline>'.repeat(10)}</opml>`,
    },
    /were kept at level 8/,
  ],
  [
    'the cause of a refusal',
    { name: 'a.opml', content: '<opml>\n<body>' },
    /incomplete or damaged near line 2/,
  ],
])('reports %s', async (_, file, expectedText) => {
  selectDocument(await renderSettings(), file);

  await runJob('Import');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('says that a second import added nothing', async () => {
  selectDocument(await renderSettings(), { name: 'a.md', content: '- a' });
  await runJob('Import');
  await pressButton('OK');

  await runJob('Import');

  expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
});

it('shows nothing when the picker is cancelled', async () => {
  await renderSettings();

  await runJob('Import');

  expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
  expect(screen.queryByTestId('toast')).toBeNull();
  expect(screen.getByRole('button', { name: 'Export all' })).toBeEnabled();
});

it('reports a full disk during an export', async () => {
  failWritesAfter(await renderSettingsWithEntry(), 'full disk', 0);

  await runJob('Export all');

  expect(screen.getByText('Couldn’t export')).toBeOnTheScreen();
});

it.each([
  ['Share as text', 'Notes.txt'],
  ['Share as Markdown', 'Notes.md'],
  ['Share as OPML', 'Notes.opml'],
])('%s in the More menu shares %s', async (buttonName, expectedName) => {
  const { device } = await renderEditor('- a');
  await pressButton('More');

  await runJob(buttonName);

  expect(readSharedFiles(device)).toMatchObject([{ name: expectedName }]);
});

it('reports a full disk while sharing an entry', async () => {
  const { device } = await renderEditor('- a');
  await pressButton('More');
  failWritesAfter(device, 'full disk', 0);

  await runJob('Share as text');

  expect(screen.getByText(/Couldn’t share this entry/)).toBeOnTheScreen();
});
