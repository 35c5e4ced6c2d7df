import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import { PROJECT_ROOT } from '../projectRoot';

export const BASE_PACKAGE_MANIFEST = {
  name: 'rehearsa-functions',
  private: true,
  main: 'index.js',
};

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
    outfile: path.join(outputDirectory, BASE_PACKAGE_MANIFEST.main),
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    metafile: true,
    logLevel: 'error',
  };
}
