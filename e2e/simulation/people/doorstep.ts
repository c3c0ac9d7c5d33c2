import { recordOutcomes } from '../../../src/store/commands/outcomes';
import type { OutcomeReport } from '../../../src/utils/domain/courier/outcome';
import type { Outcome, Parcel } from '../../../src/utils/domain/model';
import { isApplied, statedBy, type Entry } from '../ledger/entry';
import { REMOVED_AT_ONCE } from '../world/disk';
import type { Hands, Photo } from './hands';

type Stop = Parcel & { id: string };

/** One stop, or a few that share a door. The app takes any parcels for such. */
export function nextDoor({ random, ledger }: Hands, open: readonly Stop[]): Stop[] {
  const reopened = open.filter(({ id }) => ledger.storyOf(id).at(-1)?.kind === 'reopening');
  const first = random.oneOf(reopened.length > 0 && random.chance(0.5) ? reopened : open);
  const others = random.chance(0.2) ? random.between(1, REMOVED_AT_ONCE - 1) : 0;
  const rest = Array.from({ length: others }, () => random.oneOf(open));
  return [...new Set([first, ...rest])].flatMap((stop) => stop ?? []);
}

/** The other phone or the platform has cash for the parcel that no reopening here will reach. */
export const isStatedElsewhere = ({ ledger, stage }: Hands, shipmentId: string, record?: Entry) =>
  ledger.recordsOf(shipmentId).some((one) => {
    const isWithdrawn = isApplied(one) && ledger.reopeningsOf(one).some(isApplied);
    const isReopenedTwice = new Set(ledger.reopeningsOf(one).map(({ phone }) => phone)).size > 1;
    const isForeign = one !== record && one.phone !== stage.phone.name;
    const isListedThoughCorrected = one.givenUp === 'corrected' && one.refusals.has(409);
    return (
      one.states > 0 && (isReopenedTwice || isListedThoughCorrected || (isForeign && !isWithdrawn))
    );
  });

/** Whether a lower amount would stand beside another phone's, where the higher of the two counts. */
function isStatedTwice(hands: Hands, shipmentId: string) {
  const { ledger, stage } = hands;
  const isListedAsRefused = (one: Entry) =>
    one.refusals.has(409) && !ledger.reopeningsOf(one).some(isApplied);
  // Only the reopening of a delivery with cash takes a refused one off the platform's list.
  const isListedForGood = (one: Entry) =>
    stage.platform.refusedEvents.has(`${ledger.courier}/${one.id}`) &&
    ledger.ofKind('reopening').every((its) => its.shipmentId !== shipmentId || !its.cashHeld);
  // A correction keeps its place, ahead of what the phone has learned since.
  const isBeingCorrected = (one: Entry) =>
    hands.isRefused(one.id) && ledger.storyOf(shipmentId).some(({ phone }) => phone !== one.phone);
  const isInDispute = (one: Entry) => isListedAsRefused(one) || isBeingCorrected(one);
  return (
    isStatedElsewhere(hands, shipmentId) ||
    ledger.recordsOf(shipmentId).some(isListedForGood) ||
    (stage.plot.secondPhone && ledger.recordsOf(shipmentId).some(isInDispute))
  );
}

/**
 * What a delivery states, and what the courier then holds for the parcel. They remember who has
 * paid, and never take it from them again.
 */
function cashAtDoor(hands: Hands, { id, codAmount }: Stop, isRestated: boolean) {
  const { random, ledger, screen, stage } = hands;
  const paid = ledger.paidFor(id);
  const { paid: shown, onRecord } = screen.paymentFor(id);
  const inAll = (states: number) => ({ states, holds: states });
  // The cash was given back while the other phone was in hand, and is collected again.
  if (shown > paid) return inAll(Math.max(codAmount, shown));

  const story = ledger.storyOf(id);
  const last = story.filter((one) => statedBy(one) !== undefined).pop();
  const isReopened = last?.kind === 'reopening' && shown === paid && !isStatedTwice(hands, id);
  const wasRefused =
    !stage.plot.secondPhone &&
    shown === paid &&
    last?.kind === 'outcome' &&
    last.refusals.has(409) &&
    !ledger.recordsOf(id).some(isApplied);
  if (wasRefused) stage.world.count('Delivery after a refused one');
  if (paid === 0 || isRestated || isReopened || wasRefused) {
    const states = random.chance(isReopened || wasRefused ? 0.5 : 0.8)
      ? codAmount
      : random.between(0, codAmount + 500);
    // A phone that misses the day cannot tell a delivery with no cash from the office's.
    const least = isReopened && paid > onRecord && stage.plot.secondPhone ? onRecord + 1 : onRecord;
    return inAll(Math.max(states, least));
  }
  const isShared = ledger
    .recordsOf(id)
    .some(({ phone, states }) => phone !== stage.phone.name && states > 0);
  // No phone can tell whether the other's higher amount included cash on a day that lapsed.
  if (isShared && stage.plot.midnight) return inAll(paid);
  if (shown === paid) return inAll(Math.max(codAmount, paid));
  // It was paid while the other phone was in hand, and is recorded again from memory.
  const isExact = story.some(({ kind }) => kind === 'reopening') || random.chance(0.7);
  return { states: isExact ? paid : random.between(shown, paid), holds: paid };
}

/** A plain platform cannot tell this phone of cash that it refused from the other one. */
export const mayVisit = ({ ledger, stage }: Hands, shipmentId: string) =>
  stage.plot.mode === 'full' ||
  ledger
    .recordsOf(shipmentId)
    .every(({ phone, states, givenUp }) => phone === stage.phone.name || states === 0 || !givenUp);

/** A refused record that is the only one of its parcel can be corrected to anything. */
const mayRestate = ({ ledger, stage }: Hands, refused: Entry) =>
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

function recordFor(hands: Hands, parcel: Stop, outcome: Outcome, isRestated: boolean) {
  const { id: shipmentId, codAmount, type } = parcel;
  const taken = hands.ledger.takenFor(shipmentId);
  const isDelivered = outcome === 'delivered';
  const { states, holds } = isDelivered
    ? cashAtDoor(hands, parcel, isRestated)
    : { states: 0, holds: isRestated ? 0 : taken };
  const paidBefore = isDelivered ? hands.screen.paymentFor(shipmentId).onRecord : 0;
  const typed = states - paidBefore;
  const report: OutcomeReport = {
    outcome,
    reason: outcome === 'failed' ? 'not_at_home' : undefined,
    codCollected: typed || undefined,
    paidBefore: paidBefore || undefined,
    note: typed === codAmount ? undefined : 'Po dogovoru',
    exchangeTakenBack: (isDelivered && type === 'exchange') || undefined,
  };
  return {
    deed: { kind: 'outcome', shipmentId, outcome, takes: holds - taken, states, typed } as const,
    input: { shipmentId, parcel, report },
  };
}

/** Only a delivery is saved for several parcels at once. */
export async function fillOutcome(
  hands: Hands,
  parcels: readonly Stop[],
  correction?: { refused: Entry; kept?: Photo },
) {
  const { random, ledger, stage } = hands;
  const areSeveral = parcels.length > 1;
  const isRestated = correction !== undefined && mayRestate(hands, correction.refused);
  const staysPaid =
    correction &&
    !isRestated &&
    parcels.some(
      ({ id }) =>
        ledger.paidFor(id) > 0 ||
        ledger.storyOf(id).some((one) => 'cashHeld' in one && one.cashHeld),
    );
  const outcome =
    staysPaid || areSeveral
      ? 'delivered'
      : random.weighted({ delivered: 7, failed: 2, returned_to_warehouse: 1 });
  const wantsPhoto = outcome === 'failed' || random.chance(areSeveral ? 0.4 : 0.15);
  let photo = correction?.kept ?? (wantsPhoto ? await hands.takePhoto() : null);
  if (photo && random.chance(0.1)) photo = await hands.takePhoto();
  if (outcome === 'failed' && !photo) return;
  await hands.linger();
  if (correction && !hands.isRefused(correction.refused.id)) return;

  const records = parcels.map((parcel) => recordFor(hands, parcel, outcome, isRestated));
  const followsReopening = parcels.some(
    ({ id }) => ledger.storyOf(id).at(-1)?.kind === 'reopening',
  );
  const result = await hands.save(
    records.map(({ deed }) => ({ ...deed, photo: photo?.capture ?? null })),
    recordOutcomes(records.map(({ input }) => ({ ...input, photoId: photo?.id }))),
  );
  if (result !== 'saved') return;
  if (areSeveral) stage.world.count(`Save of several parcels${photo ? ' with a photo' : ''}`);
  if (followsReopening) stage.world.count('Save after a Reopen');
}
