import { countTests, parseTestArguments } from './testSuites';

function createJestReport(changes = {}) {
  return JSON.stringify({
    numPassedTests: 5,
    numFailedTests: 0,
    numRuntimeErrorTestSuites: 0,
    ...changes,
  });
}

describe('parseTestArguments', () => {
  test('selects every suite by default', () => {
    expect(parseTestArguments([]).suiteNames).toEqual(['node', 'app', 'browser']);
  });

  test('passes the arguments after a suite to its runner', () => {
    expect(parseTestArguments(['app', '-t', 'offline'])).toEqual({
      suiteNames: ['app'],
      runnerArgs: ['-t', 'offline'],
    });
  });

  test('rejects an unknown suite with the usage', () => {
    expect(() => parseTestArguments(['unit'])).toThrow('npm test -- [node|app|browser [ARGS...]]');
  });
});

describe('countTests', () => {
  test('counts no failure in a successful run', () => {
    expect(countTests('node', createJestReport(), 0)).toEqual({ passedCount: 5, failedCount: 0 });
  });

  test('counts a test file that fails to load as a failure', () => {
    const report = createJestReport({ numFailedTests: 2, numRuntimeErrorTestSuites: 1 });

    expect(countTests('app', report, 1).failedCount).toBe(3);
  });

  test('counts a runner that fails outside any test as a failure', () => {
    const report = JSON.stringify({ stats: { expected: 4, unexpected: 0 } });

    expect(countTests('browser', report, 1)).toEqual({ passedCount: 4, failedCount: 1 });
  });

  test('counts a runner that writes no report as a failure', () => {
    expect(countTests('node', null, 0).failedCount).toBe(1);
  });
});
