import { spawnSync } from 'node:child_process';

import { PROJECT_ROOT } from '../projectRoot';

/** Runs `command` in the project root and returns its standard output. */
export function runCommand(command: string, args: string[]): string {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw error ?? new Error(`${[command, ...args].join(' ')} failed:\n${stdout}${stderr}`);
  }
  return stdout;
}

export function runReactNativeScript(scriptPath: string, args: string[]): string {
  return runCommand(process.execPath, [`node_modules/react-native/${scriptPath}`, ...args]);
}
