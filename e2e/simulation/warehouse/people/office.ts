import { assign, change, courierAccount, openBatch } from '../../../../server/platform/office';
import { shipmentNumbered, updateShipment, type Platform } from '../../../../server/platform/state';
import type { Shipment } from '../../../../src/utils/domain/model';
import { aShipment } from '../../../support/aShipment';
import { emailOf } from '../../people/gestures';
import type { Faults } from '../../world/faults';
import { SECOND, type World } from '../../world/world';
import type { Stock } from '../ledger/stock';

/** So few that the same number keeps coming up, for both operators. */
const ANNOUNCED = {
  A1: 'standard',
  A2: 'standard',
  A3: 'standard',
  R1: 'return',
  E1: 'exchange',
} as const;
const UNKNOWN = ['X1', 'X2', 'X3'];
const OPEN_BATCHES = 2;
/** More than the app stores in one write, and than it gathers into one bundle. */
const TRUCK = Array.from({ length: 115 }, (_, index) => `T${index + 1}`);

/** Opens batches, sends received parcels out, and brings some of them back. */
export function staffOffice(
  world: World,
  faults: Faults,
  platform: Platform,
  stock: Stock,
  hasTruck: boolean,
) {
  const { random } = world;
  const courier = courierAccount(platform, emailOf('courier'));

  function announce([trackingNumber, type]: [string, Shipment['type']]) {
    const parcel = { id: `inbound-${trackingNumber}`, trackingNumber, type, companyId: 'demo' };
    updateShipment(platform, aShipment({ ...parcel, courierId: null, status: 'created' }));
    stock.move(trackingNumber, 'created');
    if (type !== 'standard') stock.collections.add(trackingNumber);
  }

  function supplyBatch(truck: string[] = []) {
    const open = [...stock.batches.values()].filter(({ history }) => history.length === 0);
    if (faults.stopped || open.length >= OPEN_BATCHES) return;
    const id = `BATCH-${stock.batches.size + 1}-PG`;
    const expected = [...new Set([...truck, ...stock.labels.filter(() => random.chance(0.5))])];
    world.note(`office: ${id} expects ${expected}`);
    openBatch(platform, 'demo', id, expected);
    stock.open(id, expected);
  }

  function moveParcel() {
    // What a repeat did to a parcel must not be covered up by its next move.
    stock.check();
    const number = random.oneOf(stock.labels) ?? '';
    const shipment = shipmentNumbered(platform, 'demo', number);
    if (faults.stopped || !shipment) return;
    const isOut = shipment.status === 'assigned';
    // Now and then one goes out that nobody has received, as when its scan still waits.
    const goesOut = shipment.status === 'in_warehouse' || random.chance(0.3);
    if (shipment.status === 'delivered' || !(isOut || goesOut)) return;

    const delivered = shipment.type === 'standard' ? 1 : 4;
    const { status } = isOut
      ? change(platform, shipment, {
          status: random.weighted({ delivered, failed: 2, returned_to_warehouse: 2 }),
        })
      : assign(platform, shipment, courier);
    stock.move(number, status);
    world.note(`office: ${number} is ${status}`);
  }

  platform.batches.clear();
  Object.entries(ANNOUNCED).forEach(announce);
  const truck = hasTruck ? TRUCK : [];
  for (const number of truck) announce([number, 'standard']);
  stock.labels.push(...Object.keys(ANNOUNCED), ...UNKNOWN, ...truck.slice(-2));
  supplyBatch(truck);
  world.every(20 * SECOND, 90 * SECOND, supplyBatch);
  world.every(SECOND, random.oneOf([5, 30]) * SECOND, moveParcel);
}
