import type { Role } from '../resumeDetails';
import type { Section } from '../sections/splitSections';
import { findTerm } from '../skills/vocabulary';
import { containsDate } from '../text/dates';
import { splitWords } from '../text/words';
import {
  hasOrganizationWord,
  isJobTitle,
  isLocation,
  isProperName,
  isRegion,
  isRegionCode,
  isTitleModifier,
  type Phrase,
  splitPhrases,
} from './phrases';
import { splitEntries } from './splitEntries';
import type { WithEvidence } from './types';

const SELF_EMPLOYMENT =
  /\b(?:freelanc|self[- ]employ|independent |various |private (?:client|famil|tutor))/i;
const NON_EMPLOYER =
  /^(?:(?:full|part)[- ]time|contract|permanent|temporary|seasonal|internship|placement|remote|hybrid|on-?site|online|confidential|present|company(?: name)?|employer|organi[sz]ation|position|role|(?:job )?title|designation|city|state|location|(?:key |main )?(?:responsibilities|duties|achievements|accomplishments|projects)|career break|\w+ (?:leave|cover))$/i;
const DEPARTMENT =
  /\b(?:department|dept|division|team|unit|ward|committee|desk|icu|operations|engineering|finance|platform|payments|growth|infrastructure|emea|apac)$|^(?:year|grade|band|level|key stage) \d/i;

/** Whether `phrase` qualifies a title, as in "Manager, Digital Marketing". */
function isDepartment({ text, previousText }: Phrase): boolean {
  const isField = ['activity', 'subject'].includes(findTerm(text)?.skill.kind ?? '');
  return isField || (DEPARTMENT.test(text) && (isJobTitle(previousText) || /\d$/.test(text)));
}

/** Rates `phrase` as the name of an employer. A phrase that cannot be one scores 0. */
function scoreEmployer(phrase: Phrase): number {
  const { text, previousText, nextText } = phrase;
  if (
    !isProperName(text) ||
    isLocation(text) ||
    NON_EMPLOYER.test(text) ||
    SELF_EMPLOYMENT.test(text)
  ) {
    return 0;
  }
  const isLeading =
    previousText === '' ||
    isJobTitle(previousText) ||
    isDepartment({ ...phrase, text: previousText, previousText: 'Manager' });
  if (hasOrganizationWord(text)) {
    return isLeading ? 4 : 3;
  }
  if (!isLeading || (isRegionCode(nextText) && previousText === '')) {
    return 0;
  }
  if (isDepartment(phrase)) {
    return findTerm(text) || splitWords(text).length === 1 || /\d$|committee$/i.test(text) ? 0 : 1;
  }
  return isRegion(nextText) || isJobTitle(text) ? 1 : 2;
}

function findEmployer(phrases: Phrase[]): Phrase | undefined {
  return phrases
    .filter(phrase => scoreEmployer(phrase) > 0)
    .sort((first, second) => scoreEmployer(second) - scoreEmployer(first))[0];
}

/** Splits "Acme Studio Web Designer", in which only formatting separates employer and title. */
function splitEmployerFromTitle(text: string): Pick<Role, 'title' | 'employer'> {
  const words = splitWords(text);
  const titleIndex = words.slice(0, -1).findLastIndex(word => !isTitleModifier(word)) + 1;
  const employer = words.slice(0, titleIndex).join(' ');
  return titleIndex > 1 && titleIndex < words.length - 1 && hasOrganizationWord(employer)
    ? { title: words.slice(titleIndex).join(' '), employer }
    : { title: text, employer: null };
}

function extractSectionRoles(section: Section): WithEvidence<Role>[] {
  const roles: WithEvidence<Role>[] = [];
  /** An employer on a line of its own also applies to later titles that name none. */
  let sharedEmployer: string | null = null;
  let openRole: { evidenceLines: string[]; hasDate: boolean } | undefined;

  for (const { headerLines, descriptionLines } of splitEntries(section.paragraphs, isJobTitle)) {
    const phrases = splitPhrases(headerLines);
    const title = phrases.find(({ text }) => isJobTitle(text) && !/^the /i.test(text));
    const employer = findEmployer(phrases.filter(phrase => phrase !== title));
    const hasDate = headerLines.some(containsDate);
    const isRole =
      section.kind === 'experience'
        ? title ||
          (employer &&
            (hasDate || (hasOrganizationWord(employer.text) && descriptionLines.length > 0)))
        : title && employer && hasDate;
    if (!isRole) {
      // A subheading, or a date in the margin, interrupts the description of the open role.
      if (!title && !employer && !(hasDate && openRole?.hasDate)) {
        openRole?.evidenceLines.push(...descriptionLines);
      } else {
        openRole = undefined;
      }
      continue;
    }
    if (employer) {
      sharedEmployer = employer.lineIndex < (title?.lineIndex ?? Infinity) ? employer.text : null;
    } else if (headerLines.some(line => SELF_EMPLOYMENT.test(line))) {
      sharedEmployer = null;
    }
    const employerName = employer?.text ?? sharedEmployer;
    const names =
      title && !employerName
        ? splitEmployerFromTitle(title.text)
        : { title: title?.text ?? null, employer: employerName };
    const evidenceLines = [...descriptionLines, names.title ?? ''];
    roles.push({ ...names, evidenceLines });
    openRole = { evidenceLines, hasDate };
  }
  // An employer's own line is not a role when titles follow it.
  return roles.filter((role, index) => role.title || role.employer !== roles[index + 1]?.employer);
}

/** Returns the jobs and voluntary positions in `sections`, in document order. */
export function extractRoles(sections: Section[]): WithEvidence<Role>[] {
  return sections
    .filter(({ kind }) => kind === 'experience' || kind === 'other')
    .flatMap(extractSectionRoles);
}
