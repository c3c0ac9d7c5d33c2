import type { Background, Device, Unsubscribe } from '../utils/device/types';
import { needsCorrection, type Action } from '../utils/domain/queue/action';
import { DAY, subjectOf, subjectsOf } from '../utils/domain/queue/kinds';
import { reportAs } from '../utils/report';
import { openStorage } from './commands/launch';
import { syncNow } from './commands/pending';
import type { State, Store } from './makeStore';
import { selectQueue } from './selectors/outbox';

/** Android stops a run after ten minutes. What is left then goes in the next run. */
const RUN_MS = 8 * 60_000;

/** A refused action, and whatever waits behind it, needs the user and not more time. */
function canAdvance(queue: readonly Action[]) {
  const held = new Set<string>();
  for (const action of queue) {
    if (held.has(DAY)) break;
    if (needsCorrection(action)) subjectsOf(action).forEach((subject) => held.add(subject));
    else if (!held.has(subjectOf(action))) return true;
  }
  return false;
}

const hasWorkToSend = (state: State) => !state.session.ended && canAdvance(selectQueue(state));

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
