import fc from 'fast-check';
import { watchFrames } from './sightings';

const A = 'RB100000041ME';
const B = 'RB100000042ME';
const MISREAD = 'RB100000847ME';
const ROUTING = '81000017';
const FOREIGN = '00340434161094042557';
const LINK = 'HTTPS://EXAMPLE.COM/T/41';

/** A frame's codes, or a move of the clock in milliseconds. */
type Step = string[] | number;

const times = (count: number, ...steps: Step[]) => Array<Step[]>(count).fill(steps).flat(1);

function counted(steps: Step[], known: string[], framesPerSecond: number) {
  const watch = watchFrames();
  let now = 1_800_000_000_000;
  return steps.flatMap((step) => {
    now += typeof step === 'number' ? step : 1000 / framesPerSecond;
    // The camera does not report a frame in which it read nothing.
    if (typeof step === 'number' || step.length === 0) return [];
    return watch(step, now, (number) => known.includes(number)) ?? [];
  });
}

type Case = [behaviour: string, steps: Step[], expected: string[]];

const WHETHER_KNOWN_OR_NOT: Case[] = [
  ['a code held for a long time counts once', times(300, [A]), [A]],
  ['two frames are not enough', times(2, [A]), []],
  ['a code read in one frame of four counts once', times(20, [A], [], [], []), [A]],
  ['a second of focusing is no new scan', times(3, ...times(9, [A]), 1000), [A]],
  ['a parcel that is shown again later counts again', times(2, ...times(9, [A]), 2000), [A, A]],
  [
    'parcels that follow without a gap each count',
    [...times(30, [A]), ...times(3, [B]), ...times(3, [A])],
    [A, B, A],
  ],
  ['a misread first frame never counts', [[MISREAD], ...times(9, [A])], [A]],
  [
    'a misread that keeps coming back never adds up',
    times(20, [A], [A], [A], [MISREAD], [MISREAD]),
    [A],
  ],
  ['glimpses far apart never add up', times(9, [MISREAD], 2000), []],
  ["a label's two codes in jittering order are one", times(40, [A, ROUTING], [ROUTING, A]), [A]],
  [
    "a label's two codes that take turns are one",
    times(10, ...times(4, [A]), ...times(6, [ROUTING])),
    [A],
  ],
  [
    'glare on the counted code does not make a parcel of the other',
    [[A, ROUTING], ...times(60, [A]), ...times(20, [ROUTING]), ...times(9, [A, ROUTING])],
    [A],
  ],
  ['a link nearer the centre loses to the number', times(30, [LINK, A]), [A]],
  ['a link that takes turns with the number loses to it', times(30, [LINK], [A]), [A]],
  [
    'a link that was read first does not hide the number',
    [...times(3, [LINK]), ...times(9, [LINK, A], [LINK])],
    [LINK, A],
  ],
  [
    'panning from one parcel to the next counts each once',
    [...times(9, [A]), ...times(5, [A, B], [B, A]), ...times(9, [B, A]), ...times(30, [B])],
    [A, B],
  ],
  [
    'a drop-out while panning does not count the first parcel again',
    [...times(9, [A]), [B, A], [B, A], [B], ...times(9, [A, B]), ...times(30, [B])],
    [A, B],
  ],
  [
    "another carrier's parcel counts after the last one has gone",
    [...times(9, [A]), ...times(30, [FOREIGN])],
    [A, FOREIGN],
  ],
  [
    "another carrier's parcel that was seen beside the last one counts when it is held up alone",
    [...times(9, [A]), [A, FOREIGN], ...times(90, [FOREIGN])],
    [A, FOREIGN],
  ],
  ...[3_600_000, -3_600_000].map((jump): Case => [
    `a clock that jumps by ${jump} ms repeats a held code once, and stops nothing`,
    [...times(9, [A]), jump, ...times(60, [A]), jump, ...times(9, [FOREIGN])],
    [A, A, FOREIGN],
  ]),
];

const WHEN_KNOWN: Case[] = [
  ['it wins over one nearer the centre', times(30, [ROUTING, A]), [A]],
  ['it wins over one that is read more often', times(20, [ROUTING], [ROUTING], [A]), [A]],
  [
    'it counts behind an unknown one that was counted first',
    [...times(9, [ROUTING]), ...times(9, [ROUTING, A])],
    [ROUTING, A],
  ],
  ['the nearer of two wins', times(30, [B, A]), [B]],
];

const expectAtEveryRate = (steps: Step[], known: string[], expected: string[]) =>
  expect([15, 30].map((rate) => counted(steps, known, rate))).toEqual([expected, expected]);

test.each(WHETHER_KNOWN_OR_NOT)('%s', (_, steps, expected) => {
  expectAtEveryRate(steps, [], expected);
  expectAtEveryRate(steps, [A, B], expected);
});

test.each(WHEN_KNOWN)('of a code that the phone knows, %s', (_, steps, expected) =>
  expectAtEveryRate(steps, [A, B], expected),
);

test('every parcel of a morning counts once and in order, through any mix of bad frames', () => {
  const noise = fc.constantFrom('nothing', 'misread', 'routing', 'link', 'both');
  const parcel = fc.record({
    isKnown: fc.boolean(),
    gap: fc.integer({ min: 0, max: 5000 }),
    // Each entry is what follows one good frame.
    noises: fc.array(noise, { minLength: 3, maxLength: 60 }),
  });
  const morning = fc.array(parcel, { minLength: 1, maxLength: 12 });

  fc.assert(
    fc.property(morning, fc.integer({ min: 15, max: 30 }), (parcels, rate) => {
      const numberAt = (index: number) => `RB${100_000_100 + index}ME`;
      const steps = parcels.flatMap(({ gap, noises }, index): Step[] => {
        const number = numberAt(index);
        const frames = {
          nothing: [],
          misread: [number.replace('RB1', 'RB7')],
          routing: [ROUTING],
          link: [LINK],
          both: [LINK, number, ROUTING],
        };
        return [gap, ...noises.flatMap((kind) => [[number], frames[kind]])];
      });
      const known = parcels.flatMap(({ isKnown }, index) => (isKnown ? numberAt(index) : []));
      expect(counted(steps, known, rate)).toEqual(parcels.map((_, index) => numberAt(index)));
    }),
    { seed: 20270106, numRuns: 500 },
  );
});
