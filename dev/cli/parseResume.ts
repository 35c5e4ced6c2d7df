import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { parseResumeFile } from '@/functions/resumes/parsing/parseResumeFile';
import { generateQuestionBatch } from '@/functions/resumes/questions/generateQuestionBatch';

const USAGE = 'Usage: npm run -s parse-resume -- FILE...';

interface OutputLine {
  file: string;
  status: 'parsed' | 'failed';
  skills: string[];
  summary: string;
  questions: string[];
}

function reportFailure(file: string, message: string): OutputLine {
  console.error(`${file}: ${message}`);
  return { file, status: 'failed', skills: [], summary: '', questions: [] };
}

async function parseFile(file: string): Promise<OutputLine> {
  // npm runs scripts in the package root, and stores the caller's directory in INIT_CWD.
  const result = await parseResumeFile(
    await readFile(path.resolve(process.env.INIT_CWD ?? '', file)),
  );
  if (result.status === 'failed') {
    return reportFailure(file, result.failureReason);
  }
  const { status, skills, summary, details } = result;
  return {
    file,
    status,
    skills,
    summary,
    questions: generateQuestionBatch(details, []).map(draft => draft.text),
  };
}

/** A rejected resume is a result. An unreadable file or an internal error also sets the exit code. */
async function main(files: string[]): Promise<void> {
  if (files.length === 0) {
    console.error(USAGE);
    process.exitCode = 1;
  }
  for (const file of files) {
    const line = await parseFile(file).catch((error: Error) => {
      process.exitCode = 1;
      return reportFailure(file, error.message);
    });
    console.log(JSON.stringify(line));
  }
}

void main(process.argv.slice(2));
