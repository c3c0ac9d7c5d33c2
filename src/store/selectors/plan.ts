import { isOpenIn } from '../../utils/domain/courier/day';
import { areasOf } from '../../utils/domain/courier/grouping';
import {
  fitsRoute,
  placingsOf,
  planOn,
  reviseOrder,
  type Plan,
  type PlanMark,
} from '../../utils/domain/courier/plan/plan';
import { groupsOf, sortStops } from '../../utils/domain/courier/plan/routeStops';
import type { State } from '../makeStore';
import { selectJournal } from './books';
import { createSelector, KEEP_IF_EQUAL } from './createSelector';
import { selectDay } from './day';
import { selectDoors } from './doors';
import { selectListed } from './routeList';

const selectDayId = (state: State) => selectJournal(state).opening?.payload.id ?? null;

const selectStoredPlan = createSelector([(state: State) => state.plan, selectDayId], planOn);

const selectAreas = createSelector([selectListed], areasOf);

const selectPlacings = createSelector([selectListed, selectAreas], placingsOf);

const selectFitsRoute = createSelector(
  [(state: State) => selectStoredPlan(state).order, selectPlacings],
  fitsRoute,
);

const selectRevisedOrder = createSelector(
  [selectStoredPlan, selectListed, selectDay],
  (plan, listed, day) => {
    const postponed = plan.marks.filter(({ kind }) => kind === 'later');
    const isAhead = (id: string) =>
      isOpenIn(day, id) && !postponed.some(({ shipmentId }) => shipmentId === id);
    return reviseOrder(plan, listed, isAhead);
  },
);

/** The stored order, or a revised one from a change of the route until `keepPlan` stores that. */
const selectOrder = (state: State) =>
  selectFitsRoute(state) ? selectStoredPlan(state).order : selectRevisedOrder(state);

/** The plan for today's route, whether it has been stored yet or not. */
export const selectPlan = createSelector(
  [selectStoredPlan, selectDayId, selectOrder],
  (plan, dayId, order): Plan => ({ ...plan, dayId, order }),
);

/** The id of every shipment on the route, finished or not, also before the shift starts. */
export const selectDrivingOrder = createSelector([selectOrder], (order) =>
  order.map(({ id }) => id),
);

export const selectOutcomeCount = (state: State, id: string) =>
  selectDay(state).unreopened.get(id)?.filter(selectJournal(state).isCurrent).length ?? 0;

/** A mark ends with its parcel's next outcome, and is back if that outcome is undone. */
const selectStandingMarks = createSelector(
  [(state: State) => state],
  (state) =>
    selectStoredPlan(state).marks.filter(
      ({ shipmentId, outcomeCount }) =>
        isOpenIn(selectDay(state), shipmentId) &&
        selectOutcomeCount(state, shipmentId) <= outcomeCount,
    ),
  KEEP_IF_EQUAL,
);

const selectMarks = createSelector(
  [selectStandingMarks],
  (marks) => new Map(marks.map((mark) => [mark.shipmentId, mark])),
);

/** The Later mark of an open parcel's door. */
export function selectLater(state: State, id: string): PlanMark | undefined {
  const marks = selectMarks(state);
  if (marks.size === 0 || !isOpenIn(selectDay(state), id)) return undefined;
  const atDoor = selectDoors(state).get(id) ?? [];
  return atDoor.map((one) => marks.get(one)).find((mark) => mark?.kind === 'later');
}

export const selectRouteStops = createSelector(
  [selectDrivingOrder, selectAreas, selectDoors, selectMarks, selectDay],
  (order, areas, doors, marks, day) =>
    sortStops({ order, areas, doors, marks, isOpen: (id) => isOpenIn(day, id) }),
);

export function selectNextStop(state: State) {
  const { chosen, ahead } = selectRouteStops(state);
  return chosen ?? ahead[0];
}

/** The groups that are still to drive, as the courier can move them. */
export const selectGroups = createSelector([selectRouteStops], ({ ahead }) => groupsOf(ahead));
