/** Where a number stands in a check of scans against a list. */
export type Standing = 'found' | 'missing' | 'extra';

export type Count = 'expected' | 'scanned' | Standing;

/** The numbers behind each count, in the order of the list or of the scans. */
export type Tally = Record<Count, string[]>;

type Numbers = ReadonlySet<string>;

export function standingOf(number: string, expected: Numbers, scanned: Numbers): Standing {
  if (!scanned.has(number)) return 'missing';
  return expected.has(number) ? 'found' : 'extra';
}

export const tallyOf = (expected: Numbers, scanned: Numbers): Tally => ({
  expected: [...expected],
  scanned: [...scanned],
  found: [...scanned].filter((number) => expected.has(number)),
  missing: [...expected].filter((number) => !scanned.has(number)),
  extra: [...scanned].filter((number) => !expected.has(number)),
});
