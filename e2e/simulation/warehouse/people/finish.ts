import { syncNow } from '../../../../src/store/commands/pending';
import { needsCorrection } from '../../../../src/utils/domain/queue/action';
import { insist } from '../../ledger/violation';
import { letQueueDrain } from '../../people/drain';
import { handIn, holderFirst } from '../../people/handIn';
import { SECOND, type World } from '../../world/world';
import { describe, isUnflagged } from '../ledger/entry';
import type { Ledger } from '../ledger/ledger';
import { withApp, type Hands, type Station } from './hands';
import { attend, close, handOver } from './tasks';

/** Two for a flagged row, and one more where the clock was set back. */
const DAYS_UNTIL_EMPTY = 3;
const WORK_KEY = /^demo\.(\w+)\/(actions|intake)\//;
const PARCEL_ACTION = /"kind":"(receive|createShipment)"/;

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

  const { queue, batches, needsSignIn } = hands.screen;
  if (needsSignIn) return false;
  const refused = queue.find(needsCorrection);
  const begun = batches.find((batch) => batch.scanned.length > 0 || batch.isClosedElsewhere);
  if (refused) await attend(hands, refused);
  else if (begun) await close(hands, begun.id);
  return !refused && !begun;
}

/** A refresh tells what colleagues have brought since, for as long as a parcel is missing. */
export async function lookAtResults(hands: Hands) {
  hands.tap(syncNow());
  await hands.wait(30 * SECOND);
  // The token may have expired after this phone's last request.
  if (!(await hands.reachHome(hands.session.user))) await hands.wait(30 * SECOND);
  for (const { id, isUnited, missing } of hands.screen.results) {
    const found = missing.find((number) => hands.stage.stock.batches.get(id)?.scanned.has(number));
    insist(!isUnited || !found, () => `${found} is still missing in the result of ${id}`);
  }
}

const rowsDueTonight = ({ ledger, stage }: Hands) =>
  [...ledger.rows().values()].filter(
    (row) =>
      row.kind === 'scan' &&
      isUnflagged(row) &&
      // A clock that was set back keeps a row that much longer.
      (row.stay?.latest ?? 0) <= stage.phone.time,
  );

/** Nobody clears the lists, and the phones are picked up once a morning. */
export async function letDaysPass(world: World, everyone: Hands[]) {
  const due = everyone.flatMap(rowsDueTonight);
  function pickUp() {
    for (const hands of everyone) void hands.stepAway('foreground');
    return world.sleep(30 * SECOND);
  }
  // The app notices a changed clock within minutes, but no timer runs in a skipped night.
  await pickUp();
  for (let day = 1; day <= DAYS_UNTIL_EMPTY; day++) {
    world.skipNights(1);
    await pickUp();
    for (const row of due) insist(row.isGone, () => `${describe(row)} stays for over a day`);
  }
  everyone.forEach(checkDisk);
}

/** An operator who has signed out loses the rows too. What they did to batches awaits their return. */
function checkDisk({ stage, session }: Hands) {
  for (const [key, text] of stage.disk.values) {
    const owner = WORK_KEY.exec(key)?.[1];
    insist(
      !owner || (owner !== session.user && !PARCEL_ACTION.test(text)),
      () => `${key} is still on disk after ${DAYS_UNTIL_EMPTY} days`,
    );
  }
}
