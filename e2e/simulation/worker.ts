import { readArguments } from './arguments';
import { simulate } from './simulate';

const options = readArguments(process.argv.slice(2));

process.on('message', async (seed: number) => {
  const run = await simulate(seed, options);
  process.send?.(run.failure === undefined ? { ...run, trace: [] } : run);
});
