import { endpoints } from '../../utils/api/endpoints';
import { isResultVoid, isUnited, scannedByOthers } from '../../utils/domain/warehouse/intake';
import type { Thunk } from '../makeStore';
import { forgetClosings } from '../persist/commit';
import { selectResultProgress, selectSentClosings } from '../selectors/intake';
import type { Link } from '../services';
import { advance } from './progress';

/**
 * Deletes the batch scans that the platform now has, and the closings that have no result to show.
 * Call it with the write lock, on records that were asked for after the closings were answered.
 */
export const forgetSentCounting =
  (owner: string): Thunk<Promise<boolean>> =>
  (dispatch, getState) => {
    const open = getState().records?.batches ?? [];
    const closings = selectSentClosings(getState()).filter((one) => isResultVoid(one, open));
    return dispatch(forgetClosings(owner, closings));
  };

/** A parcel that is missing from a closed batch may come with a colleague's later closing. */
export const renewResults =
  (link: Link): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    for (const { intake, count } of selectResultProgress(getState())) {
      const { closing, batch } = intake;
      if (!closing || !isUnited(intake) || count.missing.length === 0) continue;
      const reply = await link.api(endpoints.findBatch, { params: { id: batch.id } });
      if (!reply.ok || !reply.data) return;

      const others = scannedByOthers(closing, reply.data);
      const isNews = others.length !== closing.scannedByOthers?.length;
      if (isNews) await dispatch(advance(link, closing, () => ({ scannedByOthers: others })));
    }
  };
