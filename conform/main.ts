import { conform } from './run';

void conform(process.argv.slice(2), process.env, console.log).then((code) => {
  process.exitCode = code;
});
