import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import {
  pressButton,
  renderApp,
  renderEditor,
} from '../../test/screen/renderApp';

function setWindowSize(width: number, height: number) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
}

function readContentPadding(testId: string) {
  const { contentContainerStyle } = screen.getByTestId(testId).props;
  return StyleSheet.flatten(contentContainerStyle).paddingHorizontal;
}

describe.each([
  [390, 0],
  [1024, 152],
])('in a window of width %d', (width, expectedPadding) => {
  beforeEach(() => setWindowSize(width, 768));

  it('centres the entries with padding', async () => {
    await renderApp();

    expect(readContentPadding('entry-list')).toBe(expectedPadding + 16);
  });

  it('centres the bullets with padding', async () => {
    await renderEditor('A');

    expect(readContentPadding('bullet-list')).toBe(expectedPadding);
  });
});

it.each([
  [375, 667, 148],
  [667, 375, 24],
])(
  'in a %d × %d window, scrolls the sign-in input %d above the keyboard',
  async (width, height, expectedOffset) => {
    setWindowSize(width, height);
    await renderApp();

    await pressButton('Settings');
    await pressButton('Sign in to sync');

    expect(screen.getByTestId('sign-in-form')).toHaveProp(
      'bottomOffset',
      expectedOffset,
    );
  },
);
