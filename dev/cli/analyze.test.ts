import { spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import { starterQuestions } from '@/domain/questions';
import { SHORT_ANSWER_PATH, TOO_SHORT_ANSWER_PATH } from '@/tests/fixtures/media';
import { setUpMediaVariants } from '@/tests/fixtures/media/variants';

const { writeBytes } = setUpMediaVariants();

function runAnalyze(...commandArguments) {
  const { status, stdout, stderr } = spawnSync(
    'npm',
    ['run', '-s', 'analyze', '--', ...commandArguments],
    { encoding: 'utf8' },
  );
  const lines = stdout
    .split('\n')
    .slice(0, -1)
    .map(line => JSON.parse(line));
  return { exitCode: status, lines, stderr };
}

test('prints one JSON line per file, scored against the given question', async () => {
  const question = starterQuestions[1];
  const file = await writeBytes(await readFile(SHORT_ANSWER_PATH), "My Répónse 100% $HOME 'a'.mp4");
  const { exitCode, lines } = runAnalyze('--question', question.id, file, TOO_SHORT_ANSWER_PATH);

  const elapsedMs = expect.any(Number);
  expect(lines).toEqual([
    { file, status: 'scored', failureReason: null, elapsedMs, feedback: expect.any(Object) },
    {
      file: TOO_SHORT_ANSWER_PATH,
      status: 'failed',
      failureReason: 'tooShort',
      elapsedMs,
      feedback: null,
    },
  ]);
  expect(lines[0].feedback.keyPointCoverage.map(({ keyPoint }) => keyPoint)).toEqual(
    question.keyPoints,
  );
  expect(exitCode).toBe(0);
});

test('reports a missing file and continues with the next', () => {
  expect(runAnalyze('missing.mp4', TOO_SHORT_ANSWER_PATH)).toMatchObject({
    exitCode: 1,
    lines: [{ failureReason: 'invalidMedia' }, { failureReason: 'tooShort' }],
    stderr: expect.stringContaining('missing.mp4: No such file.'),
  });
});

test('rejects an unknown question before analyzing', () => {
  expect(runAnalyze('--question', 'nonexistent', SHORT_ANSWER_PATH)).toEqual({
    exitCode: 1,
    lines: [],
    stderr: expect.stringContaining('Unknown question id "nonexistent"'),
  });
});
