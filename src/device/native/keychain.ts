import type { Keychain } from '../Device';

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'cordon.session';

export const keychain: Keychain = {
  async clear() {
    await resetGenericPassword({ service });
  },
  async read() {
    const saved = await getGenericPassword({ service });
    return saved ? saved.password : null;
  },
  async write(token) {
    // An alert is sent with the phone locked, so reading the token may ask nothing of the user.
    await setGenericPassword('member', token, {
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      service,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
};
