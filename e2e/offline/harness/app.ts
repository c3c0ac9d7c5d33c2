import { credentials, standIn } from '../../support/wire/client';
import { startShift, submitSettlement } from '../../../src/store/commands/day';
import { saveExpense, type Receipt } from '../../../src/store/commands/expenses';
import { launch } from '../../../src/store/commands/launch';
import { recordOutcomes } from '../../../src/store/commands/outcomes';
import { discardAction, sendAll, syncNow } from '../../../src/store/commands/pending';
import { keepPhoto } from '../../../src/store/commands/photos';
import { reopenOutcome } from '../../../src/store/commands/reopen';
import { signIn } from '../../../src/store/commands/session';
import { makeStore, type Store, type Thunk } from '../../../src/store/makeStore';
import { selectHistory, selectUnseenChanges } from '../../../src/store/selectors/books';
import {
  selectCashToHandOver,
  selectCollected,
  selectOutstanding,
  selectSums,
  selectTakings,
  selectUnaccepted,
} from '../../../src/store/selectors/cash';
import { selectDay } from '../../../src/store/selectors/day';
import { selectMending } from '../../../src/store/selectors/mending';
import { selectQueue } from '../../../src/store/selectors/outbox';
import { selectStop } from '../../../src/store/selectors/route';
import { endUndoWait } from '../../../src/store/sync/undoWait';
import { wireTotals } from '../../../src/utils/domain/courier/cash';
import type { OutcomeReport } from '../../../src/utils/domain/courier/outcome';
import { WatchedPhone } from './watchedPhone';

function present<T>(value: T | null | undefined, what: string): T {
  if (value == null) throw new Error(`There is no ${what}`);
  return value;
}

/** The real store, used as the screens use it. Each step resolves once sync has come to rest. */
export class App {
  private store: Store;
  private stopListening?: () => void;

  constructor(readonly phone = new WatchedPhone(`${standIn().url}/api`)) {
    this.store = makeStore(phone.device());
  }

  static async signedIn(name = 'courier') {
    const app = new App();
    await app.relaunch();
    await app.signIn(name);
    return app;
  }

  static async onShift() {
    const app = await App.signedIn();
    await app.run(startShift());
    return app;
  }

  /** Kills the app, if it runs, and starts it again on the same disk. */
  async relaunch() {
    this.phone.kill();
    this.stopListening?.();
    this.store = makeStore(this.phone.device());
    this.stopListening = await this.run(launch());
  }

  async run<Result>(command: Thunk<Result>): Promise<Awaited<Result>> {
    const result = await this.store.dispatch(command);
    await this.phone.rest();
    return result;
  }

  signIn = (name: string) => this.run(signIn(credentials(name)));
  /** Pull to refresh, which also sends what is due. */
  retry = () => this.run(syncNow());
  sendAll = () => this.run(sendAll());
  wait = (seconds: number) => this.phone.clock.advance(seconds * 1000, () => this.phone.rest());
  goOffline = () => this.phone.setAirplaneMode(true);

  async goOnline() {
    this.phone.setAirplaneMode(false);
    await this.phone.rest();
  }

  takePhoto = async (content: string) => present(await this.run(keepPhoto(content)), 'photo');

  /** Stops go by their number in the demo data, where 1 has 20.00 to collect and 2 has 35.50. */
  save(numbers: number[], report: Partial<OutcomeReport> = {}, photoId?: string) {
    const inputs = numbers.map((number) => {
      const parcel = present(this.stop(number), `stop ${number}`);
      const exchangeTakenBack = parcel.type === 'exchange' || undefined;
      const due = { outcome: 'delivered', codCollected: parcel.codAmount } as const;
      const stated = { ...due, exchangeTakenBack, ...report };
      return { shipmentId: parcel.id, parcel, photoId, report: stated };
    });
    return this.run(recordOutcomes(inputs));
  }

  /** Saves one outcome, and does not wait for Undo. */
  async deliver(number: number, report: Partial<OutcomeReport> = {}, photoId?: string) {
    const result = await this.save([number], report, photoId);
    await this.run(endUndoWait());
    return result;
  }

  async fail(number: number, photo = 'door') {
    const report = { outcome: 'failed', reason: 'not_at_home', codCollected: undefined } as const;
    return this.deliver(number, report, await this.takePhoto(photo));
  }

  reopen(number: number, { cashHeld = false } = {}) {
    const outcome = present(this.day.outcomes.get(`shipment-${number}`), 'outcome');
    return this.run(reopenOutcome(outcome, { reason: 'wrong_outcome', cashHeld }));
  }

  spend = (id: string, amount: number, receipt: Receipt = 'unchanged') =>
    this.run(saveExpense(id, { category: 'fuel', amount }, receipt));

  discardFirst = () => this.run(discardAction(present(this.queue[0], 'queued action').id));

  review = () => present(selectSums(this.state), 'total');
  settle = (review = this.review()) => this.run(submitSettlement(review));

  stop = (number: number) => selectStop(this.state, `shipment-${number}`);
  mending = (number: number) => selectMending(this.state, `shipment-${number}`)?.way;
  attemptsAt = (route: string) => this.phone.attempts.filter((one) => one.route === route);

  get state() {
    return this.store.getState();
  }
  get day() {
    return selectDay(this.state);
  }
  get queue() {
    return selectQueue(this.state);
  }
  get takings() {
    return selectTakings(this.state);
  }
  get collected() {
    return selectCollected(this.state);
  }
  get outstanding() {
    return selectOutstanding(this.state);
  }
  /** As they go on the wire. */
  get totals() {
    const sums = selectSums(this.state);
    return sums && wireTotals(sums);
  }
  /** The one figure on screen. */
  get toHandOver() {
    return selectCashToHandOver(this.state);
  }
  get pastDays() {
    return selectHistory(this.state).days;
  }
  /** Such as `amount shipment-9`. */
  get changes() {
    return selectUnseenChanges(this.state).map(({ kind, id }) => `${kind} ${id}`);
  }
  get unaccepted() {
    return selectUnaccepted(this.state);
  }
}
