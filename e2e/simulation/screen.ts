import type { State } from '../../src/store/makeStore';
import { selectHistory, selectJournal } from '../../src/store/selectors/books';
import {
  selectCashToHandOver,
  selectCollected,
  selectOutstanding,
  selectSums,
  selectUnresolved,
} from '../../src/store/selectors/cash';
import { selectDay, selectExpenses } from '../../src/store/selectors/day';
import { selectMending, selectUndoableSaves } from '../../src/store/selectors/mending';
import { selectActions, selectQueue } from '../../src/store/selectors/outbox';
import { selectStop } from '../../src/store/selectors/route';
import { selectUser } from '../../src/store/selectors/session';
import { cashToHandOver } from '../../src/utils/domain/courier/cash';
import { NO_PAYMENT } from '../../src/utils/domain/courier/payment';
import { needsCorrection, type Action } from '../../src/utils/domain/queue/action';

/** `flagged` offers Retry, and `refused` also offers Correct. */
export type Standing = Action['state'] | 'refused';

export const standingOf = (action: Action): Standing =>
  needsCorrection(action) ? 'refused' : action.state;

export const readSession = (state: State) => ({
  storage: state.disk.phase,
  user: selectUser(state)?.id,
  needsSignIn: !state.session.account || state.session.ended !== null,
  /** Until then a courier's screens show neither the route nor any cash. */
  loaded: state.records !== null,
  isRefreshing: state.sync.refreshing,
  isStale: state.sync.problem !== null,
});

/** What the screens would show. The courier and the checks know the app through this alone. */
export function readScreen(state: State) {
  const { workDay, outcomes, payments, payouts } = selectDay(state);
  return {
    ...readSession(state),

    day: workDay && { ...workDay, officeId: selectJournal(state).openDayId ?? workDay.id },
    openStops: selectUnresolved(state).flatMap(({ id }) => selectStop(state, id) ?? []),
    /** What a parcel's sheet says was paid, also once the parcel has left the route. */
    paymentFor: (shipmentId: string) => payments.get(shipmentId) ?? NO_PAYMENT,
    /** What the cards of the finished stops offer. */
    mendings: () => [...outcomes.keys()].flatMap((id) => selectMending(state, id) ?? []),
    undoable: selectUndoableSaves(state),
    ownActions: selectActions(state).filter(({ adopted }) => !adopted),
    queue: selectQueue(state),
    collected: selectCollected(state),
    outstanding: selectOutstanding(state),
    expenses: selectExpenses(state),
    payouts,
    sums: selectSums(state),
    /** Cash to hand over. Null while the payouts are unknown. */
    figure: selectCashToHandOver(state),
    pastDays: selectHistory(state).days.map(({ id, workDayId, state, sums }) => ({
      id,
      officeId: workDayId,
      isInDoubt: state === 'inDoubt',
      figure: cashToHandOver(sums),
    })),
  };
}

export type Screen = ReturnType<typeof readScreen>;

/** The parts of the state that a courier's books are shown from. */
export const SHOWN = ['session', 'records', 'outbox', 'books'] as const;
