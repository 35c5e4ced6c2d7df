import { chmod, copyFile, mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { build, type Metafile } from 'esbuild';

import firebaseConfig from '@/firebase.json';
import { PACKED_PATHS } from '@/functions/settings';

import { bundleWorkers, EXTERNAL_PACKAGES } from '../bundleWorkers';
import { getBundleOptions } from './bundle';
import { listImportedPackages, writeLockFile, writePackageManifest } from './packageFiles';
import type { BuildSettings } from './settings';

const READABLE_MODE = 0o644;
const EXECUTABLE_MODE = 0o755;

export function assertNoDevInputs(metafile: Metafile): void {
  const devInputs = Object.keys(metafile.inputs).filter(input => /^(dev|tests)\//.test(input));
  if (devInputs.length > 0) {
    throw new Error(`The production functions contain development code: ${devInputs.join(', ')}.`);
  }
}

/** Sets `fileMode` instead of copying it, because the Firebase CLI deploys each file with its mode. */
async function copyWithMode(
  sourcePath: string,
  targetPath: string,
  fileMode: number,
): Promise<void> {
  if ((await stat(sourcePath)).isDirectory()) {
    for (const name of await readdir(sourcePath)) {
      await copyWithMode(path.join(sourcePath, name), path.join(targetPath, name), fileMode);
    }
    return;
  }
  await mkdir(path.dirname(targetPath), { recursive: true });
  await copyFile(sourcePath, targetPath);
  await chmod(targetPath, fileMode);
}

async function packFiles(settings: BuildSettings, outputDirectory: string): Promise<void> {
  const modelName = path.basename(path.resolve(settings.SPEECH_MODEL_DIRECTORY));
  const packedModelPath = path.join(PACKED_PATHS.speechModelParent, modelName);
  const files = [
    [settings.SPEECH_MODEL_DIRECTORY, packedModelPath, READABLE_MODE],
    [settings.FFMPEG_PATH, PACKED_PATHS.ffmpeg, EXECUTABLE_MODE],
    [settings.FFPROBE_PATH, PACKED_PATHS.ffprobe, EXECUTABLE_MODE],
  ] as const;
  for (const [sourcePath, packedPath, fileMode] of files) {
    await copyWithMode(sourcePath, path.join(outputDirectory, packedPath), fileMode);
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
  await writePackageManifest(outputDirectory, [
    ...metafiles.flatMap(listImportedPackages),
    ...EXTERNAL_PACKAGES,
  ]);
  await writeLockFile(outputDirectory);
  return outputDirectory;
}
