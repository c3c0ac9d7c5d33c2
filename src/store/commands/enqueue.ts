import type { Action, Intent, Progress } from '../../utils/domain/queue/action';
import { policyOf } from '../../utils/domain/queue/kinds';
import { isOverruled } from '../../utils/domain/queue/order';
import { reportAs } from '../../utils/report';
import type { User } from '../../utils/domain/model';
import { isoTime } from '../../utils/domain/time';
import type { State, Thunk } from '../makeStore';
import { ownerOf } from '../persist/keys';
import { selectActions, selectRefused } from '../selectors/outbox';
import { selectOwner, selectUser } from '../selectors/session';
import { commit } from '../persist/commit';

export type SaveProblem =
  | 'storage'
  | 'unexpected'
  | 'dayNotOpen'
  | 'dayNotLoaded'
  | 'dayAlreadyOpen'
  | 'alreadyRecorded'
  | 'expenseSettled'
  | 'queueNotEmpty'
  | 'actionDamaged'
  | 'totalsChanged'
  | 'alreadyScanned'
  | 'numberTooLong'
  | 'numberTaken'
  | 'batchClosed';

/** `ignored` is the second of two taps: the first one reports for both. */
export type SaveResult = 'saved' | 'ignored' | SaveProblem;

export type Command = Thunk<Promise<SaveResult>>;

/** A form takes its subject's id when it opens, so that saving it twice never makes two. */
export const newSubjectId =
  (): Thunk<string> =>
  (_dispatch, _getState, { device }) =>
    device.newId();

/** Runs a command when no other write is under way, unless the phone has changed hands by then. */
export const asCurrentUser =
  (command: (owner: string, user: User) => Command): Command =>
  (dispatch, getState, { withWriteLock }) => {
    const user = selectUser(getState());
    return withWriteLock(async () =>
      user && selectOwner(getState()) === ownerOf(user)
        ? dispatch(command(ownerOf(user), user))
        : 'ignored',
    ).catch(reportAs('command', 'unexpected' as const));
  };

interface Moment {
  state: State;
  user: User;
  /** The new action's id. */
  id: string;
  now: number;
  /** The refused action on the same subject, which the new one replaces. */
  correcting: Action | undefined;
}

type Decide = (
  moment: Moment,
) => (Intent & Pick<Progress, 'photoUrl' | 'officeDayId'>) | SaveResult;

/**
 * The one way that work enters the outbox. It resolves to `saved` only once the action is on disk.
 * `decide` runs when no other write is under way, so what it checks still holds when it is stored.
 */
export const enqueue =
  (subject: string, decide: Decide): Command =>
  async (dispatch, _getState, services) => {
    const { locks } = services;
    if (locks.has(subject)) return 'ignored';

    locks.add(subject);
    const result = await dispatch(store(subject, decide)).finally(() => locks.delete(subject));
    if (result === 'saved') services.loop?.wake();
    return result;
  };

const store = (subject: string, decide: Decide) =>
  asCurrentUser((owner, user) => async (dispatch, getState, { device }) => {
    const state = getState();
    const [id, now] = [device.newId(), device.clock.now()];
    const correcting = selectRefused(state, subject);
    const intent = decide({ state, user, id, now, correcting });
    if (typeof intent === 'string') return intent;

    const action: Action = {
      ...intent,
      id,
      seq:
        correcting && policyOf(correcting).keepsPlace ? correcting.seq : state.outbox.lastSeq + 1,
      createdAt: isoTime(now),
      state: 'waiting',
      attempts: 0,
    };
    const superseded = correcting
      ? selectActions(state)
          .filter((other) => isOverruled(other, correcting, action))
          .map((other): Action => ({ ...other, state: 'discarded' }))
      : [];
    return (await dispatch(commit(owner, { actions: [action, ...superseded] })))
      ? 'saved'
      : 'storage';
  });
