import { syncNow } from '../../../src/store/commands/pending';
import { signOut } from '../../../src/store/commands/session';
import { canDiscard, needsCorrection, type Action } from '../../../src/utils/domain/queue/action';
import { isUnresolved } from '../../../src/utils/domain/model';
import { MINUTE, SECOND } from '../world/world';
import {
  correct,
  discard,
  fillExpense,
  fillOutcome,
  openDay,
  removeExpense,
  reviewAndSettle,
} from './forms';
import { when } from './gestures';
import { withApp, type Hands, type Stage } from './hands';

/** Couriers share the phone and go about their days, while everything goes wrong. */
export async function work(stage: Stage) {
  const { world } = stage;
  const giveUpAt = world.now + 30 * MINUTE;
  let movesLeft = world.random.between(15, 55);
  while (movesLeft > 0 && world.now < giveUpAt) {
    await withApp(stage, async (hands) => {
      if (!(await hands.reachHome())) return;
      movesLeft -= 1;
      await makeMove(hands);
    });
    await world.sleep(world.random.between(50, world.random.chance(0.2) ? MINUTE : 5 * SECOND));
  }
}

/** One of the things that the screen offers just now. */
async function makeMove(hands: Hands) {
  const { random, screen, stage } = hands;
  const isOpen = screen.day?.state === 'open';
  const stop = random.oneOf(screen.stops.filter(isUnresolved));
  const expense = random.oneOf(screen.expenses);
  const flagged = random.oneOf(screen.queue.filter(({ state }) => state === 'flagged'));

  const move = random.weighted({
    openDay: when(!screen.day || screen.day.state === 'closed', 30),
    visit: when(isOpen && stop, 10),
    addExpense: when(isOpen, 3),
    editExpense: when(isOpen && expense, 4),
    removeExpense: when(isOpen && expense, 1),
    settle: when(isOpen && screen.queue.length === 0, 6),
    attend: when(flagged, 14),
    wait: when(screen.queue.length > 0, 2),
    foreground: 1,
    signOut: when(stage.faults.strikes('signOut'), 3),
    swipeAway: when(stage.faults.strikes('swipeAway'), 3),
  });
  switch (move) {
    case 'openDay':
      return openDay(hands);
    case 'visit':
      return stop && fillOutcome(hands, stop.id, stop);
    case 'addExpense':
      return fillExpense(hands);
    case 'editExpense':
      return fillExpense(hands, expense?.id);
    case 'removeExpense':
      return expense && removeExpense(hands, expense.id);
    case 'settle':
      return reviewAndSettle(hands);
    case 'attend':
      return flagged && attend(hands, flagged);
    case 'signOut':
      return handOver(hands);
    case 'wait':
    case 'foreground':
    case 'swipeAway':
      return hands.stepAway(move);
  }
}

async function handOver(hands: Hands) {
  if (!(await hands.hurryToSignOut())) return;
  await hands.tapAndWait(signOut());
  await hands.reachHome();
}

/** Retry, Correct or Discard, as far as the pending list offers them. */
export async function attend(hands: Hands, action: Action) {
  if (canDiscard(action) && hands.random.chance(0.45)) return discard(hands, action);
  if (needsCorrection(action)) return correct(hands, action);
  hands.note(`retries ${action.id}`);
  hands.tap(syncNow());
}
