import { MAX_NAME_LENGTH } from '../resumeDetails';
import { removeDates } from '../text/dates';
import { isProse } from '../text/sentences';
import {
  isDictionaryWord,
  isLetterSpaced,
  isMinorWord,
  normalizeCapitals,
  splitWords,
  trimPunctuation,
} from '../text/words';
import locations from './data/locations.json';
import organizationWords from './data/organizationWords.json';
import titleWords from './data/titleWords.json';

const MAX_NAME_WORD_COUNT = 9;
/** The last alternative is the hyphen that job boards write in "Acme-Fresno, CA". */
const SEGMENT_SEPARATOR =
  /[\t|•()—]| [-–/]{1,2} |: |(?<!Winston|Wilkes)-(?=[A-Z][\w ]{2,20}, [A-Z]{2}\b)/;
const PHRASE_SEPARATOR = /,(?! ?(?:Inc|Ltd|LLC|LLP|PLC|P\.?C)\b)|;| at | @ /i;
/** A name with a comma in it: "Hearth, Home & Hope". */
const PARTNERSHIP_NAME = /^ ?\p{Lu}\p{Ll}+, \p{Lu}\p{Ll}+ & \p{Lu}/u;
/** What may follow the head noun of a title: "Head of Sales", "Engineer II". */
const TITLE_SUFFIX =
  / (?:(?:of|for|to|in|de) .*|(?:(?:level|grade|band|tier) )?(?:\d+|i{1,3}|iv))$/;
const ABBREVIATION = /\b(?:Inc|Ltd|Co|Corp|\p{Lu})\.$/u;
const CAPITALIZED_START = /^(?:the |\d\w* )?\S*\p{Lu}/u;
const OCCUPATION_SUFFIX = /(?:ist|ian|[eo]r|ant|man|hand)$/;
const SENIORITY = /^(?:senior|junior|trainee|deputy|apprentice) /i;
const REGIONS = new Set(locations.regions.map(name => name.toLowerCase()));
const CITIES = new Set(locations.cities.map(name => name.toLowerCase()));

/** A title, name or location in the header of an entry. */
export interface Phrase {
  text: string;
  /** The neighbors in the same comma-separated segment, or empty strings. */
  previousText: string;
  nextText: string;
}

function cleanPhrase(text: string): string {
  const trimmed = trimPunctuation(text.replace(/^[.\s]+(?=\s|$)/, ''));
  const phrase = isRegion(trimmed) ? trimmed : normalizeCapitals(trimmed);
  return ABBREVIATION.test(phrase) ? phrase : phrase.replace(/\.$/, '');
}

function splitSegment(segment: string): string[] {
  const texts = segment.split(PHRASE_SEPARATOR).map(cleanPhrase).filter(Boolean);
  const [first = '', second = '', ...others] = texts;
  const isOneName = PARTNERSHIP_NAME.test(segment) && !isJobTitle(first) && !isJobTitle(second);
  return isOneName ? [`${first}, ${second}`, ...others] : texts;
}

/** Splits a header `line` into phrases, without its dates. */
export function splitPhrases(line: string): Phrase[] {
  return removeDates(line)
    .split(SEGMENT_SEPARATOR)
    .flatMap(segment =>
      splitSegment(segment).map((text, index, texts) => ({
        text,
        previousText: texts[index - 1] ?? '',
        nextText: texts[index + 1] ?? '',
      })),
    );
}

function isLowerCaseBrand(text: string): boolean {
  return /^[a-z]{4,}$/.test(text) && !isDictionaryWord(text);
}

/** Whether `text` can be quoted in a question as the name of something. */
export function isProperName(text: string): boolean {
  const words = splitWords(text);
  return (
    text.length > 1 &&
    text.length <= MAX_NAME_LENGTH &&
    words.length <= MAX_NAME_WORD_COUNT &&
    (CAPITALIZED_START.test(text) || isLowerCaseBrand(text)) &&
    !isMinorWord(words.at(-1) ?? '') &&
    !isLetterSpaced(text) &&
    !isProse(text)
  );
}

function getHeadNoun(title: string): string {
  return title.toLowerCase().replace(TITLE_SUFFIX, '').split(/[ /-]/).at(-1) ?? '';
}

/** Whether `title` can denote a person, unlike "Cabin Crew" or "Help Desk". */
export function namesPerson(title: string): boolean {
  const headNoun = getHeadNoun(title);
  return titleWords.nouns.includes(headNoun) || OCCUPATION_SUFFIX.test(headNoun);
}

export function isJobTitle(text: string): boolean {
  const hasSeniority =
    SENIORITY.test(text) && !/project|thesis|year/i.test(text) && !hasOrganizationWord(text);
  return (titleWords.nouns.includes(getHeadNoun(text)) || hasSeniority) && isProperName(text);
}

export function isTitleModifier(word: string): boolean {
  return titleWords.modifiers.includes(word.toLowerCase());
}

export function hasOrganizationWord(text: string): boolean {
  return text
    .toLowerCase()
    .split(/[ .,]+/)
    .some(word => organizationWords.includes(word));
}

export function isRegionCode(text: string): boolean {
  return locations.regionCodes.includes(text.replace(/\.| \d{4,5}$/g, ''));
}

export function isRegion(text: string): boolean {
  return isRegionCode(text) || REGIONS.has(text.toLowerCase());
}

export function isLocation(text: string): boolean {
  return isRegion(text) || CITIES.has(text.toLowerCase()) || /^\w+shire$| area$/i.test(text);
}
