import type * as native from './textScale';

/** react-native-web sizes text in pixels, which the browser's font size setting does not touch. */
export const textScale: typeof native.textScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
