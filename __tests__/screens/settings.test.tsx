import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/theme/tokens';
import {
  pressButton,
  renderApp,
  restartApp,
  sendEvent,
} from '../../test/screen/renderApp';

const DARK_TEXT = { color: DARK_PALETTE.onSurface };
const LIGHT_TEXT = { color: LIGHT_PALETTE.onSurface };

/** React Native's Jest preset replaces `useColorScheme` with a mock function. */
async function renderSettings(systemScheme) {
  jest.mocked(useColorScheme).mockReturnValue(systemScheme);
  const device = await renderApp();
  await pressButton('Settings');
  return device;
}

const chooseTheme = name =>
  sendEvent(screen.getByRole('radio', { name }), 'press');

it('acceptance check 12: Dark applies to every screen at once and after a restart', async () => {
  const device = await renderSettings('light');

  await chooseTheme('Dark');
  expect(screen.getByText('Settings')).toHaveStyle(DARK_TEXT);

  await pressButton('Sign in to sync');
  expect(screen.getByLabelText('E-mail')).toHaveStyle(DARK_TEXT);

  await pressButton('Back');
  await pressButton('Recently deleted');
  expect(screen.getByText('Recently deleted')).toHaveStyle(DARK_TEXT);

  await pressButton('Back');
  await pressButton('Back');
  expect(screen.getByText('Dotleaf')).toHaveStyle(DARK_TEXT);

  await pressButton('Search');
  expect(screen.getByLabelText('Search entries')).toHaveStyle(DARK_TEXT);

  await restartApp(device);
  await pressButton('New entry');
  expect(screen.getByLabelText('Title')).toHaveStyle(DARK_TEXT);
});

it.each([
  ['light', LIGHT_TEXT],
  ['dark', DARK_TEXT],
])('follows a %s system at first', async (systemScheme, expectedStyle) => {
  await renderSettings(systemScheme);

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
    'System',
  );
  expect(screen.getByText('Settings')).toHaveStyle(expectedStyle);
});

it('applies Light on a dark system', async () => {
  await renderSettings('dark');

  await chooseTheme('Light');

  expect(screen.getByText('Settings')).toHaveStyle(LIGHT_TEXT);
});

it('passes the theme to the native views', async () => {
  const device = await renderSettings('light');

  await chooseTheme('Dark');

  expect(device.state.nativeTheme).toBe('dark');
});

it('applies a theme that cannot be stored, and says so', async () => {
  const device = await renderSettings('light');
  jest
    .spyOn(device.services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('disk is full'));

  await chooseTheme('Dark');

  expect(screen.getByText('Settings')).toHaveStyle(DARK_TEXT);
  expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t save/);
});
