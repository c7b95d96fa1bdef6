import * as Keychain from 'react-native-keychain';
import type { Tokens, TokenStorage } from './services';

const KEYCHAIN_SERVICE = 'app.dotleaf.tokens';

export const tokenStorage: TokenStorage = {
  readTokens: async () => {
    const credentials = await Keychain.getGenericPassword({
      service: KEYCHAIN_SERVICE,
    });
    return credentials ? (JSON.parse(credentials.password) as Tokens) : null;
  },
  writeTokens: async tokens => {
    await Keychain.setGenericPassword(tokens.userId, JSON.stringify(tokens), {
      service: KEYCHAIN_SERVICE,
      // A token refresh can finish after the screen locks.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  clearTokens: async () => {
    await Keychain.resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
