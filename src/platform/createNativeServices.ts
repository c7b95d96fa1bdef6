import Clipboard from '@react-native-clipboard/clipboard';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Linking, RefreshControl } from 'react-native';
import Config from 'react-native-config';
import { subscribeToDeepLinks } from './deepLinks';
import { pickDocument } from './documentPicker';
import { fileSystem } from './fileSystem';
import { subscribeToForeground } from './foreground';
import { playHapticTick } from './haptics';
import { HardwareInputView } from './HardwareInputView';
import { decodeImage } from './imageDecoder';
import { pickImages } from './imagePicker';
import { keyValueStorage } from './keyValueStorage';
import { getLocale } from './locale';
import { disableReachabilityRequests, subscribeToNetwork } from './network';
import type { Services } from './services';
import { shareFiles } from './shareSheet';
import { openSqlConnection } from './sqlConnection';
import { tokenStorage } from './tokenStorage';

export function createNativeServices(): Services {
  disableReachabilityRequests();
  return {
    // Only a debug build can lack API_BASE_URL. It then runs without sync.
    apiBaseUrl: Config.API_BASE_URL ?? '',
    getCurrentTime: Date.now,
    openSqlConnection,
    keyValueStorage,
    tokenStorage,
    fileSystem,
    pickImages,
    decodeImage,
    pickDocument,
    shareFiles,
    copyToClipboard: text => Clipboard.setString(text),
    subscribeToNetwork,
    subscribeToForeground,
    subscribeToDeepLinks,
    getLocale,
    setNativeTheme: theme =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    hideLaunchScreen: SplashScreen.hide,
    playHapticTick,
    openUrl: url => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
    HardwareInputView,
    RefreshControl,
  };
}
