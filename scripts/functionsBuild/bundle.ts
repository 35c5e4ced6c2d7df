import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import { PROJECT_ROOT } from '../projectRoot';

export const BUNDLE_FILE_NAME = 'index.js';

/**
 * npm packages stay outside the bundle, and esbuild runs a module behind `import()` on first use.
 * A function therefore reads only the libraries that it calls.
 */
export function getBundleOptions(
  entryPoint: string,
  outputDirectory: string,
): BuildOptions & { metafile: true } {
  return {
    absWorkingDir: PROJECT_ROOT,
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, BUNDLE_FILE_NAME),
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    metafile: true,
    logLevel: 'error',
  };
}
