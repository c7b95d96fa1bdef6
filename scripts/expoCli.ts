export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI off the network. Without the headless flag it downloads React Native DevTools. */
export const EXPO_ENVIRONMENT: NodeJS.ProcessEnv = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
