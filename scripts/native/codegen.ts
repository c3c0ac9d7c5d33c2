import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { reactNative } from './project';

const KOTLIN = 'android/app/src/main/java/me/uruceno/app/BackgroundSyncModule.kt';
const OBJECTIVE_C = 'ios/Uruceno/BackgroundSyncModule.mm';
const XCODE_PROJECT = 'ios/Uruceno.xcodeproj/project.pbxproj';

const ANDROID_OUTPUT = 'android/app/build/generated/source/codegen/java';
const IOS_OUTPUT = 'build/generated/ios/ReactCodegen';

const read = (...path: string[]) => readFileSync(join(...path), 'utf8').replace(/\s+/g, ' ');

const lacking = (file: string, texts: string[]) =>
  texts.filter((text) => !read(file).includes(text)).map((text) => `${file} lacks ${text}`);

/** Runs codegen, and checks that the app's own module has what the generated code asks of it. */
export function codegenProblems(folder: string): string[] {
  reactNative(['codegen', `--outputPath=${folder}`]);
  const java = read(
    folder,
    ANDROID_OUTPUT,
    'com/facebook/fbreact/specs/NativeBackgroundSyncSpec.java',
  );
  const header = read(folder, IOS_OUTPUT, 'UrucenoSpec/UrucenoSpec.h');

  const kotlinMethods = Array.from(
    java.matchAll(/abstract \w+ (\w+)\(/g),
    ([, name]) => `override fun ${name}(`,
  );
  const protocol = header.slice(header.indexOf('@protocol'), header.indexOf('@end'));
  const objectiveCMethods = protocol.match(/- \([^;]+/g) ?? [];

  return [
    ...lacking(KOTLIN, kotlinMethods),
    ...lacking(OBJECTIVE_C, objectiveCMethods),
    ...lacking(XCODE_PROJECT, ['BackgroundSyncModule.mm in Sources */,']),
    ...lacking(join(folder, IOS_OUTPUT, 'RCTModuleProviders.mm'), ['@"BackgroundSyncModule"']),
  ];
}
