import type { Api } from '../../utils/api/client';
import { endpoints } from '../../utils/api/endpoints';
import type { Reply } from '../../utils/api/failure';
import type { Journal } from '../../utils/domain/courier/journal';
import type { Expense, Shipment } from '../../utils/domain/model';
import type { Action, Kind, Progress } from '../../utils/domain/queue/action';
import { ACKNOWLEDGED } from '../../utils/domain/queue/retry';
import { scannedByOthers } from '../../utils/domain/warehouse/intake';
import type { Stamp } from '../../utils/domain/warehouse/scanAge';
import { selectJournal } from '../selectors/books';
import type { Link } from '../services';
import { advance, recordFailure, type Sending } from './progress';
import { sendCreation, sendScan } from './sendParcel';

/** What the answer adds to the action. */
type Answer = Promise<Reply<Partial<Progress>>>;

type Request<K extends Kind> = (
  api: Api,
  action: Action<K>,
  journal: Journal,
  now: () => Stamp,
) => Answer;

async function keep<T>(call: Promise<Reply<T>>, part?: (data: T) => Partial<Progress>): Answer {
  const reply = await call;
  return reply.ok ? { ok: true, data: part?.(reply.data) ?? {} } : reply;
}

const asCopy = (shipment: Shipment | null) => ({ officeCopy: shipment ?? undefined });

/** On the wire, work names its day by the platform's id. */
const inOfficeDay = <T extends { workDayId: string }>(payload: T, journal: Journal): T => ({
  ...payload,
  workDayId: journal.officeIdOf(payload.workDayId),
});

function expenseCall(
  action: { id: string; payload: Expense; photoUrl?: string },
  journal: Journal,
) {
  const { id, payload, photoUrl } = action;
  const body = { ...inOfficeDay(payload, journal), receiptUrl: photoUrl ?? payload.receiptUrl };
  return { idempotencyKey: id, params: { id: payload.id }, body };
}

const openDay: Request<'openDay'> = async (api, action, journal) => {
  const { id: idempotencyKey, payload: body } = action;
  const opened = await api(endpoints.openDay, { idempotencyKey, body });
  if (!opened.ok) return opened;
  // A day that has ended here keeps its old id, since its history is stored under it.
  if (action.resent && !journal.isCurrent(action)) return { ok: true, data: {} };
  const named = (id: string | undefined) =>
    id ? { officeDayId: id === body.id ? undefined : id } : {};
  if (opened.data) return { ok: true, data: named(opened.data.id) };

  // The day's work cannot be sent until the platform's id for the day is known.
  return keep(api(endpoints.currentDay), ({ workDay }) =>
    named(workDay?.state === 'open' ? workDay.id : undefined),
  );
};

const REQUESTS: { [K in Kind]: Request<K> } = {
  openDay,
  recordOutcome(api, action, journal) {
    const { id, payload, photoUrl, resent } = action;
    const body = { ...inOfficeDay(payload, journal), photoUrl: photoUrl ?? payload.photoUrl };
    // When an outcome is sent again, the answer names the day that holds it, which another phone
    // may have changed. A day that had ended before the outcome was saved is ignored: only a
    // platform restored from a backup names one.
    const isMovedTo = (dayId: string) =>
      resent && dayId !== body.workDayId && !journal.endedBefore(dayId, action);
    return keep(api(endpoints.recordOutcome, { idempotencyKey: id, body }), (dayId) =>
      dayId && isMovedTo(dayId) ? { officeDayId: dayId } : {},
    );
  },
  reopen: (api, { id, payload }, journal) =>
    keep(
      api(endpoints.reopen, { idempotencyKey: id, body: inOfficeDay(payload, journal) }),
      (syncedAt) => ({ syncedAt: syncedAt ?? undefined }),
    ),
  addExpense: (api, action, journal) =>
    keep(api(endpoints.addExpense, expenseCall(action, journal))),
  editExpense: (api, action, journal) =>
    keep(api(endpoints.editExpense, expenseCall(action, journal))),
  deleteExpense: (api, { id, payload }) =>
    keep(api(endpoints.deleteExpense, { idempotencyKey: id, params: { id: payload.id } })),
  settle: (api, { id, payload }, journal) =>
    keep(
      api(endpoints.settle, { idempotencyKey: id, body: inOfficeDay(payload, journal) }),
      (totals) => ({ officeTotals: totals ?? undefined }),
    ),
  receive: (api, action, _, now) => keep(sendScan(api, action, now()), asCopy),
  createShipment: (api, action) => keep(sendCreation(api, action), asCopy),
  closeBatch(api, action) {
    const { id, ...body } = action.payload;
    return keep(
      api(endpoints.closeBatch, { idempotencyKey: action.id, params: { id }, body }),
      (united) => (united ? { scannedByOthers: scannedByOthers(action, united) } : {}),
    );
  },
};

const requestFor = <K extends Kind>({ kind }: Action<K>): Request<K> => REQUESTS[kind as K];

/** One attempt at an action whose photo, if it has one, is uploaded. */
export const send =
  (link: Link, action: Action): Sending =>
  async (dispatch, getState, { stamp }) => {
    const reply = await requestFor<Kind>(action)(
      link.api,
      action,
      selectJournal(getState()),
      stamp,
    );
    if (!reply.ok) return dispatch(recordFailure(link, action, reply.failure));
    // This also overrides a discard made meanwhile: the platform has the action.
    return dispatch(
      advance(link, action, () => {
        // A delivery that is accepted after its day has ended was in no settlement.
        const isLate =
          (!action.resent || action.missing) && !selectJournal(getState()).isCurrent(action);
        const missing = (action.kind === 'recordOutcome' && isLate) || undefined;
        return { ...ACKNOWLEDGED, missing, ...reply.data };
      }),
    );
  };
