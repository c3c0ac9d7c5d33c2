import type { Platform } from '../../../../server/platform/state';
import type { ShipmentStatus } from '../../../../src/utils/domain/model';
import { insist, insistEqual } from '../../ledger/violation';
import { describe, sorted, type Entry, type EntryOf } from './entry';

interface BatchBook {
  expected: string[];
  scanned: Set<string>;
  notes: Set<string>;
  isClosed: boolean;
}

const RECEIVABLE: (ShipmentStatus | undefined)[] = [
  'created',
  'failed',
  'returned_to_warehouse',
  'in_warehouse',
];

/** What the platform has to hold, from the office's moves and each order's first arrival. */
export class Stock {
  /** By number. */
  readonly statuses = new Map<string, ShipmentStatus>();
  readonly batches = new Map<string, BatchBook>();
  /** The numbers that turn up in the warehouse, whether the platform knows them or not. */
  readonly labels: string[] = [];

  constructor(private readonly platform: Platform) {
    for (const { trackingNumber, status } of this.shipments()) {
      this.statuses.set(trackingNumber, status);
    }
  }

  private shipments() {
    return [...this.platform.shipments.values()].filter(({ companyId }) => companyId === 'demo');
  }

  open(batchId: string, expected: string[]) {
    this.batches.set(batchId, { expected, scanned: new Set(), notes: new Set(), isClosed: false });
  }

  apply(entry: Entry) {
    entry.applied = true;
    if (entry.kind === 'scan') this.receive(entry);
    else if (entry.kind === 'creation') this.create(entry);
    else this.close(entry);
    this.check();
  }

  private receive(scan: EntryOf<'scan'>) {
    const status = this.statuses.get(scan.number);
    insist(RECEIVABLE.includes(status), () => `${describe(scan)} rewound a parcel from ${status}`);
    this.statuses.set(scan.number, 'in_warehouse');
  }

  private create(creation: EntryOf<'creation'>) {
    const name = describe(creation);
    const shipment = this.platform.shipments.get(creation.shipmentId);
    insist(shipment, () => `${name} was accepted, and made no shipment`);
    insistEqual(`the cash due for ${name}`, shipment.codAmount, creation.cod);

    const number = creation.number ?? shipment.trackingNumber;
    insist(!this.statuses.has(number), () => `${name} made a second shipment ${number}`);
    creation.issued = number;
    this.statuses.set(number, 'created');
    if (!this.labels.includes(number)) this.labels.push(number);
  }

  private close({ batchId, carries, note }: EntryOf<'closing'>) {
    const book = this.batches.get(batchId);
    insist(book, () => `${batchId} was closed, and the office never opened it`);
    book.isClosed = true;
    for (const number of carries) book.scanned.add(number);
    if (note) book.notes.add(note);
  }

  /** A repeat that the platform applied again shows here too. */
  check() {
    const shipments = this.shipments();
    insistEqual('the number of shipments', shipments.length, this.statuses.size);
    for (const { trackingNumber, status } of shipments) {
      const right = this.statuses.get(trackingNumber);
      insist(status === right, () => `${trackingNumber} is ${status}, and should be ${right}`);
    }
    for (const { batch } of this.platform.batches.values()) {
      const book = this.batches.get(batch.id);
      insistEqual(
        `${batch.id} on the platform`,
        [batch.state === 'closed', sorted(batch.scannedTrackingNumbers), batch.note ?? ''],
        book && [book.isClosed, sorted(book.scanned), [...book.notes].join('\n')],
      );
    }
  }
}
