import { startTransition, useEffect, useEffectEvent } from 'react';
import type { State } from '../../../store/makeStore';
import { selectLastSave } from '../../../store/selectors/mending';
import { useLiveStore } from '../../shared/Coverable';

const cuesIn = (state: State) => ({
  saveSeq: selectLastSave(state)?.outcomes[0]?.seq ?? 0,
  // Only a change matters here, and `selectPlan` would derive the whole day before a tap is drawn.
  marks: state.plan.marks,
});

/**
 * Calls back whenever the courier has saved an outcome or marked a stop, and so is ready to go on.
 * What it changes is drawn after the tap has been answered.
 */
export function useMovedOn(onMovedOn: () => void) {
  const store = useLiveStore();
  const moveOn = useEffectEvent(onMovedOn);

  useEffect(() => {
    let seen = cuesIn(store.getState());
    return store.subscribe(() => {
      const now = cuesIn(store.getState());
      if (now.saveSeq > seen.saveSeq || now.marks !== seen.marks) startTransition(() => moveOn());
      seen = now;
    });
  }, [store]);
}
