import { useEffect } from 'react';
import { flash } from '../../../components/Flash';
import { useAppStore } from '../../../store/hooks';
import type { State } from '../../../store/makeStore';
import { selectNextStop, selectPlan } from '../../../store/selectors/plan';
import type { Placed } from '../../../utils/domain/courier/plan/plan';
import { useMessages } from '../../../utils/i18n';

const cuesIn = (state: State) => ({
  route: state.records?.shipments,
  order: selectPlan(state).order,
  next: selectNextStop(state)?.ids[0],
});

function isRenumbered(before: Placed[], now: Placed[]) {
  const known = new Map(before.map(({ id, sequence }) => [id, sequence]));
  return now.some(({ id, sequence }) => known.has(id) && known.get(id) !== sequence);
}

/** Says why the next stop is suddenly another one, when the office's new sequence is the cause. */
export function useResequencedAlert() {
  const store = useAppStore();
  const message = useMessages().order.resequenced;

  useEffect(() => {
    let seen = cuesIn(store.getState());
    return store.subscribe(() => {
      const before = seen;
      seen = cuesIn(store.getState());
      if (seen.next === before.next || seen.route === before.route) return;
      if (isRenumbered(before.order, seen.order)) flash('news', message);
    });
  }, [store, message]);
}
