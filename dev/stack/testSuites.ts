import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { PROJECT_ROOT } from '@/scripts/projectRoot';

import { createTemporaryDirectory, registerService } from './lifecycle';
import { getPackageBinaryPath } from './serverProcess';

export const SUITE_NAMES = ['node', 'app', 'browser'] as const;

export type SuiteName = (typeof SUITE_NAMES)[number];

export interface TestCounts {
  passedCount: number;
  failedCount: number;
}

interface SuiteCommand {
  binaryName: string;
  args: string[];
  environment?: Record<string, string>;
}

const jestReportSchema = z
  .object({ numPassedTests: z.int(), numFailedTests: z.int(), numRuntimeErrorTestSuites: z.int() })
  .transform(report => ({
    passedCount: report.numPassedTests,
    failedCount: report.numFailedTests + report.numRuntimeErrorTestSuites,
  }));

const playwrightReportSchema = z
  .object({ stats: z.object({ expected: z.int(), unexpected: z.int() }) })
  .transform(({ stats }) => ({ passedCount: stats.expected, failedCount: stats.unexpected }));

function getSuiteCommand(suiteName: SuiteName, reportPath: string): SuiteCommand {
  if (suiteName === 'browser') {
    return {
      binaryName: 'playwright',
      args: ['test', '--reporter=list,json'],
      environment: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath },
    };
  }
  const nodeOptions = `${process.env.NODE_OPTIONS ?? ''} --experimental-vm-modules`;
  return {
    binaryName: 'jest',
    args: [`--config=jest.${suiteName}.config.js`, '--json', `--outputFile=${reportPath}`],
    environment: suiteName === 'node' ? { NODE_OPTIONS: nodeOptions } : {},
  };
}

/** Parses `[SUITE [ARGS...]]`. No argument selects every suite. */
export function parseTestArguments([firstArgument, ...runnerArgs]: string[]): {
  suiteNames: SuiteName[];
  runnerArgs: string[];
} {
  const suiteNames = SUITE_NAMES.filter(name => name === (firstArgument ?? name));
  if (suiteNames.length === 0) {
    throw new Error(
      `Unknown suite "${firstArgument}". Usage: npm test -- [${SUITE_NAMES.join('|')} [ARGS...]]`,
    );
  }
  return { suiteNames, runnerArgs };
}

/** A runner that fails outside any test, or writes no report, counts as one failure. */
export function countTests(
  suiteName: SuiteName,
  reportJson: string | null,
  exitCode: number | null,
): TestCounts {
  if (reportJson === null) {
    return { passedCount: 0, failedCount: 1 };
  }
  const reportSchema = suiteName === 'browser' ? playwrightReportSchema : jestReportSchema;
  const counts = reportSchema.parse(JSON.parse(reportJson));
  return exitCode === 0 ? counts : { ...counts, failedCount: Math.max(counts.failedCount, 1) };
}

export async function runSuite(
  suiteName: SuiteName,
  runnerArgs: string[],
  stackEnvironment: Record<string, string>,
): Promise<TestCounts> {
  const reportPath = path.join((await createTemporaryDirectory()).path, 'report.json');
  const { binaryName, args, environment } = getSuiteCommand(suiteName, reportPath);
  const runner = spawn(getPackageBinaryPath(binaryName), [...args, ...runnerArgs], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...stackEnvironment, ...environment },
    stdio: 'inherit',
  });
  const exit = once(runner, 'exit');
  registerService(async () => {
    runner.kill('SIGINT');
    await exit;
  });
  await exit;
  const reportJson = existsSync(reportPath) ? await readFile(reportPath, 'utf8') : null;
  return countTests(suiteName, reportJson, runner.exitCode);
}
