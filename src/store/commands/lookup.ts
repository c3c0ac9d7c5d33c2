import { endpoints } from '../../utils/api/endpoints';
import type { Shipment } from '../../utils/domain/model';
import { normaliseTrackingNumber } from '../../utils/domain/tracking';
import type { Thunk } from '../makeStore';

export type Lookup = Shipment | 'unknown' | 'unreachable';

/** The answer is shown and never stored, so it enters no total. */
export const lookUpShipment =
  (raw: string): Thunk<Promise<Lookup>> =>
  async (_dispatch, _getState, { loop }) => {
    const params = { trackingNumber: normaliseTrackingNumber(raw) };
    const reply = await loop?.api(endpoints.findShipment, { params });
    if (!reply || !loop?.isLive()) return 'unreachable';
    if (reply.ok) return reply.data;
    return reply.failure.type === 'refused' ? 'unknown' : 'unreachable';
  };
