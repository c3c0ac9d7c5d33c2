import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Plugin } from 'vite';
import { offline } from './offline';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

// tesseract.js is given only its language's folder, and asks for the file by its own name.
const assetFileNames = ({ names }: { names: string[] }) =>
  names[0]?.endsWith('.traineddata.gz')
    ? 'assets/[name][extname]'
    : 'assets/[name]-[hash][extname]';

/** Builds the production preview into a folder that lasts as long as this process. */
export async function buildPreview(plugins: Plugin[] = []): Promise<string> {
  const { build } = await import('vite');
  const outDir = mkdtempSync(join(tmpdir(), 'uruceno-preview-'));
  process.once('exit', () => rmSync(outDir, { recursive: true, force: true }));

  await build({
    root: __dirname,
    configFile: false,
    logLevel: 'error',
    plugins: [offline(), ...plugins],
    define: { global: 'globalThis', __DEV__: 'false' },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: join(__dirname, 'reactNative.ts') }],
      extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS, '.json'],
    },
    build: {
      outDir,
      rolldownOptions: {
        // React Native libraries ship JSX in .js files, and import what only phones have.
        moduleTypes: { '.js': 'jsx' },
        shimMissingExports: true,
        output: { assetFileNames },
      },
    },
  });
  return outDir;
}
