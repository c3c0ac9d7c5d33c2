import { insist, Violation } from './ledger/violation';
import type { World } from './world/world';

/** A run takes a few thousand. More means that something spins. */
const MAX_STEPS = 100_000;

export interface Result {
  actions: number;
  kills: number;
  trace: string[];
  failure?: string;
}

/** Steps the world until the story is over, with a check after each step. Resolves to any failure. */
export async function play(world: World, story: () => Promise<unknown>, check: () => void) {
  let over = false;
  let failure: string | undefined;
  function fail(error: unknown) {
    const stack = error instanceof Error ? error.stack : undefined;
    failure ??= error instanceof Violation ? error.message : (stack ?? String(error));
    over = true;
  }

  // The sync loop runs unawaited, so this is the only sign of its crash.
  process.on('unhandledRejection', fail);
  story().then(() => (over = true), fail);
  try {
    for (let steps = 0; !over; steps++) {
      insist(steps < MAX_STEPS, () => 'the app never comes to rest');
      await world.step();
      check();
    }
  } catch (error) {
    fail(error);
  }
  process.off('unhandledRejection', fail);
  return failure;
}
