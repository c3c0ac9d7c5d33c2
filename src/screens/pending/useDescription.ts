import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import type { State } from '../../store/makeStore';
import { selectDoorStops } from '../../store/selectors/doors';
import { selectOutcome, selectReopenings } from '../../store/selectors/mending';
import { selectQueue, selectUnsentOfBatch } from '../../store/selectors/outbox';
import { isDropped, stands, type Action } from '../../utils/domain/queue/action';
import { subjectOf } from '../../utils/domain/queue/kinds';
import { useMessages, type Messages } from '../../utils/i18n';
import { outcomeText, standsText } from '../courier/mend/outcomeText';
import { parcelName } from '../courier/parcelName';
import { describeAction, type Description } from './describeAction';

function ofReopening(t: Messages, state: State, action: Action<'reopen'>): Partial<Description> {
  const outcome = selectOutcome(state, action.payload.eventId);
  if (!outcome || !stands(outcome)) return {};
  if (isDropped(action)) return { remark: standsText(t, outcome) };

  const text = outcomeText(t, outcome);
  const hasNext = selectQueue(state).some(
    (one) => one.seq > action.seq && subjectOf(one) === subjectOf(action),
  );
  return {
    remark: `${t.mend.withdraws(text)}.`,
    onDiscard: hasNext
      ? `${t.mend.discard(text)} ${t.mend.discardBeforeNext}`
      : t.mend.discard(text),
  };
}

/** The recipient's name does not tell the parcels for one door apart. */
function describeAtDoor(t: Messages, state: State, action: Action): Description {
  const description = describeAction(t, action);
  if (action.kind !== 'recordOutcome' && action.kind !== 'reopen') return description;
  const door = selectDoorStops(state, action.payload.shipmentId);
  if (door.length < 2) return description;
  return { ...description, title: `${description.title} ${parcelName(action.parcel, door)}` };
}

/** An action in the user's words, with what a reopening makes of it. */
export function useDescription(action: Action): Description {
  const t = useMessages();
  return useAppSelector((state) => {
    const description = describeAtDoor(t, state, action);
    if (action.kind === 'reopen') return { ...description, ...ofReopening(t, state, action) };
    if (action.kind === 'closeBatch' && action.state === 'waiting') {
      const unsent = selectUnsentOfBatch(state, action.payload.id);
      return unsent > 0 ? { ...description, remark: t.intake.receivesFirst(unsent) } : description;
    }

    const reopening = selectReopenings(state).get(action.id);
    if (!reopening) return description;
    const { title } = description;
    return {
      ...(reopening.payload.cashHeld ? description : { title }),
      remark: t.mend.reopenedSince,
    };
  }, shallowEqual);
}
