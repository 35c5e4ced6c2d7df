import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { context, type BuildFailure, type Plugin } from 'esbuild';

import { PACKED_PATHS } from '@/functions/settings';
import { bundleWorkers } from '@/scripts/bundleWorkers';
import { getBundleOptions } from '@/scripts/functionsBuild/bundle';
import { writePackageManifest } from '@/scripts/functionsBuild/packageFiles';
import { PROJECT_ROOT } from '@/scripts/projectRoot';

import { registerService, type Service } from './lifecycle';

/** Bundles the workers in every build, and adds their sources to the watched files. */
function createWorkersPlugin(outputDirectory: string): Plugin {
  let watchFiles: string[] = [];
  return {
    name: 'workers',
    setup(build) {
      build.onLoad({ filter: /dev.functions\.ts$/ }, async () => {
        try {
          const { inputs } = await bundleWorkers(path.join(outputDirectory, PACKED_PATHS.workers));
          watchFiles = Object.keys(inputs).map(input => path.resolve(PROJECT_ROOT, input));
          return { watchFiles };
        } catch (error) {
          return { watchFiles, errors: (error as BuildFailure).errors };
        }
      });
    },
  };
}

/** esbuild's own writer deletes the previous output when a rebuild fails. */
const writeOnSuccessPlugin: Plugin = {
  name: 'write-on-success',
  setup(build) {
    build.onEnd(async ({ outputFiles = [] }) => {
      await Promise.all(outputFiles.map(file => writeFile(file.path, file.contents)));
    });
  },
};

/**
 * `outputDirectory` must be inside the checkout, whose node_modules the bundle loads. With
 * `shouldWatch`, a source change rebuilds it, and the Functions emulator then reloads it.
 */
export async function startFunctionsBuild(
  outputDirectory: string,
  shouldWatch: boolean,
): Promise<Service> {
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  await writePackageManifest(outputDirectory, ['firebase-admin', 'firebase-functions']);
  const buildContext = await context({
    ...getBundleOptions('dev/functions.ts', outputDirectory),
    write: false,
    plugins: [createWorkersPlugin(outputDirectory), writeOnSuccessPlugin],
  });
  const service = registerService(() => buildContext.dispose());
  await buildContext.rebuild();
  if (shouldWatch) {
    await buildContext.watch();
  }
  return service;
}
