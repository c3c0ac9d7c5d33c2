import type { DayOpening, User } from '../../src/utils/domain/model';
import { notFound, Refusal } from './refusal';
import { timestamp, updateShipment, type DayBook, type Platform } from './state';

/** Oldest first. */
export const daysOf = (platform: Platform, courier: User) =>
  platform.days.filter(({ workDay }) => workDay.courierId === courier.id);

function latestDay(platform: Platform, courier: User): DayBook | undefined {
  const day = daysOf(platform, courier).pop();
  return day?.hidden ? undefined : day;
}

export function unclosedDay(platform: Platform, courier: User): DayBook | undefined {
  const day = latestDay(platform, courier);
  return day?.workDay.state === 'open' ? day : undefined;
}

export function ownDay(platform: Platform, courier: User, name: string): DayBook {
  const day = platform.daysByName.get(name);
  if (day?.workDay.courierId !== courier.id) throw notFound('work day');
  return day;
}

export const dayClosed = () => new Refusal(409, 'day_closed', 'The day is closed.');

export function stillOpen(day: DayBook): DayBook {
  if (day.workDay.state === 'closed') throw dayClosed();
  return day;
}

export function currentDay(platform: Platform, courier: User) {
  const day = latestDay(platform, courier);
  return {
    workDay: day?.workDay ?? null,
    events: day?.events ?? [],
    expenses: [...(day?.expenses.values() ?? [])],
    settlement: day?.settlement ?? null,
  };
}

export function openDay(platform: Platform, courier: User, opening: DayOpening) {
  if (platform.daysByName.has(opening.id)) return ownDay(platform, courier, opening.id).workDay;
  const day = unclosedDay(platform, courier) ?? startDay(platform, courier, opening);
  platform.daysByName.set(opening.id, day);
  return day.workDay;
}

function startDay(platform: Platform, courier: User, opening: DayOpening): DayBook {
  const account = platform.accounts.find(({ user }) => user.id === courier.id);
  const payouts = account?.upcomingPayouts.splice(0) ?? [];
  const day: DayBook = {
    workDay: { ...opening, courierId: courier.id, closedAt: null, state: 'open' },
    events: [],
    expenses: new Map(),
    payouts: payouts.map((payout) => ({ ...payout, workDayId: opening.id })),
    settlement: null,
    hidden: false,
    pastMidnight: false,
  };
  platform.days.push(day);
  for (const shipment of platform.shipments.values()) {
    if (shipment.courierId === courier.id && shipment.status === 'assigned') {
      updateShipment(platform, { ...shipment, status: 'out_for_delivery' });
    }
  }
  return day;
}

export function closeDay(platform: Platform, day: DayBook): void {
  day.workDay = { ...day.workDay, state: 'closed', closedAt: timestamp(platform) };
}
