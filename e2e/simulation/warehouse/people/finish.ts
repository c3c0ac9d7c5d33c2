import { syncNow } from '../../../../src/store/commands/pending';
import { needsCorrection } from '../../../../src/utils/domain/queue/action';
import { insist } from '../../ledger/violation';
import { letQueueDrain } from '../../people/drain';
import { handIn, holderFirst } from '../../people/handIn';
import { SECOND } from '../../world/world';
import { describe } from '../ledger/entry';
import type { Ledger } from '../ledger/ledger';
import type { Stock } from '../ledger/stock';
import { withApp, type Hands, type Station } from './hands';
import { attend, clear, close, handOver } from './tasks';

/** Once faults stop, every operator can hand in all that they hold. */
export async function finish(station: Station) {
  for (const ledger of holderFirst(station, ({ operator }) => operator)) {
    await handIn(station, ledger.operator, () =>
      withApp(station, (hands) => stepTowardsEnd(hands, ledger)),
    );
  }
}

async function stepTowardsEnd(hands: Hands, ledger: Ledger): Promise<boolean> {
  if (!(await hands.reachHome(ledger.operator))) return false;
  if (hands.session.user !== ledger.operator) {
    await handOver(hands);
    return false;
  }
  await letQueueDrain(hands);

  const { queue, batches, clearable, needsSignIn } = hands.screen;
  if (needsSignIn) return false;
  const refused = queue.find(needsCorrection);
  const begun = batches.find((batch) => batch.scanned.length > 0 || batch.isClosedElsewhere);
  if (refused) await attend(hands, refused);
  else if (begun) await close(hands, begun.id);
  else if (clearable.length > 0) await clear(hands);
  else return isDiskTidy(hands, ledger);
  return false;
}

/** A refresh sweeps up what a fault kept from being deleted. */
async function isDiskTidy(hands: Hands, { operator, sentBatches }: Ledger) {
  const isLeftOver = ([key, text]: [string, string]) =>
    key.includes(`.${operator}/`) &&
    !key.startsWith('unreadable/') &&
    [...sentBatches].some((batchId) => (key + text).includes(batchId));
  const [key] = [...hands.stage.disk.values].find(isLeftOver) ?? [];
  if (!key) return true;
  hands.note(`refreshes, with ${key} left on disk`);
  hands.tap(syncNow());
  await hands.wait(5 * SECOND);
  return false;
}

export function checkPlatform(ledgers: readonly Ledger[], stock: Stock) {
  stock.check();
  for (const ledger of ledgers) {
    const [batchId] = ledger.begunBatches();
    insist(!batchId, () => `${ledger.operator}'s scans for ${batchId} never arrived`);
    for (const entry of ledger.entries) {
      const isGivenUp = ['rejected', 'discarded', 'replaced'].includes(entry.standing);
      insist(entry.applied || isGivenUp, () => `${describe(entry)} never arrived`);
    }
  }
}
