import type { Mode } from '../../server/platform/state';
import type { Random } from './world/random';

/**
 * What a seed plays on top of the faults of every run. It leaves out what no phone could know:
 *
 * - A plain platform shows a second phone only the shipments and their times. So that pair gets
 *   no expenses, true clocks, and a platform that stays steady.
 * - Two phones cannot read each other's work in a day that ended at midnight, so a restore, which
 *   makes them record the same cash twice, does not come on top of that.
 */
export function drawPlot(random: Random, mode: Mode) {
  const secondPhone = random.chance(0.4);
  const isBlindPair = secondPhone && mode === 'plain';
  const plays = () => random.chance(0.3) && !isBlindPair;
  const [restore, lag] = [plays(), plays()];
  const hasMidnight = plays() && !(secondPhone && restore);
  const midnight = hasMidnight ? random.oneOf(['hide', 'close'] as const) : null;
  return { mode, secondPhone, isBlindPair, restore, lag, midnight };
}

export type Plot = ReturnType<typeof drawPlot>;

export const describePlot = ({ mode, secondPhone, restore, lag, midnight }: Plot) =>
  [mode, secondPhone && 'two phones', restore && 'restore', lag && 'lag', midnight]
    .filter(Boolean)
    .join(', ');
