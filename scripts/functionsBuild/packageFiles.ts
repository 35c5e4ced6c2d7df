import { execFile } from 'node:child_process';
import { copyFile, writeFile } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

import type { Metafile } from 'esbuild';

import rootManifest from '@/package.json';

import { PROJECT_ROOT } from '../projectRoot';
import { BASE_PACKAGE_MANIFEST } from './bundle';

const LOCK_FILE_NAME = 'package-lock.json';

function getPackageName(importPath: string): string {
  return importPath.split('/', importPath.startsWith('@') ? 2 : 1).join('/');
}

/** The npm packages that a bundle loads from node_modules at run time. */
export function listImportedPackages(metafile: Metafile): string[] {
  return Object.values(metafile.outputs)
    .flatMap(output => output.imports)
    .filter(moduleImport => moduleImport.external && !isBuiltin(moduleImport.path))
    .map(moduleImport => getPackageName(moduleImport.path));
}

function pickEntries(record: object, keys: string[]): object {
  return Object.fromEntries(Object.entries(record).filter(([key]) => keys.includes(key)));
}

export function createPackageManifest(packageNames: string[]): object {
  const undeclaredName = packageNames.find(name => !(name in rootManifest.dependencies));
  if (undeclaredName) {
    throw new Error(
      `The functions load ${undeclaredName}, which is not in package.json "dependencies".`,
    );
  }
  return {
    ...BASE_PACKAGE_MANIFEST,
    dependencies: pickEntries(rootManifest.dependencies, packageNames),
    overrides: pickEntries(rootManifest.overrides, packageNames),
  };
}

/** Writes a package.json for `packageNames`, and a lock file with the checkout's versions. */
export async function writePackageFiles(
  outputDirectory: string,
  packageNames: string[],
): Promise<void> {
  const manifest = createPackageManifest(packageNames);
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));

  // npm removes the other packages from the copied lock file and keeps the remaining versions.
  await copyFile(
    path.join(PROJECT_ROOT, LOCK_FILE_NAME),
    path.join(outputDirectory, LOCK_FILE_NAME),
  );
  await promisify(execFile)(
    'npm',
    [
      'install',
      '--package-lock-only',
      '--offline',
      '--no-audit',
      '--no-update-notifier',
      '--loglevel=error',
    ],
    { cwd: outputDirectory },
  );
}
