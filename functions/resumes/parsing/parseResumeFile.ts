import { MAX_RESUME_BYTES } from '@/domain/limits';
import type { ResumeFailureReason } from '@/domain/resume';

import { createSummary } from './createSummary';
import { readDocument } from './documents/readDocument';
import { extractDetails } from './extractDetails';
import type { ResumeDetails, Skill } from './resumeDetails';
import { ResumeParseError } from './ResumeParseError';
import { isStandardHeading } from './sections/headings';
import { capitalizeFirstLetter, splitWords } from './text/words';

/** A scanned page can carry a few words of real text, such as the scanner's watermark. */
const MIN_WORD_COUNT = 10;

export type ResumeParseResult =
  | { status: 'parsed'; skills: string[]; summary: string; details: ResumeDetails }
  | { status: 'failed'; failureReason: ResumeFailureReason };

/** Capitalizes a common noun for display in a list, but not a name such as "iOS" or "pandas". */
function formatSkillLabel({ name, kind }: Skill): string {
  return kind === 'technology' || /^\p{Ll}+\p{Lu}/u.test(name) ? name : capitalizeFirstLetter(name);
}

async function readDetails(bytes: Uint8Array): Promise<ResumeDetails> {
  if (bytes.length > MAX_RESUME_BYTES) {
    throw new ResumeParseError('tooLarge');
  }
  const paragraphs = await readDocument(bytes);
  const distinctWords = new Set(paragraphs.flatMap(({ text }) => splitWords(text)));
  if (distinctWords.size < MIN_WORD_COUNT && ![...distinctWords].some(isStandardHeading)) {
    throw new ResumeParseError('noText');
  }
  const details = extractDetails(paragraphs);
  if (details.skills.length === 0) {
    throw new ResumeParseError('noSkills');
  }
  return details;
}

/** Parses a PDF or DOCX resume. A defective file gives a `failed` result, not an exception. */
export async function parseResumeFile(bytes: Uint8Array): Promise<ResumeParseResult> {
  try {
    const details = await readDetails(bytes);
    return {
      status: 'parsed',
      skills: details.skills.map(formatSkillLabel),
      summary: createSummary(details),
      details,
    };
  } catch (error) {
    if (error instanceof ResumeParseError) {
      return { status: 'failed', failureReason: error.failureReason };
    }
    throw error;
  }
}
