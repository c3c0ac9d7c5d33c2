import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Device } from '../utils/device/types';
import { languageFor } from '../utils/i18n/language';
import { createServices, type Services } from './services';
import { books } from './slices/books';
import { disk } from './slices/disk';
import { draft } from './slices/draft';
import { intake } from './slices/intake';
import { outbox } from './slices/outbox';
import { plan } from './slices/plan';
import { records } from './slices/records';
import { session } from './slices/session';
import { settings } from './slices/settings';
import { sync } from './slices/sync';
import { undo } from './slices/undo';
import { van } from './slices/van';

const reducer = combineSlices(
  session,
  settings,
  records,
  outbox,
  books,
  plan,
  intake,
  sync,
  undo,
  disk,
  draft,
  van,
);

export const makeStore = (device: Device) =>
  configureStore({
    reducer,
    preloadedState: { settings: { language: languageFor(device.locale) } },
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: createServices(device) },
        // Both walk the whole route on every dispatch. Schemas and Immer already check the same.
        immutableCheck: false,
        serializableCheck: false,
      }),
    // Batching would wait on timers that are not the device's.
    enhancers: (defaults) => defaults({ autoBatch: false }),
    devTools: false,
  });

export type State = ReturnType<typeof reducer>;
export type Store = ReturnType<typeof makeStore>;
export type Thunk<Result = void> = ThunkAction<Result, State, Services, UnknownAction>;
