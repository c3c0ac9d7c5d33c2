import { cashIn } from '../../../utils/domain/courier/cash';
import type { OutcomeAction } from '../../../utils/domain/queue/action';
import type { Messages } from '../../../utils/i18n';

/** Such as "Delivered, 20.00 €". */
export function outcomeText(t: Messages, { payload }: OutcomeAction): string {
  const [status, cash] = [t.status[payload.outcome], cashIn(payload)];
  return cash > 0 ? `${status}, ${t.money(cash)}` : status;
}

/** What follows from a reopening that did not get through. */
export function standsText(t: Messages, outcome: OutcomeAction): string {
  const stands = t.mend.stands(outcomeText(t, outcome));
  return cashIn(outcome.payload) > 0 ? `${stands} ${t.mend.cashCounts}` : stands;
}
