import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { MEGABYTE } from '@/domain/limits';

import { PROJECT_ROOT } from './projectRoot';
import { buildBundle, compileBundle } from './release/bundle';
import { countWorklets, findBundleErrors } from './release/bundleChecks';
import {
  assertPatchesApplied,
  findLibraryErrors,
  listAutolinkedLibraries,
  runCodegen,
} from './release/nativeLibraries';
import { runScript } from './runScript';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/release');

function assertNoErrors(subject: string, errors: string[]): void {
  if (errors.length > 0) {
    throw new Error(errors.map(error => `${subject}: ${error}`).join('\n'));
  }
}

function formatSize(sizeBytes: number): string {
  return `${(sizeBytes / MEGABYTE).toFixed(2)} MiB`;
}

function checkNativeLibraries(): void {
  assertPatchesApplied();
  const libraries = listAutolinkedLibraries();
  assertNoErrors('Native libraries', libraries.flatMap(findLibraryErrors));
  runCodegen(path.join(OUTPUT_DIRECTORY, 'codegen'));
  console.log(`Native libraries: ${libraries.length} autolinked, patches applied, codegen passed`);
}

function checkBundle(platform: string): void {
  const bundle = buildBundle(platform, OUTPUT_DIRECTORY);
  assertNoErrors(`${platform} bundle`, findBundleErrors(bundle));
  const figures = [
    `${bundle.sourcePaths.length} modules`,
    `${countWorklets(bundle.code)} worklets`,
    `${formatSize(Buffer.byteLength(bundle.code))} of JavaScript`,
    `${formatSize(compileBundle(bundle))} of Hermes bytecode`,
  ];
  console.log(`${platform} bundle: ${figures.join(', ')}`);
}

runScript(async () => {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  checkNativeLibraries();
  checkBundle('ios');
  checkBundle('android');
});
