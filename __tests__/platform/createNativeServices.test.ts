import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import { Appearance, Linking, Platform } from 'react-native';
import { createNativeServices } from '../../src/platform/createNativeServices';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeView: name => name,
}));
jest.mock('expo-haptics');
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'fa-IR', textDirection: 'rtl' },
    { languageTag: 'en-US', textDirection: 'ltr' },
  ],
  getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock('react-native-config', () => ({
  API_BASE_URL: 'https://api.example.com',
}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-nitro-sqlite', () => ({}));
jest.mock('react-native-share', () => ({}));

const services = createNativeServices();

it('reads API_BASE_URL from the build configuration', () => {
  expect(services.apiBaseUrl).toBe('https://api.example.com');
});

it("returns the device's first locale", () => {
  expect(services.getLocale()).toEqual({
    languageTag: 'fa-IR',
    direction: 'rtl',
    uses24HourClock: true,
  });
});

it("disables NetInfo's reachability requests", () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  services.subscribeToNetwork(listener);
  const [handleChange] = NetInfo.addEventListener.mock.lastCall;

  handleChange({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(isOnline);
});

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('sets the %s theme as the color scheme %s', (theme, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  services.setNativeTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
});

it('stores the settings in AsyncStorage', () => {
  expect(services.keyValueStorage).toBe(AsyncStorage);
});

it("opens the app's system settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await services.openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('copies text to the clipboard', () => {
  services.copyToClipboard('• milk');

  expect(Clipboard.setString).toHaveBeenCalledWith('• milk');
});

it('plays a haptic tick that needs no permission', () => {
  const expectedFunction = Platform.select({
    ios: Haptics.impactAsync,
    android: Haptics.performAndroidHapticsAsync,
  });

  services.playHapticTick();

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
