import type { Api } from '../../utils/api/client';
import { transient } from '../../utils/api/failure';
import { isoTime } from '../../utils/domain/time';
import type { Thunk } from '../makeStore';
import { holdChanged } from '../slices/sync';
import { createPause } from './pause';

const LONGEST_RESTRAINT_MS = 15 * 60_000;

/** Obeys `Retry-After`: no request goes out until it has passed, whoever asks. */
export const createHold =
  (call: Api, onOver: () => void): Thunk<Hold> =>
  (dispatch, _getState, { device: { clock } }) => {
    const asked = createPause(clock, () => {
      dispatch(holdChanged(null));
      onOver();
    });
    // A platform that keeps asking is left alone for longer each time, unless the user insists.
    const restraint = createPause(clock, onOver);
    let timesAsked = 0;
    let isStopped = false;

    return {
      async api(endpoint, input) {
        if (!asked.isOver()) return transient('serverError');
        const reply = await call(endpoint, input);
        const failure = reply.ok ? undefined : reply.failure;
        const waitMs = failure?.type === 'transient' ? failure.retryAfterMs : undefined;
        if (reply.ok) timesAsked = 0;
        if (waitMs && !isStopped) {
          asked.start(waitMs);
          restraint.start(Math.min(waitMs * 2 ** timesAsked++, LONGEST_RESTRAINT_MS));
          dispatch(holdChanged(isoTime(clock.now() + waitMs)));
        }
        return reply;
      },
      isOver: () => asked.isOver() && restraint.isOver(),
      insist: restraint.skip,
      stop() {
        isStopped = true;
        asked.skip();
        restraint.skip();
      },
    };
  };

export interface Hold {
  api: Api;
  isOver(): boolean;
  insist(): void;
  stop(): void;
}
