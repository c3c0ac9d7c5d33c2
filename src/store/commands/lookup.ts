import { endpoints } from '../../utils/api/endpoints';
import { isUnresolved, type Shipment } from '../../utils/domain/model';
import type { Thunk } from '../makeStore';
import { selectUser } from '../selectors/session';
import { selectSpelling } from '../selectors/spelling';
import type { RefreshProblem } from '../slices/sync';
import { problemOf } from '../sync/progress';

export type Finding = Shipment | 'unknown' | RefreshProblem;

/** `yours` was assigned since the last refresh, and is on its way to the route. */
export type Lookup = Finding | 'yours';

export const isFound = (lookup: Lookup | undefined): lookup is Shipment =>
  typeof lookup === 'object' && !('fault' in lookup);

/** The answer is shown and never stored, so it enters no total and no list. */
export const findShipment =
  (code: string): Thunk<Promise<Finding>> =>
  async (dispatch, getState, { loop }) => {
    const params = { trackingNumber: selectSpelling(getState(), code) };
    const reply = await loop?.api(endpoints.findShipment, { params });
    if (!reply || !loop?.isLive()) return { fault: 'noAnswer' };
    if (reply.ok) return reply.data;
    const problem = dispatch(problemOf(reply.failure));
    return problem.fault === 'notFound' ? 'unknown' : problem;
  };

/** A courier's lookup, which also fetches a parcel of the courier's own onto the route. */
export const lookUpShipment =
  (code: string): Thunk<Promise<Lookup>> =>
  async (dispatch, getState, { loop }) => {
    const found = await dispatch(findShipment(code));
    const isOwn = isFound(found) && found.courierId === selectUser(getState())?.id;
    if (!isOwn || !isUnresolved(found)) return found;
    loop?.syncNow('routine');
    return 'yours';
  };
