import type { Clock, Unsubscribe } from '../../utils/device/types';

/** A wait measured by a timer, which setting the phone's clock cannot stretch. */
export function createPause(clock: Clock, onOver: () => void) {
  let cancel: Unsubscribe | null = null;

  function skip() {
    cancel?.();
    cancel = null;
  }

  return {
    skip,
    isOver: () => cancel === null,
    start(milliseconds: number) {
      skip();
      cancel = clock.after(milliseconds, () => {
        cancel = null;
        onOver();
      });
    },
  };
}

export type Pause = ReturnType<typeof createPause>;
