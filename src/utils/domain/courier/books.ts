import type { Parcel, Records } from '../model.ts';
import type { Action, Intent, Progress } from '../queue/action.ts';
import { isoTime } from '../time.ts';
import { withChanges, type Change } from './changes.ts';
import { deriveDay, type Day } from './day.ts';
import { indexHistory, type History, type PastDay } from './history.ts';
import { journalUpTo, readJournal, type Journal } from './journal.ts';

export interface Books {
  courierId: string;
  actions: readonly Action[];
  lastSeq: number;
  history: History;
  changes: Change[];
  records: Pick<Records, 'shipments' | 'payouts'> | null;
}

/** What has to be stored, all of it or none. */
export interface Amendment {
  actions?: Action[];
  days?: PastDay[];
  changes?: Change[];
}

/** A working copy of a courier's books, which remembers what was changed in it. */
export class Draft {
  readonly courierId: string;
  records: Books['records'];
  lastSeq: number;
  history: History;
  changes: Change[];

  private readonly actions: Map<number, Action>;
  private readonly written = new Map<number, Action>();
  private readonly writtenDays = new Map<string, PastDay>();
  private readJournal: Journal | undefined;

  constructor(
    books: Books,
    readonly now: number,
    readonly newId: () => string,
  ) {
    this.courierId = books.courierId;
    this.records = books.records;
    this.lastSeq = books.lastSeq;
    this.history = books.history;
    this.changes = books.changes;
    this.actions = new Map(books.actions.map((action) => [action.seq, action]));
  }

  get journal(): Journal {
    return (this.readJournal ??= readJournal([...this.actions.values()], this.history));
  }

  get amendment(): Required<Amendment> {
    const [actions, days] = [[...this.written.values()], [...this.writtenDays.values()]];
    return { actions, days, changes: this.changes };
  }

  /** The day as the screens show it. With `upTo`, as it was at that sequence number. */
  deriveDay(upTo = Infinity): Day {
    return deriveDay(this.records, journalUpTo(this.journal, upTo), this.history, this.courierId);
  }

  update({ seq }: Action, progress: Partial<Progress>) {
    const action = this.actions.get(seq);
    const keys = Object.keys(progress) as (keyof Progress)[];
    if (action && keys.some((key) => action[key] !== progress[key])) {
      this.put({ ...action, ...progress });
    }
  }

  /** Gives an adopted action its parcel, if the route had not loaded when it was adopted. */
  describe(action: Action<'recordOutcome' | 'reopen'>, parcel: Parcel) {
    this.put({ ...action, parcel });
  }

  /**
   * Adds to the journal an action that the platform has and this phone lacks, such as another
   * phone's.
   */
  adopt(id: string, intent: Intent, progress: Partial<Progress> = {}) {
    const head = { id, seq: ++this.lastSeq, createdAt: isoTime(this.now) };
    this.put({
      ...intent,
      ...head,
      state: 'acknowledged',
      attempts: 0,
      adopted: true,
      ...progress,
    });
  }

  file(day: PastDay) {
    this.writtenDays.set(day.id, day);
    this.history = indexHistory([...this.history.days.filter(({ id }) => id !== day.id), day]);
    this.readJournal = undefined;
  }

  announce(news: readonly Change[]) {
    this.changes = withChanges(this.changes, news);
  }

  private put(action: Action) {
    this.actions.set(action.seq, action);
    this.written.set(action.seq, action);
    this.readJournal = undefined;
  }
}
