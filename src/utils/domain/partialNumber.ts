import { normaliseTrackingNumber } from './tracking.ts';

const digitsOf = (number: string) => number.replace(/\D/g, '');

/**
 * The normalised numbers that hold a typed part, or whose digits do. People read a number from its
 * end, so those that end in the part come first.
 */
export function numbersHolding(typed: string, numbers: readonly string[]): string[] {
  const part = normaliseTrackingNumber(typed);
  if (!part) return [];
  const comparedBy = part === digitsOf(part) ? digitsOf : (number: string) => number;
  const endings: string[] = [];
  const others: string[] = [];
  for (const number of numbers) {
    const text = comparedBy(number);
    if (number === part) endings.unshift(number);
    else if (text.endsWith(part)) endings.push(number);
    else if (text.includes(part)) others.push(number);
  }
  return [...endings, ...others];
}
