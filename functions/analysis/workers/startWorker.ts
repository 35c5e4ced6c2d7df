import path from 'node:path';
import type { TransferListItem } from 'node:worker_threads';

import { Piscina } from 'piscina';

interface WorkerModules {
  contentWorker: typeof import('./contentWorker');
  gazeWorker: typeof import('./gazeWorker');
  speechWorker: typeof import('./speechWorker');
}

type TaskInput<Handler> = Handler extends (input: infer Input) => unknown ? Input : never;
type TaskOutput<Handler> = Handler extends (input: never) => Promise<infer Output> ? Output : never;

export interface AnalysisWorker<Module> {
  /** Calls the export `name` of the worker's module in its thread. */
  runTask<Name extends keyof Module & string>(
    name: Name,
    input: TaskInput<Module[Name]>,
    transferList?: TransferListItem[],
  ): Promise<TaskOutput<Module[Name]>>;
  close(): Promise<void>;
}

/** Starts one thread, which keeps its models loaded. An idle thread lets the process exit. */
export function startWorker<Name extends keyof WorkerModules>(
  workerDirectory: string,
  workerName: Name,
  workerData?: object,
): AnalysisWorker<WorkerModules[Name]> {
  const pool = new Piscina({
    filename: path.resolve(workerDirectory, `${workerName}.js`),
    name: 'loadModels',
    minThreads: 1,
    maxThreads: 1,
    // Atomics.wait would block native callbacks that are still pending after an aborted task.
    atomics: 'disabled',
    // The bundles need none of the parent's loaders.
    execArgv: [],
    workerData,
  });
  return {
    runTask: (name, input, transferList) => pool.run(input, { name, transferList }),
    close: () => pool.close(),
  };
}
