import type { State } from '../../../../src/store/makeStore';
import { insist } from '../../ledger/violation';
import type { Phone } from '../../world/phone';
import type { World } from '../../world/world';
import { readScreen, type Screen } from '../screen';
import { checkBatches } from './checkBatches';
import { checkActions, checkRows } from './checkList';
import { checkResults } from './checkResults';
import { enterNewActions } from './enterActions';
import type { Ledger } from './ledger';
import { rightAnswers } from './rightAnswers';
import { followStays } from './stays';
import type { Stock } from './stock';

/** The parts of the state that an operator's screens are made from. */
const SHOWN = ['session', 'records', 'outbox', 'intake'] as const;

/** Holds one phone's screen against its operators' ledgers, after every step. */
export class ScreenAudit {
  private checked: State | undefined;

  constructor(
    private readonly world: World,
    private readonly phone: Phone,
    private readonly ledgers: readonly Ledger[],
    private readonly stock: Stock,
  ) {}

  check() {
    const state = this.phone.app?.store.getState();
    if (state && SHOWN.some((part) => state[part] !== this.checked?.[part])) {
      this.checkScreen(readScreen(state));
    }
    this.checked = state;
    for (const ledger of this.ledgers) {
      this.followTap(ledger);
      followStays(ledger, this.phone.time, this.stock);
    }
  }

  private followTap(ledger: Ledger) {
    const { saving } = ledger;
    if (!saving || saving.inDoubt) return;
    const { time } = this.phone;
    if (!saving.isEntered) saving.moments.push(this.phone.moment);
    for (const answer of rightAnswers(ledger, saving.deed, time)) saving.rightAnswers.add(answer);
  }

  private checkScreen(screen: Screen) {
    const ledger = this.ledgers.find(({ operator }) => operator === screen.user);
    if (!ledger) {
      insist(
        screen.actions.length + screen.batches.length + screen.results.length === 0,
        () => `${screen.user ?? 'the sign-in screen'} is shown an operator's work`,
      );
      return;
    }
    const note = (text: string) => this.world.note(text);
    enterNewActions(ledger, screen, note);
    checkActions(ledger, screen, this.stock, note);
    checkRows(ledger, screen);
    checkBatches(ledger, screen, this.stock);
    checkResults(ledger, screen, this.stock);
    if (ledger.saving?.inDoubt) ledger.saving = null;
    if (!screen.needsSignIn && !ledger.isSigningOut) return;
    // Another user's sign-in clears as much as a sign-out does.
    for (const entry of ledger.acceptedWork()) entry.mayBeCleared = true;
  }
}
