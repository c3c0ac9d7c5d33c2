import { addPayout, assign, change, courierAccount } from '../../../server/platform/office';
import type { Platform } from '../../../server/platform/state';
import type { Shipment } from '../../../src/utils/domain/model';
import type { Faults } from '../world/faults';
import { SECOND, type World } from '../world/world';
import { emailOf } from './gestures';

export const COURIERS = ['courier', 'courier2'] as const;

const SHORT_ROUTE = 3;

const isOpen = ({ status }: Shipment) => status === 'assigned' || status === 'out_for_delivery';

/** Keeps the couriers supplied with parcels, and changes its mind behind their backs. */
export function staffOffice(world: World, faults: Faults, platform: Platform) {
  const { random } = world;
  const anyCourier = () => courierAccount(platform, emailOf(random.oneOf(COURIERS)));
  const parcels = () => [...platform.shipments.values()].filter((one) => one.companyId === 'demo');
  const anyAmount = () => random.between(1, 9000);

  function handOut(shipment: Shipment, account = anyCourier()) {
    world.note(`office: ${shipment.id} (${shipment.status}) goes to ${account.user.id}`);
    if (platform.shipments.has(shipment.id)) faults.movedParcels.add(shipment.id);
    assign(platform, shipment, account);
  }

  function supply() {
    const account = anyCourier();
    const route = parcels().filter(({ courierId }) => courierId === account.user.id);
    const failed = random.oneOf(route.filter(({ status }) => status === 'failed'));
    if (failed) handOut(failed, account);

    const model = random.oneOf(parcels());
    if (!model || route.filter(isOpen).length > SHORT_ROUTE) return;
    const id = `shipment-${world.newId()}`;
    const trackingNumber = `RB${world.newId().toUpperCase()}ME`;
    const codAmount = random.chance(0.8) ? anyAmount() : 0;
    const fresh = { id, trackingNumber, codAmount, codCollected: null };
    handOut({ ...model, ...fresh, status: 'in_warehouse' }, account);
  }

  function interfere() {
    const shipment = random.oneOf(parcels().filter(isOpen));
    if (!shipment || !faults.strikes('officeChange')) return;
    const decision = random.weighted({ reassign: 3, finalise: 2, reprice: 1, pay: 3 });
    if (decision === 'reassign') return handOut(shipment);
    if (decision === 'pay') {
      const [account, amount] = [anyCourier(), random.between(1, 2000)];
      world.note(`office: a payout of ${amount} cents for ${account.user.id}`);
      return addPayout(platform, account, amount, 'Dnevnica');
    }
    const changes =
      decision === 'reprice'
        ? { codAmount: anyAmount() }
        : { status: random.oneOf(['delivered', 'failed', 'returned_to_warehouse'] as const) };
    world.note(`office: ${shipment.id} gets ${JSON.stringify(changes)}`);
    if (decision === 'finalise') faults.movedParcels.add(shipment.id);
    change(platform, shipment, changes);
  }

  world.every(10 * SECOND, 50 * SECOND, () => !faults.stopped && supply());
  world.every(2 * SECOND, 30 * SECOND, interfere);
}
