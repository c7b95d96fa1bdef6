import { screen, within } from '@testing-library/react-native';
import {
  CAMERA_IMAGE,
  createImages,
  pauseDecoding,
  readStoredImage,
  selectInAlbum,
} from '../../../test/photos/album';
import { selectLivePhotos } from '../../../test/photos/openPhotoEditor';
import {
  listThumbnails,
  renderPhotoEditor,
} from '../../../test/photos/renderPhotoEditor';
import { renderStrip } from '../../../test/photos/renderStrip';
import { storePhotos } from '../../../test/photos/storePhotos';
import { getRow } from '../../../test/screen/editorRows';
import { moveFocus } from '../../../test/screen/FakeTextInput';
import { readCaret, tapInput, typeKeys } from '../../../test/screen/keyboard';
import {
  advanceTime,
  pressButton,
  renderApp,
  renderEditor,
  sendEvent,
} from '../../../test/screen/renderApp';
import { storeEntry } from '../../../test/storeEntry';
import { createTestDevice } from '../../../test/testDevice';

function focusFence(caretOffset?: number) {
  return tapInput(screen.getByDisplayValue('fence'), caretOffset);
}

async function startImportInNewEntry(photoCount: number) {
  const device = await renderApp();
  await pressButton('New entry');
  await typeKeys('\n');
  selectInAlbum(device, createImages(photoCount));
  const resumeDecoding = pauseDecoding(device);
  await pressButton('Camera');
  return () => {
    setTimeout(resumeDecoding);
    return advanceTime();
  };
}

describe('adding', () => {
  it('acceptance check 7: resizes the tenth photo and hides the plus button', async () => {
    const { device } = await renderPhotoEditor(Array(9).fill({}));
    const pickImages = selectInAlbum(device, [CAMERA_IMAGE]);

    await pressButton('Add photo');

    expect(pickImages).toHaveBeenCalledWith(1);
    expect(listThumbnails()).toHaveLength(10);
    const { localUri } = (await selectLivePhotos(device)).at(-1);
    expect(readStoredImage(device, localUri)).toMatchObject({
      width: 1600,
      height: 1200,
    });
    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  it('says why Camera does not open the album for a full bullet', async () => {
    const { device } = await renderPhotoEditor(Array(10).fill({}));
    const pickImages = selectInAlbum(device, []);
    await focusFence();

    await pressButton('Camera');

    expect(screen.getByTestId('toast')).toHaveTextContent(/up to 10 photos/);
    expect(pickImages).not.toHaveBeenCalled();
  });

  it('shows progress for each photo and accepts typing meanwhile', async () => {
    const finishImport = await startImportInNewEntry(2);
    expect(screen.getAllByLabelText('Adding photo')).toHaveLength(2);

    await typeKeys('fen');
    await finishImport();
    await typeKeys('ce');

    expect(screen.queryByLabelText('Adding photo')).toBeNull();
    expect(listThumbnails()).toHaveLength(2);
    expect(readCaret()).toBe('fence|');
  });

  it('returns the caret to the bullet after the picker took the focus', async () => {
    const { device } = await renderEditor('- fence');
    const pickImages = selectInAlbum(device, [CAMERA_IMAGE]);
    device.services.pickImages = () => {
      moveFocus(null);
      return new Promise(resolve =>
        setTimeout(() => resolve(pickImages()), 1000),
      );
    };
    await advanceTime(1000);
    await focusFence(2);

    await pressButton('Camera');
    expect(readCaret()).toBeNull();
    await advanceTime(1000);

    expect(readCaret()).toBe('fe|nce');
  });

  it('lists an entry that holds only a photo after Back', async () => {
    const finishImport = await startImportInNewEntry(1);

    await finishImport();
    await pressButton('Back');

    expect(screen.getByTestId('entry-row')).toHaveTextContent(/Untitled/);
  });

  it('lists an entry whose only photo is stored after Back', async () => {
    const finishImport = await startImportInNewEntry(1);

    await pressButton('Back');
    await finishImport();
    await advanceTime(1000);

    expect(screen.getByTestId('entry-row')).toHaveTextContent(/Untitled/);
  });

  it('offers the system settings each time album permission is denied', async () => {
    const { device } = await renderEditor('- fence');
    device.services.pickImages = async () => ({ status: 'permissionDenied' });

    for (const buttonName of ['Cancel', 'Open settings']) {
      await focusFence();
      await pressButton('Camera');
      expect(screen.getByText('Allow access to your photos')).toBeOnTheScreen();
      await pressButton(buttonName);
    }

    expect(device.state.hasOpenedSystemSettings).toBe(true);
  });
});

describe('thumbnails', () => {
  it('are 72 tall in their own aspect ratio, between 48 and 216 wide', async () => {
    await renderPhotoEditor([
      {},
      { width: 1200, height: 1600 },
      { height: 100 },
      { width: 50 },
    ]);

    [96, 54, 216, 48].forEach((width, index) =>
      expect(listThumbnails()[index].parent).toHaveStyle({ width, height: 72 }),
    );
  });

  it('load the thumbnail file, with no disk cache', async () => {
    const { photos } = await renderPhotoEditor([{}]);

    expect(screen.getByTestId('photo-thumbnail').props).toMatchObject({
      source: [
        { uri: `file:///documents/photos/${photos[0].id}.thumbnail.jpg` },
      ],
      cachePolicy: 'memory',
    });
  });

  it('do not render again for a keystroke', async () => {
    const { device } = await renderPhotoEditor([{}]);
    await focusFence();
    const getFileUri = jest.spyOn(device.services.fileSystem, 'getFileUri');

    await typeKeys('s');

    expect(readCaret()).toBe('fences|');
    expect(getFileUri).not.toHaveBeenCalled();
  });

  it('show a placeholder for a missing file', async () => {
    await renderPhotoEditor([{}]);

    await sendEvent(screen.getByTestId('photo-thumbnail'), 'error', {
      nativeEvent: { error: 'ENOENT' },
    });

    expect(screen.getByTestId('photo-placeholder')).toBeOnTheScreen();
  });

  it('prioritize the download of only the photo that has no file', async () => {
    const { photos, prioritizeDownload } = await renderStrip([
      {},
      { localUri: null },
    ]);

    expect(screen.getByTestId('photo-placeholder')).toBeOnTheScreen();
    expect(prioritizeDownload.mock.calls).toEqual([[photos[1].id]]);
  });

  it('offer to retry only a failed upload', async () => {
    const { photos, retryUpload } = await renderStrip([
      { uploadState: 'failed' },
      { uploadState: 'queued' },
    ]);

    await pressButton('Retry upload');

    expect(retryUpload.mock.calls).toEqual([[photos[0].id]]);
  });

  it('follow their bullet through a join and its undo', async () => {
    await renderPhotoEditor([{}, {}]);
    await focusFence(0);

    await typeKeys('\b');
    expect(listThumbnails(within(getRow('gatefence')))).toHaveLength(2);

    await pressButton('Undo');
    expect(listThumbnails(within(getRow('fence')))).toHaveLength(2);
  });

  it('are each copied as [photo]', async () => {
    const { device } = await renderPhotoEditor([{}, {}]);

    await pressButton('Copy as text');

    expect(device.state.clipboardText).toBe(
      'Notes\n• gate\n• fence [photo] [photo]',
    );
  });
});

it('renders only the thumbnails near the screen in an entry with 500 photos', async () => {
  const device = await createTestDevice();
  const { bullets } = await storeEntry(device, 'Notes', '- day\n'.repeat(50));
  for (const bullet of bullets) {
    await storePhotos(device, bullet, Array(10).fill({}));
  }
  await renderApp(device);

  await sendEvent(screen.getByText('Notes'), 'press');

  expect(listThumbnails()).toHaveLength(70);
});
