import type { Api } from '../../utils/api/client';
import { endpoints, SCAN_AGE_HEADER } from '../../utils/api/endpoints';
import type { Reply } from '../../utils/api/failure';
import type { Shipment } from '../../utils/domain/model';
import type { Action, ScanAction } from '../../utils/domain/queue/action';
import { isTakeBack } from '../../utils/domain/warehouse/runningList';
import { ageOf, type Stamp } from '../../utils/domain/warehouse/scanAge';

const spelled = <T>({ payload, spelling }: { payload: T; spelling?: string }): T =>
  spelling ? { ...payload, trackingNumber: spelling } : payload;

export const sendCreation = (api: Api, action: Action<'createShipment'>) =>
  api(endpoints.createShipment, { idempotencyKey: action.id, body: spelled(action) });

/**
 * Sends a scan with its age. If a refusal comes without the shipment, a lookup tells whether the
 * parcel is a take-back.
 */
export async function sendScan(
  api: Api,
  action: ScanAction,
  now: Stamp,
): Promise<Reply<Shipment | null>> {
  const body = spelled(action);
  // Before 0.5.0 a scan was dated only by its action.
  const scanned = action.scanned ?? { at: Date.parse(action.createdAt), launch: '', uptime: 0 };
  const headers = { [SCAN_AGE_HEADER]: String(ageOf(scanned, now)) };
  const reply = await api(endpoints.receive, { idempotencyKey: action.id, body, headers });
  if (reply.ok || reply.failure.type !== 'refused') return reply;

  const { failure } = reply;
  if (failure.fault === 'notFound' || failure.fault === 'staleScan') return reply;
  const shipment = failure.shipment ?? (await lookUp(api, body.trackingNumber));
  const fault = shipment && isTakeBack(shipment) ? 'notReceivable' : failure.fault;
  return { ok: false, failure: { ...failure, fault, shipment } };
}

async function lookUp(api: Api, trackingNumber: string) {
  const reply = await api(endpoints.findShipment, { params: { trackingNumber } });
  return reply.ok ? reply.data : undefined;
}
