import { ADDITIONS } from '../server/contract/additions';
import { endpoints } from '../src/utils/api/endpoints';
import { isUnresolved, type RouteReading } from '../src/utils/domain/model';
import type { Caller, Result } from './caller';
import { isRefused, refusalOf } from './explain';
import { lookUp, readBatches, readRoute, unknownNumber, type Session } from './session';

/** Servers leave shorter answers uncompressed. */
const WORTH_COMPRESSING = 2_048;
const EXAMPLES = 5;

const FOUND_BY_NUMBER = 'A shipment is found by its tracking number';
const PAYOUTS = "The app can read the day's payouts";

/** Reads a list twice, for what its headers offer. */
async function readList<T>(
  { call, findings }: Session,
  read: (call: Caller) => Promise<Result<T>>,
) {
  const first = await read(call);
  if (!first.ok) return first;
  findings.option('noStore', /no-store/i.test(first.headers.get('Cache-Control') ?? ''));

  const isCompressed = /gzip/i.test(first.headers.get('Content-Encoding') ?? '');
  if (isCompressed || first.bytes >= WORTH_COMPRESSING) findings.option('gzip', isCompressed);
  else findings.skip(ADDITIONS.gzip.what, 'The answers were too short to tell.');

  const second = await read(call);
  findings.option('conditional', second.status === 304);
  return second;
}

function listUnreadable({ unreadable }: RouteReading) {
  const named = unreadable
    .slice(0, EXAMPLES)
    .map(
      ({ trackingNumber, id, field }) =>
        `\`${field}\` of ${trackingNumber ?? id ?? 'one with no number'}`,
    );
  const more = unreadable.length > EXAMPLES ? `, and ${unreadable.length - EXAMPLES} more` : '';
  return named.length > 0 && `The app cannot read ${named.join(', ')}${more}.`;
}

async function checkUnknownNumber({ call, findings }: Session) {
  const result = await lookUp(call, unknownNumber());
  findings.requireRefusal(
    'An unknown tracking number is a 404',
    result,
    isRefused(result, 'notFound'),
  );
  if (refusalOf(result)) findings.option('messages', Boolean(refusalOf(result)?.detail));
}

export async function checkRoute(session: Session) {
  const { user, call, findings } = session;
  await checkUnknownNumber(session);
  const route = await readList(session, readRoute);
  if (!findings.requireSuccess("The app can read the courier's whole route", route, listUnreadable))
    return;

  const { shipments } = route.data;
  const [first] = shipments;
  if (!first) return findings.skip(FOUND_BY_NUMBER, 'Assign a shipment to the test courier.');

  const foreign = shipments.find(
    (one) => isUnresolved(one) && (one.courierId ?? user.id) !== user.id,
  );
  findings.require(
    "The route has only this courier's shipments",
    foreign && `The \`courierId\` of ${foreign.trackingNumber} is not the signed-in user's \`id\`.`,
  );
  findings.requireSuccess(
    FOUND_BY_NUMBER,
    await lookUp(call, first.trackingNumber),
    ({ id }) => id !== first.id && `${first.trackingNumber} gave a shipment of another \`id\`.`,
  );
}

/** Reads the current day and all that hangs on it, as a refresh does. */
export async function checkDay({ call, findings }: Session, { isOnlyLook = false } = {}) {
  const current = await call(endpoints.currentDay);
  if (!findings.requireSuccess('The app can read the current day', current)) return undefined;

  const { workDay, work, offers } = current.data;
  // A null or a 404 may stand for no day on a platform that lists the work of an open one.
  if (workDay || work || isOnlyLook) {
    findings.option('dayWork', work !== null);
    findings.option('settlements', offers.includes('settlements'));
    findings.option('reopenings', offers.includes('reopenings'));
    if (!work) findings.option('refusedCash', false);
  }
  if (offers.includes('settlements')) {
    findings.requireSuccess(
      'The app can read the settlements that `offers` announces',
      await call(endpoints.listSettlements),
    );
  }
  if (!workDay) {
    findings.skip(PAYOUTS, 'The test courier has no day. --write opens one.');
    return { ...current.data, payouts: undefined };
  }
  const payouts = await call(endpoints.listPayouts, { query: { workDayId: workDay.id } });
  return {
    ...current.data,
    payouts: findings.requireSuccess(PAYOUTS, payouts) ? payouts.data : undefined,
  };
}

export async function checkBatches(session: Session) {
  await checkUnknownNumber(session);
  session.findings.requireSuccess(
    'The app can read the open intake batches',
    await readList(session, readBatches),
  );
}
