import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const manifest: { version: string; dependencies: Record<string, string> } = JSON.parse(
  readFileSync('package.json', 'utf8'),
);

/** Runs React Native's command line and returns its output. Its errors go to the terminal. */
export function reactNative(args: string[], env: Record<string, string> = {}): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    encoding: 'utf8',
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

const HERMES_FOLDERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

/** Hermes's packages hold a build of each tool for each kind of computer. */
export const hermesTool = (root: string, name: string) =>
  join(root, HERMES_FOLDERS[process.platform] ?? 'linux64-bin', name);
