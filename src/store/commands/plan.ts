import { isOpenIn } from '../../utils/domain/courier/day';
import {
  reviseOrder,
  type LaterDetails,
  type Plan,
  type PlanMark,
} from '../../utils/domain/courier/plan/plan';
import { moveStops, type RouteStop } from '../../utils/domain/courier/plan/routeStops';
import type { State } from '../makeStore';
import { commit } from '../persist/commit';
import { selectDay } from '../selectors/day';
import { selectDoors } from '../selectors/doors';
import { selectOutcomeCount, selectPlan, selectRouteStops } from '../selectors/plan';
import { selectListed } from '../selectors/routeList';
import { openDayIn } from './day';
import { asCurrentUser } from './enqueue';

const changePlan = (change: (plan: Plan, state: State) => Plan) =>
  asCurrentUser((owner) => async (dispatch, getState) => {
    const state = getState();
    const day = openDayIn(state);
    if (typeof day === 'string') return day;
    const plan = change(selectPlan(state), state);
    return (await dispatch(commit(owner, { plan }))) ? 'saved' : 'storage';
  });

const withoutNext = (marks: PlanMark[]) => marks.filter(({ kind }) => kind !== 'next');

/** Replaces the mark of every parcel for this shipment's door. */
const markDoor = (id: string, mark?: Pick<PlanMark, 'kind' | 'time' | 'note'>) =>
  changePlan((plan, state) => {
    const atDoor = selectDoors(state).get(id) ?? [];
    const others = plan.marks.filter(({ shipmentId }) => !atDoor.includes(shipmentId));
    if (!mark) return { ...plan, marks: others };

    const added = atDoor
      .filter((shipmentId) => isOpenIn(selectDay(state), shipmentId))
      .map((shipmentId) => ({
        ...mark,
        shipmentId,
        outcomeCount: selectOutcomeCount(state, shipmentId),
      }));
    const kept = mark.kind === 'next' ? withoutNext(others) : others;
    return { ...plan, marks: [...kept, ...added] };
  });

export const makeNext = (id: string) => markDoor(id, { kind: 'next' });

export const leaveForLater = (id: string, details: LaterDetails) =>
  markDoor(id, { kind: 'later', ...details });

export const takeOffLater = (id: string) => markDoor(id);

export const setFolded = (key: string, isFolded: boolean) =>
  changePlan((plan) => {
    const others = plan.folded.filter((one) => one !== key);
    return { ...plan, folded: isFolded ? [...others, key] : others };
  });

const leadingIds = (stops: readonly RouteStop[]) => new Set(stops.map(({ ids: [id] }) => id));

export const moveGroup = (
  group: readonly RouteStop[],
  side: 'before' | 'after',
  neighbor: readonly RouteStop[],
) =>
  changePlan((plan, state) => {
    const moved = moveStops(plan, leadingIds(group), side, leadingIds(neighbor));
    // Choosing another first group overrides an earlier Make next.
    const first = selectRouteStops(state).ahead[0]?.ids[0] ?? '';
    const changesFirst = leadingIds([...group, ...neighbor]).has(first);
    return changesFirst ? { ...moved, marks: withoutNext(plan.marks) } : moved;
  });

/** Forgets the courier's order, of today and of earlier days. */
export const restoreSuggestedOrder = () =>
  changePlan((plan, state) => {
    const marks = withoutNext(plan.marks);
    const blank = { ...plan, order: [], areaOrder: [], isRearranged: false, marks };
    return { ...blank, order: reviseOrder(blank, selectListed(state), () => true) };
  });
