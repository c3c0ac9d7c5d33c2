import { signOut } from '../../../src/store/commands/session';
import { needsCorrection } from '../../../src/utils/domain/queue/action';
import { checkOffice } from '../ledger/checkArrival';
import type { Ledger } from '../ledger/ledger';
import { insist } from '../ledger/violation';
import { SECOND } from '../world/world';
import { letQueueDrain } from './drain';
import { answerDoubt, openDay, reviewAndSettle, settledDayInDoubt } from './forms';
import { handIn, holderFirst } from './handIn';
import { withApp, type Hands, type Stage } from './hands';
import { attend } from './work';

/** Once faults stop, every courier can hand in all that they hold, and then no phone asks for more. */
export async function finish(inHand: Stage, stages: readonly Stage[]) {
  for (const { phone } of stages) phone.isCutOff = false;
  const turns = [inHand, ...stages.filter((stage) => stage !== inHand)];
  for (const ledger of holderFirst(inHand, ({ courier }) => courier)) {
    const onEachPhone = async (step: typeof stepTowardsClose) => {
      for (const stage of turns) {
        await handIn(stage, ledger.courier, () => withApp(stage, (hands) => step(hands, ledger)));
      }
    };
    if (inHand.plot.secondPhone) await onEachPhone(stepTowardsSent);
    await onEachPhone(stepTowardsClose);
    if (inHand.plot.secondPhone) await onEachPhone(stepTowardsClose);
    checkOffice(ledger, inHand.platform, inHand.plot);
    for (const stage of stages) await checkPhotosAreGone(stage, ledger);
  }
}

/** A photo that a fault kept from being deleted has until the next launch. */
async function checkPhotosAreGone(stage: Stage, { courier }: Ledger) {
  const { disk, app } = stage.phone;
  const left = () => [...disk.photos.values()].filter(({ owner }) => owner.endsWith(courier));
  if (left().length === 0) return;
  app?.process.kill('for the night');
  await withApp(stage, (hands) => hands.wait(SECOND));
  insist(left().length === 0, () => `${left()[0]?.capture} outlasted its day and a restart`);
}

async function stepTowardsSent(hands: Hands, ledger: Ledger): Promise<boolean> {
  if (!(await hands.reachHome(ledger.courier))) return false;
  if (hands.screen.user !== ledger.courier) {
    await hands.tapAndWait(signOut());
    return false;
  }
  await letQueueDrain(hands);
  return !hands.session.needsSignIn;
}

async function stepTowardsClose(hands: Hands, ledger: Ledger): Promise<boolean> {
  if (!(await stepTowardsSent(hands, ledger))) return false;

  const refused = hands.screen.queue.find(needsCorrection);
  if (!refused && !(await hands.catchUp())) return false;
  const { day, collected } = hands.screen;
  if (settledDayInDoubt(hands)) await answerDoubt(hands);
  else if (refused) await attend(hands, refused);
  else if (day) await reviewAndSettle(hands);
  // Cash that came too late for its own day travels with the next.
  else if (collected > 0) await openDay(hands);
  else return true;
  return false;
}
