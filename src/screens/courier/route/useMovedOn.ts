import { useEffect, useEffectEvent } from 'react';
import { useAppStore } from '../../../store/hooks';
import type { State } from '../../../store/makeStore';
import { selectLastSave } from '../../../store/selectors/mending';
import { selectPlan } from '../../../store/selectors/plan';

const cuesIn = (state: State) => ({
  saveSeq: selectLastSave(state)?.outcomes[0]?.seq ?? 0,
  marks: selectPlan(state).marks,
});

/** Calls back whenever the courier has saved an outcome or marked a stop, and so is ready to go on. */
export function useMovedOn(onMovedOn: () => void) {
  const store = useAppStore();
  const moveOn = useEffectEvent(onMovedOn);

  useEffect(() => {
    let seen = cuesIn(store.getState());
    return store.subscribe(() => {
      const now = cuesIn(store.getState());
      if (now.saveSeq > seen.saveSeq || now.marks !== seen.marks) moveOn();
      seen = now;
    });
  }, [store]);
}
