import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { offline } from './offline';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

/** Builds the production preview into a folder that lasts as long as this process. */
export async function buildPreview(): Promise<string> {
  const { build } = await import('vite');
  const outDir = mkdtempSync(join(tmpdir(), 'uruceno-preview-'));
  process.once('exit', () => rmSync(outDir, { recursive: true, force: true }));

  await build({
    root: __dirname,
    configFile: false,
    logLevel: 'error',
    plugins: [offline()],
    define: { global: 'globalThis', __DEV__: 'false' },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: join(__dirname, 'reactNative.ts') }],
      extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS, '.json'],
    },
    build: {
      outDir,
      // React Native libraries ship JSX in .js files, and import what only phones have.
      rolldownOptions: { moduleTypes: { '.js': 'jsx' }, shimMissingExports: true },
    },
  });
  return outDir;
}
