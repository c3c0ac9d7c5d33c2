import { useEffect, useEffectEvent } from 'react';
import { actionWith } from '../../store/slices/outbox';
import type { Action } from '../../utils/domain/queue/action';
import { useLiveStore } from './Coverable';

const isTrouble = ({ state }: Action) => state === 'rejected' || state === 'flagged';

/** Calls back at the moment when an action is rejected or flagged. */
export function useTrouble(onTrouble: (action: Action) => void) {
  const store = useLiveStore();
  const report = useEffectEvent(onTrouble);

  useEffect(() => {
    let before = store.getState().outbox;
    return store.subscribe(() => {
      const [was, now] = [before, store.getState().outbox];
      before = now;
      const news = now.latest.find((action) => {
        const earlier = actionWith(was, action.seq);
        return isTrouble(action) && earlier?.id === action.id && earlier.state !== action.state;
      });
      if (news) report(news);
    });
  }, [store]);
}
