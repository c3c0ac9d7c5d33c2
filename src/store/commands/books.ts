import { withSeen, type Change } from '../../utils/domain/courier/changes';
import { settleAfterAll } from '../../utils/domain/courier/endDay';
import { commit, draftBooks, forgetOldWork, tryWrite } from '../persist/commit';
import { setAside } from '../persist/values';
import { damageSeen } from '../slices/disk';
import { asCurrentUser } from './enqueue';

/** Takes the changes that were on screen, so that one that came meanwhile stays listed. */
export const markChangesSeen = (shown: readonly Change[]) =>
  asCurrentUser((owner) => async (dispatch, getState) => {
    const changes = withSeen(getState().books.changes, new Set(shown));
    return (await dispatch(commit(owner, { changes }))) ? 'saved' : 'storage';
  });

/** The courier confirms that a day in doubt was settled on another phone. */
export const confirmHandedOver = (pastDayId: string) =>
  asCurrentUser((owner) => async (dispatch) => {
    const draft = dispatch(draftBooks());
    const day = draft.history.days.find(({ id }) => id === pastDayId);
    if (day?.state !== 'inDoubt') return 'ignored';
    settleAfterAll(draft, day, { state: 'settledElsewhere' });
    if (!(await dispatch(commit(owner, draft.amendment)))) return 'storage';
    await dispatch(forgetOldWork(owner));
    return 'saved';
  });

/** The user has been told of the damaged actions. They stay on the phone, out of the way. */
export const acknowledgeDamage = () =>
  asCurrentUser(() => async (dispatch, getState, { device }) => {
    const { damagedKeys } = getState().disk;
    const shelve = async () => setAside(device, await device.storage.getMany(damagedKeys));
    if (!(await dispatch(tryWrite(shelve)))) return 'storage';
    dispatch(damageSeen());
    return 'saved';
  });
