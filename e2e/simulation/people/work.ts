import { retry } from '../../../src/store/commands/pending';
import { signOut } from '../../../src/store/commands/session';

import { needsCorrection, type Action } from '../../../src/utils/domain/queue/action';
import { canDiscard } from '../../../src/utils/domain/queue/kinds';
import { MINUTE, SECOND } from '../world/world';
import { fillOutcome, mayVisit, nextDoor } from './doorstep';
import {
  answerDoubt,
  correct,
  discard,
  fillExpense,
  openDay,
  removeExpense,
  reviewAndSettle,
  settledDayInDoubt,
} from './forms';
import { when } from './gestures';
import { withApp, type Hands, type Stage } from './hands';
import { mayUndo, reopen, undo } from './mending';

/** Couriers go about their days while everything goes wrong. Resolves to the phone last in hand. */
export async function work([first, second]: readonly [Stage, ...Stage[]]) {
  const { world } = first;
  const { random } = world;
  const giveUpAt = world.now + 30 * MINUTE;
  let [inHand, spare] = [first, second];
  let movesLeft = random.between(15, 55);
  while (movesLeft > 0 && world.now < giveUpAt) {
    const swaps = await withApp(inHand, async (hands) => {
      if (!(await hands.reachHome())) return false;
      if (spare && random.chance(0.15)) return true;
      movesLeft -= 1;
      await makeMove(hands);
      return false;
    });
    if (swaps && spare) {
      [inHand, spare] = [spare, inHand];
      swapPhones(inHand, spare);
    }
    await world.sleep(random.between(50, random.chance(0.2) ? MINUTE : 5 * SECOND));
  }
  return inHand;
}

/** The phone that is put away goes on running, loses its signal or runs flat. */
function swapPhones({ phone, world }: Stage, { phone: spare }: Stage) {
  const fate = world.random.weighted({ 'stays on': 1, 'is offline': 2, 'runs flat': 1 });
  world.note(`the courier takes phone ${phone.name}, and ${spare.name} ${fate}`);
  phone.isCutOff = false;
  spare.isCutOff = fate === 'is offline';
  if (fate === 'runs flat') spare.app?.process.kill('by its battery');
  phone.returnToForeground();
}

/** One of the things that the screen offers just now. */
async function makeMove(hands: Hands) {
  const { random, screen, stage } = hands;
  const isOpen = screen.day?.state === 'open';
  const stops = screen.openStops.filter(({ id }) => mayVisit(hands, id));
  const save = random.oneOf(screen.undoable.filter((one) => mayUndo(hands, one)));
  const finished = random.oneOf(screen.mendings().filter((one) => one.way !== 'undo'));
  const expense = random.oneOf(screen.expenses);
  const flagged = random.oneOf(screen.queue.filter(({ state }) => state === 'flagged'));

  const move = random.weighted({
    openDay: when(!screen.day, 30),
    visit: when(isOpen && stops.length > 0, 10),
    undo: when(save, 5),
    reopen: when(finished, finished?.way === 'reopen' ? 6 : 1),
    addExpense: when(isOpen && !stage.plot.isBlindPair, 3),
    editExpense: when(isOpen && expense, 4),
    removeExpense: when(isOpen && expense, 1),
    settle: when(isOpen, screen.queue.length === 0 ? 6 : when(save, 2)),
    attend: when(flagged, 14),
    wait: when(screen.queue.length > 0, 2),
    foreground: 1,
    catchUp: when(screen.queue.length === 0, 1),
    answerDoubt: when(settledDayInDoubt(hands), 5),
    loseSignal: when(stage.plot.secondPhone && !stage.phone.isCutOff, 1),
    findSignal: when(stage.phone.isCutOff, 2),
    signOut: when(stage.faults.strikes('signOut'), 3),
    swipeAway: when(stage.faults.strikes('swipeAway'), 3),
  });
  switch (move) {
    case 'openDay':
      return openDay(hands);
    case 'visit':
      return fillOutcome(hands, nextDoor(hands, stops));
    case 'undo':
      return save && undo(hands, save);
    case 'reopen':
      return finished && reopen(hands, finished);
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
    case 'catchUp':
      return hands.catchUp();
    case 'answerDoubt':
      return answerDoubt(hands);
    case 'loseSignal':
    case 'findSignal':
      stage.phone.isCutOff = move === 'loseSignal';
      return hands.note(stage.phone.isCutOff ? 'loses the signal' : 'has a signal again');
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
  const isBarred = action.kind === 'recordOutcome' && !mayVisit(hands, action.payload.shipmentId);
  const mustStay = action.kind === 'settle' && hands.stage.plot.isBlindPair;
  if (canDiscard(action) && !mustStay && (isBarred || hands.random.chance(0.45)))
    return discard(hands, action);
  if (needsCorrection(action) && hands.random.chance(0.8)) return correct(hands, action);
  hands.note(`retries ${action.id}`);
  await (hands.random.chance(0.5) ? hands.tapAndWait(retry(action.id)) : hands.sendNow());
}
