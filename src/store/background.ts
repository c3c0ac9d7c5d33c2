import type { Background, Device, Unsubscribe } from '../utils/device/types';
import { sendable } from '../utils/domain/queue/order';
import { reportAs } from '../utils/report';
import { openStorage } from './commands/launch';
import { syncNow } from './commands/pending';
import type { State, Store } from './makeStore';
import { selectQueue } from './selectors/outbox';

/** Android stops a run after ten minutes. What is left then goes in the next run. */
const RUN_MS = 8 * 60_000;

const hasWorkToSend = (state: State) =>
  !state.session.ended && sendable(selectQueue(state)).length > 0;

/** Has the phone keep the app running, also with the screen locked, while there is work to send. */
export function syncInBackground(
  store: Store,
  { clock, signals }: Device,
  background: Background,
): Unsubscribe {
  const begin = () => void background.begin().catch(reportAs('background.begin'));
  const end = () => void background.end().catch(reportAs('background.end'));
  let isWanted: boolean | undefined;

  function followQueue() {
    const state = store.getState();
    // Until storage is open the queue only looks empty, and scheduled work has to stay.
    const hasWork = state.disk.phase === 'open' ? hasWorkToSend(state) : isWanted;
    if (hasWork === isWanted) return;
    isWanted = hasWork;
    if (isWanted) begin();
    else end();
  }

  const untilSentOrTimeIsUp = () =>
    new Promise<void>((resolve) => {
      const cancelTimer = clock.after(RUN_MS, finish);
      const unsubscribe = store.subscribe(() => hasWorkToSend(store.getState()) || finish());
      function finish() {
        cancelTimer();
        unsubscribe();
        resolve();
      }
    });

  background.onRun(async ({ isInFront }) => {
    await store.dispatch(openStorage());
    // Cancelling the work may have failed earlier, and Android would go on running it.
    if (isWanted === false) end();
    if (!isWanted) return;
    const sent = untilSentOrTimeIsUp();
    // In front the loop's timers run, and a refresh for every delivery would waste data.
    if (!isInFront) store.dispatch(syncNow());
    await sent;
  });

  const subscriptions = [
    store.subscribe(followQueue),
    // iOS's background time may have run out while the app was away.
    signals.onForeground(() => isWanted && begin()),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
