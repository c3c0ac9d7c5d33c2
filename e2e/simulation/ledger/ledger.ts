import {
  isGivenUp,
  isPending,
  SAME_PHOTO,
  topicOf,
  type Deed,
  type Entry,
  type EntryOf,
} from './entry';

/** An expense as it may stand, or null for none. */
export type ExpenseVersion = EntryOf<'expense'> | null;

/** One courier's books, kept from what was done and without any of the app's rules or sums. */
export class Ledger {
  readonly entries: Entry[] = [];
  /** The save under way. If the app is killed it stays in doubt until the courier looks again. */
  saving: { deed: Deed; dayId: string; inDoubt: boolean } | null = null;
  /** By day, the date that the screen first gave it. */
  readonly datesShown = new Map<string, string>();
  /** By day, the payouts that the screen has shown so far. */
  readonly payoutsShown = new Map<string, number>();

  constructor(readonly courier: string) {}

  find(id: string) {
    return this.entries.find((entry) => entry.id === id);
  }

  ofKind<Kind extends Deed['kind']>(kind: Kind) {
    return this.entries.filter((entry): entry is EntryOf<Kind> => entry.kind === kind);
  }

  /** Saving on a topic with a refused entry corrects it, and overrides what waited behind it. */
  enter(deed: Deed, id: string, dayId: string): Entry {
    const photos = this.photosOf(deed);
    const pending = this.entries.filter((one) => isPending(one) && topicOf(one) === topicOf(deed));
    const corrected = pending.find(({ standing }) => standing === 'refused');
    if (corrected) {
      corrected.standing = 'replaced';
      for (const held of pending) held.mayBeDiscarded ||= held.place > corrected.place;
    }
    const number = this.entries.length;
    const entry: Entry = {
      ...deed,
      id,
      dayId,
      number,
      place: corrected?.place ?? number,
      photos,
      standing: 'waiting',
      wasFlagged: false,
      mayBeDiscarded: false,
      refusedByPlatform: false,
      settled: false,
    };
    this.entries.push(entry);
    return entry;
  }

  private photosOf(deed: Deed) {
    if (!('photo' in deed)) return [null];
    if (deed.photo !== SAME_PHOTO) return [deed.photo];
    const versions = deed.kind === 'expense' ? this.versionsOf(deed.expenseId) : [];
    return versions.flatMap((version) => version?.photos ?? [null]);
  }

  /**
   * By shipment, the cash in the courier's pocket. A parcel is paid for once, however often its
   * delivery is recorded, and neither a rejection nor a discard gives the money back.
   */
  cashHeld(counts: (entry: Entry) => boolean = () => true): Map<string, number> {
    const held = new Map<string, number>();
    for (const entry of this.ofKind('outcome')) {
      if (entry.settled || entry.standing === 'replaced' || !counts(entry)) continue;
      if (entry.cash > (held.get(entry.shipmentId) ?? 0)) held.set(entry.shipmentId, entry.cash);
    }
    return held;
  }

  expenseChanges() {
    return this.entries.filter((entry) => entry.kind === 'expense' || entry.kind === 'deletion');
  }

  /**
   * The courier's last word on an expense. A discarded change that reached the platform all the
   * same is a second right answer, since the phone learns of it only at a refresh.
   */
  versionsOf(expenseId: string): ExpenseVersion[] {
    const changes = this.expenseChanges().filter(
      (change) => change.expenseId === expenseId && !change.settled,
    );
    const last = changes.filter((change) => !isGivenUp(change)).pop();
    const lastArrival = last ? (last.applied ?? Infinity) : 0;
    const unintended = changes.filter(
      (change) => isGivenUp(change) && (change.applied ?? 0) > lastArrival,
    );
    return [last, ...unintended].map((change) => (change?.kind === 'expense' ? change : null));
  }

  /** The settlement with which the platform closed this day. */
  closing(dayId: string) {
    return this.ofKind('settlement').find((entry) => entry.dayId === dayId && entry.applied);
  }

  /** What was saved after a discarded settlement, and came too late for its day, stays open. */
  settle({ number, dayId }: EntryOf<'settlement'>) {
    for (const entry of this.entries) {
      if (entry.number <= number || (entry.applied && entry.dayId === dayId)) entry.settled = true;
    }
  }
}
