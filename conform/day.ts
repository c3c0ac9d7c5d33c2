import { randomUUID } from 'node:crypto';
import moment from 'moment';
import { endpoints } from '../src/utils/api/endpoints';
import { collectedIn, totalsOf } from '../src/utils/domain/courier/cash';
import type { DayWork } from '../src/utils/domain/model';
import { formatAmount, sumOf } from '../src/utils/domain/money';
import { settle, spend } from './cash';
import { checkReassigned, REASSIGNED, recordOutcomes, type Stop } from './outcomes';
import { checkDay } from './reads';
import { checkReopening } from './reopening';
import { readRoute, type Session } from './session';
import { now, send, sendTwice } from './write';

const opening = () => ({
  body: { id: randomUUID(), date: moment().format('YYYY-MM-DD'), openedAt: now() },
});

/** The day that the platform has open after the opening, if any. */
async function openDay(session: Session) {
  const { call, findings } = session;
  const opened = await sendTwice(session, 'A day can be opened', endpoints.openDay, opening());
  const day = opened.ok && (await checkDay(session));
  if (!day) return undefined;

  const { workDay } = day;
  const isOpen = workDay?.state === 'open';
  findings.require(
    'An opened day is the current one',
    !isOpen && 'GET /workdays/current has no open day after POST /workdays/open.',
  );
  if (!isOpen) return undefined;

  const route = await readRoute(call);
  findings.requireSuccess(
    'Opening the day takes every assigned shipment out for delivery',
    route,
    ({ shipments }) => {
      const left = shipments.find(({ status }) => status === 'assigned');
      return left && `${left.trackingNumber} is still \`assigned\`.`;
    },
  );

  const again = await send(session, endpoints.openDay, opening());
  const current = (await checkDay(session))?.workDay ?? workDay;
  findings.requireSuccess(
    'Opening the day while one is open does nothing',
    again,
    () => current.id !== workDay.id && 'It opened a second day.',
  );
  return { ...day, workDay: current };
}

type Work = Pick<DayWork, 'events' | 'expenses'>;

/** The app drops from its sums what a day's lists go on lacking. */
function difference(listed: Work, expected: Work) {
  const lost = expected.events.filter(({ id }) => !listed.events.some((event) => event.id === id));
  if (lost.length > 0)
    return `${lost.length} of the events are not listed under the \`id\` that they were sent with.`;
  if (listed.events.length > expected.events.length)
    return 'More events are listed than were accepted.';
  if (sumOf(collectedIn(listed.events)) !== sumOf(collectedIn(expected.events)))
    return 'The events are listed with other amounts than were sent.';

  const spent = ({ expenses }: Work) =>
    expenses
      .map(({ id, amount }) => `${id} ${amount}`)
      .sort()
      .join();
  return (
    spent(listed) !== spent(expected) &&
    'The expenses are not listed as they were added, edited and deleted, under their own `id`.'
  );
}

/** Works a whole day as the courier: opening, outcomes, expenses and the settlement. */
export async function workADay(session: Session, stops: Stop[], reassigned?: string) {
  const { findings } = session;
  const wasOpen = (await checkDay(session))?.workDay?.state === 'open';
  const day = await openDay(session);
  if (!day)
    return findings.skip('Outcomes, photos, expenses and the settlement', 'They need an open day.');

  const shift = { ...session, workDayId: day.workDay.id };
  const recorded = await recordOutcomes(shift, stops);
  const { events: standing, withdrawn } = day.offers.includes('reopenings')
    ? await checkReopening(shift, stops, recorded)
    : { events: recorded, withdrawn: 0 };
  const events = [...(day.work?.events ?? []), ...standing];
  if (reassigned) await checkReassigned(shift, reassigned);
  else findings.skip(REASSIGNED, 'Name such a shipment with --reassigned.');
  const expenses = [...(day.work?.expenses ?? []), ...(await spend(shift))];

  const { work, payouts } = (await checkDay(session)) ?? {};
  if (work)
    findings.require(
      'A day that lists its work lists all of it, once',
      difference(work, { events, expenses }),
    );

  const areWhole = payouts !== undefined && (!wasOpen || day.work !== null);
  const totals = totalsOf(collectedIn(events), expenses, payouts ?? []);
  const sums = await settle(shift, totals, areWhole);
  if (withdrawn > 0 && sums)
    findings.require(
      "A reopened delivery's cash leaves the takings",
      sums === 'differ' &&
        `The platform's sums are not the app's. It may still count the ${formatAmount(withdrawn)} that was withdrawn.`,
    );
}
