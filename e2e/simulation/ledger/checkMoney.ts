import { standingOf, type Screen } from '../screen';
import { describe, euros, total } from './entry';
import { deductedBy } from './ledger';
import type { View } from './view';
import { insist } from './violation';

const range = (least: number, most: number) =>
  least === most ? euros(least) : `${euros(least)} to ${euros(most)}`;

/** The one figure is the pocket: the recipients' cash, less the expenses and the payouts. */
export function checkFigure(view: View, screen: Screen) {
  const { collected, figure, expenses, payouts, pastDays } = screen;
  const [least, most] = view.cashRange(screen);
  const suspects = () =>
    [...view.ledger.paid].flatMap(([id, paid]) => {
      const shown = screen.paymentFor(id);
      const text = `${id} shows ${euros(shown.paid)} of ${euros(paid)}, ${euros(shown.settled)} settled`;
      return shown.paid === paid ||
        (shown.paid === 0 &&
          view.ledger.handovers.length > 0 &&
          !view.ledger.storyOf(id).some(({ kind }) => kind === 'reopening'))
        ? []
        : `; ${text}`;
    });
  insist(
    least <= collected && collected <= most,
    () =>
      `Collected shows ${euros(collected)}, and the pocket holds ${range(least, most)}${suspects().join('')}`,
  );

  // Work that is being sent again may yet be refused as another phone's.
  for (const [id, paid] of screen.queue.length === 0 ? view.ledger.paid : []) {
    const { inTakings } = screen.paymentFor(id);
    // Until the phone hears of a reopening, the takings may count both deliveries.
    insist(
      inTakings <= paid || view.mayMissReopening(id),
      () => `the takings count ${euros(inTakings)} for ${id}, which brought ${euros(paid)}`,
    );
  }

  if (figure !== null) {
    const { must, may } = view.handovers(screen);
    const right = [must, may].map(
      (earlier) => collected - deductedBy([...expenses, ...(payouts ?? [])], earlier),
    );
    insist(
      right.includes(figure),
      () => `Cash to hand over shows ${euros(figure)}, and should be ${right.map(euros)[0]}`,
    );
  }

  for (const { settlement } of view.ledger.handovers) {
    const past = settlement.phone === view.phone && pastDays.find(({ id }) => id === settlement.id);
    insist(
      !past || past.figure === settlement.figure,
      () => `the closed day of ${describe(settlement)} shows ${past && euros(past.figure)}`,
    );
  }
}

export function checkExpenses(view: View, screen: Screen) {
  const shown = new Map(screen.expenses.map(({ id, amount }) => [id, amount]));
  const entered = view.ledger.ofKind('expense').map(({ expenseId }) => expenseId);
  const word = (amount?: number) => (amount === undefined ? 'absent' : euros(amount));
  for (const id of new Set([...shown.keys(), ...entered])) {
    const right = view.versionsOf(id, screen);
    insist(
      right.includes(shown.get(id)),
      () => `expense ${id} shows as ${word(shown.get(id))}, not ${right.map(word).join(' or ')}`,
    );
  }
}

/** The phone may be behind the office's payouts, but never invents one or forgets one. */
export function checkPayouts({ mishaps, screen: before }: View, { day, payouts }: Screen) {
  if (!day || !payouts) return;
  const granted = mishaps
    .everHeld()
    .flatMap((data) => data.daysByName.get(day.officeId)?.payouts ?? []);
  for (const { id, amount } of payouts) {
    insist(
      granted.some((one) => one.id === id && one.amount === amount),
      () => `payout ${id} of ${euros(amount)} is not one of this day's`,
    );
  }
  const known = before?.day?.officeId === day.officeId ? (before.payouts?.length ?? 0) : 0;
  insist(payouts.length >= known || !mishaps.isSteadySince(0), () => 'a payout was forgotten');
}

/** No recipient is asked for what they have paid, and Outstanding is all that is still to ask. */
export function checkStops(view: View, screen: Screen) {
  const { ledger } = view;
  const open = screen.openStops;
  const hasLapsed = (day?: string) =>
    day !== screen.day?.id && !ledger.handovers.some(({ settlement }) => settlement.day === day);
  for (const { id, courierId, codAmount, toCollect } of open) {
    insist(courierId === ledger.courier, () => `${ledger.courier} is shown ${courierId}'s ${id}`);
    const refused = screen.queue.find(
      (one) =>
        one.kind === 'recordOutcome' &&
        one.payload.shipmentId === id &&
        standingOf(one) === 'refused',
    );
    insist(!refused, () => `${id} is open, and its next outcome would overwrite ${refused?.id}`);
    const least = Math.max(0, codAmount - view.mostPaid(id));
    const known = view.mayHaveForgotten(id)
      ? 0
      : view.leastPaid(id, screen, (one) => view.knowsPayment(one));
    const most = Math.max(0, codAmount - known);
    insist(
      least <= toCollect && toCollect <= most,
      () => `${id} asks for ${euros(toCollect)}, and its recipient owes ${range(least, most)}`,
    );

    const last = view.ownEntries
      .filter((one) => one.kind === 'outcome' && one.shipmentId === id)
      .pop();
    const stands =
      last?.kind === 'outcome' &&
      last.typed > 0 &&
      !last.givenUp &&
      !last.refusals.size &&
      ledger.reopeningsOf(last).length === 0;
    const wasReopenedOnLaterDay =
      last?.day !== screen.day?.id &&
      ledger.storyOf(id).some((one) => one.kind === 'reopening' && one.phone !== view.phone);
    insist(
      !stands ||
        wasReopenedOnLaterDay ||
        hasLapsed(last.day) ||
        !view.mishaps.isSteadySince(last.savedAt),
      () => `${last && describe(last)} shows as open again`,
    );
  }
  const owed = total(open.map(({ toCollect }) => toCollect));
  insist(
    screen.outstanding === owed,
    () => `Outstanding shows ${euros(screen.outstanding)}, and the stops ask for ${euros(owed)}`,
  );
}

/** A stop that nobody has touched stays on the route, also through a restart. */
export function checkRoute({ screen: before, mishaps, ledger }: View, { openStops }: Screen) {
  if (!before || !mishaps.isSteadySince(0)) return;
  const shown = new Set(openStops.map(({ id }) => id));
  const [platform] = mishaps.everHeld();
  for (const { id, updatedAt } of before.openStops.filter((stop) => !shown.has(stop.id))) {
    const isUntouched =
      platform?.shipments.get(id)?.updatedAt === updatedAt && ledger.recordsOf(id).length === 0;
    insist(!isUntouched, () => `${id} has vanished from the route`);
  }
}

/** A day ends only once the platform has ended it or refused to, and it keeps its date. */
export function checkDay(
  { screen: before, mishaps, ownEntries, ledger }: View,
  { day, pastDays }: Screen,
) {
  if (!before?.day) return;
  const { id, officeId, date } = before.day;
  if (day?.id === id) return insist(day.date === date, () => `day ${id} changed its date`);
  const isClosed = mishaps
    .everHeld()
    .some(({ daysByName }) => daysByName.get(officeId)?.workDay.state === 'closed');
  const wasRefused = ownEntries.some(
    (one) => (one.kind === 'settlement' || mishaps.lost) && one.day === id && one.refusals.size > 0,
  );
  // A shift that is started on a read that lags may be taken for one that the other phone closed.
  const isMisled = !mishaps.isSteadySince(0) && ownEntries.length < ledger.entries.length;
  const wasJoined = ownEntries.some(
    (one) => one.day === id && one.kind === 'opening' && (one.givenUp === 'joined' || isMisled),
  );
  insist(
    isClosed || wasRefused || wasJoined,
    () => `day ${id} is shown as over, and the platform has not ended it`,
  );
  const isFiled = (key: string) =>
    mishaps.everHeld()[0]?.days.some(({ settlement }) => settlement?.id === key);
  ledger.undoHandover(
    (one) => one.day === id && !isFiled(one.id) && !pastDays.some((past) => past.id === one.id),
  );
}
