import { recordOutcomes } from '../../../src/store/commands/outcomes';
import type { OutcomeReport } from '../../../src/utils/domain/courier/outcome';
import type { Parcel } from '../../../src/utils/domain/model';
import { isApplied, type Entry } from '../ledger/entry';
import type { Hands, Photo } from './hands';

/** The cash of a delivery. The courier remembers who has paid, and never takes it from them again. */
function cashAtDoor(hands: Hands, shipmentId: string, { codAmount }: Parcel, isUndone: boolean) {
  const { random, ledger, screen, stage } = hands;
  const paid = ledger.paidFor(shipmentId);
  const shown = screen.paymentFor(shipmentId).paid;
  if (paid === 0 || isUndone) {
    const states = random.chance(0.8) ? codAmount : random.between(0, codAmount + 500);
    return { states, takes: states - paid };
  }
  const isShared = ledger
    .recordsOf(shipmentId)
    .some(({ phone, states }) => phone !== stage.phone.name && states > 0);
  // No phone can tell whether the other's higher amount included cash on a day that lapsed.
  if (isShared && stage.plot.midnight) return { states: paid, takes: 0 };
  if (shown === paid) {
    const takes = Math.max(0, codAmount - paid);
    return { states: paid + takes, takes };
  }
  // It was paid while the other phone was in hand, and is recorded again from memory.
  return { states: random.chance(0.7) ? paid : random.between(shown, paid), takes: 0 };
}

/** A plain platform cannot tell this phone of cash that it refused from the other one. */
export const mayVisit = ({ ledger, stage }: Hands, shipmentId: string) =>
  stage.plot.mode === 'full' ||
  ledger
    .recordsOf(shipmentId)
    .every(({ phone, states, givenUp }) => phone === stage.phone.name || states === 0 || !givenUp);

/** A refused record that is the only one of its parcel can be corrected to anything. */
const mayUndo = ({ ledger, stage }: Hands, refused: Entry) =>
  !stage.plot.restore &&
  !ledger.handovers.some(({ settlement }) => settlement.savedAt > refused.savedAt) &&
  ledger
    .onTopicOf(refused)
    .every(
      (one) =>
        !isApplied(one) &&
        !one.refusals.has(409) &&
        (one === refused || one.givenUp === 'corrected'),
    );

export async function fillOutcome(
  hands: Hands,
  shipmentId: string,
  parcel: Parcel,
  correction?: { refused: Entry; kept?: Photo },
) {
  const { random, ledger } = hands;
  const isUndone = correction !== undefined && mayUndo(hands, correction.refused);
  const restates = correction && !isUndone && ledger.paidFor(shipmentId) > 0;
  const outcome = restates
    ? 'delivered'
    : random.weighted({ delivered: 7, failed: 2, returned_to_warehouse: 1 });
  const wantsPhoto = outcome === 'failed' || random.chance(0.15);
  let photo = correction?.kept ?? (wantsPhoto ? await hands.takePhoto() : null);
  if (photo && random.chance(0.1)) photo = await hands.takePhoto();
  if (outcome === 'failed' && !photo) return;
  await hands.linger();
  if (correction && !hands.isRefused(correction.refused.id)) return;

  const isDelivered = outcome === 'delivered';
  const { states, takes } = isDelivered
    ? cashAtDoor(hands, shipmentId, parcel, isUndone)
    : { states: 0, takes: isUndone ? -ledger.paidFor(shipmentId) : 0 };
  const paidBefore = isDelivered ? hands.screen.paymentFor(shipmentId).onRecord : 0;
  const typed = states - paidBefore;
  const report: OutcomeReport = {
    outcome,
    reason: outcome === 'failed' ? 'not_at_home' : undefined,
    codCollected: typed || undefined,
    paidBefore: paidBefore || undefined,
    note: typed === parcel.codAmount ? undefined : 'Po dogovoru',
    exchangeTakenBack: (isDelivered && parcel.type === 'exchange') || undefined,
  };
  await hands.save(
    { kind: 'outcome', shipmentId, outcome, takes, states, typed, photo: photo?.capture ?? null },
    recordOutcomes([{ shipmentId, parcel, report, photoId: photo?.id }]),
  );
}
