import { tallyOf } from '../tally';
import { listIntakes, numberSet } from './intake';

test("the office's spelling and repeats of a number do not change the counts", () => {
  const expected = numberSet(['rb 1-me', 'RB1ME', 'rb2me']);
  expect(tallyOf(expected, numberSet(['RB1ME', 'RB3ME']))).toEqual({
    expected: ['RB1ME', 'RB2ME'],
    scanned: ['RB1ME', 'RB3ME'],
    found: ['RB1ME'],
    missing: ['RB2ME'],
    extra: ['RB3ME'],
  });
});

test('a begun batch counts as closed elsewhere only once a loaded list lacks it', () => {
  const batch = {
    id: 'PG-1',
    expectedTrackingNumbers: ['RB1ME'],
    scannedTrackingNumbers: [],
    state: 'open' as const,
  };
  const renewed = { ...batch, expectedTrackingNumbers: ['RB1ME', 'RB2ME'] };
  expect(listIntakes(null, [batch], [])).toEqual([{ batch, isClosedElsewhere: false }]);
  expect(listIntakes([], [batch], [])).toEqual([{ batch, isClosedElsewhere: true }]);
  expect(listIntakes([renewed], [batch], [])).toEqual([
    { batch: renewed, isClosedElsewhere: false },
  ]);
});
