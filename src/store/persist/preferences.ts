import type { Device } from '../../utils/device/types';
import type { Language } from '../../utils/i18n/language';
import type { Account } from '../slices/session';
import { storedAccount, storedSettings } from './format';
import { keys } from './keys';
import { pack, setAside, unpack } from './values';

/** What belongs to the phone and not to one user: who is signed in, and the language. */
export async function loadPreferences(device: Device) {
  const values = await device.storage.getMany([keys.account, keys.settings]);
  const account = unpack(storedAccount, values[keys.account]);
  const settings = unpack(storedSettings, values[keys.settings]);

  const understood = { [keys.account]: account, [keys.settings]: settings };
  const damaged = Object.entries(values).filter(([key, text]) => text && !understood[key]);
  await setAside(device, Object.fromEntries(damaged));
  return { account, language: settings?.language, unreadable: damaged.length };
}

export const storeAccount = ({ storage }: Device, account: Account) =>
  storage.setMany({ [keys.account]: pack(storedAccount, account) });

export const storeLanguage = ({ storage }: Device, language: Language) =>
  storage.setMany({ [keys.settings]: pack(storedSettings, { language }) });
