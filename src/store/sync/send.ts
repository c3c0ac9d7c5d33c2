import { endpoints } from '../../utils/api/endpoints';
import type { Failure, Reply } from '../../utils/api/failure';
import { isQueued, type Action, type Fault, type Progress } from '../../utils/domain/queue/action';
import type { Shipment } from '../../utils/domain/model';
import { afterFault } from '../../utils/domain/queue/retry';
import { commit } from '../persist/commit';
import type { Thunk } from '../makeStore';
import type { Link } from '../services';

/** The action as it now stands, or null if the session ended or the disk refused the result. */
type Sending = Thunk<Promise<Action | null>>;

/** One attempt at an action: its photo first, then the action itself. */
export const send =
  (link: Link, queued: Action): Sending =>
  async (dispatch) => {
    let action: Action | null = queued;
    if (action.photoId && !action.photoUrl) {
      action = await dispatch(uploadPhoto(link, action, action.photoId));
      if (!action?.photoUrl || !isQueued(action)) return action;
    }
    const reply = await request(link, action);
    if (!reply.ok) return dispatch(failed(link, action, reply.failure));
    const officeCopy = isShipment(reply.data) ? reply.data : undefined;
    // This also overrides a discard made meanwhile: the platform has the action.
    return dispatch(
      update(link, action, () => ({ state: 'acknowledged', lastError: undefined, officeCopy })),
    );
  };

const isShipment = (answer: object): answer is Shipment => 'trackingNumber' in answer;

function request({ api }: Link, action: Action): Promise<Reply<object>> {
  const { id: idempotencyKey, photoUrl } = action;
  switch (action.kind) {
    case 'openDay':
      return api(endpoints.openDay, { idempotencyKey, body: action.payload });
    case 'recordOutcome':
      return api(endpoints.recordOutcome, {
        idempotencyKey,
        body: { ...action.payload, photoUrl },
      });
    case 'addExpense':
    case 'editExpense': {
      const body = { ...action.payload, receiptUrl: photoUrl ?? action.payload.receiptUrl };
      return api(endpoints[action.kind], { idempotencyKey, params: { id: body.id }, body });
    }
    case 'deleteExpense':
      return api(endpoints.deleteExpense, { idempotencyKey, params: { id: action.payload.id } });
    case 'settle':
      return api(endpoints.settle, { idempotencyKey, body: action.payload });
    case 'receive':
      return api(endpoints.receive, { idempotencyKey, body: action.payload });
    case 'createShipment':
      return api(endpoints.createShipment, { idempotencyKey, body: action.payload });
    case 'closeBatch': {
      const { id, ...body } = action.payload;
      return api(endpoints.closeBatch, { idempotencyKey, params: { id }, body });
    }
  }
}

const uploadPhoto =
  (link: Link, action: Action, photoId: string): Sending =>
  async (dispatch, _getState, { device }) => {
    const form = await device.photos.asForm(link.owner, photoId).catch(() => undefined);
    // Unreadable just now is not gone, so this is tried again.
    if (form === undefined) return dispatch(recordFault(link, action, 'noAnswer'));
    if (form === null) return dispatch(recordFault(link, action, 'photoMissing'));
    if (!link.isLive()) return null;

    const reply = await link.api(endpoints.uploadPhoto, { idempotencyKey: photoId, form });
    if (reply.ok) return dispatch(update(link, action, () => ({ photoUrl: reply.data.url })));
    const { failure } = reply;
    return dispatch(
      failure.type === 'refused'
        ? recordFault(link, action, 'photoRefused')
        : failed(link, action, failure),
    );
  };

const failed =
  (link: Link, action: Action, failure: Failure): Sending =>
  async (dispatch, getState) => {
    if (failure.type === 'unauthorised') return null;
    if (failure.type === 'refused')
      return dispatch(recordFault(link, action, failure.fault, failure.shipment));
    const isOffline = failure.fault !== 'serverError' && !getState().sync.online;
    return dispatch(recordFault(link, action, isOffline ? 'offline' : failure.fault));
  };

const recordFault = (link: Link, action: Action, fault: Fault, shipment?: Shipment) =>
  update(link, action, (current) => {
    if (!isQueued(current)) return null;
    const progress = afterFault(current, fault);
    if (progress.state === 'rejected') return { ...progress, officeCopy: shipment };
    const isNews = progress.attempts !== current.attempts || fault !== current.lastError;
    return isNews ? progress : null;
  });

/** Stores a change to the action as it is by now: the user may have discarded it meanwhile. */
const update =
  (
    link: Link,
    { seq, id }: Action,
    change: (current: Action) => Partial<Progress> | null,
  ): Sending =>
  (dispatch, getState, { withWriteLock }) =>
    withWriteLock(async () => {
      const current = getState().outbox.bySeq[seq];
      if (!link.isLive() || current?.id !== id) return null;
      const progress = change(current);
      if (!progress) return current;
      const next = { ...current, ...progress };
      return (await dispatch(commit(link.owner, [next]))) && link.isLive() ? next : null;
    });
