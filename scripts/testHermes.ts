/** Runs the pure rules' tests on Hermes, whose regular expressions and dates are not Node's. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { hermesTool, reactNative } from './native/project';

const folder = mkdtempSync(join(tmpdir(), 'uruceno-hermes-'));
const bundle = join(folder, 'suite.js');
try {
  reactNative([
    'bundle',
    '--config=scripts/hermes/metro.config.js',
    '--entry-file=scripts/hermes/suite.js',
    '--platform=android',
    '--dev=false',
    '--minify=false',
    // This VM is older than the phone's, and needs classes lowered.
    '--unstable-transform-profile=default',
    `--bundle-output=${bundle}`,
    `--assets-dest=${folder}`,
  ]);
  const hermes = hermesTool('node_modules/hermes-engine-cli', 'hermes');
  const output = execFileSync(hermes, ['-w', bundle], { encoding: 'utf8' }).trim();
  console.log(output);
  // A test that never ends leaves no summary, and the VM still exits with 0.
  if (!/(^|\n)[1-9]\d* passed, 0 failed$/.test(output)) process.exitCode = 1;
} finally {
  rmSync(folder, { recursive: true });
}
