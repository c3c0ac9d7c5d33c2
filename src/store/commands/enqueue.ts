import { subjectOf, type Action, type Intent } from '../../utils/domain/action';
import type { Day } from '../../utils/domain/day';
import type { User } from '../../utils/domain/model';
import { isoTime } from '../../utils/domain/time';
import type { State, Thunk } from '../makeStore';
import { ownerOf } from '../persist/keys';
import { selectDay } from '../selectors/day';
import { selectQueue, selectRefused } from '../selectors/outbox';
import { selectOwner, selectUser } from '../selectors/session';
import { commit } from './write';

export type SaveProblem =
  | 'storage'
  | 'dayNotOpen'
  | 'dayAlreadyOpen'
  | 'alreadyRecorded'
  | 'queueNotEmpty'
  | 'totalsChanged';

/** `ignored` is the second of two taps: the first one reports for both. */
export type SaveResult = 'saved' | 'ignored' | SaveProblem;

interface Moment {
  state: State;
  day: Day;
  user: User;
  /** The new action's id. */
  id: string;
  now: number;
  /** The refused action on the same subject, which the new one replaces. */
  correcting: Action | undefined;
}

/**
 * The one way that work enters the outbox. It resolves to `saved` only once the action is on disk.
 * `decide` runs when no other write is under way, so what it checks still holds when it is stored.
 */
export const enqueue =
  (subject: string, decide: (moment: Moment) => Intent | SaveResult): Thunk<Promise<SaveResult>> =>
  async (dispatch, getState, services) => {
    const { device, locks, inTurn } = services;
    const user = selectUser(getState());
    if (!user || locks.has(subject)) return 'ignored';

    locks.add(subject);
    const result = await inTurn(async (): Promise<SaveResult> => {
      const state = getState();
      if (selectOwner(state) !== ownerOf(user)) return 'ignored';

      const [id, now] = [device.newId(), device.clock.now()];
      const correcting = selectRefused(state, subject);
      const intent = decide({ state, day: selectDay(state), user, id, now, correcting });
      if (typeof intent === 'string') return intent;

      const action: Action = {
        ...intent,
        id,
        seq: correcting?.seq ?? state.outbox.lastSeq + 1,
        createdAt: isoTime(now),
        state: 'waiting',
        attempts: 0,
      };
      // Changes held behind a corrected action were never sent, and would undo the correction.
      const superseded = selectQueue(state)
        .filter((held) => held.seq > action.seq && subjectOf(held) === subject)
        .map((held): Action => ({ ...held, state: 'discarded' }));
      return (await dispatch(commit(ownerOf(user), [action, ...superseded]))) ? 'saved' : 'storage';
    }).finally(() => locks.delete(subject));

    if (result === 'saved') services.loop?.wake();
    return result;
  };
