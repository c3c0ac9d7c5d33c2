import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { hermesTool, reactNative, type Platform } from './project';

export const API_URL = 'https://platform.invalid/api';

export interface Release {
  bytecode: Buffer;
  /** Every bundled file, from the project's root and with forward slashes. */
  sources: string[];
}

interface IndexMap {
  sections: { map: { sources: string[] } }[];
}

const hermesc = hermesTool('node_modules/hermes-compiler/hermesc', 'hermesc');

/** Bundles and compiles as Gradle does for a release: unminified, since Hermes optimises. */
export function buildRelease(platform: Platform, folder: string): Release {
  const bundle = join(folder, `${platform}.js`);
  const sourceMap = `${bundle}.map`;
  const bytecode = `${bundle}.hbc`;

  reactNative(
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${sourceMap}`,
      `--assets-dest=${folder}`,
    ],
    { API_URL },
  );
  execFileSync(hermesc, [
    '-w',
    '-O',
    '-output-source-map',
    '-emit-binary',
    '-out',
    bytecode,
    bundle,
  ]);

  const { sections }: IndexMap = JSON.parse(readFileSync(sourceMap, 'utf8'));
  const sources = sections.flatMap(({ map }) => map.sources);
  return {
    bytecode: readFileSync(bytecode),
    sources: sources.map((source) => relative('.', source).replaceAll(sep, '/')),
  };
}
