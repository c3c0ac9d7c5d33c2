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

export function tallyOf(expected: Numbers, scanned: Numbers): Tally {
  const tally: Tally = {
    expected: Array.from(expected),
    scanned: Array.from(scanned),
    found: [],
    missing: [],
    extra: [],
  };
  for (const number of tally.scanned)
    (expected.has(number) ? tally.found : tally.extra).push(number);
  tally.missing = tally.expected.filter((number) => !scanned.has(number));
  return tally;
}
