import { playCouriers } from './couriers';
import type { Result } from './play';

export interface Run extends Result {
  seed: number;
}

/** Plays one seed, with every step checked. */
export async function simulate(seed: number): Promise<Run> {
  return { seed, ...(await playCouriers(seed)) };
}
