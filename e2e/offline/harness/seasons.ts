import { generateParcels } from '../../../server/demo/generate';
import { addPayout, confirmSettlement, courierAccount } from '../../../server/platform/office';
import { updateShipment } from '../../../server/platform/state';
import { startShift } from '../../../src/store/commands/day';
import { leaveForLater, moveGroup } from '../../../src/store/commands/plan';
import { scanIntoVan } from '../../../src/store/commands/van';
import { selectGroups } from '../../../src/store/selectors/plan';
import { onTheMap } from '../../support/onTheMap';
import { linkedApp, type Linked } from './linkedApp';

const DAY_MS = 24 * 3_600_000;
/** The numbers of all days have equally many digits. */
const FIRST_STOP = 100_000;

const numberOf = (stop: number) => `RB400${stop}ME`;

/** A courier who works and settles the same route day after day, with new parcels each morning. */
export async function seasons(stops: number) {
  const linked = await linkedApp({ routeSize: 0 });
  const { app, phone, platform } = linked;
  const courier = courierAccount(platform, 'courier@example.com');
  const parcels = onTheMap(generateParcels(stops, 1), 1);
  let daysWorked = 0;

  async function must(work: Promise<string>) {
    const result = await work;
    if (result !== 'saved') throw new Error(`Day ${daysWorked} went wrong: ${result}`);
  }

  /** Checks the van, starts the shift, puts the last group first and leaves a stop for later. */
  async function setOut(first: number) {
    for (let index = 0; index < stops; index++) {
      await must(app.run(scanIntoVan(numberOf(first + index))));
    }
    await must(app.run(startShift()));
    const groups = selectGroups(app.state);
    await must(app.run(moveGroup(groups.at(-1) ?? [], 'before', groups[0] ?? [])));
    await must(app.run(leaveForLater(`shipment-${first}`, { time: '16:00', note: 'Na poslu' })));
  }

  async function workOneDay() {
    const first = FIRST_STOP + stops * daysWorked++;
    for (const [index, parcel] of parcels.entries()) {
      updateShipment(platform, {
        type: 'standard',
        ...parcel,
        id: `shipment-${first + index}`,
        trackingNumber: numberOf(first + index),
        companyId: courier.user.companyId,
        courierId: courier.user.id,
        status: 'assigned',
        attemptCount: 0,
        updatedAt: '',
      });
    }
    await app.relaunch();
    await setOut(first);
    for (let index = 0; index < stops; index++) {
      await (index % 7 === 6 ? app.fail(first + index) : app.deliver(first + index));
    }
    await must(app.reopen(first, { cashHeld: true }));
    await must(app.deliver(first));
    await app.spend(`fuel-${first}`, 2000);
    await must(app.settle());
    confirmSettlement(platform, courier);
    addPayout(platform, courier, 1000, 'Dnevnica');

    phone.kill();
    phone.attempts = [];
    phone.clock.elapsed += DAY_MS;
  }

  return {
    ...linked,
    async workUntilDay(last: number) {
      while (daysWorked < last) await workOneDay();
    },
  };
}

/** What the phone holds, and what it reads to start with no signal. */
export async function footprint({ app, phone }: Linked) {
  app.goOffline();
  phone.bytesRead = 0;
  await app.relaunch();
  const measured = {
    bytes: Buffer.byteLength([...phone.storage].flat().join('')),
    keys: phone.storage.size,
    photos: phone.photos.size,
    bytesRead: phone.bytesRead,
  };
  await app.goOnline();
  return measured;
}
