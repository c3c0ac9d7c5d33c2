import type * as native from './locale';

export const locale: typeof native.locale = navigator.language;
