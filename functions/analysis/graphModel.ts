import { readFile } from 'node:fs/promises';
import path from 'node:path';

import '@tensorflow/tfjs-backend-wasm';
import {
  type GraphModel,
  loadGraphModel as loadGraphModelFromHandler,
} from '@tensorflow/tfjs-converter';
import { io, setBackend } from '@tensorflow/tfjs-core';

async function readWeights(
  modelDirectory: string,
  manifest: io.WeightsManifestConfig,
): Promise<[io.WeightsManifestEntry[], ArrayBuffer[]]> {
  const shardPaths = manifest.flatMap(group => group.paths);
  const shards = await Promise.all(
    shardPaths.map(shardPath => readFile(path.join(modelDirectory, shardPath))),
  );
  return [io.getWeightSpecs(manifest), shards.map(shard => new Uint8Array(shard).buffer)];
}

let backendInitialization: Promise<boolean> | undefined;

/** Loads a TensorFlow.js graph model from local files onto the WebAssembly backend. */
export async function loadGraphModel(modelJsonPath: string): Promise<GraphModel> {
  // A concurrent setBackend call cancels the pending one, so all callers share one call.
  backendInitialization ??= setBackend('wasm');
  if (!(await backendInitialization)) {
    throw new Error('The TensorFlow.js wasm backend failed to initialize.');
  }
  const modelJson: io.ModelJSON = JSON.parse(await readFile(modelJsonPath, 'utf8'));
  const artifacts = await io.getModelArtifactsForJSON(modelJson, manifest =>
    readWeights(path.dirname(modelJsonPath), manifest),
  );
  return loadGraphModelFromHandler(io.fromMemory(artifacts));
}
