import { DOMParser } from '@xmldom/xmldom';
import { extractText, getDocumentProxy } from 'unpdf';

import { MAX_RESUME_BYTES, MAX_RESUME_PAGE_COUNT } from '@/domain/limits';
import type { ResumeFailureReason } from '@/domain/resume';

import { unzipParts } from './documents/unzipParts';
import { MAX_NAME_LENGTH, MAX_SKILL_COUNT, type ResumeDetails } from './resumeDetails';
import { ResumeParseError } from './ResumeParseError';

export type ResumeParseResult =
  | { status: 'parsed'; skills: string[]; summary: string; details: ResumeDetails }
  | { status: 'failed'; failureReason: ResumeFailureReason };

async function readText(bytes: Uint8Array): Promise<string> {
  const head = Buffer.from(bytes.subarray(0, 1024)).toString('latin1');
  if (head.startsWith('PK')) {
    const [xml] = unzipParts(bytes, /^word\/document\.xml$/).values();
    if (xml) {
      const document = new DOMParser().parseFromString(xml.toString(), 'text/xml');
      return Array.from(document.getElementsByTagName('w:p'), node => node.textContent).join('\n');
    }
  }
  if (!head.includes('%PDF-')) {
    throw new ResumeParseError('unsupportedFormat');
  }
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 }).catch(cause => {
    throw new ResumeParseError(cause.name === 'PasswordException' ? 'encrypted' : 'corrupt');
  });
  if (pdf.numPages > MAX_RESUME_PAGE_COUNT) {
    throw new ResumeParseError('tooManyPages');
  }
  return (await extractText(pdf)).text.join('\n');
}

/** Parses a PDF or DOCX resume. A defective file gives a `failed` result, not an exception. */
export async function parseResumeFile(bytes: Uint8Array): Promise<ResumeParseResult> {
  if (bytes.length > MAX_RESUME_BYTES) {
    return { status: 'failed', failureReason: 'tooLarge' };
  }
  try {
    const text = await readText(bytes);
    const skills = (/^skills:?\s+(.+)/im.exec(text)?.[1]?.split(/, */) ?? [])
      .filter(name => name && name.length <= MAX_NAME_LENGTH)
      .slice(0, MAX_SKILL_COUNT);
    if (skills.length === 0) {
      return { status: 'failed', failureReason: text.trim() ? 'noSkills' : 'noText' };
    }
    const details: ResumeDetails = {
      skills: skills.map(name => ({ name, kind: 'unclassified', careerTrack: 'general' })),
      roles: [],
      projects: [],
      education: [],
      achievements: [],
    };
    return { status: 'parsed', skills, summary: `Skills include ${skills[0]}.`, details };
  } catch (error) {
    if (error instanceof ResumeParseError) {
      return { status: 'failed', failureReason: error.failureReason };
    }
    throw error;
  }
}
