import type { Cents } from '../model.ts';
import type { Payment } from './payment.ts';

/**
 * What the recipient had paid when the outcome sheet opened (`paid`), and how much of that is
 * already accounted for, so that a new delivery leaves it out (`onRecord`).
 */
export type EarlierPayment = Pick<Payment, 'paid' | 'onRecord'>;

/** What a delivery should state. That includes cash which the courier holds from an earlier try. */
export const expectedAmount = (codAmount: Cents, { paid, onRecord }: EarlierPayment): Cents =>
  Math.max(0, Math.max(codAmount, paid) - onRecord);

/**
 * Whether an amount looks like a slip of the thumb: over twice or under half of what is expected,
 * or less than the courier already holds for the parcel.
 */
export function isFarFromDue(amount: Cents, codAmount: Cents, earlier: EarlierPayment): boolean {
  const expected = expectedAmount(codAmount, earlier);
  return amount > 2 * expected || 2 * amount < expected || amount + earlier.onRecord < earlier.paid;
}
