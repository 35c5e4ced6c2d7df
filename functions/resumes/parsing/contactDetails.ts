import {
  hasOrganizationWord,
  isJobTitle,
  isLocation,
  isTitleModifier,
  splitPhrases,
} from './entries/phrases';
import type { Section } from './sections/splitSections';
import { findTerm } from './skills/vocabulary';
import { containsDate } from './text/dates';
import { isProse } from './text/sentences';
import { splitLabel, splitWords } from './text/words';

/** The candidate's name is among this many leading paragraphs of a column or contact section. */
const NAME_PARAGRAPH_COUNT = 3;
const PERSON_NAME =
  /^\p{Lu}[\p{L}'.-]*(?: (?:(?:al|bin|da|de|del|der|di|la|le|van|von) ){0,2}\p{Lu}[\p{L}'.-]*){1,3}$/u;
const SINGLE_NAME = /^\p{Lu}[\p{L}'-]+$/u;
const DOCUMENT_TITLE = /\b(?:r[eé]sum[eé]|curriculum vitae|cv)(?!\p{L})/iu;

const CONTACT_PATTERNS = {
  emailOrHandle: /@\w/,
  url: /https?:|www\.|\.(?:com|org|io|dev|me|uk)\/|linkedin\.com/i,
  // A capitalized domain is a brand, as in Booking.com.
  domain: /(?<![\w.-])[a-z\d][a-z\d.-]*\.(?:com|org|net|edu|io|dev|me|co|uk|app|design)\b/,
  phone: /(?:\d[ ().-]{0,2}){9}|\b\d{3}[-. ]\d{4}\b/,
  street:
    /\b\d+\w? (?:\p{Lu}[\p{L}.]* ){1,3}(?:St|Street|Rd|Road|Ave|Avenue|Lane|Ln|Drive|Dr|Way|Blvd|Boulevard|Close|Court|Place|Terrace)\b/u,
  postcode: /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b|\b[A-Z]{2} \d{5}\b/,
};

export type ContactDetector = (text: string) => boolean;

export function matchesContactPattern(text: string): boolean {
  return Object.values(CONTACT_PATTERNS).some(pattern => pattern.test(text));
}

function isPersonName(text: string): boolean {
  return (
    PERSON_NAME.test(text) &&
    !DOCUMENT_TITLE.test(text) &&
    !hasOrganizationWord(text) &&
    !isLocation(text) &&
    !splitWords(text).some(isTitleModifier) &&
    !findTerm(text)
  );
}

/** Returns the first name-like line of `section`, also when the name is set on two lines. */
function findPersonName(
  { heading, paragraphs }: Section,
  isFirstSection: boolean,
): string | undefined {
  const lines = [isFirstSection ? heading : '', ...paragraphs.map(({ text }) => text)]
    .filter(Boolean)
    .slice(0, NAME_PARAGRAPH_COUNT)
    .map(text => splitLabel(text).content.split(/ ?[,|•\t(–—]| - /)[0] ?? '');
  const candidates = lines
    .map((line, index) =>
      SINGLE_NAME.test(line) && SINGLE_NAME.test(lines[index + 1] ?? '')
        ? `${line} ${lines[index + 1]}`
        : line,
    )
    .filter(isPersonName);
  // A surname can be an occupation, as in "Tom Baker".
  return candidates.find(line => !isJobTitle(line)) ?? (isFirstSection ? candidates[0] : undefined);
}

/** Returns a test for the candidate's name, e-mail addresses, phone numbers, addresses and URLs. */
export function createContactDetector(sections: Section[]): ContactDetector {
  const names = sections
    .filter(
      section => section.kind === 'other' || /contact|personal (?:d|info)/i.test(section.heading),
    )
    .flatMap((section, index) => {
      const isCustomSection = section.kind === 'other' && section.heading !== '' && index > 0;
      const name = isCustomSection
        ? undefined
        : findPersonName(section, index === 0 && section.kind === 'other');
      const words = splitWords(name?.toLowerCase() ?? '').filter(word => !/^.$|\.$/.test(word));
      return words.length > 0 ? [[...words.slice(0, 1), ...words.slice(-1)]] : [];
    });
  return text =>
    matchesContactPattern(text) ||
    names.some(words => words.every(word => text.toLowerCase().includes(word)));
}

/** Removes the lines that start with a contact detail, such as the name in a running header. */
export function removeContactLines(section: Section, hasContactDetails: ContactDetector): Section {
  const isContactLine = (text: string): boolean =>
    !isProse(text) && !containsDate(text) && hasContactDetails(splitPhrases(text)[0]?.text ?? '');
  // A project named after its URL still has to end the project before it.
  return section.kind === 'projects'
    ? section
    : { ...section, paragraphs: section.paragraphs.filter(({ text }) => !isContactLine(text)) };
}
