import type { Cents } from '../domain/model';
import { MESSAGES } from '.';
import { languageOfPhone } from './language';

/** The ready texts for this number, in its owner's language and not the app's. */
export function smsTexts(e164: string, toCollect: Cents) {
  const { contact, money } = MESSAGES[languageOfPhone(e164)];
  const { arriving, haveReady, notFound } = contact.texts;
  // The SMS alphabet has no no-break space.
  const amount = money(toCollect).replace('\u00a0', ' ');
  return { arriving: toCollect > 0 ? `${arriving} ${haveReady(amount)}` : arriving, notFound };
}
