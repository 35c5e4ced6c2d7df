import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { createResumePdf, RESUME_SKILLS } from '@/tests/fixtures/resumes';

const RESUME_FILE = 'My Résumé 100%.PDF';
let inputDirectory: string;

function runCommand(...files: string[]) {
  const { status, stdout } = spawnSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'parseResume.ts'), ...files],
    {
      encoding: 'utf8',
      env: { ...process.env, INIT_CWD: inputDirectory },
    },
  );
  return {
    exitCode: status,
    lines: stdout
      .trimEnd()
      .split('\n')
      .map(line => JSON.parse(line)),
  };
}

beforeAll(async () => {
  inputDirectory = await mkdtemp(path.join(os.tmpdir(), 'parse-resume-'));
  await writeFile(path.join(inputDirectory, RESUME_FILE), await createResumePdf());
  await writeFile(path.join(inputDirectory, 'corrupt.pdf'), '%PDF-1.7 and nothing else');
});

afterAll(() => rm(inputDirectory, { recursive: true }));

it('prints one JSON line for each file and nothing else', () => {
  expect(runCommand(RESUME_FILE, 'corrupt.pdf')).toEqual({
    exitCode: 0,
    lines: [
      {
        file: RESUME_FILE,
        status: 'parsed',
        skills: expect.arrayContaining(RESUME_SKILLS),
        summary: expect.stringContaining('Harbourline Freight'),
        questions: Array(10).fill(expect.any(String)),
      },
      { file: 'corrupt.pdf', status: 'failed', skills: [], summary: '', questions: [] },
    ],
  });
});

it('continues after a missing file and exits with 1', () => {
  expect(runCommand('missing.pdf', RESUME_FILE)).toMatchObject({
    exitCode: 1,
    lines: [{ status: 'failed' }, { status: 'parsed' }],
  });
});
