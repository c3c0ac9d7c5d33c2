import { signOut } from '../../../src/store/commands/session';
import { needsCorrection } from '../../../src/utils/domain/queue/action';
import { describe, isGivenUp } from '../ledger/entry';
import type { Ledger } from '../ledger/ledger';
import { insist } from '../ledger/violation';
import { SECOND } from '../world/world';
import { letQueueDrain } from './drain';
import { openDay, reviewAndSettle } from './forms';
import { handIn, holderFirst } from './handIn';
import { withApp, type Hands, type Stage } from './hands';
import { attend } from './work';

/** Once faults stop, every courier can hand in all that they hold. */
export async function finish(stage: Stage) {
  stage.faults.stop();
  for (const ledger of holderFirst(stage, ({ courier }) => courier)) {
    await handIn(stage, ledger.courier, () =>
      withApp(stage, (hands) => stepTowardsClose(hands, ledger)),
    );
    for (const entry of ledger.entries) {
      insist(entry.applied || isGivenUp(entry), () => `${describe(entry)} never arrived`);
    }
    await checkPhotosAreGone(stage, ledger);
  }
}

/** A photo that a fault kept from being deleted has until the next launch. */
async function checkPhotosAreGone(stage: Stage, { courier }: Ledger) {
  const left = () => [...stage.disk.photos.values()].filter(({ owner }) => owner.endsWith(courier));
  if (left().length === 0) return;
  stage.phone.app?.process.kill('for the night');
  await withApp(stage, (hands) => hands.wait(SECOND));
  insist(left().length === 0, () => `${left()[0]?.capture} outlasted its day and a restart`);
}

async function stepTowardsClose(hands: Hands, ledger: Ledger): Promise<boolean> {
  if (!(await hands.reachHome(ledger.courier))) return false;
  if (hands.screen.user !== ledger.courier) {
    await hands.tapAndWait(signOut());
    return false;
  }
  await letQueueDrain(hands);

  const { queue, day, needsSignIn } = hands.screen;
  if (needsSignIn) return false;
  const refused = queue.find(needsCorrection);
  if (refused) await attend(hands, refused);
  else if (day?.state === 'open') await reviewAndSettle(hands);
  // Cash that came too late for its own day travels with the next.
  else if (ledger.cashHeld().size > 0) await openDay(hands);
  else return true;
  return false;
}
