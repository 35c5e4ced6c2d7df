import { chmod, cp, rm } from 'node:fs/promises';
import path from 'node:path';

import { build, type Metafile } from 'esbuild';

import firebaseConfig from '@/firebase.json';
import { PACKED_PATHS } from '@/functions/settings';

import { bundleWorkers, EXTERNAL_PACKAGES } from '../bundleWorkers';
import { getBundleOptions } from './bundle';
import { listImportedPackages, writePackageFiles } from './packageFiles';
import type { BuildSettings } from './settings';

const EXECUTABLE_MODE = 0o755;

export function assertNoDevInputs(metafile: Metafile): void {
  const devInputs = Object.keys(metafile.inputs).filter(input => /^(dev|tests)\//.test(input));
  if (devInputs.length > 0) {
    throw new Error(`The production functions contain development code: ${devInputs.join(', ')}.`);
  }
}

async function packFiles(settings: BuildSettings, outputDirectory: string): Promise<void> {
  const sourcePaths = {
    [PACKED_PATHS.speechModel]: settings.SPEECH_MODEL_DIRECTORY,
    [PACKED_PATHS.ffmpeg]: settings.FFMPEG_PATH,
    [PACKED_PATHS.ffprobe]: settings.FFPROBE_PATH,
  };
  for (const [packedPath, sourcePath] of Object.entries(sourcePaths)) {
    await cp(sourcePath, path.join(outputDirectory, packedPath), {
      recursive: true,
      dereference: true,
    });
  }
  // The Firebase CLI archives each file with its mode, and a downloaded file is not executable.
  for (const packedPath of [PACKED_PATHS.ffmpeg, PACKED_PATHS.ffprobe]) {
    await chmod(path.join(outputDirectory, packedPath), EXECUTABLE_MODE);
  }
}

/** Builds the source directory that firebase.json names under `projectDirectory`, and returns it. */
export async function buildProductionFunctions(
  settings: BuildSettings,
  projectDirectory: string,
): Promise<string> {
  const outputDirectory = path.join(projectDirectory, firebaseConfig.functions.source);
  await rm(outputDirectory, { recursive: true, force: true });
  const metafiles = [
    (await build(getBundleOptions('functions/index.ts', outputDirectory))).metafile,
    await bundleWorkers(path.join(outputDirectory, PACKED_PATHS.workers)),
  ];
  metafiles.forEach(assertNoDevInputs);
  await packFiles(settings, outputDirectory);
  await writePackageFiles(outputDirectory, [
    ...metafiles.flatMap(listImportedPackages),
    ...EXTERNAL_PACKAGES,
  ]);
  return outputDirectory;
}
