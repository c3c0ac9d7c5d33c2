import { startShift, submitSettlement } from '../../../src/store/commands/day';
import { newSubjectId } from '../../../src/store/commands/enqueue';
import { deleteExpense, saveExpense } from '../../../src/store/commands/expenses';
import { recordOutcome } from '../../../src/store/commands/outcomes';
import { discardAction, syncNow } from '../../../src/store/commands/pending';
import { needsNewPhoto, type Action } from '../../../src/utils/domain/queue/action';
import { EXPENSE_CATEGORIES } from '../../../src/utils/domain/model';
import type { OutcomeReport, Parcel } from '../../../src/utils/domain/courier/outcome';
import { isGivenUp, SAME_PHOTO } from '../ledger/entry';
import type { Hands, Photo } from './hands';

export const openDay = (hands: Hands) => hands.save({ kind: 'opening' }, startShift());

export async function fillOutcome(hands: Hands, shipmentId: string, parcel: Parcel, kept?: Photo) {
  const { random } = hands;
  const outcome = random.weighted({ delivered: 7, failed: 2, returned_to_warehouse: 1 });
  const wantsPhoto = outcome === 'failed' || random.chance(0.15);
  let photo = kept ?? (wantsPhoto ? await hands.takePhoto() : null);
  if (photo && random.chance(0.1)) photo = await hands.takePhoto();
  if (outcome === 'failed' && !photo) return;
  await hands.linger();

  // Cash that is already in the pocket is stated again in full.
  const pocketed = hands.ledger.cashHeld(isGivenUp).get(shipmentId) ?? 0;
  const offered = random.chance(0.8) ? parcel.codAmount : random.between(0, parcel.codAmount + 500);
  const cash = outcome === 'delivered' ? Math.max(pocketed, offered) : 0;
  const report: OutcomeReport = {
    outcome,
    reason: outcome === 'failed' ? 'not_at_home' : undefined,
    codCollected: cash || undefined,
    note: cash === parcel.codAmount ? undefined : 'Po dogovoru',
    exchangeTakenBack: (outcome === 'delivered' && parcel.type === 'exchange') || undefined,
  };
  await hands.save(
    { kind: 'outcome', shipmentId, outcome, cash, photo: photo?.capture ?? null },
    recordOutcome({ shipmentId, parcel, report, photoId: photo?.id }),
  );
}

export async function fillExpense(hands: Hands, existingId?: string, mayKeepReceipt = true) {
  const { random } = hands;
  const expenseId = existingId ?? hands.tap(newSubjectId());
  const keeps = existingId !== undefined && mayKeepReceipt && random.chance(0.6);
  const photo = !keeps && random.chance(0.35) ? await hands.takePhoto() : null;
  await hands.linger();

  const report = { category: random.oneOf(EXPENSE_CATEGORIES), amount: random.between(1, 4000) };
  await hands.save(
    {
      kind: 'expense',
      expenseId,
      amount: report.amount,
      photo: keeps ? SAME_PHOTO : (photo?.capture ?? null),
    },
    saveExpense(expenseId, report, keeps ? 'unchanged' : photo ? { photoId: photo.id } : 'none'),
  );
}

export async function removeExpense(hands: Hands, expenseId: string) {
  await hands.linger();
  await hands.save({ kind: 'deletion', expenseId }, deleteExpense(expenseId));
}

export async function reviewAndSettle(hands: Hands) {
  hands.note('opens the settlement');
  hands.tap(syncNow());
  await hands.linger();
  const { totals, unaccepted, queue, day } = hands.screen;
  if (!totals || queue.length > 0 || day?.state !== 'open') return;

  const review = { totals, unaccepted };
  await hands.linger();
  hands.stage.faults.temptFate();
  await hands.save({ kind: 'settlement', review }, submitSettlement(review));
}

/** Opens the form of a refused action again. */
export function correct(hands: Hands, action: Action) {
  hands.note(`corrects ${action.id}`);
  switch (action.kind) {
    case 'recordOutcome': {
      const { photoId: id, payload, parcel } = action;
      const [capture] = hands.ledger.find(action.id)?.photos ?? [];
      const kept =
        id && capture && !needsNewPhoto(action) ? hands.hold({ id, capture }) : undefined;
      return fillOutcome(hands, payload.shipmentId, parcel, kept);
    }
    case 'addExpense':
    case 'editExpense':
      return fillExpense(hands, action.payload.id, !needsNewPhoto(action));
    case 'deleteExpense':
      return removeExpense(hands, action.payload.id);
    case 'openDay':
      return openDay(hands);
    case 'settle':
      return reviewAndSettle(hands);
    default:
      throw new Error(`A courier has no form for ${action.kind}`);
  }
}

export async function discard(hands: Hands, { id }: Action) {
  await hands.linger();
  const entry = hands.ledger.find(id);
  if (!entry) return;
  hands.note(`discards ${id}`);
  entry.mayBeDiscarded = true;
  entry.mayBeDiscarded = (await hands.tapAndWait(discardAction(id))) === 'saved';
}
