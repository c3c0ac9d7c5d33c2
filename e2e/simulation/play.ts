import { onReport } from '../../src/utils/report';
import { insist, Violation } from './ledger/violation';
import type { World } from './world/world';

/** A run takes a few thousand. More means that something spins. */
const MAX_STEPS = 100_000;

/** The story has reached a state that no app could get right. All steps before it were checked. */
export class OutOfScope extends Error {}

const CRASH_SITES = ['command', 'sync.loop', 'sync.refresh', 'sync.upload'];

export interface Result {
  actions: number;
  kills: number;
  moves: World['moves'];
  trace: string[];
  failure?: string;
  wasCutShort: boolean;
}

/** Steps the world until the story is over, with a check after each step. Resolves to any failure. */
export async function play(world: World, story: () => Promise<unknown>, check: () => void) {
  let over = false;
  let failure: string | undefined;
  function fail(error: unknown) {
    over = true;
    if (error instanceof OutOfScope) return world.cutShort(error.message);
    const stack = error instanceof Error ? error.stack : undefined;
    failure ??= error instanceof Violation ? error.message : (stack ?? String(error));
  }

  // The app carries on after a crash, so its report is the only sign of one.
  const stopListening = onReport(({ place, cause }) => {
    if (CRASH_SITES.includes(place)) fail(new Violation(`${place} crashed with ${cause}`));
  });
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
  stopListening();
  process.off('unhandledRejection', fail);
  return failure;
}
