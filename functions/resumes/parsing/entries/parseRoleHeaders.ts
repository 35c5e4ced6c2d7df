import type { Role } from '../resumeDetails';
import { findTerm } from '../skills/vocabulary';
import { containsDate } from '../text/dates';
import { isDictionaryWord, splitWords } from '../text/words';
import {
  hasOrganizationWord,
  isJobTitle,
  isLocation,
  isProperName,
  isRegion,
  isRegionCode,
  isTitleModifier,
  namesPerson,
  type Phrase,
  splitPhrases,
} from './phrases';
import type { Entry } from './splitEntries';

export const SELF_EMPLOYMENT =
  /\b(?:freelanc|self[- ]employ|independent |various |private (?:client|famil|tutor))/i;
const NON_EMPLOYER =
  /^(?:(?:full|part)[- ]time|contract|permanent|temporary|seasonal|internship|placement|remote|hybrid|on-?site|online|confidential|present|current|company(?: name)?|employer|organi[sz]ation|position|role|(?:job )?title|designation|dates?|duration|period|client|city|state|location|(?:key |main )?(?:responsibilities|duties|achievements|accomplishments|projects)|career break|\w+ (?:leave|cover))$/i;
const DEPARTMENT =
  /\b(?:department|dept|division|team|unit|ward|committee|desk|icu|operations|engineering|finance|platform|payments|growth|infrastructure|emea|apac)$/i;
const GRADE = /^(?:year|grade|band|level|tier|key stage) \d/i;

/** The strength of the evidence that a phrase names the employer. */
const EMPLOYER_SCORES = { none: 0, ambiguous: 1, name: 2, parentOrganization: 3, organization: 4 };

interface HeaderPhrase extends Phrase {
  lineIndex: number;
  /** The phrase is in parentheses. */
  isRemark: boolean;
  /** The style of the line and the index within it, which repeat from one entry to the next. */
  position: string;
}

export interface RoleEntry extends Entry, Pick<Role, 'title' | 'employer'> {
  hasDate: boolean;
  isEmployerAboveTitle: boolean;
  /** The employer follows the title and a comma, as a department does: "Director, Supply Chain". */
  couldBeDepartment: boolean;
}

function isName(text: string): boolean {
  return (
    isProperName(text) &&
    !isLocation(text) &&
    !NON_EMPLOYER.test(text) &&
    !SELF_EMPLOYMENT.test(text)
  );
}

function isField(text: string): boolean {
  return ['activity', 'subject'].includes(findTerm(text)?.skill.kind ?? '') || GRADE.test(text);
}

function scoreEmployer(
  { text, previousText, nextText, isRemark }: HeaderPhrase,
  title: string | undefined,
): number {
  const followsTitle = previousText === title || isJobTitle(previousText);
  const isLeading =
    previousText === '' || followsTitle || isField(previousText) || DEPARTMENT.test(previousText);
  if (!isName(text) || isField(text) || isRemark) {
    return EMPLOYER_SCORES.none;
  }
  if (hasOrganizationWord(text)) {
    return isLeading ? EMPLOYER_SCORES.organization : EMPLOYER_SCORES.parentOrganization;
  }
  // What follows another name, or precedes a state's code on its own, is a town.
  if (!isLeading || (isRegionCode(nextText) && previousText === '')) {
    return EMPLOYER_SCORES.none;
  }
  if (followsTitle && DEPARTMENT.test(text)) {
    return splitWords(text).every(isDictionaryWord) ? EMPLOYER_SCORES.none : EMPLOYER_SCORES.name;
  }
  return isRegion(nextText) || isJobTitle(text) ? EMPLOYER_SCORES.ambiguous : EMPLOYER_SCORES.name;
}

function findEmployer(
  phrases: HeaderPhrase[],
  title: HeaderPhrase | undefined,
): HeaderPhrase | undefined {
  return phrases
    .map(phrase => ({ phrase, score: scoreEmployer(phrase, title?.text) }))
    .filter(({ phrase, score }) => phrase !== title && score > EMPLOYER_SCORES.none)
    .sort((first, second) => second.score - first.score)[0]?.phrase;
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

function findKnownTitle(phrases: HeaderPhrase[]): HeaderPhrase | undefined {
  return phrases.find(({ text }) => isJobTitle(text) && !/^the /i.test(text));
}

/** Returns the positions at which `headers` have known titles and never an employer. */
function findTitlePositions(headers: HeaderPhrase[][]): Set<string> {
  const titlePositions = new Set<string>();
  const employerPositions = new Set<string | undefined>();
  for (const phrases of headers) {
    const title = findKnownTitle(phrases);
    if (title) {
      titlePositions.add(title.position);
      employerPositions.add(findEmployer(phrases, title)?.position);
    }
  }
  return new Set([...titlePositions].filter(position => !employerPositions.has(position)));
}

/** Recognizes an unusual title by its position in the header, or else by its ending. */
function findUnlistedTitle(
  phrases: HeaderPhrase[],
  titlePositions: Set<string>,
): HeaderPhrase | undefined {
  const names = phrases.filter(({ text }) => isName(text));
  const candidates = names.filter(({ text }) => !hasOrganizationWord(text) && !findTerm(text));
  return (
    candidates.find(({ position }) => titlePositions.has(position)) ??
    candidates.find(
      ({ text }) =>
        names.length > 1 && namesPerson(text) && splitWords(text).every(isDictionaryWord),
    )
  );
}

function splitHeaderPhrases({ headers }: Entry): HeaderPhrase[] {
  return headers.flatMap(({ text, styleKey }, lineIndex) =>
    splitPhrases(text).map((phrase, index) => ({
      ...phrase,
      lineIndex,
      isRemark: text.includes(`(${phrase.text}`),
      position: `${styleKey} ${containsDate(text)} ${index}`,
    })),
  );
}

/** Finds the title and employer of each of a section's `entries`. */
export function parseRoleHeaders(entries: Entry[]): RoleEntry[] {
  const titlePositions = findTitlePositions(entries.map(splitHeaderPhrases));
  return entries.map(entry => {
    const phrases = splitHeaderPhrases(entry);
    const hasDate = entry.headers.some(({ text }) => containsDate(text));
    const title =
      findKnownTitle(phrases) ?? (hasDate ? findUnlistedTitle(phrases, titlePositions) : undefined);
    const employer = findEmployer(phrases, title);
    return {
      ...entry,
      ...(title && !employer
        ? splitEmployerFromTitle(title.text)
        : { title: title?.text ?? null, employer: employer?.text ?? null }),
      hasDate,
      couldBeDepartment:
        employer !== undefined &&
        employer.previousText === title?.text &&
        !employer.nextText &&
        !hasOrganizationWord(employer.text) &&
        employer.text.split(/[ &-]+/).every(isDictionaryWord),
      isEmployerAboveTitle: (employer?.lineIndex ?? Infinity) < (title?.lineIndex ?? Infinity),
    };
  });
}
