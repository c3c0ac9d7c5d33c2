import { reopenOutcome } from '../../../src/store/commands/reopen';
import { undoSave } from '../../../src/store/commands/undo';
import type { Mending, UndoableSave } from '../../../src/store/selectors/mending';
import { describe, isApplied, statedBy, type Entry, type EntryOf } from '../ledger/entry';
import { insist } from '../ledger/violation';
import { SECOND } from '../world/world';
import { isStatedElsewhere } from './doorstep';
import { UNDO_WAIT, type Hands } from './hands';

const recordsIn = ({ ledger }: Hands, { outcomes }: UndoableSave) =>
  ledger.ofKind('outcome').filter(({ id }) => outcomes.some((outcome) => outcome.id === id));

/** The courier stands by a save that they have since repeated on the other phone. */
export const mayUndo = (hands: Hands, save: UndoableSave) =>
  recordsIn(hands, save).every((one) => hands.ledger.storyOf(one.shipmentId).at(-1) === one);

/** What comes between seeing Undo and tapping it. */
async function hesitate(hands: Hands, savedAt: number) {
  const { world, phone } = hands.stage;
  const left = Math.max(0, savedAt + UNDO_WAIT - world.now);
  switch (hands.random.weighted({ none: 8, race: 3, late: 1, leave: 1, send: 1, settle: 1 })) {
    case 'race':
      world.count('Undo as the wait ends');
      return hands.wait(Math.max(0, left - 40), left + 5);
    case 'late':
      return hands.wait(left, left + 5 * SECOND);
    case 'leave':
      hands.note('leaves the app and returns');
      return phone.returnToForeground();
    case 'send':
      hands.note('taps Send now');
      return hands.sendNow();
    case 'settle':
      return hands.openSettlement();
  }
}

export async function undo(hands: Hands, save: UndoableSave) {
  const { view, ledger } = hands;
  const { world, faults, audit, phone } = hands.stage;
  const records = recordsIn(hands, save);
  const [first] = records;
  insist(first, () => `Undo is offered for ${save.id}, which no tap made`);
  await hesitate(hands, first.savedAt);
  if (hands.session.needsSignIn) return;

  const isInTime = first.awaitsUndo();
  const isLate = world.now > first.savedAt + UNDO_WAIT || phone.waitsEndedAt > first.savedAt;
  const undoing = { records, inDoubt: false };
  const taps = faults.strikes('doubleTap') ? [1, 2] : [1];
  view.undoing = undoing;
  hands.note(`${taps.length > 1 ? 'double-taps' : 'taps'} Undo on ${describe(first)}`);
  const results = await Promise.all(taps.map(() => hands.tapAndWait(undoSave(save.id)))).finally(
    () => (undoing.inDoubt = !hands.isAlive),
  );
  audit.check();
  view.undoing = null;

  const isUndone = ledger.undone.includes(first);
  const answer = () => `Undo of ${describe(first)} answered "${results.join('", "')}"`;
  const successes = results.filter((result) => result === 'saved').length;
  insist(successes === Number(isUndone), () => `${answer()}, which the screen belies`);
  insist(!isInTime || !results.includes('tooLate'), () => `${answer()} in time`);
  insist(!isLate || results.every((one) => one === 'tooLate'), () => `${answer()} too late`);

  if (!isUndone) return world.count(`Undo answered ${results[0]}`);
  world.count('Undo');
  if (taps.length > 1) world.count('Undo tapped twice');
  if (records.length > 1) world.count('Undo of several parcels');
  if (first.photo) world.count('Undo with a photo');
}

const earlierReopening = ({ ledger, stage }: Hands, record: Entry) =>
  ledger
    .reopeningsOf(record)
    .find((one) => isApplied(one) || (one.phone !== stage.phone.name && !one.givenUp));

/** That answer would be untrue once cash has gone back since, or was taken with this phone in hand. */
function isAnswerOutdated(hands: Hands, record: EntryOf<'outcome'>) {
  const first = earlierReopening(hands, record);
  const story = hands.ledger.storyOf(record.shipmentId);
  const since = first ? story.slice(story.indexOf(first)) : [];
  return since.some(
    (one) =>
      (one.phone === hands.stage.phone.name && statedBy(one)) || (one !== first && one.takes < 0),
  );
}

/** Cash that the courier does not hold goes back, but for what other days have settled. */
function cashAfterReopening(hands: Hands, record: EntryOf<'outcome'>) {
  const { shipmentId, typed } = record;
  const first = earlierReopening(hands, record);
  // The platform keeps the first answer about an outcome, so the courier sticks to it.
  if (first) return { cashHeld: first.cashHeld, states: undefined, takes: 0 };

  const taken = hands.ledger.takenFor(shipmentId);
  if (typed === 0) return { cashHeld: false, states: statedBy(record), takes: 0 };

  const { ledger, stage } = hands;
  // A restore may bring the other phone's held cash back behind a record that it has lost.
  const mayComeBack =
    stage.plot.restore &&
    ledger
      .storyOf(shipmentId)
      .some((one) => 'cashHeld' in one && one.cashHeld && one.phone !== stage.phone.name);
  const cashHeld =
    mayComeBack || isStatedElsewhere(hands, shipmentId, record) || hands.random.chance(0.5);
  const states = cashHeld ? record.states : record.states - typed;
  return { cashHeld, states, takes: (cashHeld ? Math.max(taken, states) : states) - taken };
}

/** No phone can tell a lower amount from memory from one that states reopened cash anew. */
function isUnderstated({ ledger }: Hands, shipmentId: string) {
  let taken = 0;
  return ledger
    .storyOf(shipmentId)
    .some((deed) => (taken += deed.takes) > (statedBy(deed) ?? taken));
}

/** Also where the card only says to ask the office, since the command has to refuse it too. */
export async function reopen(hands: Hands, { way, outcome }: Exclude<Mending, { way: 'undo' }>) {
  const { ledger, stage } = hands;
  const { shipmentId } = outcome.payload;
  const record = ledger.recordsOf(shipmentId).find(({ id }) => id === outcome.id);
  insist(way !== 'reopen' || stage.plot.mode === 'full', () => 'a plain platform offers Reopen');
  if (!record || isUnderstated(hands, shipmentId) || isAnswerOutdated(hands, record)) return;
  await hands.linger();

  const { cashHeld, states, takes } = cashAfterReopening(hands, record);
  const wasSent = isApplied(record);
  const result = await hands.save(
    { kind: 'reopening', shipmentId, eventId: record.id, cashHeld, states, takes },
    reopenOutcome(outcome, { reason: 'wrong_outcome', cashHeld }),
  );
  if (result === 'notReopenable') stage.world.count('Reopen not offered');
  if (result !== 'saved') return;

  const reopenings = ledger.storyOf(shipmentId).filter(({ kind }) => kind === 'reopening');
  stage.world.count(`Reopen of ${record.outcome}`);
  if (record.typed > 0) stage.world.count(`Reopen with the cash ${cashHeld ? 'held' : 'gone'}`);
  if (!wasSent) stage.world.count('Reopen before the outcome arrived');
  if (record.phone !== stage.phone.name) stage.world.count('Reopen on the other phone');
  if (reopenings.length > 1) stage.world.count('Reopen of a parcel once more');
}
