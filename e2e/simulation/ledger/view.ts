import type { DayBook, Platform } from '../../../server/platform/state';
import type { Screen } from '../screen';
import type { Mishaps } from '../world/mishaps';
import { isApplied, statedBy, total, type Deed, type Entry, type EntryOf } from './entry';
import type { Handover, Ledger } from './ledger';

/** An expense's amount, or undefined for no such expense. */
type Version = number | undefined;

const versionOf = (entry?: Entry): Version =>
  entry?.kind === 'expense' ? entry.amount : undefined;

/**
 * What one phone can know of one courier's ledger. Every allowance on the figures is here, and a
 * lone phone on a steady platform gets only the first two:
 *
 * - A settlement does not count while the phone still shows its day.
 * - Work that was given up and reached the platform all the same may count or not, until the phone
 *   has caught up: two good refreshes in a row, with nothing pending and no lag.
 * - So may the other phone's work. It stays excused while no read tells of it, and its settlements
 *   do while this phone is asking the courier about a day that was settled there.
 * - An expense may show in any of its versions, or be absent, once both phones have touched it or
 *   the platform has lagged or been restored. After catching up it is as the platform has it.
 * - A reopened delivery may count or not until the phone has caught up, if its reopening was made
 *   on the other phone, was given up, or is missing from the reads of a platform that is not steady.
 */
export class View {
  /** The save under way. If the app is killed it stays in doubt until the courier looks again. */
  saving: { deeds: Deed[]; awaitsUndo(): boolean; inDoubt: boolean } | null = null;
  /** The same for an Undo. */
  undoing: { records: EntryOf<'outcome'>[]; inDoubt: boolean } | null = null;
  /** The screen as it was last checked. */
  screen: Screen | undefined;

  private readonly heard = new Set<Entry>();
  private caughtUp = { at: -Infinity, day: '', expenses: new Map<string, { amount: number }>() };

  constructor(
    readonly phone: string,
    readonly ledger: Ledger,
    private readonly platform: Platform,
    readonly mishaps: Mishaps,
  ) {}

  get ownEntries() {
    return this.ledger.entries.filter(({ phone }) => phone === this.phone);
  }

  knows(entry: Entry) {
    const wasReplacedTooLate = entry.givenUp === 'corrected' && isApplied(entry);
    return (entry.phone === this.phone && !wasReplacedTooLate) || this.heard.has(entry);
  }

  /** The phone has refreshed twice since this time, and shows this screen. */
  catchUp(since: number, { day }: Screen) {
    if (!this.mishaps.isSteadySince(since)) return;
    const shown = this.platform.daysByName.get(day?.officeId ?? '');
    const isFull = this.platform.mode === 'full';
    const isOutOfSight = day && (!shown || shown.hidden || shown.workDay.state === 'closed');
    if (isOutOfSight && !(isFull && shown?.settlement)) {
      // A full platform still lists its settlements.
      for (const { settlement } of isFull ? this.settledBefore(since) : [])
        this.heard.add(settlement);
      return;
    }
    const expenses = new Map(shown?.expenses);
    this.caughtUp = { at: since, day: isFull ? (day?.id ?? '') : '', expenses };
    for (const entry of this.ledger.entries) {
      if (this.isToldOf(entry, since, shown)) this.heard.add(entry);
    }
  }

  private settledBefore(time: number) {
    return this.ledger.handovers.filter(({ settlement }) => (settlement.appliedAt ?? time) < time);
  }

  private isToldOf(entry: Entry, since: number, shown: DayBook | undefined) {
    const settledSince = this.settledBefore(since);
    if (entry.kind === 'settlement') return settledSince.some((one) => one.settlement === entry);
    if (entry.kind === 'reopening') {
      const event = this.platform.reopened.get(entry.eventId)?.event;
      const isInSight =
        event?.workDayId === shown?.workDay.id ||
        this.ledger.find(entry.eventId)?.phone === this.phone;
      return entry.touchedAt < since && event !== undefined && isInSight;
    }
    if (entry.kind !== 'outcome') return false;
    // Cash that was both taken and handed over elsewhere leaves this phone's figure as it is.
    const wasHandedOver = settledSince.some(
      ({ settlement }) => settlement.phone === entry.phone && settlement.savedAt > entry.savedAt,
    );
    const isInDay = shown?.events.some(({ id }) => id === entry.id);
    const isRemembered =
      this.platform.mode === 'full' &&
      !isApplied(entry) &&
      !this.platform.days.at(-1)?.hidden &&
      this.platform.refusedEvents.has(`${this.ledger.courier}/${entry.id}`);
    return wasHandedOver || (entry.touchedAt < since && (isInDay || isRemembered));
  }

  /** A plain platform never tells of cash that it did not accept, even once it is handed over. */
  knowsPayment(record: Entry) {
    return (
      record.phone === this.phone ||
      (this.heard.has(record) && (this.platform.mode === 'full' || isApplied(record)))
    );
  }

  /**
   * A phone forgets a refused record with its day. A lagging route may then show the stop, and so
   * may one on which the other phone has reopened it, in a day that this one never saw.
   */
  mayHaveForgotten(shipmentId: string) {
    const mayShowAgain = (one: Entry) =>
      one.kind === 'reopening' ? !this.heard.has(one) : !this.mishaps.isSteadySince(one.savedAt);
    return this.ledger
      .storyOf(shipmentId)
      .some((one) => one.phone !== this.phone && isApplied(one) && mayShowAgain(one));
  }

  /** The least that the phone must know a recipient to have paid. */
  leastPaid(shipmentId: string, screen: Screen, isKnown = (record: Entry) => this.knows(record)) {
    const { ledger, mishaps } = this;
    const story = ledger.storyOf(shipmentId);
    // A restored platform may count a reopened delivery again. Until the phone has read the day,
    // that looks like a delivery from another phone.
    const isRevived = (one: Entry) =>
      ledger.isCounted(one) &&
      ledger.reopeningsOf(one).some((its) => isApplied(its) && !its.givenUp);
    if (story.some(isRevived)) return 0;
    const stated = story.map((deed, place) => {
      const mayBeUnknown = deed.kind === 'reopening' && deed.phone !== this.phone;
      if (mayBeUnknown || !isKnown(deed) || deed.givenUp === 'corrected') return 0;
      const isSure = !deed.givenUp && mishaps.isSteadySince(deed.savedAt);
      if (isSure && ledger.standsAfterAll(deed)) return deed.states ?? 0;
      // From a reopening on, each amount may replace the earlier ones.
      const next = story.findIndex(({ kind }, index) => index >= place && kind === 'reopening');
      const later = next < 0 ? [] : story.slice(next);
      return Math.min(deed.states ?? 0, ...later.flatMap((one) => statedBy(one) ?? []));
    });
    const isReopened = story.some(({ kind }) => kind === 'reopening');
    const known = isReopened ? this.handovers(screen).must : [];
    const charged = known.map((handover) => handover.charged.get(shipmentId) ?? 0);
    return Math.min(ledger.paidFor(shipmentId), Math.max(0, ...stated, ...charged));
  }

  /** The most that the phone may take a recipient to have paid. */
  mostPaid(shipmentId: string) {
    const story = this.ledger.storyOf(shipmentId);
    const mayMissRestatement = (deed: (typeof story)[number]) =>
      deed.takes < 0 && deed.phone !== this.phone && !(this.heard.has(deed) && isApplied(deed));
    const mayBeBehind =
      this.mayMissReopening(shipmentId) ||
      (story.some(({ kind }) => kind === 'reopening') && story.some(mayMissRestatement));
    const stated = mayBeBehind ? story.map(({ states = 0 }) => states) : [];
    return Math.max(this.ledger.paidFor(shipmentId), ...stated);
  }

  mayMissReopening(shipmentId: string) {
    return this.ledger
      .storyOf(shipmentId)
      .some((deed) => deed.kind === 'reopening' && this.mayCountOutcomeOf(deed));
  }

  mayCountOutcomeOf(reopening: EntryOf<'reopening'>) {
    const { ledger, mishaps } = this;
    if (this.heard.has(reopening) && mishaps.isSteadySince(this.caughtUp.at)) return false;
    if (reopening.phone !== this.phone) return true;
    // The app stops trusting a reopening that the reads lack once it stands in a settlement's way.
    const mayBeDoubted =
      !mishaps.isSteadySince(reopening.savedAt) &&
      ledger.ofKind('settlement').some((one) => one.place > reopening.place && one.refusals.size);
    const record = ledger.find(reopening.eventId);
    return record && isApplied(record) && (reopening.givenUp || mayBeDoubted);
  }

  /** The handovers that the figure on this screen must allow for, and those that it may. */
  handovers({ day, pastDays }: Screen) {
    const isOver = ({ settlement }: Handover) =>
      settlement.phone !== this.phone || settlement.day !== day?.id;
    const isAsking = pastDays.some(
      ({ isInDoubt, officeId }) => isInDoubt && this.platform.daysByName.get(officeId)?.settlement,
    );
    const isCertain = ({ settlement }: Handover) =>
      settlement.phone === this.phone || (this.heard.has(settlement) && !isAsking);
    const may = this.ledger.handovers.filter(isOver);
    return { may, must: may.filter(isCertain) };
  }

  /** A plain platform books a late outcome to its open day, and a restored one may join two days. */
  isOfShownDay({ id, day = '' }: Entry) {
    const shown = this.screen?.day;
    const book = this.platform.daysByName.get(shown?.officeId ?? '');
    return (
      day === shown?.id || day === shown?.officeId || book?.events.some((event) => event.id === id)
    );
  }

  /** The least and the most of the recipients' cash that this screen may count. */
  cashRange(screen: Screen): [number, number] {
    const { ledger } = this;
    const { may, must } = this.handovers(screen);
    const unheard = [...ledger.paid].map(([id, paid]) => {
      const elsewhere = ledger.recordsOf(id).filter((one) => !this.knows(one));
      return Math.min(
        paid,
        paid - this.leastPaid(id, screen) + total(elsewhere.map(({ typed }) => typed)),
      );
    });
    const givenBack = [...ledger.paid].map(([id, paid]) => this.mostPaid(id) - paid);
    return [
      Math.max(0, ledger.cashAfter(may) - total(unheard)),
      ledger.cashAfter(must) + total(givenBack),
    ];
  }

  /** How an expense may show on this screen. */
  versionsOf(expenseId: string, { day }: Screen): Version[] {
    const changes = this.ledger.changesTo(expenseId);
    const [first] = changes;
    const { caughtUp, mishaps } = this;
    const isAtRest = changes.every(({ touchedAt }) => touchedAt < caughtUp.at);
    if (isAtRest && caughtUp.day === day?.id && mishaps.isSteadySince(caughtUp.at)) {
      return [caughtUp.expenses.get(expenseId)?.amount];
    }
    const isCertain =
      mishaps.isSteadySince(first?.savedAt ?? 0) &&
      changes.every((one) => one.phone === this.phone && !(one.givenUp && isApplied(one)));
    if (!isCertain) return [undefined, ...changes.map(versionOf)];

    const last = changes.filter(({ givenUp }) => !givenUp).pop();
    // One that came too late for its own day stays in the figure until it is corrected or discarded.
    if (last?.day !== day?.id)
      return [undefined, last && !isApplied(last) ? versionOf(last) : undefined];
    return [versionOf(last)];
  }
}
