import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStore } from '../../types/dependencies';

const SERVICE = 'app.potli.session';
const USERNAME = 'token';

export const secureStore: SecureStore = {
  async getToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    const result = await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Keychain write failed for service '${SERVICE}'.`);
    }
  },

  async deleteToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
