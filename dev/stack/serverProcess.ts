import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { MINUTE_MS } from '@/domain/limits';
import { PROJECT_ROOT } from '@/scripts/projectRoot';

import { registerService, type Service } from './lifecycle';
import { waitUntil } from './waitUntil';

const START_TIMEOUT_MS = 5 * MINUTE_MS;
const STOP_TIMEOUT_MS = 2 * MINUTE_MS;
const MAX_RECENT_LINE_COUNT = 100;

export type LogListener = (line: string) => void;

interface ServerProcessOptions {
  name: string;
  command: string;
  args: string[];
  cwd?: string;
  environment?: Record<string, string>;
  stopSignal?: NodeJS.Signals;
  /** Polled until it resolves to true. A rejection fails the start. */
  isReady(recentOutput: string): Promise<boolean>;
  /** Receives the output that follows the start. */
  onLog?: LogListener;
}

export function getPackageBinaryPath(name: string): string {
  return path.join(PROJECT_ROOT, 'node_modules', '.bin', name);
}

function killProcessGroup(child: ChildProcess): void {
  try {
    process.kill(-Number(child.pid), 'SIGKILL');
  } catch {
    // No process is left in the group.
  }
}

/** Starts a server and waits until it is ready. A later crash is an unhandled rejection. */
export async function startServerProcess(options: ServerProcessOptions): Promise<Service> {
  const { name, stopSignal = 'SIGTERM' } = options;
  const child = spawn(options.command, options.args, {
    cwd: options.cwd ?? PROJECT_ROOT,
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', 'pipe', 'pipe'],
    // Ctrl-C must not reach the child: on a second signal, the Firebase CLI exits without saving.
    detached: true,
  });
  await once(child, 'spawn');
  const exit = once(child, 'exit');

  let state: 'starting' | 'running' | 'stopping' = 'starting';
  const recentLines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', line => {
      if (recentLines.push(line) > MAX_RECENT_LINE_COUNT) {
        recentLines.shift();
      }
      if (state === 'running' && line.trim()) {
        options.onLog?.(`[${name}] ${line}`);
      }
    });
  }
  const createError = (message: string): Error => new Error([...recentLines, message].join('\n'));
  const describeExit = (): string => `${name} exited (${child.exitCode ?? child.signalCode}).`;

  const service = registerService(async () => {
    state = 'stopping';
    child.kill(stopSignal);
    const timer = setTimeout(() => killProcessGroup(child), STOP_TIMEOUT_MS);
    await exit;
    clearTimeout(timer);
    killProcessGroup(child);
  });

  async function isReady(): Promise<boolean> {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(describeExit());
    }
    return options.isReady(recentLines.join('\n'));
  }
  await waitUntil(isReady, { description: name, timeoutMs: START_TIMEOUT_MS }).catch(
    async (error: Error) => {
      const errorWithOutput = createError(error.message);
      await service.stop();
      throw errorWithOutput;
    },
  );

  state = 'running';
  void exit.then(() => {
    if (state === 'running') {
      throw createError(describeExit());
    }
  });
  return service;
}
