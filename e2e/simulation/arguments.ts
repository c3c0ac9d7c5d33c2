import { parseArgs } from 'node:util';
import { MODES } from '../../server/platform/state';

export const USAGE =
  'Usage: npm run simulate -- [--seeds N] [--from S] [--jobs J] [--mode full|plain] [--only couriers|operators]';

const LARGEST = 2 ** 30;
const MOST_JOBS = 64;

function wholeNumber(name: string, text: string, least: number, most: number) {
  const value = /^\d+$/.test(text) ? Number(text) : NaN;
  if (value >= least && value <= most) return value;
  throw new Error(`--${name} takes a whole number from ${least} to ${most}, not "${text}".`);
}

function choice<Word extends string>(
  name: string,
  text: string | undefined,
  words: readonly Word[],
) {
  const word = words.find((one) => one === text);
  if (word === text) return word;
  throw new Error(`--${name} takes ${words.join(' or ')}, not "${text}".`);
}

/** Throws an error whose message is meant for the user. */
export function readArguments(args: string[]) {
  const { values } = parseArgs({
    args,
    options: {
      seeds: { type: 'string', default: '500' },
      from: { type: 'string', default: '1' },
      jobs: { type: 'string', default: '2' },
      mode: { type: 'string' },
      only: { type: 'string' },
    },
  });
  return {
    seeds: wholeNumber('seeds', values.seeds, 1, LARGEST),
    from: wholeNumber('from', values.from, 0, LARGEST),
    jobs: wholeNumber('jobs', values.jobs, 1, MOST_JOBS),
    mode: choice('mode', values.mode, MODES),
    only: choice('only', values.only, ['couriers', 'operators']),
  };
}

export type Arguments = ReturnType<typeof readArguments>;
