import type { Mode } from '../../server/platform/state';
import type { Random } from './world/random';

/**
 * What a seed plays on top of the faults of every run. It leaves out what no phone could know:
 *
 * - Two phones meet one mishap at most. With two, neither can tell what the other has counted.
 * - A plain platform shows a second phone only the shipments and their times. That blind pair gets
 *   true clocks, no mishap, no expenses, and settlements that are neither refused nor discarded.
 */
export function drawPlot(random: Random, mode: Mode) {
  const secondPhone = random.chance(0.4);
  const isBlindPair = secondPhone && mode === 'plain';
  const chosen = random.oneOf(['none', 'restore', 'lag', 'midnight'] as const);
  const plays = (mishap: typeof chosen) =>
    secondPhone ? !isBlindPair && mishap === chosen : random.chance(0.35);
  const [restore, lag] = [plays('restore'), plays('lag')];
  const midnight = plays('midnight') ? random.oneOf(['hide', 'close'] as const) : null;
  return { mode, secondPhone, isBlindPair, restore, lag, midnight };
}

export type Plot = ReturnType<typeof drawPlot>;

export const describePlot = ({ mode, secondPhone, restore, lag, midnight }: Plot) =>
  [mode, secondPhone && 'two phones', restore && 'restore', lag && 'lag', midnight]
    .filter(Boolean)
    .join(', ');
