import type { State } from '../../store/makeStore';
import { selectRefusedSettlement } from '../../store/selectors/day';
import type { Messages } from '../../utils/i18n';

/** What to say while the open day's settlement stands refused. A closed day has no second review. */
export function settlementRefusal(t: Messages, state: State): string | undefined {
  const refused = selectRefusedSettlement(state);
  return refused && (refused.lastError === 'dayClosed' ? t.fault.dayClosed : t.settlement.refused);
}
