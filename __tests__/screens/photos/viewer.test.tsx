import { act, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import {
  listThumbnails,
  renderPhotoEditor,
} from '../../../test/photos/renderPhotoEditor';
import { readCaret, tapInput } from '../../../test/screen/keyboard';
import { advanceTime, pressButton } from '../../../test/screen/renderApp';

/** Opens the second of three photos, and returns their file URIs. */
async function openViewer() {
  const { photos } = await renderPhotoEditor([{}, {}, {}]);
  await pressButton('Photo 2 of 3');
  return photos.map(({ localUri }) => `file:///documents/${localUri}`);
}

function readCurrentUri() {
  return screen.getByTestId('photo-full').props.source[0].uri;
}

function readScale() {
  return getAnimatedStyle(screen.getByTestId('current-photo')).transform.at(-1)
    .scale;
}

async function fireGesture(testId: string, events: object[]) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(500);
}

it('shows the full file of the tapped photo', async () => {
  const uris = await openViewer();

  expect(readCurrentUri()).toBe(uris[1]);
  expect(screen.getByRole('heading', { name: '2 of 3' })).toBeOnTheScreen();
});

it('closes the keyboard', async () => {
  await renderPhotoEditor([{}]);
  await tapInput(screen.getByDisplayValue('fence'));

  await pressButton('Photo 1 of 1');

  expect(readCaret()).toBeNull();
});

it('returns to the Editor on Close', async () => {
  await openViewer();

  await pressButton('Close');

  expect(listThumbnails()).toHaveLength(3);
});

it.each([
  ['Previous photo', 0],
  ['Next photo', 2],
])(
  'changes the photo with %s, which is disabled at the end',
  async (name, expectedIndex) => {
    const uris = await openViewer();

    await pressButton(name);

    expect(readCurrentUri()).toBe(uris[expectedIndex]);
    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);

it('shows the next photo after a swipe to the left', async () => {
  const uris = await openViewer();

  await fireGesture('viewer-pan', [{ translationX: -600, velocityX: 0 }]);

  expect(readCurrentUri()).toBe(uris[2]);
});

it('stays on a zoomed photo after a swipe', async () => {
  const uris = await openViewer();
  await fireGesture('viewer-double-tap', [{ x: 100, y: 100 }]);

  await fireGesture('viewer-pan', [{ translationX: -600, velocityX: 0 }]);

  expect(readCurrentUri()).toBe(uris[1]);
});

it('returns to the Editor after a swipe down', async () => {
  await openViewer();

  await fireGesture('viewer-pan', [{ translationY: 200 }]);

  expect(listThumbnails()).toHaveLength(3);
});

it('stays open after a short swipe down', async () => {
  await openViewer();

  await fireGesture('viewer-pan', [{ translationY: 40 }]);

  expect(screen.getByTestId('photo-pager')).toBeOnTheScreen();
});

it('stays open when a zoomed photo is moved down', async () => {
  await openViewer();
  await fireGesture('viewer-double-tap', [{ x: 100, y: 100 }]);

  await fireGesture('viewer-pan', [{ translationY: 200 }]);

  expect(screen.getByTestId('photo-pager')).toBeOnTheScreen();
});

it('resets the zoom for another photo', async () => {
  await openViewer();
  await fireGesture('viewer-double-tap', [{ x: 100, y: 100 }]);
  expect(readScale()).toBe(2.5);

  await pressButton('Next photo');
  await advanceTime(500);

  expect(readScale()).toBe(1);
});

it('shows a neighbour after each Delete, and closes after the last', async () => {
  const uris = await openViewer();

  await pressButton('Delete');
  expect(readCurrentUri()).toBe(uris[2]);
  await pressButton('Delete');
  expect(readCurrentUri()).toBe(uris[0]);
  await pressButton('Delete');

  expect(screen.getByDisplayValue('fence')).toBeOnTheScreen();
  expect(screen.queryByTestId('photo-strip')).toBeNull();
});

it('has a deleted photo restored to its index by Undo', async () => {
  const uris = await openViewer();
  await pressButton('Delete');
  await pressButton('Close');

  await pressButton('Undo');
  await pressButton('Photo 2 of 3');

  expect(readCurrentUri()).toBe(uris[1]);
});

it('says that a photo has not been downloaded', async () => {
  await renderPhotoEditor([{ localUri: null }]);

  await pressButton('Photo 1 of 1');

  expect(
    screen.getByText('This photo hasn’t been downloaded yet.'),
  ).toBeOnTheScreen();
});
