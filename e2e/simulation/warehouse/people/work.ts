import { when } from '../../people/gestures';
import { MINUTE, SECOND } from '../../world/world';
import { withApp, type Hands, type Station } from './hands';
import { attend, clear, close, count, create, handOver, nextLabel, remove, scan } from './tasks';

/** Whoever has the phone receives, creates and counts, while everything goes wrong. */
export async function work(station: Station, moves: number) {
  const { world } = station;
  const giveUpAt = world.now + 20 * MINUTE;
  let movesLeft = moves;
  while (movesLeft > 0 && world.now < giveUpAt) {
    await withApp(station, async (hands) => {
      if (!(await hands.reachHome())) return;
      movesLeft -= 1;
      await (hands.ownLedger ? makeMove(hands) : handOver(hands));
    });
    await world.sleep(world.random.between(50, world.random.chance(0.15) ? MINUTE : 3 * SECOND));
  }
}

/** One of the things that the screen offers just now. */
async function makeMove(hands: Hands) {
  const { random, screen, stage } = hands;
  // Both operators lean towards the oldest batch, so that they meet in it.
  const batch = random.chance(0.7) ? screen.batches[0] : random.oneOf(screen.batches);
  const counted = random.oneOf(batch?.scanned ?? []);
  const flagged = random.oneOf(screen.queue.filter(({ state }) => state === 'flagged'));

  const move = random.weighted({
    scan: 10,
    create: 4,
    count: when(batch, batch?.isLocked ? 1 : 7),
    remove: when(counted, 2),
    close: when(batch, counted && !batch?.isLocked ? 4 : 1),
    attend: when(flagged, 8),
    clear: when(screen.clearable.length > 0, 1),
    wait: when(screen.queue.length > 0, 1),
    foreground: 1,
    signOut: when(stage.faults.strikes('signOut'), 6),
    swipeAway: when(stage.faults.strikes('swipeAway'), 4),
  });
  switch (move) {
    case 'scan':
      return scan(hands, nextLabel(hands));
    case 'create':
      return create(hands);
    case 'count':
      return batch && count(hands, batch.id);
    case 'remove':
      return batch && counted && remove(hands, batch.id, counted);
    case 'close':
      return batch && close(hands, batch.id);
    case 'attend':
      return flagged && attend(hands, flagged);
    case 'clear':
      return clear(hands);
    case 'signOut':
      return handOver(hands);
    case 'wait':
    case 'foreground':
    case 'swipeAway':
      return hands.stepAway(move);
  }
}
