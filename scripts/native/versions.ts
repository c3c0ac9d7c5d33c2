import { readFileSync } from 'node:fs';
import { manifest } from './project';

const VERSION_SETTINGS = {
  'android/app/build.gradle': /versionName "(.*)"/g,
  'ios/Uruceno.xcodeproj/project.pbxproj': /MARKETING_VERSION = (.*);/g,
};

export function versionProblems(): string[] {
  return Object.entries(VERSION_SETTINGS).flatMap(([file, setting]) => {
    const matches = readFileSync(file, 'utf8').matchAll(setting);
    const found = [...new Set(Array.from(matches, ([, version]) => version))].join(' and ');
    return found === manifest.version
      ? []
      : `${file} has version ${found || 'none'}, but package.json has ${manifest.version}`;
  });
}
