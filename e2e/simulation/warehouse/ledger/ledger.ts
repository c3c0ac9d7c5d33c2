import type { SaveResult } from '../../../../src/store/commands/enqueue';
import type { Moment } from '../../world/phone';
import {
  isPending,
  isUnflagged,
  rowNameOf,
  topicOf,
  type Deed,
  type Entry,
  type EntryOf,
  type Order,
  type ParcelEntry,
  type Scan,
  type Sighting,
} from './entry';

/** A tap under way. If the app is killed it stays in doubt until the operator looks again. */
export interface Saving {
  deed: Deed;
  /** The app decides at some moment of the tap, so these hold what was true at any of them. */
  moments: Moment[];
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
  /** The batches whose result has shown a colleague's scans. */
  readonly sharedResults = new Set<string>();
  batchesShown: string[] = [];

  private readonly counts = new Map<string, Map<string, Sighting>>();

  constructor(
    readonly operator: string,
    readonly count: (move: string) => void,
  ) {}

  find(id: string) {
    return this.entries.find((entry) => entry.id === id);
  }

  ofKind<Kind extends Order['kind']>(kind: Kind) {
    return this.entries.filter((entry): entry is EntryOf<Kind> => entry.kind === kind);
  }

  /** The numbers counted for a batch, and not yet known to be on the platform. */
  counted(batchId: string) {
    const numbers = this.counts.get(batchId) ?? new Map<string, Sighting>();
    this.counts.set(batchId, numbers);
    return numbers;
  }

  sightings() {
    return [...this.counts.values()].flatMap((counted) => [...counted.values()]);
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
  refusedOn(order: Order | Scan) {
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
    // A scan that waits for a flagged creation must not look accepted.
    for (const creation of this.ofKind('creation')) {
      const isFlagged = creation.standing === 'flagged' || creation.standing === 'refused';
      const name = rowNameOf(creation);
      if (isFlagged && rows.get(name)?.standing === 'waiting') rows.set(name, creation);
    }
    return rows;
  }

  /** What signing out deletes: accepted closings, and all that was done to a parcel with no flag. */
  acceptedWork(): Entry[] {
    const rows = this.rows();
    return this.entries.filter((entry) => {
      if (entry.kind === 'closing') return entry.standing === 'acknowledged';
      const row = rows.get(rowNameOf(entry));
      return row && isUnflagged(row) && !isPending(entry);
    });
  }

  /** The order takes the place of `refused`, and makes void what waited behind that. */
  enter(order: Order, id: string, refused?: Entry): Entry {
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
      carries: order.kind === 'closing' ? [...this.counted(order.batchId).keys()] : [],
      standing: 'waiting',
      refusals: new Set(),
      verdicts: new Set(),
      applied: false,
      mayBeDiscarded: false,
      mayBeCleared: false,
      isGone: false,
    };
    this.entries.push(entry);
    return entry;
  }

  /**
   * A new scan stands for the unsent ones, and a creation answers a scan that found nothing. A scan
   * of a number that the parcel in hand has lost must not receive that number's shipment.
   */
  private overrule(correction: Order, refused: Entry) {
    if (correction.kind === 'closing') return;
    const lost =
      refused.kind === 'creation' && refused.number !== correction.number && refused.number;
    for (const counted of this.counts.values()) {
      const sighting = lost && counted.get(lost);
      if (sighting) sighting.isRenumbered = true;
    }
    for (const scan of this.ofKind('scan')) {
      if (scan.place < refused.place) continue;
      if (scan.number === correction.number) {
        const isVoid = correction.kind === 'scan' ? isPending(scan) : scan.standing === 'rejected';
        if (isVoid) scan.standing = 'discarded';
      } else if (scan.number === lost && isPending(scan)) {
        scan.standing = scan.sighting.batchId ? 'refused' : 'discarded';
        this.count(`Scan ${scan.sighting.batchId ? 'flagged' : 'dropped'} with a corrected number`);
      }
    }
  }
}
