import { generateParcels } from '../../../server/demo/generate';
import { openBatch } from '../../../server/platform/office';
import { updateShipment } from '../../../server/platform/state';
import { closeBatch, countScan } from '../../../src/store/commands/intake';
import { receive } from '../../../src/store/commands/parcels';
import { selectActions } from '../../../src/store/selectors/outbox';
import { linkedApp } from './linkedApp';
import { bytesWrittenBy } from './linkTrials';
import { footprint } from './seasons';
import { create } from './warehouse';

const DAY_MS = 24 * 3_600_000;
/** The numbers of all days have equally many digits. */
const FIRST_PARCEL = 1_000_000;

/**
 * An operator who never clears the list. Each day half of the parcels are received one by one and
 * half in a batch, a code is unknown, a creation is never received and another is discarded.
 */
export async function depot(parcelsADay: number) {
  const linked = await linkedApp({}, 'operator');
  const { app, phone, platform } = linked;
  const parcels = generateParcels(parcelsADay, 1);
  let [daysWorked, lastParcel] = [0, FIRST_PARCEL];

  const arrive = (count: number) =>
    parcels.slice(0, count).map((parcel) => {
      const trackingNumber = `RB50${++lastParcel}ME`;
      updateShipment(platform, {
        type: 'standard',
        ...parcel,
        id: `shipment-${lastParcel}`,
        trackingNumber,
        companyId: 'demo',
        status: 'created',
        attemptCount: 0,
        updatedAt: '',
      });
      return trackingNumber;
    });

  async function workOneDay() {
    if (daysWorked > 0) phone.clock.elapsed += DAY_MS;
    const day = 1000 + daysWorked++;
    // The stand-in searches all its shipments for each scan, which would only slow the trial.
    platform.shipments.clear();
    const numbers = arrive(parcelsADay);
    const [batchId, announced] = [`T-${day}`, numbers.splice(parcelsADay / 2)];
    openBatch(platform, 'demo', batchId, announced);
    await app.relaunch();

    for (const number of [...numbers, `XX${day}`]) await app.run(receive(number));
    for (const number of announced) await app.run(countScan(batchId, number));
    await app.run(closeBatch(batchId, ''));
    await create(app, `kept-${day}`, `NEW${day}`);
    await create(app, `duplicate-${day}`, arrive(1)[0] ?? '');
    await app.discardFirst();
    await app.relaunch();
    phone.kill();
    phone.attempts = [];
  }

  return {
    ...linked,
    async workUntilDay(last: number) {
      while (daysWorked < last) await workOneDay();
    },
    /** At the end of a day. A scan's work grows with the actions held, and with nothing else. */
    async costs() {
      const held = await footprint(linked);
      const actions = selectActions(app.state).length;
      const scanBytes = await bytesWrittenBy(linked, () => app.run(receive(arrive(1)[0] ?? '')));
      return { ...held, actions, scanBytes };
    },
  };
}
