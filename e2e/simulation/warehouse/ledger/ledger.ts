import type { SaveResult } from '../../../../src/store/commands/enqueue';
import {
  isPending,
  rowNameOf,
  topicOf,
  type Deed,
  type Entry,
  type EntryOf,
  type Order,
  type ParcelEntry,
} from './entry';

/** A tap under way. If the app is killed it stays in doubt until the operator looks again. */
export interface Saving {
  deed: Deed;
  /** The app decides at some moment of the tap, so these hold what was true at any of them. */
  times: Set<number>;
  rightAnswers: Set<SaveResult>;
  isEntered: boolean;
  inDoubt: boolean;
}

/** One operator's books, kept from what was done and without any of the app's rules or counts. */
export class Ledger {
  readonly entries: Entry[] = [];
  saving: Saving | null = null;
  isSigningOut = false;
  /** The batches that this operator has seen reach the platform in full. */
  readonly sentBatches = new Set<string>();
  batchesShown: string[] = [];

  private readonly counts = new Map<string, Set<string>>();

  constructor(readonly operator: string) {}

  find(id: string) {
    return this.entries.find((entry) => entry.id === id);
  }

  ofKind<Kind extends Order['kind']>(kind: Kind) {
    return this.entries.filter((entry): entry is EntryOf<Kind> => entry.kind === kind);
  }

  /** The numbers counted for a batch, and not yet known to be on the platform. */
  counted(batchId: string): Set<string> {
    const numbers = this.counts.get(batchId) ?? new Set();
    this.counts.set(batchId, numbers);
    return numbers;
  }

  begunBatches() {
    return [...this.counts].flatMap(([batchId, numbers]) => (numbers.size > 0 ? [batchId] : []));
  }

  isLocked(batchId: string) {
    return this.ofKind('closing').some(
      (entry) => entry.batchId === batchId && isPending(entry) && entry.standing !== 'refused',
    );
  }

  /** The refused entry that saving this order would correct. */
  refusedOn(order: Order) {
    return this.entries.find(
      (entry) => entry.standing === 'refused' && topicOf(entry) === topicOf(order),
    );
  }

  /** By name, the entry that each row of the running list stands for. */
  rows(): Map<string, ParcelEntry> {
    const rows = new Map<string, ParcelEntry>();
    for (const entry of this.entries) {
      if (entry.kind === 'closing' || entry.isGone || entry.standing === 'discarded') continue;
      const name = rowNameOf(entry);
      if (entry.place > (rows.get(name)?.place ?? -1)) rows.set(name, entry);
    }
    return rows;
  }

  /** What signing out deletes: all that was done to a parcel whose row the platform accepted. */
  acceptedRows(): Entry[] {
    const rows = this.rows();
    return this.entries.filter(
      (entry) =>
        entry.kind !== 'closing' &&
        !isPending(entry) &&
        rows.get(rowNameOf(entry))?.standing === 'acknowledged',
    );
  }

  enter(order: Order, id: string, times: number[]): Entry {
    const refused = this.refusedOn(order);
    const replaced = order.kind === 'scan' ? undefined : refused;
    if (refused) this.overrule(order, refused);
    if (replaced) Object.assign(replaced, { standing: 'replaced', isGone: true });

    const { length } = this.entries;
    const keepsNumber =
      replaced?.kind === 'creation' &&
      order.kind === 'creation' &&
      replaced.number === order.number;
    const entry: Entry = {
      ...order,
      id,
      place: replaced?.place ?? length,
      since: keepsNumber ? replaced.since : length,
      times,
      carries: order.kind === 'closing' ? [...this.counted(order.batchId)] : [],
      standing: 'waiting',
      refusals: new Set(),
      applied: false,
      mayBeDiscarded: false,
      mayBeCleared: false,
      isGone: false,
    };
    this.entries.push(entry);
    return entry;
  }

  /** A new scan stands for the unsent ones, and a creation answers a scan that found nothing. */
  private overrule(correction: Order, refused: Entry) {
    if (correction.kind === 'closing') return;
    for (const scan of this.ofKind('scan')) {
      if (scan.number !== correction.number || scan.place < refused.place) continue;
      const isVoid = correction.kind === 'scan' ? isPending(scan) : scan.standing === 'rejected';
      if (isVoid) scan.standing = 'discarded';
    }
  }
}
