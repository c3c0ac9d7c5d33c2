import type { Clock } from './types';

export const clock: Clock = {
  now: () => Date.now(),

  after(milliseconds, run) {
    const timer = setTimeout(run, milliseconds);
    return () => clearTimeout(timer);
  },
};
