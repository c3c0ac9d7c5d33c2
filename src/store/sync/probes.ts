import type { Action } from '../../utils/domain/queue/action';

/**
 * Chooses the flagged actions that a round tries again. After a failure it tries only one more, a
 * different one each round, so that a failing platform is spared and one bad action blocks no other.
 */
export function createProbes() {
  let lastFailedSeq = -Infinity;
  let failures = 0;

  return {
    startRound() {
      if (failures < 2) lastFailedSeq = -Infinity;
      failures = 0;
    },
    allows: ({ seq }: Action) => failures === 0 || (failures === 1 && seq > lastFailedSeq),
    failed({ seq }: Action) {
      if (++failures === 2) lastFailedSeq = seq;
    },
  };
}
