import { normaliseTrackingNumber, NUMBER_LIMIT } from '../../src/utils/domain/tracking';
import { invalid } from './refusal';

export const NUMBER_TOO_LONG = `Expected at most ${NUMBER_LIMIT} characters`;

export function readNumber(field: string, raw: string): string {
  const number = normaliseTrackingNumber(raw);
  if (!number) throw invalid(field, 'Expected a tracking number');
  if (number.length > NUMBER_LIMIT) throw invalid(field, NUMBER_TOO_LONG);
  return number;
}

/** Each number once, in the order in which it first came. */
export const readNumbers = (field: string, list: string[]): string[] => [
  ...new Set(list.map((raw, index) => readNumber(`${field}.${index}`, raw))),
];
