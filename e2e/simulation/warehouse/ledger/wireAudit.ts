import { insist, insistEqual } from '../../ledger/violation';
import { checkRole, Payloads } from '../../ledger/wireRules';
import type { Wiretap, Write } from '../../world/gateway';
import { describe, isPending, sorted, type Entry, type EntryOf } from './entry';
import type { Ledger } from './ledger';
import { possibleAges } from './scanAge';
import { beginStay } from './stays';
import type { Stock } from './stock';

interface Body {
  id?: string;
  trackingNumber?: string;
  scannedTrackingNumbers?: string[];
}

/** Checks every write as it leaves a phone, and again when the platform answers it. */
export class WireAudit implements Wiretap {
  readonly requested = checkRole;

  private readonly payloads = new Payloads();

  constructor(
    private readonly ledgers: readonly Ledger[],
    private readonly stock: Stock,
  ) {}

  sent(write: Write) {
    const { ledger, entry } = this.identify(write);
    insist(
      ledger.operator === write.sender,
      () => `${ledger.operator}'s ${describe(entry)} was sent with ${write.sender}'s token`,
    );
    const isFirst = this.payloads.enter(write);
    if (isFirst) checkContent(entry, write);
    if (isFirst && entry.kind === 'closing') checkReceiptsWentFirst(ledger, entry);
    if (entry.kind === 'scan') {
      checkOrder(ledger, entry);
      checkAge(entry, write);
    }
    entry.stay = beginStay(write.leftAt.time);
  }

  applied(write: Write) {
    const { ledger, entry } = this.identify(write);
    if (entry.standing !== 'replaced') return this.stock.apply(entry, write.leftAt);

    // A refused creation that arrives again after its correction is answered with that shipment.
    const isCorrection = (other: Entry) => other.applied && other.place === entry.place;
    insist(
      entry.kind === 'creation' && ledger.entries.some(isCorrection),
      () => `${describe(entry)} arrived as well as its correction`,
    );
    this.stock.check();
  }

  refused(write: Write, status: number, code?: string) {
    const { entry } = this.identify(write);
    insist(!entry.applied, () => `${describe(entry)} was accepted, and its repeat met ${status}`);
    entry.refusals.add(status);
    if (entry.kind !== 'scan') return;
    if (status === 404) entry.verdicts.add('unknown');
    if (status === 409) entry.verdicts.add(this.stock.verdictOn(entry, code, write.leftAt));
  }

  private identify({ key, method, path }: Write) {
    const ledger = this.ledgers.find((one) => one.find(key));
    const entry = ledger?.find(key);
    insist(ledger && entry, () => `${method} ${path} has the key ${key} of no saved action`);
    return { ledger, entry };
  }
}

function checkContent(entry: Entry, { path, content }: Write) {
  const { id, trackingNumber, scannedTrackingNumbers = [] } = JSON.parse(content) as Body;
  const what = `the request for ${describe(entry)}`;
  switch (entry.kind) {
    case 'scan':
      return insistEqual(what, [path, trackingNumber], ['/warehouse/receive', entry.number]);
    case 'creation':
      return insistEqual(
        what,
        [path, id, trackingNumber],
        ['/shipments', entry.shipmentId, entry.number],
      );
    case 'closing':
      return insistEqual(
        what,
        [path, sorted(scannedTrackingNumbers)],
        [`/intake-batches/${entry.batchId}/close`, sorted(entry.carries)],
      );
  }
}

/** A scan waits for every creation and scan of its number that came before it. */
function checkOrder({ entries }: Ledger, entry: EntryOf<'scan'>) {
  for (const other of entries) {
    if (other.kind === 'closing' || other.number !== entry.number || !isPending(other)) continue;
    insist(
      other.since >= entry.since,
      () => `${describe(entry)} was sent before ${describe(other)}`,
    );
  }
}

function checkAge(scan: EntryOf<'scan'>, { headers, leftAt }: Write) {
  const age = Number(headers['Scan-Age-Ms']);
  const { least, most } = possibleAges(scan.sighting, leftAt);
  insist(
    age >= least && age <= most,
    () => `${describe(scan)} was sent with the age ${age}, and not ${least} to ${most}`,
  );
}

/** The office sees a batch closed only once each receipt is answered, or needs the operator. */
function checkReceiptsWentFirst(ledger: Ledger, closing: EntryOf<'closing'>) {
  const receipts = ledger
    .ofKind('scan')
    .filter(({ sighting }) => sighting.batchId === closing.batchId);
  const [forgotten] = closing.carries.filter(
    (one) => !receipts.some(({ number }) => number === one),
  );
  insist(!forgotten, () => `${describe(closing)} was sent, and ${forgotten} has had no receipt`);

  for (const scan of receipts.filter(isPending)) {
    const holdsIt = (other: Entry) =>
      other.kind !== 'closing' && other.number === scan.number && other.standing === 'refused';
    insist(
      ledger.entries.some(holdsIt),
      () => `${describe(closing)} was sent before ${describe(scan)}`,
    );
  }
}
