import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build, context, type BuildOptions, type Plugin } from 'esbuild';

import { PACKED_PATHS } from '@/functions/settings';
import { bundleWorkers } from '@/scripts/bundleWorkers';
import { BASE_PACKAGE_MANIFEST, getBundleOptions } from '@/scripts/functionsBuild/bundle';
import { PROJECT_ROOT } from '@/scripts/projectRoot';

import { registerService, type Service } from './lifecycle';

/** Bundles the workers in every build, and adds their sources to the watched files. */
function createWorkersPlugin(outputDirectory: string): Plugin {
  return {
    name: 'workers',
    setup(pluginBuild) {
      pluginBuild.onLoad({ filter: /dev.functions\.ts$/ }, async () => {
        const { inputs } = await bundleWorkers(path.join(outputDirectory, PACKED_PATHS.workers));
        return { watchFiles: Object.keys(inputs).map(input => path.resolve(PROJECT_ROOT, input)) };
      });
    },
  };
}

function getDevBundleOptions(outputDirectory: string): BuildOptions {
  return {
    ...getBundleOptions('dev/functions.ts', outputDirectory),
    plugins: [createWorkersPlugin(outputDirectory)],
  };
}

/** `outputDirectory` must be inside the checkout, whose node_modules the bundle loads. */
export async function buildDevFunctions(outputDirectory: string): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await build(getDevBundleOptions(outputDirectory));
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(BASE_PACKAGE_MANIFEST),
  );
}

/** Rebuilds when a source file changes. The Functions emulator reloads the output by itself. */
export async function watchDevFunctions(outputDirectory: string): Promise<Service> {
  const buildContext = await context(getDevBundleOptions(outputDirectory));
  await buildContext.watch();
  return registerService(() => buildContext.dispose());
}
