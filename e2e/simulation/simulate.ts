import type { Mode } from '../../server/platform/state';
import { playCouriers } from './couriers';
import type { Result } from './play';
import { playOperators } from './warehouse/operators';

export interface Run extends Result {
  seed: number;
}

const HALVES = { couriers: playCouriers, operators: playOperators };

export interface Options {
  mode?: Mode;
  only?: keyof typeof HALVES;
}

const modeOf = (seed: number): Mode => (seed % 3 === 0 ? 'plain' : 'full');

/** Plays one seed, on the road and then in the warehouse, with every step checked. */
export async function simulate(seed: number, options: Options = {}): Promise<Run> {
  const { mode = modeOf(seed), only } = options;
  const run: Run = { seed, actions: 0, kills: 0, moves: {}, trace: [], wasCutShort: false };
  for (const playHalf of only ? [HALVES[only]] : Object.values(HALVES)) {
    const half = await playHalf(seed, mode);
    // Each half has a world of its own, so the first says nothing about a failure in the second.
    if (half.failure !== undefined) return { seed, ...half };
    run.actions += half.actions;
    run.kills += half.kills;
    run.moves = { ...run.moves, ...half.moves };
    run.trace = [...run.trace, ...half.trace];
    run.wasCutShort ||= half.wasCutShort;
  }
  return run;
}
