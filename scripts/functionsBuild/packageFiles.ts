import { execFile } from 'node:child_process';
import { copyFile, writeFile } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

import type { Metafile } from 'esbuild';

import rootManifest from '@/package.json';

import { PROJECT_ROOT } from '../projectRoot';
import { BUNDLE_FILE_NAME } from './bundle';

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

export async function writePackageManifest(
  outputDirectory: string,
  packageNames: string[],
): Promise<void> {
  const undeclaredName = packageNames.find(name => !(name in rootManifest.dependencies));
  if (undeclaredName) {
    throw new Error(
      `The functions load ${undeclaredName}, which is not in package.json "dependencies".`,
    );
  }
  const manifest = {
    name: 'rehearsa-functions',
    private: true,
    main: BUNDLE_FILE_NAME,
    dependencies: pickEntries(rootManifest.dependencies, packageNames),
    overrides: pickEntries(rootManifest.overrides, packageNames),
  };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}

/** Writes a lock file with the checkout's versions for the package.json in `outputDirectory`. */
export async function writeLockFile(outputDirectory: string): Promise<void> {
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
