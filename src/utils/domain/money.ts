import type { Cents } from './model.ts';
import { toLowerLatin } from './script.ts';

export const MAX_AMOUNT: Cents = 9_999_999;

export type MoneyProblem =
  'blank' | 'negative' | 'ambiguous' | 'tooPrecise' | 'tooLarge' | 'notANumber';

const CURRENCY = /^(?:€|eur)|(?:€|e|e[uv]r[ao]?\.?|euros)$/g;
const PLAIN = /^(\d*)(?: ?[.,] ?(\d*|-))?$/;
const GROUPED = /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*|-))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Undoes what keyboards and pasting add: invisible marks, long dashes and curly apostrophes. */
const tidy = (text: string) =>
  toLowerLatin(text.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/[−–—]/g, '-')
    .replace(/’/g, "'")
    .trim();

/** Reads an amount as people type it. Keypads offer a comma or a point, so both are decimal marks. */
export function parseMoney(text: string): { cents: Cents } | { problem: MoneyProblem } {
  // A long press on 2 types ², which must not become a digit.
  if (/\p{No}/u.test(text)) return { problem: 'notANumber' };
  const typed = tidy(text).replace(CURRENCY, '').trim();
  if (typed === '') return { problem: 'blank' };
  if (typed.startsWith('-')) return { problem: 'negative' };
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
