import type { State } from '../../src/store/makeStore';
import { selectTakings, selectTotals, selectUnaccepted } from '../../src/store/selectors/cash';
import { selectDay, selectExpenses } from '../../src/store/selectors/day';
import { selectActions, selectQueue } from '../../src/store/selectors/outbox';
import { selectUser } from '../../src/store/selectors/session';
import { needsCorrection, type Action } from '../../src/utils/domain/queue/action';

/** `flagged` offers Retry, and `refused` offers Correct. */
export type Standing = Action['state'] | 'refused';

export const standingOf = (action: Action): Standing =>
  needsCorrection(action) ? 'refused' : action.state;

export const readSession = (state: State) => ({
  storage: state.disk.phase,
  user: selectUser(state)?.id,
  needsSignIn: !state.session.account || state.session.ended !== null,
});

/** What the screens would show. The courier and the checks know the app through this alone. */
export function readScreen(state: State) {
  const { workDay, shipments } = selectDay(state);
  return {
    ...readSession(state),
    /** Until then the screens show neither the route nor any cash. */
    loaded: state.records !== null,
    day: workDay,
    stops: [...shipments.values()],
    actions: selectActions(state),
    queue: selectQueue(state),
    takings: selectTakings(state),
    unaccepted: selectUnaccepted(state),
    expenses: selectExpenses(state),
    totals: selectTotals(state),
  };
}

export type Screen = ReturnType<typeof readScreen>;
