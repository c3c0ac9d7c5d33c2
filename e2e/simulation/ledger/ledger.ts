import {
  isApplied,
  SAME_PHOTO,
  topicOf,
  total,
  type Deduction,
  type Deed,
  type Entry,
  type EntryOf,
} from './entry';

/** A settlement that the office took, with the recipients' cash that it accounted for. */
export interface Handover {
  settlement: EntryOf<'settlement'>;
  cash: number;
}

/** What these expenses and payouts take off a figure. Each comes off only once. */
export function deductedBy(deductions: readonly Deduction[], earlier: readonly Handover[]) {
  const before = new Map(
    earlier.flatMap(({ settlement }) =>
      settlement.deductions.map(({ id, amount }) => [id, amount]),
    ),
  );
  return total(deductions.map(({ id, amount }) => amount - (before.get(id) ?? 0)));
}

/** One courier's pocket, counted at the doors and at the office, with none of the app's rules. */
export class Ledger {
  readonly entries: Entry[] = [];
  /** By shipment, what its recipient has paid this courier. No refusal gives it back. */
  readonly paid = new Map<string, number>();
  handovers: Handover[] = [];

  constructor(readonly courier: string) {}

  find(id: string) {
    return this.entries.find((entry) => entry.id === id);
  }

  ofKind<Kind extends Deed['kind']>(kind: Kind) {
    return this.entries.filter((entry): entry is EntryOf<Kind> => entry.kind === kind);
  }

  onTopicOf(deed: Deed) {
    const topic = topicOf(deed);
    return this.entries.filter((entry) => topicOf(entry) === topic);
  }

  recordsOf(shipmentId: string) {
    return this.ofKind('outcome').filter((entry) => entry.shipmentId === shipmentId);
  }

  changesTo(expenseId: string) {
    return this.onTopicOf({ kind: 'deletion', expenseId });
  }

  paidFor(shipmentId: string) {
    return this.paid.get(shipmentId) ?? 0;
  }

  /** The recipients' cash that the pocket holds after these handovers. */
  cashAfter(handovers: readonly Handover[] = this.handovers) {
    return total(this.paid.values()) - total(handovers.map(({ cash }) => cash));
  }

  enter(
    deed: Deed,
    facts: Pick<Entry, 'id' | 'phone' | 'day' | 'savedAt'>,
    isSteady: boolean,
  ): Entry {
    const entry: Entry = {
      ...deed,
      ...facts,
      place: this.entries.length,
      photos: this.photosOf(deed, facts.phone, isSteady),
      tries: 0,
      wasSent: false,
      touchedAt: facts.savedAt,
      refusals: new Set(),
      isDiscarding: false,
    };
    this.entries.push(entry);
    if (deed.kind === 'outcome') {
      this.paid.set(deed.shipmentId, this.paidFor(deed.shipmentId) + deed.takes);
    }
    return entry;
  }

  /** The figure that the courier approved changes hands when the platform accepts it. */
  handOver(settlement: EntryOf<'settlement'>) {
    this.undoHandover((earlier) => earlier.day === settlement.day);
    const cash = settlement.figure + deductedBy(settlement.deductions, this.handovers);
    this.handovers.push({ settlement, cash });
  }

  /** A restore can undo a settlement before its phone hears of it. No cash has moved then. */
  undoHandover(isUndone: (settlement: Entry) => boolean) {
    this.handovers = this.handovers.filter(({ settlement }) => !isUndone(settlement));
  }

  /** A kept receipt is the last one, unless there is doubt about which version the form showed. */
  private photosOf(deed: Deed, phone: string, isSteady: boolean) {
    if (!('photo' in deed)) return [null];
    if (deed.photo !== SAME_PHOTO) return [deed.photo];
    const versions = this.onTopicOf(deed);
    const last = versions.at(-1);
    const isPlain =
      isSteady && versions.every((one) => one.phone === phone && isApplied(one) && !one.givenUp);
    return isPlain && last ? last.photos : [null, ...versions.flatMap(({ photos }) => photos)];
  }
}
