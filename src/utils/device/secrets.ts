import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Secrets } from './types';

const service = 'me.uruceno.app.session';

// Sync goes on for a moment after the screen locks, and a token must not follow a backup.
const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

export const secrets: Secrets = {
  async read() {
    const item = await getGenericPassword({ service });
    return item ? { owner: item.username, token: item.password } : null;
  },

  async write({ owner, token }) {
    const stored = await setGenericPassword(owner, token, { service, accessible });
    if (!stored) throw new Error('The keychain did not store the token');
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
