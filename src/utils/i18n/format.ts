import moment from 'moment';
import type { Cents } from '../domain/model';
import { formatAmount } from '../domain/money';
import { localDate } from '../domain/time';

// By way of Date, since moment's own parser takes as long as drawing a row.
const clockAt = (iso: string) => moment(new Date(iso));
const isOn = (iso: string, date: string) => localDate(Date.parse(iso)) === date;

// Not Intl: its output differs from phone to phone, and few know Montenegrin.
export const formats = (marks: { decimal: string; thousands: string }) => ({
  money: (cents: Cents) => `${cents < 0 ? '−' : ''}${formatAmount(Math.abs(cents), marks)}\u00a0€`,
  /** For a field that the courier goes on to edit. */
  amount: (cents: Cents) => formatAmount(cents, { decimal: marks.decimal }),
  date: (iso: string) => moment(iso).format('DD.MM.YYYY'),
  hour: (iso: string) => clockAt(iso).format('HH:mm'),
  /** The time alone on the day `today`, and with its date on any other. */
  time: (iso: string, today: string) =>
    clockAt(iso).format(isOn(iso, today) ? 'HH:mm' : 'DD.MM.YYYY HH:mm'),
  /** The time alone on the day `today`, and the day and month alone on any other. */
  shortTime: (iso: string, today: string) =>
    clockAt(iso).format(isOn(iso, today) ? 'HH:mm' : 'DD.MM.'),
});
