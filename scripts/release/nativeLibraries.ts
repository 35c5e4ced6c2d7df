import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from '../projectRoot';
import { runCommand, runReactNativeScript } from './commands';

/** An entry of `dependencies` in the output of `react-native config`. */
interface NativeLibrary {
  name: string;
  platforms: { ios: object | null; android: { sourceDir: string } | null };
}

export function listAutolinkedLibraries(): NativeLibrary[] {
  const config = JSON.parse(runReactNativeScript('cli.js', ['config']));
  return Object.values<NativeLibrary>(config.dependencies);
}

export function findLibraryErrors({ name, platforms: { android, ios } }: NativeLibrary): string[] {
  if (!android || !ios) {
    return [`${name} is not autolinked on ${android ? 'iOS' : 'Android'}`];
  }
  return readdirSync(android.sourceDir)
    .filter(fileName => /.\.gradle(\.kts)?$/.test(fileName))
    .filter(fileName => readFileSync(path.join(android.sourceDir, fileName)).includes('jcenter()'))
    .map(fileName => `${fileName} of ${name} calls jcenter(), which Gradle 9 has removed`);
}

export function runCodegen(outputDirectory: string): void {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  ]);
}

/** A patch can be reversed only if it is applied. */
export function assertPatchesApplied(): void {
  for (const fileName of readdirSync(path.join(PROJECT_ROOT, 'patches'))) {
    runCommand('git', ['apply', '--reverse', '--check', `patches/${fileName}`]);
  }
}
