import { type Education, MAX_NAME_LENGTH } from '../resumeDetails';
import type { Section } from '../sections/splitSections';
import { startsWithVerb } from '../text/sentences';
import { isDictionaryWord, splitWords } from '../text/words';
import { isProperName, splitPhrases } from './phrases';
import type { WithEvidence } from './types';

const QUALIFICATION_WORD =
  /\b(?:bachelor|master|doctor|associate|diploma|degree|certificate|apprenticeship|a[- ]level)s?\b/i;
const QUALIFICATION_ABBREVIATION =
  /^(?:[BM]\.? ?(?:A|S|E|Sc|Eng|Ed|Tech|Com|BA|FA|SN|SW|PH|Phil|Pharm|Arch)|Ph\.?D|LL\.?[BM]|J\.?D|M\.?D|DPT|A\.?A\.?S|PGCE|HN[CD]|NVQ|BTEC|GCSEs?|GED)\b/;
const DEGREE_WITHOUT_SUBJECT =
  /^(?:(?!MBA)[BMP]\S+|(?:bachelor|master|associate)\S* (?:of (?:arts|science)|degree))$/i;
const INSTITUTION =
  /\b(?:universi\w+|college|institute?|school|academy|polytechnic|conservato\w+|sixth form)\b|\w{4} Tech$/i;

function isQualification(text: string): boolean {
  return (
    text.length <= MAX_NAME_LENGTH &&
    !startsWithVerb(text) &&
    (QUALIFICATION_WORD.test(text) || QUALIFICATION_ABBREVIATION.test(text))
  );
}

function isInstitution(text: string): boolean {
  return (
    INSTITUTION.test(text) &&
    isProperName(text) &&
    !isQualification(text) &&
    !/\b(?:member|society|club)\b/i.test(text)
  );
}

/** Returns the qualification in `phrases`, with its subject if that is a separate phrase. */
function findQualification(phrases: string[], nextLine: string): string | null {
  const index = phrases.findIndex(isQualification);
  const name = phrases[index];
  const subject = phrases[index + 1] ?? nextLine;
  const isSubject =
    isProperName(subject) &&
    !INSTITUTION.test(subject) &&
    splitWords(subject).every(isDictionaryWord);
  const fullName = `${name} in ${subject.replace(/^in /, '')}`;
  return name && DEGREE_WITHOUT_SUBJECT.test(name) && isSubject && isQualification(fullName)
    ? fullName
    : (name ?? null);
}

function extractSectionEducation({ paragraphs }: Section): WithEvidence<Education>[] {
  const entries: WithEvidence<Education>[] = [];
  for (const [index, { text }] of paragraphs.entries()) {
    const phrases = splitPhrases(text.replace(/ \(hons\)/i, '')).map(phrase => phrase.text);
    const qualification = findQualification(phrases, paragraphs[index + 1]?.text ?? '');
    const institution = phrases.find(isInstitution) ?? null;
    const entry = entries.at(-1);
    // An entry ends where its qualification or institution would be given a second time.
    if (entry && !(qualification && entry.qualification) && !(institution && entry.institution)) {
      entry.qualification ??= qualification;
      entry.institution ??= institution;
      entry.evidenceLines.push(text);
    } else if (qualification || institution) {
      entries.push({ qualification, institution, evidenceLines: [text] });
    }
  }
  return entries;
}

/** Returns the qualifications and institutions in `sections`. */
export function extractEducation(sections: Section[]): WithEvidence<Education>[] {
  return sections.filter(({ kind }) => kind === 'education').flatMap(extractSectionEducation);
}
