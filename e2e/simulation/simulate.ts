import type { Mode } from '../../server/platform/state';
import { playCouriers } from './couriers';
import type { Result } from './play';
import { playOperators } from './warehouse/operators';

export interface Run extends Result {
  seed: number;
  moves: Record<string, number>;
}

const modeOf = (seed: number): Mode => (seed % 3 === 0 ? 'plain' : 'full');

/** Plays one seed, on the road and then in the warehouse, with every step checked. */
export async function simulate(seed: number, mode = modeOf(seed)): Promise<Run> {
  const road = await playCouriers(seed, mode);
  if (road.failure !== undefined) return { seed, ...road };
  const warehouse = await playOperators(seed, mode);
  return {
    seed,
    moves: road.moves,
    actions: road.actions + warehouse.actions,
    kills: road.kills + warehouse.kills,
    // Each run has a world of its own, so the first says nothing about a failure in the second.
    trace: warehouse.failure === undefined ? [...road.trace, ...warehouse.trace] : warehouse.trace,
    failure: warehouse.failure,
    wasCutShort: road.wasCutShort,
  };
}
