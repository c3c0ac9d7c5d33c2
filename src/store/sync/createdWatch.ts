import { endpoints } from '../../utils/api/endpoints';
import type { ParcelAction } from '../../utils/domain/queue/action';
import { nextToAsk, showsReceipt } from '../../utils/domain/warehouse/awaited';
import { spellingOf } from '../../utils/domain/warehouse/runningList';
import type { Thunk } from '../makeStore';
import { selectCreatedRows } from '../selectors/runningList';
import type { Link } from '../services';
import { advance } from './progress';

/**
 * Finds out which of the shipments that this phone created a colleague has received. Each call asks
 * about a few, and the next goes on from there. One that gets no answer just waits for its next turn.
 */
export const createCreatedWatch =
  (link: Link): Thunk<() => Promise<void>> =>
  (dispatch, getState) => {
    let lastAsked = Infinity;

    async function ask(row: ParcelAction) {
      const params = { trackingNumber: spellingOf(row) ?? '' };
      const reply = await link.api(endpoints.findShipment, { params });
      if (!reply.ok || !showsReceipt(row, reply.data)) return;
      await dispatch(advance(link, row, () => ({ officeCopy: reply.data })));
    }

    return async () => {
      const rows = nextToAsk(selectCreatedRows(getState()), lastAsked);
      lastAsked = rows.at(-1)?.seq ?? Infinity;
      // All at once, since scans wait to be sent meanwhile.
      await Promise.all(rows.map(ask));
    };
  };
