import { NativeModules } from 'react-native';

const keychain = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};
// react-native-keychain reads its native module when it is imported.
NativeModules.RNKeychainManager = keychain;
const { tokenStorage } = jest.requireActual('../../src/platform/tokenStorage');

const TOKENS = { token: 'access', refreshToken: 'refresh', userId: 'user' };

it('stores the tokens for this device only, without biometrics', async () => {
  await tokenStorage.writeTokens(TOKENS);

  expect(keychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      service: 'app.dotleaf.tokens',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    'user',
    JSON.stringify(TOKENS),
  );
});

it('reads the stored tokens', async () => {
  keychain.getGenericPasswordForOptions.mockImplementation(
    async ({ service }) =>
      service === 'app.dotleaf.tokens' && { password: JSON.stringify(TOKENS) },
  );

  expect(await tokenStorage.readTokens()).toEqual(TOKENS);
});

it('returns null when the keychain has no item', async () => {
  keychain.getGenericPasswordForOptions.mockResolvedValue(false);

  expect(await tokenStorage.readTokens()).toBeNull();
});

it('clears the keychain item', async () => {
  await tokenStorage.clearTokens();

  expect(keychain.resetGenericPasswordForOptions).toHaveBeenCalledWith({
    service: 'app.dotleaf.tokens',
  });
});
