import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

const STOP_SIGNALS = ['SIGHUP', 'SIGINT', 'SIGTERM'] as const;
const SIGNAL_EXIT_CODE_BASE = 128;

export interface Service {
  stop(): Promise<void>;
}

const services: Service[] = [];

/** `stop` runs once: when the caller stops the service, or when `runCommand` exits. */
export function registerService(stop: () => Promise<void>): Service {
  let stopping: Promise<void> | undefined;
  const service = { stop: () => (stopping ??= stop()) };
  services.push(service);
  return service;
}

/** Empties `startedServices`, stopping the last one first. */
export async function stopServices(startedServices: Service[]): Promise<void> {
  while (startedServices.length > 0) {
    await startedServices.pop()?.stop().catch(console.error);
  }
}

/** Stopping the result removes the directory. */
export async function createTemporaryDirectory(): Promise<Service & { path: string }> {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'rehearsa-'));
  const service = registerService(() => rm(directory, { recursive: true, force: true }));
  return { ...service, path: directory };
}

/** Runs a command's `main`, and stops every service when it ends, fails or is interrupted. */
export function runCommand(main: () => Promise<void>): void {
  let isExiting = false;

  async function exitProcess(exitCode: typeof process.exitCode, message?: string): Promise<void> {
    if (isExiting) {
      return;
    }
    isExiting = true;
    if (message) {
      console.error(message);
    }
    await stopServices(services);
    process.exit(exitCode);
  }

  function handleError(error: unknown): void {
    void exitProcess(1, error instanceof Error ? error.message : String(error));
  }

  for (const signal of STOP_SIGNALS) {
    const exitCode = SIGNAL_EXIT_CODE_BASE + os.constants.signals[signal];
    process.on(signal, () => void exitProcess(exitCode, '\nStopping...'));
  }
  process.on('uncaughtException', handleError);
  main().then(() => exitProcess(process.exitCode), handleError);
}
