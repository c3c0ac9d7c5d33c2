import type { Credentials } from '../../../src/utils/device/types';
import { App } from './app';
import { standIn } from './platform';

interface StoredPhone {
  storage: Record<string, string>;
  credentials: Credentials;
  photos?: Record<string, string>;
}

/** A phone without signal that holds a fixture. The app has yet to be launched on it. */
export function phoneWith({ storage, credentials, photos = {} }: StoredPhone) {
  const app = new App();
  app.phone.storage = new Map(Object.entries(storage));
  app.phone.photos = new Map(Object.entries(photos));
  app.phone.credentials = credentials;
  app.goOffline();
  return app;
}

/** Makes the fixture's token valid, for the user who signed in to the stand-in last. */
export function honourToken({ credentials }: StoredPhone) {
  const { tokens } = standIn().platform;
  for (const account of [...tokens.values()]) tokens.set(credentials.token, account);
}
