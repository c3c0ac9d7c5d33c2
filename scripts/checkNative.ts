/** Checks as much of a phone release as can be checked without Android's SDK or Xcode. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { autolinkingProblems } from './native/autolinking';
import { bundleProblems, megabytes } from './native/bundleRules';
import { codegenProblems } from './native/codegen';
import { mlKitProblems } from './native/mlKit';
import { PLATFORMS } from './native/project';
import { buildRelease } from './native/release';
import { versionProblems } from './native/versions';

const problems = [...versionProblems(), ...mlKitProblems(), ...autolinkingProblems()];

const folder = mkdtempSync(join(tmpdir(), 'uruceno-native-'));
try {
  problems.push(...codegenProblems(folder));
  for (const platform of PLATFORMS) {
    const release = buildRelease(platform, folder);
    console.log(`${platform}: ${megabytes(release.bytecode.length)} of Hermes bytecode`);
    problems.push(...bundleProblems(release).map((problem) => `${platform}: ${problem}`));
  }
} finally {
  rmSync(folder, { recursive: true });
}

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log(
    'Both bundles hold only the app, native code links and fits its spec, and versions agree.',
  );
}
