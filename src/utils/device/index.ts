import { v4 as uuid } from 'uuid';
import { apiUrl, appVersion } from './build';
import { clock } from './clock';
import { http } from './http';
import { locale } from './locale';
import { photos } from './photos';
import { recognition } from './recognition';
import { secrets } from './secrets';
import { signals } from './signals';
import { storage } from './storage';
import type { Device } from './types';
import { vibrate } from './vibrate';

export const device: Device = {
  storage,
  secrets,
  photos,
  recognition,
  signals,
  clock,
  uptime: () => performance.now(),
  fetch: http,
  vibrate,
  newId: () => uuid(),
  apiUrl,
  locale,
  appVersion,
};
