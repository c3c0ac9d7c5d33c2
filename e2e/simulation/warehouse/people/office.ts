import { assign, change, courierAccount, openBatch } from '../../../../server/platform/office';
import { shipmentNumbered, updateShipment, type Platform } from '../../../../server/platform/state';
import { OUTCOMES } from '../../../../src/utils/domain/model';
import { aShipment } from '../../../support/aShipment';
import { emailOf } from '../../people/gestures';
import type { Faults } from '../../world/faults';
import { SECOND, type World } from '../../world/world';
import type { Stock } from '../ledger/stock';

/** So few that the same number keeps coming up, for both operators. */
const ANNOUNCED = ['A1', 'A2', 'A3', 'A4'];
const UNKNOWN = ['X1', 'X2', 'X3'];
const OPEN_BATCHES = 2;

/** Opens batches, sends received parcels out, and brings some of them back. */
export function staffOffice(world: World, faults: Faults, platform: Platform, stock: Stock) {
  const { random } = world;
  const courier = courierAccount(platform, emailOf('courier'));

  function announce(trackingNumber: string) {
    const parcel = { id: `inbound-${trackingNumber}`, trackingNumber, companyId: 'demo' };
    updateShipment(platform, aShipment({ ...parcel, courierId: null, status: 'created' }));
    stock.statuses.set(trackingNumber, 'created');
  }

  function supplyBatch() {
    const open = [...stock.batches.values()].filter(({ isClosed }) => !isClosed);
    if (faults.stopped || open.length >= OPEN_BATCHES) return;
    const id = `BATCH-${stock.batches.size + 1}-PG`;
    const expected = stock.labels.filter(() => random.chance(0.5));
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
    if (shipment.status !== 'in_warehouse' && shipment.status !== 'assigned') return;

    const { status } =
      shipment.status === 'in_warehouse'
        ? assign(platform, shipment, courier)
        : change(platform, shipment, { status: random.oneOf(OUTCOMES) });
    stock.statuses.set(number, status);
    world.note(`office: ${number} is ${status}`);
  }

  platform.batches.clear();
  ANNOUNCED.forEach(announce);
  stock.labels.push(...ANNOUNCED, ...UNKNOWN);
  supplyBatch();
  world.every(20 * SECOND, 90 * SECOND, supplyBatch);
  world.every(5 * SECOND, 30 * SECOND, moveParcel);
}
