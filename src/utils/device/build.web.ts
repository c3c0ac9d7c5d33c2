import { version } from '../../../package.json';
import type * as native from './build';

export const apiUrl: typeof native.apiUrl = `${location.origin}/api`;

export const appVersion: typeof native.appVersion = version;
