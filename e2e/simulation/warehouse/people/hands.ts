import type { Command } from '../../../../src/store/commands/enqueue';
import { insist } from '../../ledger/violation';
import { attempt, Gestures, type Post } from '../../people/gestures';
import type { Disk } from '../../world/disk';
import { describe, type Deed } from '../ledger/entry';
import type { Ledger, Saving } from '../ledger/ledger';
import type { ScreenAudit } from '../ledger/screenAudit';
import type { Stock } from '../ledger/stock';
import { readScreen } from '../screen';

/** One phone in the warehouse. */
export interface Station extends Post {
  disk: Disk;
  audit: ScreenAudit;
  stock: Stock;
  /** Of the operators who use this phone. */
  ledgers: readonly Ledger[];
}

export const withApp = <Result>(station: Station, use: (hands: Hands) => Promise<Result>) =>
  attempt(new Hands(station), use);

/** The gestures that an operator's screens allow, each entered in the ledger as it is made. */
export class Hands extends Gestures<Station> {
  get screen() {
    return readScreen(this.app.store.getState());
  }

  /** Undefined while a courier has the phone. */
  get ownLedger() {
    const { user } = this.session;
    return this.stage.ledgers.find(({ operator }) => operator === user);
  }

  get ledger(): Ledger {
    if (!this.ownLedger) throw new Error('No operator is signed in');
    return this.ownLedger;
  }

  /** Tries once more after being told that the disk refused it. */
  async save(deed: Deed, command: Command) {
    if ((await this.saveOnce(deed, command)) !== 'storage') return;
    await this.linger();
    await this.saveOnce(deed, command);
  }

  private async saveOnce(deed: Deed, command: Command) {
    const { ledger } = this;
    const { audit, faults } = this.stage;
    const saving: Saving = {
      deed,
      moments: [],
      rightAnswers: new Set(),
      isEntered: false,
      inDoubt: false,
    };
    ledger.saving = saving;
    audit.check();
    const isDouble = faults.strikes('doubleTap');
    this.note(`${describe(deed)}${isDouble ? ', twice' : ''}`);

    const taps = isDouble ? [command, command] : [command];
    const countIf = (hasMet: boolean, mishap: string) =>
      hasMet && deed.kind === 'closing' && ledger.count(`Closing ${mishap}`);
    countIf(isDouble, 'tapped twice');
    const answers = await Promise.all(taps.map((tap) => this.tapAndWait(tap))).finally(() => {
      saving.inDoubt = !this.app.process.alive;
      countIf(saving.inDoubt, 'killed while saving');
    });
    countIf(answers.includes('storage'), 'refused by the disk');
    audit.check();
    ledger.saving = null;
    if (answers[0] !== 'saved') this.note(`is told ${answers.join(' and ')}`);

    insist(
      answers.filter((answer) => answer === 'saved').length === Number(saving.isEntered),
      () => `${describe(deed)} answered ${answers}, and is ${saving.isEntered ? '' : 'not '}shown`,
    );
    answers.forEach((answer, index) =>
      insist(
        saving.rightAnswers.has(answer) || answer === 'storage' || (index && answer === 'ignored'),
        () => `${describe(deed)} answered ${answer}, and not ${[...saving.rightAnswers]}`,
      ),
    );
    return answers[0];
  }
}
