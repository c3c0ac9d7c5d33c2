import { endpoints } from '../../utils/api/endpoints';
import { isResultOver, isUnited, scannedByOthers } from '../../utils/domain/warehouse/intake';
import type { Thunk } from '../makeStore';
import { forgetClosings } from '../persist/commit';
import { selectResultProgress, selectSentClosings } from '../selectors/intake';
import type { Link } from '../services';
import { advance } from './progress';

/** Call it with the write lock, on records that were asked for after the closings were answered. */
export const forgetOldResults =
  (owner: string): Thunk<Promise<boolean>> =>
  (dispatch, getState, { device }) => {
    const state = getState();
    const over = selectSentClosings(state).filter((closing) =>
      isResultOver(closing, state.records?.batches ?? [], device.clock.now()),
    );
    return dispatch(forgetClosings(owner, over));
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
