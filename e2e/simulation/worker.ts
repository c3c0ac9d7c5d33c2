import { readArguments } from './arguments';
import { simulate } from './simulate';

const { mode } = readArguments(process.argv.slice(2));

process.on('message', async (seed: number) => {
  const run = await simulate(seed, mode);
  process.send?.(run.failure === undefined ? { ...run, trace: [] } : run);
});
