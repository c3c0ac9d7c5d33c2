import debounce from 'lodash.debounce';
import { createContext, useLayoutEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useAppStore } from '../../store/hooks';
import type { Store } from '../../store/makeStore';

/** Longer than it takes to answer a tap, and shorter than it takes to start the next gesture. */
const LAG_MS = 200;

/** Lets the screen follow the store a moment late. The returned function brings it up to date. */
type Lag = () => () => void;

export const LagContext = createContext<Lag>(() => () => undefined);

/** The same store, except that its subscribers can be told of changes late. */
function withLag(store: Store) {
  const notices = new Set<ReturnType<typeof debounce>>();
  let reasonsToLag = 0;

  function subscribe(listener: () => void) {
    const notice = debounce(listener, LAG_MS, { maxWait: LAG_MS });
    notices.add(notice);
    const unsubscribe = store.subscribe(() => (reasonsToLag > 0 ? notice() : listener()));
    return () => {
      unsubscribe();
      notice.cancel();
      notices.delete(notice);
    };
  }

  const lag: Lag = () => {
    reasonsToLag++;
    return () => {
      if (--reasonsToLag === 0) notices.forEach((notice) => notice.flush());
    };
  };

  return { store: { ...store, subscribe }, lag };
}

/**
 * For what a screen or a sheet can cover. While covered it follows the store a moment late, so that
 * a tap in front never waits for it. It is up to date again before it is shown.
 */
export function Coverable({ covered, children }: { covered: boolean; children: ReactNode }) {
  const source = useAppStore();
  const [{ store, lag }] = useState(() => withLag(source));
  useLayoutEffect(() => (covered ? lag() : undefined), [covered, lag]);
  return (
    <Provider store={store}>
      <LagContext value={lag}>{children}</LagContext>
    </Provider>
  );
}
