import type { Credentials, Secrets } from './types';

const KEY = 'uruceno.credentials';

/** A browser has no Keychain. The preview only ever holds a token of the stand-in's. */
export const secrets: Secrets = {
  read: async () => JSON.parse(localStorage.getItem(KEY) ?? 'null') as Credentials | null,
  write: async (credentials) => localStorage.setItem(KEY, JSON.stringify(credentials)),
  clear: async () => localStorage.removeItem(KEY),
};
