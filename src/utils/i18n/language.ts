export const LANGUAGES = ['cnr', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Few phones offer Montenegrin, so its speakers set Serbian, Bosnian or Croatian. */
export const languageFor = (locale: string): Language =>
  /^(?:cnr|sr|bs|hr|sh)(?![a-z])/i.test(locale) ? 'cnr' : 'en';
