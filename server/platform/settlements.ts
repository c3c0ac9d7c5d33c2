import { collectedIn, sameTotals, totalsOf } from '../../src/utils/domain/courier/cash';
import type { Settlement, SettlementRequest, User } from '../../src/utils/domain/model';
import { closeDay, daysOf, ownDay, stillOpen } from './days';
import { Refusal } from './refusal';
import { timestamp, type DayBook, type Platform } from './state';

const LISTED_FOR_MS = 35 * 24 * 60 * 60 * 1000;

export const sumsOf = ({ events, expenses, payouts }: DayBook) =>
  totalsOf(collectedIn(events), [...expenses.values()], payouts);

export function settle(platform: Platform, courier: User, request: SettlementRequest): Settlement {
  const day = ownDay(platform, courier, request.workDayId);
  if (day.settlement?.id === request.id) return day.settlement;

  if (!sameTotals(request, sumsOf(stillOpen(day)))) {
    throw new Refusal(409, 'totals_changed', "The platform's sums for this day differ.");
  }
  closeDay(platform, day);
  const submittedAt = timestamp(platform);
  day.settlement = { ...request, workDayId: day.workDay.id, submittedAt, state: 'submitted' };
  return day.settlement;
}

export const recentSettlements = (platform: Platform, courier: User): Settlement[] =>
  daysOf(platform, courier)
    .flatMap(({ settlement }) => settlement ?? [])
    .filter(({ submittedAt }) => platform.now() - Date.parse(submittedAt ?? '') <= LISTED_FOR_MS);
