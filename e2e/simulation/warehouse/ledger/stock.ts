import type { Platform } from '../../../../server/platform/state';
import type { ShipmentStatus } from '../../../../src/utils/domain/model';
import { insist, insistEqual } from '../../ledger/violation';
import type { Moment } from '../../world/phone';
import type { World } from '../../world/world';
import { describe, sorted, type Entry, type EntryOf, type Word } from './entry';
import { isBefore, possibleAges } from './scanAge';

interface BatchBook {
  expected: string[];
  scanned: Set<string>;
  notes: Set<string>;
  /** Each closing that arrived, and the united scans after it. */
  history: { by: string; united: string[] }[];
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

  /** The returns and exchanges among them. */
  readonly collections = new Set<string>();
  readonly isFull: boolean;

  private readonly wentOutAt = new Map<string, number>();

  constructor(
    private readonly world: World,
    private readonly platform: Platform,
  ) {
    this.isFull = platform.mode === 'full';
    for (const { trackingNumber, status } of this.shipments()) {
      this.statuses.set(trackingNumber, status);
    }
  }

  private shipments() {
    return [...this.platform.shipments.values()].filter(({ companyId }) => companyId === 'demo');
  }

  open(batchId: string, expected: string[]) {
    this.batches.set(batchId, { expected, scanned: new Set(), notes: new Set(), history: [] });
  }

  move(number: string, status: ShipmentStatus) {
    this.statuses.set(number, status);
    if (status === 'assigned') this.wentOutAt.set(number, this.world.date);
  }

  isTakeBack(number: string) {
    return this.collections.has(number) && this.statuses.get(number) === 'delivered';
  }

  apply(entry: Entry, leftAt: Moment) {
    entry.applied = true;
    if (entry.kind === 'scan') this.receive(entry, leftAt);
    else if (entry.kind === 'creation') this.create(entry);
    else this.close(entry);
    this.check();
  }

  /** What a 409 means for this scan, provided that the platform had reason to give it. */
  verdictOn(scan: EntryOf<'scan'>, code: string | undefined, leftAt: Moment): Word {
    const { number, sighting } = scan;
    const status = this.statuses.get(number);
    if (code !== 'stale_scan') {
      insist(!RECEIVABLE.includes(status), () => `${describe(scan)} met ${code}, at ${status}`);
      return this.isTakeBack(number) ? 'takeBack' : 'refused';
    }
    const wentOutAt = this.wentOutAt.get(number) ?? -Infinity;
    insist(
      this.world.date - possibleAges(sighting, leftAt).most < wentOutAt,
      () => `${describe(scan)} was made after the parcel last went out, and is refused as stale`,
    );
    if (!scan.verdicts.has('outdated')) {
      const isOld = sighting.moments.some(({ date }) => date < wentOutAt);
      const old = RECEIVABLE.includes(status) ? 'with the parcel back' : 'with the parcel out';
      this.world.count(
        isOld
          ? `Old scan refused, ${old}`
          : 'Limit: fresh scan refused after the clock went forward',
      );
    }
    return 'outdated';
  }

  /** A scan from before the parcel went out brings it back only where nobody could know better. */
  private checkReturn(scan: EntryOf<'scan'>, leftAt: Moment) {
    const { world } = this;
    const wentOutAt = this.wentOutAt.get(scan.number);
    if (wentOutAt === undefined) return;
    if (!isBefore(scan.sighting, wentOutAt)) return world.count('Parcel back in on a new scan');
    if (!this.isFull) return world.count('Limit: old scan received by the plain stand-in');

    const { least } = possibleAges(scan.sighting, leftAt);
    insist(
      world.date - least >= wentOutAt,
      () => `${describe(scan)} was made before the parcel last went out, and brought it back in`,
    );
    world.count(
      leftAt.date - least >= wentOutAt
        ? 'Limit: old scan received after the clock went back'
        : 'Limit: old scan received after a long way over the wire',
    );
  }

  private receive(scan: EntryOf<'scan'>, leftAt: Moment) {
    const status = this.statuses.get(scan.number);
    insist(RECEIVABLE.includes(status), () => `${describe(scan)} rewound a parcel from ${status}`);
    if (status !== 'in_warehouse') this.checkReturn(scan, leftAt);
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

  private close({ id, batchId, carries, note }: EntryOf<'closing'>) {
    const book = this.batches.get(batchId);
    insist(book, () => `${batchId} was closed, and the office never opened it`);
    for (const number of carries) book.scanned.add(number);
    book.history.push({ by: id, united: [...book.scanned] });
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
        book && [book.history.length > 0, sorted(book.scanned), [...book.notes].join('\n')],
      );
    }
  }
}
