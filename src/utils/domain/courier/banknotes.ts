import type { Cents } from '../model.ts';

const BANKNOTES: Cents[] = [500, 1000, 2000, 5000, 10_000, 20_000];
const MOST_OFFERED = 5;

/** What a recipient is likely to hand over: the amount rounded up to each banknote. */
export function likelyPayments(due: Cents): Cents[] {
  const rounded = new Set(BANKNOTES.map((note) => Math.ceil(due / note) * note));
  return [...rounded]
    .filter((payment) => payment > due)
    .sort((a, b) => a - b)
    .slice(0, MOST_OFFERED);
}

/** Nobody hands over a whole banknote too many, so a sum beyond that is a slip of the thumb. */
export const needsChange = (payment: Cents, due: Cents) =>
  due > 0 && payment > due && payment - due < Math.max(...BANKNOTES);
