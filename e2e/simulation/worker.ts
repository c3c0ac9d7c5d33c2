import { simulate } from './simulate';

process.on('message', async (seed: number) => {
  const run = await simulate(seed);
  process.send?.(run.failure === undefined ? { ...run, trace: [] } : run);
});
