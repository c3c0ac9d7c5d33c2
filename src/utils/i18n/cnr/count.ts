// CLDR has no rules for Montenegrin. Serbian's are the same.
import { sr as pluralOf } from 'make-plural/cardinals';

export const count = (n: number, one: string, few: string, other: string) =>
  `${n} ${{ one, few, other }[pluralOf(n)]}`;

export const actionsWait = (n: number) => count(n, 'radnja čeka', 'radnje čekaju', 'radnji čeka');
