import { fold } from '../script.ts';
import type { Segment } from './segments.ts';

// The patterns take folded text, and match whole words: "Barcode No." holds neither "COD" nor a denial.
const COD = '(?:otkup\\w*|pouzec\\w*|cod|c o d|cash on delivery)';
const WITHOUT = '(?:bez|nema|no|without)';
const NOT_CHARGED = 'ne naplac\\w*';

export const OF_POSTAGE = /postarin|postage|dostav[au]\b/;

/** A whole clause: "Pošiljka bez otkupnine", "Otkup: NE", "Ne naplaćivati". */
const DENIAL = new RegExp(
  `^(?:(?:(?:posiljka|paket|placeno|je) )*${WITHOUT} ${COD}` +
    `|${COD} (?:ne|no|nema|none|se ${NOT_CHARGED})` +
    `|(?:nista )?${NOT_CHARGED}(?: (?:se|nista|${COD}|(?:od )?(?:primaoc|kupc)\\w))*)$`,
);
/** The same words within a sentence, and "Plaćanje pouzećem nije moguće". */
const MENTION = new RegExp(
  `\\b(?:${WITHOUT} ${COD}|${COD} (?:nije (?:mogu|dostup)\\w*|(?:is )?not available))\\b`,
);
/** "Ne uručivati bez otkupnine" insists on the COD. */
const DOUBLE_NEGATIVE = /\b(?:ne|nemoj\w*|not|never) .*\b(?:bez|without)\b/;
/** The full stop of "No. 123" or "C.O.D." ends no clause. */
const CLAUSE_END = /[,;:!()*/]|\.(?= \p{Lu}\p{Ll})| [-–—] /u;

/** Whether the label says in so many words that there is nothing to collect. */
export const deniesCod = ({ caption, text, line }: Segment) =>
  [...line.text.split(CLAUSE_END), `${caption} ${text.split(CLAUSE_END)[0]}`].some((clause) =>
    DENIAL.test(fold(clause)),
  );

/** A sentence that may deny the COD. It outweighs a bill's total, but not an amount captioned as the COD. */
export function doubtsCod({ line }: Segment): boolean {
  const words = fold(line.text);
  if (MENTION.test(words)) return !DOUBLE_NEGATIVE.test(words);
  return new RegExp(`\\b${NOT_CHARGED}`).test(words) && !OF_POSTAGE.test(words);
}

/** In "Cijena bez otkupnine: 3,50" the amount is not the COD. */
export const isNegated = ({ caption, line }: Segment) =>
  new RegExp(`\\b${WITHOUT} ${fold(caption)}\\b`).test(fold(line.text));
