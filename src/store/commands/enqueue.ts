import type { Action, Intent, Progress } from '../../utils/domain/queue/action';
import { policyOf } from '../../utils/domain/queue/kinds';
import { overruled } from '../../utils/domain/queue/order';
import { reportAs } from '../../utils/report';
import type { User } from '../../utils/domain/model';
import { isoTime } from '../../utils/domain/time';
import type { Stamp } from '../../utils/domain/warehouse/scanAge';
import type { State, Thunk } from '../makeStore';
import { ownerOf } from '../persist/keys';
import { selectActions, selectRefused } from '../selectors/outbox';
import { selectOwner, selectUser } from '../selectors/session';
import { commit } from '../persist/commit';
import { beginUndoWait } from '../sync/undoWait';

export type SaveProblem =
  | 'storage'
  | 'unexpected'
  | 'dayNotOpen'
  | 'dayNotLoaded'
  | 'dayAlreadyOpen'
  | 'alreadyRecorded'
  | 'tooLate'
  | 'notReopenable'
  | 'expenseSettled'
  | 'queueNotEmpty'
  | 'actionDamaged'
  | 'totalsChanged'
  | 'alreadyScanned'
  | 'notANumber'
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
  stamp(): Stamp;
  /** The refused action on the same subject, which the new one replaces. */
  correcting: Action | undefined;
}

type Decide = (
  moment: Moment,
) =>
  | (Intent & Pick<Progress, 'photoUrl' | 'officeDayId' | 'receivesFrom' | 'correctedAfter'>)
  | SaveResult;

/** A subject, and how to make its action. */
export interface Work {
  subject: string;
  decide: Decide;
}

type Plan = (state: State) => readonly Work[];

/**
 * The one way that work enters the outbox, all of it or none. It resolves to `saved` only once the
 * actions are on disk. `plan` and `decide` run when no other write is under way, so what they check
 * still holds when it is stored.
 */
export const enqueuePlan =
  (subjects: string[], plan: Plan): Command =>
  async (dispatch, _getState, services) => {
    const { locks } = services;
    if (subjects.some((subject) => locks.has(subject))) return 'ignored';

    subjects.forEach((subject) => locks.add(subject));
    const unlock = () => subjects.forEach((subject) => locks.delete(subject));
    const result = await dispatch(store(plan)).finally(unlock);
    if (result === 'saved') services.loop?.wake();
    return result;
  };

export const enqueueAll = (work: readonly Work[]) =>
  enqueuePlan(
    work.map(({ subject }) => subject),
    () => work,
  );

export const enqueue = (subject: string, decide: Decide) => enqueueAll([{ subject, decide }]);

const store = (plan: Plan) =>
  asCurrentUser((owner, user) => async (dispatch, getState, { device, stamp }) => {
    const [state, now] = [getState(), device.clock.now()];
    const createdAt = isoTime(now);
    let { lastSeq } = state.outbox;
    const actions: Action[] = [];

    for (const { subject, decide } of plan(state)) {
      const [id, correcting] = [device.newId(), selectRefused(state, subject)];
      const intent = decide({ state, user, id, now, stamp, correcting });
      if (typeof intent === 'string') return intent;

      const seq = correcting && policyOf(correcting).keepsPlace ? correcting.seq : ++lastSeq;
      const action: Action = { ...intent, id, seq, createdAt, state: 'waiting', attempts: 0 };
      const others = correcting
        ? selectActions(state).flatMap((other) => overruled(other, correcting, action))
        : [];
      actions.push(action, ...others);
    }

    // A correction has no Undo: it overwrites the refused action, which could not be brought back.
    const isUndoable = ({ kind, seq }: Action) =>
      kind === 'recordOutcome' && seq > state.outbox.lastSeq;
    if (actions.every(isUndoable)) dispatch(beginUndoWait(actions));
    return (await dispatch(commit(owner, { actions }))) ? 'saved' : 'storage';
  });
