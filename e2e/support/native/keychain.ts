/** The native module beneath react-native-keychain, whose own JavaScript runs for real. */
import type { BaseOptions, SetOptions } from 'react-native-keychain';

interface Item {
  username: string;
  password: string;
  accessible: SetOptions['accessible'];
}

export const items = new Map<string | undefined, Item>();

const storage = 'keychain';

export const nativeModule = {
  async setGenericPasswordForOptions(options: SetOptions, username: string, password: string) {
    items.set(options.service, { username, password, accessible: options.accessible });
    return { service: options.service, storage };
  },
  async getGenericPasswordForOptions({ service }: BaseOptions) {
    const item = items.get(service);
    return item ? { username: item.username, password: item.password, service, storage } : false;
  },
  async resetGenericPasswordForOptions({ service }: BaseOptions) {
    items.delete(service);
    return true;
  },
};
