import debounce from 'lodash.debounce';
import { createContext, use, useCallback, useLayoutEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useAppStore } from '../../store/hooks';
import type { Store } from '../../store/makeStore';
import { afterPaint } from '../../utils/device/afterPaint';

/** Longer than it takes to answer a tap, and shorter than it takes to start the next gesture. */
const LAG_MS = 200;

interface Lagging {
  /** Tells of every change at once. */
  liveStore: Store;
  /** Makes the subscribers hear of changes late. The returned function brings them up to date. */
  lag(): () => void;
}

const LaggingContext = createContext<Lagging | null>(null);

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

  function lag() {
    reasonsToLag++;
    return () => {
      if (--reasonsToLag === 0) notices.forEach((notice) => notice.flush());
    };
  }

  return { store: { ...store, subscribe }, lag };
}

/**
 * For what a screen or a sheet can cover. While covered it follows the store a moment late, so that
 * a tap in front never waits for it. It catches up one frame after it is uncovered, while a phone
 * is still sliding the cover away.
 */
export function Coverable({ covered, children }: { covered: boolean; children: ReactNode }) {
  const source = useAppStore();
  const liveStore = useLiveStore();
  const [lagging] = useState(() => ({ ...withLag(source), liveStore }));
  useLayoutEffect(() => {
    if (!covered) return;
    const catchUp = lagging.lag();
    return () => afterPaint(catchUp);
  }, [covered, lagging]);
  return (
    <Provider store={lagging.store}>
      <LaggingContext value={lagging}>{children}</LaggingContext>
    </Provider>
  );
}

/** For a watcher that must see every single change. */
export function useLiveStore(): Store {
  const store = useAppStore();
  return use(LaggingContext)?.liveStore ?? store;
}

/** For the part of a covered screen that answers a tap on its cover, and so must not be late. */
export function Live({ children }: { children: ReactNode }) {
  return <Provider store={useLiveStore()}>{children}</Provider>;
}

/** Runs work that a `Live` part answers. The rest of the screen follows once that is drawn. */
export function useLiveFirst() {
  const lagging = use(LaggingContext);
  return (work: () => Promise<void>) => {
    const catchUp = lagging?.lag();
    return work().finally(() => catchUp && afterPaint(catchUp));
  };
}

/**
 * Runs work that changes both the store and a screen's own state, and draws the two together. A
 * quick reply from the platform does not hold up that frame.
 */
export function useDrawnOnce() {
  const lagging = use(LaggingContext);
  return useCallback(
    <Result,>(work: () => Promise<Result>) => {
      if (!lagging) return work();
      const catchUp = lagging.lag();
      return work().finally(() => {
        catchUp();
        afterPaint(lagging.lag());
      });
    },
    [lagging],
  );
}
