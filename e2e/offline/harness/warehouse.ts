import { shipmentNumbered } from '../../../server/platform/state';
import { countScan } from '../../../src/store/commands/intake';
import { createShipment } from '../../../src/store/commands/parcels';
import { selectIntakes, selectScanned } from '../../../src/store/selectors/intake';
import { selectRows } from '../../../src/store/selectors/runningList';
import { numberOf, stateOf } from '../../../src/utils/domain/warehouse/runningList';
import type { App } from './app';
import { arrivals, standIn } from './platform';

export const RECEIVE = '/warehouse/receive';

const DETAILS = {
  recipientName: 'Ana Šoć',
  recipientPhone: '+38267012345',
  address: 'Njegoševa 1',
  city: 'Podgorica',
  codAmount: 0,
};

export const create = (app: App, id: string, trackingNumber: string, isFromScan = false) =>
  app.run(createShipment(id, { ...DETAILS, trackingNumber }, { isFromScan }));

export async function count(app: App, batchId: string, numbers: string[]) {
  for (const number of numbers) await app.run(countScan(batchId, number));
}

/** Newest first, such as `X1 received`. */
export const rows = (app: App) =>
  selectRows(app.state).map((row) => `${numberOf(row)} ${stateOf(row)}`);

export const statuses = (...numbers: string[]) =>
  numbers.map((number) => shipmentNumbered(standIn().platform, 'demo', number)?.status);

export const batchesShown = (app: App) => selectIntakes(app.state).map(({ batch }) => batch.id);

/** Newest first. */
export const scanned = (app: App, batchId: string) => [...selectScanned(app.state, batchId)];

export const intakeKeys = (app: App) =>
  [...app.phone.storage.keys()].filter((key) => key.includes('/intake/'));

export const scannedOnPlatform = async (batchId: string) =>
  (await arrivals()).batches.find(({ id }) => id === batchId)?.scannedTrackingNumbers;
