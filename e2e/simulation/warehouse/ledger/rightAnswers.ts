import type { SaveResult } from '../../../../src/store/commands/enqueue';
import { MINUTE } from '../../world/world';
import { numberOf, topicOf, type Deed, type Entry, type Order, type Scan } from './entry';
import type { Ledger } from './ledger';

const REPEAT_WINDOW = 10 * MINUTE;

/** What the app may answer if it decides on this deed now, and its disk works. */
export function rightAnswers(ledger: Ledger, deed: Deed, time: number): SaveResult[] {
  if (deed.kind === 'scan') return answersToScan(ledger, deed, time);
  if (deed.kind === 'retry')
    return [ledger.find(deed.id)?.standing === 'refused' ? 'saved' : 'ignored'];
  if (deed.kind === 'creation') return answersToCreation(ledger, deed);

  const { batchId } = deed;
  if (!ledger.batchesShown.includes(batchId) || ledger.isLocked(batchId)) return ['batchClosed'];
  if (deed.kind === 'closing') return ['saved'];
  const isCounted = ledger.counted(batchId).has(deed.number);
  if (deed.kind === 'count') return [isCounted ? 'alreadyScanned' : 'saved'];
  return [isCounted ? 'saved' : 'ignored'];
}

function answersToScan(ledger: Ledger, scan: Scan, time: number): SaveResult[] {
  const row = ledger.rows().get(scan.number);
  if (row?.kind !== 'scan' || ledger.refusedOn(scan)) return ['saved'];
  if (row.standing === 'rejected' && row.word !== 'takeBack') return ['saved'];
  return row.sighting.moments.map((then) =>
    Math.abs(time - then.time) < REPEAT_WINDOW ? 'alreadyScanned' : 'saved',
  );
}

function answersToCreation(
  ledger: Ledger,
  { number, shipmentId }: Order & { kind: 'creation' },
): SaveResult[] {
  const others = ledger.entries
    .filter((entry) => entry.kind !== 'closing')
    .filter((entry) => !entry.isGone && number && numberOf(entry) === number)
    .filter((entry) => topicOf(entry) !== shipmentId);
  const isProof = ({ kind, standing }: Entry) =>
    kind === 'creation' ? standing !== 'discarded' : standing === 'acknowledged';
  if (others.some(isProof)) return ['numberTaken'];
  // After lost replies, the phone may have heard a 404 although the platform also said 409.
  return others.some(({ verdicts }) => [...verdicts].some((word) => word !== 'unknown'))
    ? ['numberTaken', 'saved']
    : ['saved'];
}
