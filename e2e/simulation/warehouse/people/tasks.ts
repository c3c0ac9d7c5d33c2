import { newSubjectId } from '../../../../src/store/commands/enqueue';
import { closeBatch, countScan, removeScan } from '../../../../src/store/commands/intake';
import { clearList, createShipment, receive } from '../../../../src/store/commands/parcels';
import { discardAction, retry, syncNow } from '../../../../src/store/commands/pending';
import { signOut } from '../../../../src/store/commands/session';
import { needsCorrection, type Action } from '../../../../src/utils/domain/queue/action';
import { insist } from '../../ledger/violation';
import { straysOf } from '../ledger/checkBatches';
import { describe, isPending, type Entry } from '../ledger/entry';
import type { Hands } from './hands';

const RECIPIENT = {
  recipientName: 'Ana Šoć',
  recipientPhone: '+38267012345',
  address: 'Njegoševa 1',
  city: 'Podgorica',
};

/** A batch that lacks more than this is counted in one go. */
const TRUCKLOAD = 20;

const anyLabel = ({ random, stage }: Hands) => random.oneOf(stage.stock.labels) ?? '';

/** Often a parcel that is already on the list, since that is where the rules are. */
export function nextLabel(hands: Hands) {
  const { random, screen } = hands;
  const listed = random.oneOf(screen.rows.slice(0, 3))?.number;
  return listed && random.chance(0.5) ? listed : anyLabel(hands);
}

export const scan = (hands: Hands, number: string) =>
  hands.save({ kind: 'scan', number }, receive(number));

export async function create(hands: Hands, refused?: { id: string; number?: string }) {
  const { random } = hands;
  const shipmentId = refused?.id ?? hands.tap(newSubjectId());
  await hands.linger();
  const numbers = {
    none: undefined,
    new: `N${hands.stage.world.newId().toUpperCase()}`,
    seen: nextLabel(hands),
    same: refused?.number,
  };
  const number = numbers[random.weighted({ none: 1, new: 2, seen: 4, same: refused ? 4 : 0 })];
  const cod = random.between(0, 9000);
  const isFromScan = !refused && random.chance(0.5);
  const { ledger, stage } = hands;
  const { failures } = stage.disk;
  const unmarked = ledger.sightings().filter(({ isRenumbered }) => !isRenumbered);
  await hands.save(
    { kind: 'creation', shipmentId, number, cod, isFromScan },
    createShipment(
      shipmentId,
      { ...RECIPIENT, codAmount: cod, trackingNumber: number },
      { isFromScan },
    ),
  );
  const stray = straysOf(ledger, stage.stock).find(({ sighting }) => unmarked.includes(sighting));
  insist(
    !stray || stage.disk.failures > failures,
    () => `${stray?.number} is still an extra of ${stray?.batchId}`,
  );
  if (number && random.chance(0.5)) await scan(hands, number);
}

export async function count(hands: Hands, batchId: string) {
  const batch = hands.screen.batches.find(({ id }) => id === batchId);
  const numbers =
    batch && !batch.isLocked && batch.missing.length > TRUCKLOAD
      ? batch.missing
      : Array.from({ length: hands.random.between(1, 3) }, () => anyLabel(hands));
  for (const number of numbers) {
    await hands.save({ kind: 'count', batchId, number }, countScan(batchId, number));
  }
}

export async function remove(hands: Hands, batchId: string, number: string) {
  await hands.linger();
  await hands.save({ kind: 'removal', batchId, number }, removeScan(batchId, number));
}

export async function close(hands: Hands, batchId: string) {
  const note = hands.random.chance(0.5) ? `Note ${hands.stage.world.newId()}` : '';
  await hands.linger();
  hands.stage.faults.temptFate();
  await hands.save({ kind: 'closing', batchId, note }, closeBatch(batchId, note));
}

/** The question before clearing stays open for a while, and more answers may come meanwhile. */
export async function clear(hands: Hands) {
  const { ledger, screen } = hands;
  const isAnswered = (entry: Entry) =>
    entry.kind === 'closing'
      ? entry.standing === 'discarded' && screen.clearable.some(({ id }) => id === entry.id)
      : !isPending(entry);
  const agreed = ledger.entries.filter(isAnswered).map((entry) => [entry, entry.standing] as const);
  await hands.linger();

  hands.note('clears the list');
  for (const [entry] of agreed) entry.mayBeCleared = true;
  if ((await hands.tapAndWait(clearList(screen.clearable))) !== 'saved') return;
  hands.stage.audit.check();
  for (const [entry, standing] of agreed) {
    insist(entry.isGone || entry.standing !== standing, () => `${describe(entry)} was not cleared`);
  }
}

export async function handOver(hands: Hands) {
  if (!(await hands.hurryToSignOut())) return;
  const ledger = hands.ownLedger;
  if (!ledger) return void (await hands.tapAndWait(signOut()));

  const accepted = ledger.acceptedWork();
  for (const entry of accepted) entry.mayBeCleared = true;
  ledger.isSigningOut = true;
  const isOut = await hands.tapAndWait(signOut()).finally(() => (ledger.isSigningOut = false));
  if (isOut) for (const entry of accepted) entry.isGone = true;
}

/** Retry, Correct or Discard, as far as the pending list offers them. */
export async function attend(hands: Hands, action: Action) {
  const entry = hands.ledger.find(action.id);
  if (!entry) return;
  const hasNoForm =
    entry.kind === 'closing' && !hands.screen.batches.some(({ id }) => id === entry.batchId);
  if (hasNoForm || hands.random.chance(0.35)) return discard(hands, entry);
  if (!needsCorrection(action)) {
    hands.note(`retries ${entry.id}`);
    return hands.tap(syncNow());
  }
  hands.note(`corrects ${entry.id}`);
  if (entry.kind === 'scan') {
    const { id, number } = entry;
    return hands.random.chance(0.5)
      ? scan(hands, number)
      : hands.save({ kind: 'retry', id, number }, retry(id));
  }
  if (entry.kind === 'closing') return close(hands, entry.batchId);
  return create(hands, { id: entry.shipmentId, number: entry.number });
}

async function discard(hands: Hands, entry: Entry) {
  await hands.linger();
  hands.note(`discards ${entry.id}`);
  entry.mayBeDiscarded = true;
  entry.mayBeDiscarded = (await hands.tapAndWait(discardAction(entry.id))) === 'saved';
}
