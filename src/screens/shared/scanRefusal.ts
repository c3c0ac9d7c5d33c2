import type { State } from '../../store/makeStore';
import { selectRow } from '../../store/selectors/runningList';
import { isTransient, type Action } from '../../utils/domain/queue/action';
import { stateOf } from '../../utils/domain/warehouse/runningList';
import type { Messages } from '../../utils/i18n';

/** Why the platform turned this scan down, unless the operator has dealt with its parcel since. */
export function scanRefusal(t: Messages, state: State, action: Action) {
  if (action.kind !== 'receive' || isTransient(action.lastError)) return undefined;
  const number = action.payload.trackingNumber;
  if (selectRow(state, number) !== action || stateOf(action) === 'takeBack') return undefined;
  if (stateOf(action) === 'outdated') return { number, title: t.receive.outdated };

  const isUnknown = action.lastError === 'notFound';
  const status = action.officeCopy?.status;
  const refused = status ? t.receive.refusedAs(t.status[status]) : t.receive.refused;
  return { number, title: isUnknown ? t.receive.unknownCode : refused };
}
