import type { DayBook, Platform } from '../../../server/platform/state';
import {
  isApplied,
  SAME_PHOTO,
  statedBy,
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
  /** By shipment, what the office has settled for it, whatever the courier gave back. */
  charged: Map<string, number>;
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

/** The cash that these days have for a parcel, in their takings or carried beside them. */
export const bookedFor = (id: string, days: readonly DayBook[]) =>
  total(
    days.flatMap(({ events, settlement }) => [
      ...events.map(({ shipmentId, codCollected }) => (shipmentId === id && codCollected) || 0),
      ...(settlement?.unacceptedCash ?? []).map((line) =>
        line.shipmentId === id ? line.amount : 0,
      ),
    ]),
  );

/** One courier's pocket, counted at the doors and at the office, with none of the app's rules. */
export class Ledger {
  readonly entries: Entry[] = [];
  /** They have left `entries`, as if they had never been saved. */
  readonly undone: Entry[] = [];
  handovers: Handover[] = [];

  /** By shipment, what has changed hands at its door. No refusal gives it back. */
  private readonly taken = new Map<string, number>();

  constructor(
    readonly courier: string,
    private readonly platform: Platform,
  ) {}

  /** By shipment, what the courier answers for. */
  get paid() {
    return new Map([...this.taken.keys()].map((id) => [id, this.paidFor(id)]));
  }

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

  /** A parcel's outcomes and reopenings, in the order in which they were saved. */
  storyOf(shipmentId: string) {
    return this.entries.filter(
      (entry): entry is EntryOf<'outcome' | 'reopening'> =>
        'shipmentId' in entry && entry.shipmentId === shipmentId,
    );
  }

  reopeningsOf({ id }: Entry) {
    return this.ofKind('reopening').filter(({ eventId }) => eventId === id);
  }

  /** The platform counts this outcome, and any reopening of it is known to have failed. */
  standsAfterAll(record: Entry) {
    const reopenings = this.reopeningsOf(record);
    // A 404 only says that the platform had no such outcome, which leaves nothing to tell.
    const hasFailed = ({ givenUp, refusals }: Entry) =>
      givenUp === 'refused' ? [...refusals].some((status) => status !== 404) : givenUp;
    // A phone cannot tell an outcome that a restore has lost from one that the reads lag behind.
    const isUndisputed = isApplied(record) && !record.givenUp && record.refusals.size === 0;
    const seemsCounted =
      reopenings.length > 0 && isUndisputed && !this.platform.reopened.has(record.id);
    return reopenings.every(hasFailed) && (seemsCounted || this.isCounted(record));
  }

  isCounted(record: { id: string }) {
    return this.platform.days.some(({ events }) => events.some(({ id }) => id === record.id));
  }

  changesTo(expenseId: string) {
    return this.onTopicOf({ kind: 'deletion', expenseId });
  }

  takenFor(shipmentId: string) {
    return this.taken.get(shipmentId) ?? 0;
  }

  /** What was taken at the door. Cash that went back is made good if the office counts it still. */
  paidFor(shipmentId: string) {
    const story = this.storyOf(shipmentId);
    if (story.every(({ kind }) => kind === 'outcome')) return this.takenFor(shipmentId);
    // A reopening that fails leaves all as it was, with any refused cash that it gave back too.
    const last = story.filter((one) => statedBy(one) !== undefined).pop();
    const isVoid =
      last?.kind === 'reopening' &&
      story.some((one) => one.id === last.eventId && this.standsAfterAll(one));
    return Math.max(
      this.takenFor(shipmentId) - (isVoid ? last.takes : 0),
      ...story.map((one) => (this.standsAfterAll(one) && one.states) || 0),
      ...this.handovers.map(({ charged }) => charged.get(shipmentId) ?? 0),
    );
  }

  /** The recipients' cash that the pocket holds after these handovers. */
  cashAfter(handovers: readonly Handover[] = this.handovers) {
    return total(this.paid.values()) - total(handovers.map(({ cash }) => cash));
  }

  enter(
    deed: Deed,
    facts: Pick<Entry, 'id' | 'phone' | 'day' | 'savedAt' | 'awaitsUndo'>,
    isSteady: boolean,
  ): Entry {
    const entry: Entry = {
      ...deed,
      ...facts,
      place: this.entries.length + this.undone.length,
      photos: this.photosOf(deed, facts.phone, isSteady),
      tries: 0,
      wasSent: false,
      touchedAt: facts.savedAt,
      refusals: new Set(),
      isDiscarding: false,
    };
    this.entries.push(entry);
    if ('takes' in deed) this.take(deed.shipmentId, deed.takes);
    return entry;
  }

  undo(entry: EntryOf<'outcome'>) {
    this.undone.push(...this.entries.splice(this.entries.indexOf(entry), 1));
    this.take(entry.shipmentId, -entry.takes);
  }

  private take(shipmentId: string, amount: number) {
    this.taken.set(shipmentId, this.takenFor(shipmentId) + amount);
  }

  /** The figure that the courier approved changes hands when the platform accepts it. */
  handOver(settlement: EntryOf<'settlement'>) {
    this.undoHandover((earlier) => earlier.day === settlement.day);
    const cash = settlement.figure + deductedBy(settlement.deductions, this.handovers);
    const charged = new Map(
      [...this.taken.keys()].map((id) => [id, this.chargedFor(id, settlement)]),
    );
    this.handovers.push({ settlement, cash, charged });
  }

  /**
   * What a settlement makes final for a parcel: its day's delivery, reopened or not, and the cash
   * that it carries. That may since have gone back, or while the other phone was in hand.
   */
  private chargedFor(shipmentId: string, { id, phone, savedAt }: Entry) {
    const story = this.storyOf(shipmentId);
    const settled = this.platform.days.filter(
      ({ settlement, workDay }) => settlement && workDay.courierId === this.courier,
    );
    const events = settled.find(({ settlement }) => settlement?.id === id)?.events ?? [];
    const mayBeOutdated = story.some(
      (one) => one.takes < 0 && (one.phone !== phone || one.savedAt > savedAt),
    );
    const stated = story
      .filter((one) => mayBeOutdated || events.some((event) => event.id === one.id))
      .map(({ states = 0 }) => states);
    return Math.min(bookedFor(shipmentId, settled), Math.max(this.paidFor(shipmentId), ...stated));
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
