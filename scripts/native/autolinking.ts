import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { manifest, PLATFORMS, reactNative, type Platform } from './project';

interface CliConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function hasNativeCode(name: string) {
  return readdirSync(join('node_modules', name)).some(
    (entry) => entry === 'android' || entry === 'ios' || entry.endsWith('.podspec'),
  );
}

export function autolinkingProblems(): string[] {
  const linked: CliConfig = JSON.parse(reactNative(['config']));
  return Object.keys(manifest.dependencies)
    .filter((name) => name !== 'react-native' && hasNativeCode(name))
    .flatMap((name) =>
      PLATFORMS.filter((platform) => !linked.dependencies[name]?.platforms[platform]).map(
        (platform) => `${platform}: ${name} has native code but does not autolink`,
      ),
    );
}
