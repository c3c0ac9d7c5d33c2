import { fork } from 'node:child_process';
import { join } from 'node:path';
import { readArguments, USAGE, type Arguments } from './arguments';
import type { Options, Run } from './simulate';

const TRACES_SHOWN = 3;
const TRACE_TAIL = 40;

/** Feeds seeds to a process of its own, until none is left. */
function employWorker(nextSeed: () => number | undefined, onRun: (run: Run) => void) {
  return new Promise<void>((resolve, reject) => {
    const worker = fork(join(__dirname, 'worker.ts'), process.argv.slice(2));
    let seed: number | undefined;
    function feed() {
      seed = nextSeed();
      if (seed === undefined) worker.disconnect();
      else worker.send(seed);
    }
    worker.on('message', (run: Run) => {
      onRun(run);
      feed();
    });
    worker.on('exit', () =>
      seed === undefined ? resolve() : reject(new Error(`Seed ${seed} ended its process.`)),
    );
    feed();
  });
}

function report({ seed, failure, trace }: Run, lines: number, { mode, only }: Options) {
  if (lines > 0) console.log(['', ...trace.slice(-lines)].join('\n'));
  console.log(`Seed ${seed} failed: ${failure}`);
  const replay = `npm run simulate -- --seeds 1 --from ${seed}${mode ? ` --mode ${mode}` : ''}${only ? ` --only ${only}` : ''}`;
  if (lines > 0) console.log(`To replay it: ${replay}`);
}

async function main({ seeds, from, jobs, ...options }: Arguments) {
  let [started, actions, kills, cutShort, failures] = [0, 0, 0, 0, 0];
  const moves = new Map<string, number>();
  const nextSeed = () => (started < seeds ? from + started++ : undefined);
  function onRun(run: Run) {
    actions += run.actions;
    kills += run.kills;
    cutShort += Number(run.wasCutShort);
    for (const [move, times] of Object.entries(run.moves)) {
      moves.set(move, (moves.get(move) ?? 0) + times);
    }
    if (run.failure === undefined) return;
    failures += 1;
    report(run, seeds === 1 ? Infinity : failures <= TRACES_SHOWN ? TRACE_TAIL : 0, options);
  }

  await Promise.all(
    Array.from({ length: Math.min(jobs, seeds) }, () => employWorker(nextSeed, onRun)),
  );
  for (const move of [...moves.keys()].sort()) console.log(`${move}: ${moves.get(move)}`);
  console.log(
    `${seeds} seeds, ${actions} actions, ${kills} kills, ${cutShort} cut short, ${failures} failures`,
  );
  process.exitCode = failures > 0 ? 1 : 0;
}

function argumentsOrExit() {
  try {
    return readArguments(process.argv.slice(2));
  } catch (error) {
    console.error(`${error instanceof Error ? error.message : error}\n${USAGE}`);
    return process.exit(2);
  }
}

void main(argumentsOrExit());
