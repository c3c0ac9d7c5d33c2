import { isUnresolved, type Parcel, type Shipment } from '../model.ts';
import type { OutcomeAction } from '../queue/action.ts';
import { isInVan, type Change } from './changes.ts';
import type { Day } from './day.ts';
import { GOING_BACK, type GoodBack } from './history.ts';
import type { Journal } from './journal.ts';
import { takesItemBack } from './outcome.ts';
import { latestOf } from './stops.ts';

type Why = GoodBack['why'];
type Named = Pick<Parcel, 'trackingNumber' | 'recipientName'>;

const isDelivery = (outcome: OutcomeAction | undefined): outcome is OutcomeAction =>
  outcome?.payload.outcome === 'delivered';

/** A return that was recorded before 0.4.0 has no `exchangeTakenBack`. */
const tookBack = ({ parcel, payload }: OutcomeAction) =>
  takesItemBack(parcel) && payload.exchangeTakenBack !== false;

/**
 * Whether the warehouse has scanned the parcel in. That leaves `courierId` set, while the office
 * clears it when it recalls a parcel that is still in the van.
 */
const isReceived = ({ status, courierId }: Shipment) => status === 'in_warehouse' && !!courierId;

/** Why the parcel itself goes back, if it was not handed over at its door. */
function whyUndelivered(id: string, day: Day, isTakenAway: boolean): Why | undefined {
  const known = day.shipments.get(id) ?? day.withdrawn.get(id);
  if (known && isReceived(known)) return undefined;

  const own = day.outcomes.get(id)?.payload.outcome;
  if (day.withdrawn.has(id) || (isTakenAway && !own)) return 'withdrawn';
  // A stop that is open again is listed as unresolved.
  const status = !known || known.status === 'in_warehouse' ? own : known.status;
  return status === 'failed' || status === 'returned_to_warehouse' ? status : undefined;
}

/**
 * What the open day leaves in the van, besides its unresolved shipments. It follows what happened at
 * the door: a delivery that the office refused was still handed over, and its take-back collected.
 */
export function goodsBack(day: Day, journal: Journal, changes: readonly Change[]): GoodBack[] {
  const takenAway = new Map(changes.filter(isInVan).map((change) => [change.id, change]));
  const todaysOutcomes = new Map<string, OutcomeAction[]>();
  const parcels = new Map<string, Named>(takenAway);
  for (const [id, outcomes] of day.unreopened) {
    const today = outcomes.filter(journal.isCurrent);
    todaysOutcomes.set(id, today);
    for (const { parcel } of today) parcels.set(id, parcel);
  }
  for (const [id, shipment] of day.shipments)
    if (!isUnresolved(shipment)) parcels.set(id, shipment);

  const goods: GoodBack[] = [];
  for (const [shipmentId, { trackingNumber, recipientName }] of parcels) {
    const good = { shipmentId, trackingNumber, recipientName };
    const today = todaysOutcomes.get(shipmentId) ?? [];
    const delivery = [day.outcomes.get(shipmentId), latestOf(today)].find(isDelivery);
    if (!delivery) {
      const why = whyUndelivered(shipmentId, day, takenAway.has(shipmentId));
      if (why) goods.push({ ...good, why });
    } else if (tookBack(delivery)) {
      const shipment = day.shipments.get(shipmentId) ?? day.withdrawn.get(shipmentId);
      goods.push({ ...good, why: 'takenBack', item: shipment?.takeBackNote || undefined });
    }
  }
  return GOING_BACK.flatMap((why) => goods.filter((good) => good.why === why));
}
