import type { Cents } from './model.ts';

export const MAX_AMOUNT: Cents = 9_999_999;

export type MoneyProblem =
  'blank' | 'negative' | 'ambiguous' | 'tooPrecise' | 'tooLarge' | 'notANumber';

const CURRENCY = /^(?:€|eur)|(?:€|e|eur[ao]?|euros)$/g;
const PLAIN = /^(\d*)(?:[.,] ?(\d*|-))?$/;
const GROUPED = /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*|-))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads an amount as people type it. Keypads offer a comma or a point, so both are decimal marks. */
export function parseMoney(text: string): { cents: Cents } | { problem: MoneyProblem } {
  const typed = text.normalize('NFKC').trim().toLowerCase().replace(CURRENCY, '').trim();
  if (typed === '') return { problem: 'blank' };
  if (/^[-−–]/.test(typed)) return { problem: 'negative' };
  if (THOUSANDS_OR_DECIMALS.test(typed)) return { problem: 'ambiguous' };

  const plain = PLAIN.exec(typed);
  const grouped = GROUPED.exec(typed);
  const euros = (plain?.[1] ?? grouped?.[1] ?? '').replace(/\D/g, '');
  const fraction = (plain?.[2] ?? grouped?.[3] ?? '').replace('-', '');
  if (euros + fraction === '') return { problem: 'notANumber' };
  if (fraction.length > 2) return { problem: 'tooPrecise' };

  const cents = Number(euros + fraction.padEnd(2, '0'));
  return cents > MAX_AMOUNT ? { problem: 'tooLarge' } : { cents };
}

export function formatAmount(cents: Cents, { decimal = '.', thousands = '' } = {}): string {
  const digits = String(cents).padStart(3, '0');
  const euros = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, thousands);
  return euros + decimal + digits.slice(-2);
}

export const sumOf = (entries: readonly { amount: Cents }[]): Cents =>
  entries.reduce((sum, { amount }) => sum + amount, 0);
