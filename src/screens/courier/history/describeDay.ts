import type { Mark } from '../../../components/Chips';
import { reopenedMark, statusMark } from '../../../components/marks';
import {
  endedReopened,
  type PastDay,
  type PastParcel,
} from '../../../utils/domain/courier/history';
import type { Totals } from '../../../utils/domain/model';
import { sumOf } from '../../../utils/domain/money';
import type { Messages } from '../../../utils/i18n';
import { joined } from '../../../utils/i18n/joined';
import { unacceptedMarks } from '../CashLine';
import { reasonText } from '../reasonText';
import { resultOf, sumLines } from '../settlement/sumLines';

export const STATE_LOOKS = {
  submitted: { tone: 'brand', icon: 'clock-outline' },
  confirmed: { tone: 'success', icon: 'check-decagram' },
  settledElsewhere: { tone: 'success', icon: 'cellphone-check' },
  lapsed: { tone: 'warning', icon: 'calendar-remove' },
  inDoubt: { tone: 'warning', icon: 'help-circle' },
} as const satisfies Record<PastDay['state'], Omit<Mark, 'label'>>;

/** Of any other day, the phone knows the parcels but no settlement. */
export const hasSettlement = ({ state }: PastDay) => state === 'submitted' || state === 'confirmed';

export const leadingFigure = (t: Messages, day: PastDay) =>
  hasSettlement(day)
    ? resultOf(t, day.sums)
    : { label: t.cash.collected, value: t.money(sumOf(day.parcels)) };

export const officeFigures = (t: Messages, totals: Totals) =>
  [
    `${t.settlement.takings}: ${t.money(totals.takings)}`,
    `${t.expenses.title}: ${t.money(-totals.expensesTotal)}`,
    `${t.settlement.payouts}: ${t.money(-totals.payoutsTotal)}`,
    `${t.history.officeResult}: ${t.money(totals.cashToHandOver)}`,
  ].join('\n');

/** A parcel that another phone recorded may have no name or number here. */
export const nameOf = (t: Messages, { recipientName }: Pick<PastParcel, 'recipientName'>) =>
  recipientName || t.shipment.title;

export const numberOf = ({
  trackingNumber,
  shipmentId,
}: Pick<PastParcel, 'trackingNumber' | 'shipmentId'>) => trackingNumber || shipmentId;

const unacceptedIn = ({ sums }: PastDay, { shipmentId }: PastParcel) =>
  sums.unaccepted.find((line) => line.shipmentId === shipmentId)?.amount;

export const keptIn = ({ parcels }: PastDay) =>
  parcels.flatMap(({ shipmentId, keptSince }) => (keptSince ? shipmentId : []));

const outcomeMark = (t: Messages, parcel: PastParcel) =>
  endedReopened(parcel) ? reopenedMark(t) : statusMark(t, parcel.outcome);

export const parcelMarks = (t: Messages, day: PastDay, parcel: PastParcel) => [
  outcomeMark(t, parcel),
  ...unacceptedMarks(t, unacceptedIn(day, parcel), parcel.amount, Boolean(parcel.keptSince)),
];

function parcelLine(t: Messages, day: PastDay, parcel: PastParcel) {
  const unaccepted = unacceptedIn(day, parcel);
  const cause = parcel.keptSince ? t.mend.kept : t.cash.unacceptedMark;
  return joined([
    `${t.time(parcel.occurredAt, day.date)} ${numberOf(parcel)}`,
    parcel.recipientName,
    outcomeMark(t, parcel).label,
    reasonText(t, parcel.reason),
    parcel.amount > 0 && t.money(parcel.amount),
    unaccepted !== undefined && `${cause}: ${t.money(unaccepted)}`,
    parcel.note,
  ]);
}

/** The day as a message to the office. */
export function dayAsText(t: Messages, day: PastDay, courierName: string | undefined): string {
  const { label, value } = leadingFigure(t, day);
  const lines = hasSettlement(day) ? sumLines(t, day.sums, keptIn(day)) : [];
  const list = (title: string, rows: string[]) => rows.length > 0 && [title, ...rows].join('\n');
  return joined(
    [
      joined([t.date(day.date), courierName, t.history.state[day.state]]),
      [...lines.map((line) => `${line.label}: ${t.money(line.cents)}`), `${label}: ${value}`].join(
        '\n',
      ),
      day.officeTotals && list(t.history.otherFigures, [officeFigures(t, day.officeTotals)]),
      list(
        t.history.parcels,
        day.parcels.map((parcel) => parcelLine(t, day, parcel)),
      ),
      list(
        t.expenses.title,
        day.expenses.map((one) =>
          joined([t.category[one.category], t.money(one.amount), one.note]),
        ),
      ),
      list(
        t.settlement.payouts,
        day.payouts.map((one) => joined([one.description, t.money(one.amount)])),
      ),
    ],
    '\n\n',
  );
}
