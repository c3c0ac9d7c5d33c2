import { insist, insistEqual } from '../../ledger/violation';
import { checkRole, Payloads } from '../../ledger/wireRules';
import type { Wiretap, Write } from '../../world/gateway';
import { describe, isPending, sorted, type Entry } from './entry';
import type { Ledger } from './ledger';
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
    if (this.payloads.enter(write)) checkContent(entry, write);
    checkOrder(ledger, entry);
  }

  applied(write: Write) {
    const { ledger, entry } = this.identify(write);
    if (entry.standing !== 'replaced') return this.stock.apply(entry);

    // A refused creation that arrives again after its correction is answered with that shipment.
    const isCorrection = (other: Entry) => other.applied && other.place === entry.place;
    insist(
      entry.kind === 'creation' && ledger.entries.some(isCorrection),
      () => `${describe(entry)} arrived as well as its correction`,
    );
    this.stock.check();
  }

  refused(write: Write, status: number) {
    const { entry } = this.identify(write);
    insist(!entry.applied, () => `${describe(entry)} was accepted, and its repeat met ${status}`);
    entry.refusals.add(status);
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
function checkOrder({ entries }: Ledger, entry: Entry) {
  if (entry.kind !== 'scan') return;
  for (const other of entries) {
    if (other.kind === 'closing' || other.number !== entry.number || !isPending(other)) continue;
    insist(
      other.since >= entry.since,
      () => `${describe(entry)} was sent before ${describe(other)}`,
    );
  }
}
