import type { Block } from './blocks.ts';
import { hasStreetWord, runsPastHouseNumber } from './parts.ts';

const TWO_TOWNS = /\b8\d{4} \p{sc=Latn}[\p{sc=Latn} ]* (?:ME-)?8\d{4}\b/u;
const TWO_NAMES = /^(?:\S+ ){3}/;

/** Two parties' columns, read as one line and not parted again. */
export function holdsTwoParties({ party, segments, entries }: Block): boolean {
  if (segments.some(({ text }) => TWO_TOWNS.test(text))) return true;
  const names = entries.findIndex(({ text }) => TWO_NAMES.test(text) && !hasStreetWord(text));
  return (
    !party &&
    names >= 0 &&
    entries
      .slice(names + 1)
      .some(({ kind, text }) => kind === 'street' && runsPastHouseNumber(text))
  );
}
