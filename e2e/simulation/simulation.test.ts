import { readArguments } from './arguments';
import { simulate } from './simulate';

const BATCH = 25;
const firstSeeds = Array.from({ length: 8 }, (_, index) => 1 + index * BATCH);

describe('the simulation', () => {
  it.each(firstSeeds)(`loses nothing in the ${BATCH} seeds from %i`, async (first) => {
    let actions = 0;
    for (let seed = first; seed < first + BATCH; seed++) {
      const run = await simulate(seed);
      expect({ seed, failure: run.failure }).toEqual({ seed, failure: undefined });
      actions += run.actions;
    }
    expect(actions).toBeGreaterThan(10 * BATCH);
  });

  it('replays a seed line for line, whatever ran in between', async () => {
    const first = await simulate(7);
    const other = await simulate(8);
    expect(await simulate(7)).toEqual(first);
    expect(other.trace).not.toEqual(first.trace);
  });

  it.each(['full', 'plain'] as const)('plays the %s stand-in when told to', async (mode) => {
    const { trace, failure } = await simulate(3, { mode });
    expect([trace[0], failure]).toEqual([expect.stringContaining(`plot: ${mode}`), undefined]);
  });

  it('refuses an unknown mode', () =>
    expect(() => readArguments(['--mode=rich'])).toThrow('takes full or plain'));

  it.each(['--seeds=0', '--seeds=many', '--from=-1', '--from=1.5', '--jobs=0'])(
    'says what is wrong with %s',
    (argument) => expect(() => readArguments([argument])).toThrow('takes a whole number'),
  );
});
