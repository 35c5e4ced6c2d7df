import { splitWords } from '../text/words';
import headingWords from './headingWords.json';

/** `other` is the text before the first heading, or under a heading that is not recognized. */
export type SectionKind = keyof typeof headingWords.keywords;

type KeywordTable = Partial<Record<SectionKind, string[]>>;

/** Bounds searches over all headings. A resume has far fewer. */
export const MAX_HEADING_COUNT = 40;
const MAX_HEADING_WORD_COUNT = 5;
const HEADING_SHAPE = /^(?:\d\.? )?\p{L}[\p{L} &/,'+-]{2,50}:?$/u;

const KEYWORDS = Object.values(headingWords.keywords).flat();
const MODIFIER = `(?:${headingWords.modifiers.join('|')})`;
const ANY_WORD = `(?:${[
  ...new Set([
    ...headingWords.modifiers,
    ...KEYWORDS,
    ...Object.values(headingWords.ambiguousKeywords).flat(),
  ]),
].join('|')})`;
/** Matches letters with the spaces removed, since letter spacing can hide word boundaries. */
const STANDARD_HEADING = new RegExp(`^${MODIFIER}{0,3}(?:${KEYWORDS.join('|')})${ANY_WORD}{0,4}$`);

/** Capitals make up for an unknown modifier: "HOSPITALITY EXPERIENCE". */
const CAPITALIZED_HEADING =
  /^(?:[A-Z&]+ ){1,3}(?:EXPERIENCE|PROFILE|SUMMARY|COMPETENCIES|EXPERTISE|PROJECTS):?$/;

function extractLetters(text: string): string {
  return text.toLowerCase().replace(/\P{L}/gu, '');
}

function findKind(
  table: KeywordTable,
  hasKeyword: (keyword: string) => boolean,
): SectionKind | undefined {
  return (Object.keys(table) as SectionKind[]).find(kind => table[kind]?.some(hasKeyword));
}

/** Whether the wording of `text` is enough to make it a section heading. */
export function isStandardHeading(text: string): boolean {
  return (
    HEADING_SHAPE.test(text) &&
    (STANDARD_HEADING.test(extractLetters(text)) || CAPITALIZED_HEADING.test(text))
  );
}

/** Whether `text` is short and plain enough to be a heading, given a heading's formatting. */
export function hasHeadingShape(text: string): boolean {
  return HEADING_SHAPE.test(text) && splitWords(text).length <= MAX_HEADING_WORD_COUNT;
}

export function getSectionKind(heading: string): SectionKind {
  const letters = extractLetters(heading);
  const words = heading.toLowerCase().split(/\P{L}+/u);
  const isStandard = isStandardHeading(heading);
  return (
    findKind(headingWords.keywords, keyword => (isStandard ? letters : words).includes(keyword)) ??
    findKind(headingWords.ambiguousKeywords, keyword => words.includes(keyword)) ??
    'other'
  );
}
