/** Each is named in itself, so that it can be found from the other. */
export const LANGUAGE_NAMES = { cnr: 'Crnogorski', en: 'English' };

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** Few phones offer Montenegrin, so its speakers set Serbian, Bosnian or Croatian. */
export const languageFor = (locale: string): Language =>
  /^(?:cnr|sr|bs|hr|sh)(?![a-z])/i.test(locale) ? 'cnr' : 'en';

/** A number from Montenegro, Serbia, Croatia or Bosnia has an owner who reads Montenegrin. */
export const languageOfPhone = (e164: string): Language =>
  /^\+38[1257]/.test(e164) ? 'cnr' : 'en';
