import { startAppServer } from './stack/appServers';
import { startBackendStack } from './stack/backendStack';
import { findChromium } from './stack/chromium';
import { createTemporaryDirectory, runCommand } from './stack/lifecycle';
import { DEFAULT_PORT_OFFSETS, readDevSettings } from './stack/settings';
import { parseTestArguments, runSuite } from './stack/testSuites';

runCommand(async () => {
  const { suiteNames, runnerArgs } = parseTestArguments(process.argv.slice(2));
  const { portOffset, analyzer } = readDevSettings(DEFAULT_PORT_OFFSETS.test);
  if (suiteNames.includes('browser')) {
    // Reports a missing browser now, not after the other suites.
    findChromium();
  }
  const dataDirectory = (await createTemporaryDirectory()).path;
  const stack = await startBackendStack({ portOffset, dataDirectory, analyzer });

  let passedCount = 0;
  let failedCount = 0;
  for (const suiteName of suiteNames) {
    console.log(`\nRunning the ${suiteName} suite.`);
    if (suiteName === 'browser') {
      await startAppServer('preview', { host: stack.host, portOffset });
    }
    const counts = await runSuite(suiteName, runnerArgs, stack.environment);
    passedCount += counts.passedCount;
    failedCount += counts.failedCount;
  }

  if (failedCount > 0) {
    console.log(`\nThe functions' log is ${stack.logPath}.`);
    process.exitCode = 1;
  }
  console.log(`\n${passedCount} passed, ${failedCount} failed`);
});
