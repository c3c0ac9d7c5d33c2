import type { ShipmentCash } from '../../utils/domain/model';
import type { Messages } from '../../utils/i18n';

/** The cash outside the takings, by its cause. `keptIds` are the parcels that were reopened. */
export const unacceptedParts = (t: Messages, lines: ShipmentCash[], keptIds: readonly string[]) => [
  { title: t.cash.unaccepted, data: lines.filter((one) => !keptIds.includes(one.shipmentId)) },
  { title: t.mend.kept, data: lines.filter((one) => keptIds.includes(one.shipmentId)) },
];
