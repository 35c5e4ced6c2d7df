import { matchesContactPattern } from '../contactDetails';
import type { SkillKind } from '../resumeDetails';
import { removeDates } from '../text/dates';
import { splitSentences, startsWithVerb } from '../text/sentences';
import {
  extractParentheses,
  isDictionaryWord,
  removeParentheses,
  splitLabel,
  splitWords,
  trimPunctuation,
} from '../text/words';
import { createUnlistedTerm } from './createUnlistedTerm';
import { findMentions, matchTerms } from './findMentions';
import { applySpelling, findTerm, hasProperName, LIST_TERMS, type Term } from './vocabulary';

/** A part with more words than this makes its line a sentence and not a list. */
const MAX_ITEM_WORD_COUNT = 7;
const MIN_KNOWN_ITEM_COUNT = 2;
const MIN_KNOWN_ITEM_SHARE = 0.25;
const ITEM_SEPARATOR = /[,;:|•\t]| [-–—/] |\.(?: |$)/;
const CONJUNCTION = / (?:and|or|&|\+) |\//i;

/** One skill that contains commas: "Health, Safety, and Hygiene Compliance". */
const COMPOUND_ITEM = /^(\w+), (\w+),? (?:and|&) \w+ \w+$/;
const LEVEL = 'advanced|basic|beginner|intermediate|expert|proficient|fluent|native|conversational';
const LEADING_QUALIFIER = new RegExp(
  `^(?:(?:${LEVEL}|and|or|also|an?|very|highly|some|strong|excellent|exceptional|outstanding|good|great|solid|effective|proven|extensive|bilingual|including|e\\.g|` +
    '(?:working )?(?:knowledge|understanding|command|use) of|(?:ability|able) to|' +
    '(?:proficien|experience|skill|familiar|fluen|expert|competen|comfortable|confident|trained|certified|adept)\\w* (?:in|with|at|using)) (?!in |with |at ))+',
  'i',
);
const TRAILING_QUALIFIER = new RegExp(
  `(?: (?:${LEVEL}|skills?|abilities|experience|expertise|knowledge|proficiency|speaker|certified|etc|[ABC][12]|\\d+\\+? ?(?:years?|yrs?|%)|\\d/\\d+)){1,3}$`,
  'i',
);
/** Words that add nothing to a known term: "Agile methodologies", "Python 3". */
const GENERIC_SUFFIX =
  / (?:software|suite|methodolog\w+|methods|frameworks?|programming|language|principles|techniques|tools|standards|regulations|compliance|EHR|EMR|CRM|ERP|v?\d[\d.x]*)$/i;

const LABEL_KINDS: [RegExp, SkillKind][] = [
  [/certif|licen[cs]/i, 'certification'],
  [/\b(?:soft|interpersonal)\b/i, 'softSkill'],
  [/framework|librar|database|cloud/i, 'technology'],
  [/tool|software|systems|comput|platform|technolog/i, 'tool'],
];

function findKnownTerm(item: string): Term | undefined {
  const unqualified = removeQualifiers(item);
  for (const text of [item, unqualified, unqualified.replace(GENERIC_SUFFIX, '')]) {
    const term = findTerm(text, LIST_TERMS);
    if (term) {
      return applySpelling(term, text);
    }
  }
  return undefined;
}

function removeQualifiers(item: string): string {
  return item.replace(LEADING_QUALIFIER, '').replace(TRAILING_QUALIFIER, '');
}

/** Splits skills that only their layout separated, as in "HTML CSS Python". */
function splitAdjacentTerms(item: string): Term[] {
  const matches = matchTerms(item, LIST_TERMS);
  const terms = matches.map(match => match.term);
  const isCovered = matches.map(({ start, end }) => item.slice(start, end)).join(' ') === item;
  const areIndependent =
    terms.every(term => term.skill.kind === 'softSkill') ||
    terms.every(term => hasProperName(term) || term.skill.name.includes(' '));
  return isCovered && areIndependent ? terms : [];
}

function parseItem(
  item: string,
  labelKind: SkillKind | undefined,
  allowsUnlisted: boolean,
): Term[] {
  const knownTerm = findKnownTerm(item);
  if (knownTerm) {
    return [knownTerm];
  }
  const text = removeQualifiers(item);
  const parts = text.split(CONJUNCTION).map(trimPunctuation);
  const partTerms = parts.map(findKnownTerm);
  const areSeparate =
    partTerms.every(Boolean) ||
    partTerms.some(term => term && (hasProperName(term) || term.skill.kind === 'softSkill')) ||
    parts.every(part => part.includes(' ')) ||
    parts.every(part => /^\S{3,}$/.test(part) && !isDictionaryWord(part));
  if (parts.length > 1 && areSeparate && !text.includes(',')) {
    return parts.flatMap(part => parseItem(part, labelKind, allowsUnlisted));
  }
  const adjacentTerms = splitAdjacentTerms(text);
  if (adjacentTerms.length > 0) {
    return adjacentTerms;
  }
  // "Product knowledge" means nothing without its last word.
  const isFragment =
    /^\S+ (?:expertise|knowledge|experience|skills?)$/i.test(item) && isDictionaryWord(text);
  const unlistedTerm =
    allowsUnlisted && !/\b(?:ability|able) to /i.test(item)
      ? createUnlistedTerm(isFragment ? item.toLowerCase() : text, labelKind)
      : undefined;
  return unlistedTerm ? [unlistedTerm] : findMentions(item);
}

function splitItems(text: string): string[] {
  const [, first = '', second = ''] = COMPOUND_ITEM.exec(text) ?? [];
  const isCompound =
    first !== '' && [first, second].every(word => !findKnownTerm(word) && isDictionaryWord(word));
  return (isCompound ? [text] : text.split(ITEM_SEPARATOR))
    .map(trimPunctuation)
    .filter(item => item && !matchesContactPattern(item));
}

function parseCell(cell: string, labelKind: SkillKind | undefined): Term[] {
  const [firstSentence = '', ...otherSentences] = splitSentences(removeParentheses(cell));
  const items = splitItems(firstSentence);
  const isSentence =
    /\b(?:I|my)\b/.test(cell) ||
    items.some(item => splitWords(removeQualifiers(item)).length > MAX_ITEM_WORD_COUNT) ||
    (cell.endsWith('.') && startsWithVerb(cell));
  // Parentheses and later sentences often hold levels or hobbies, so only known terms count there.
  const remarks = [...extractParentheses(cell), ...otherSentences].flatMap(splitItems);
  return [
    ...items.flatMap(item => parseItem(item, labelKind, !isSentence)),
    ...remarks.flatMap(item => parseItem(item, labelKind, false)),
  ];
}

/** Whether `line` is a list in which enough items are known skills to trust the others. */
export function isSkillList(line: string): boolean {
  const items = splitItems(splitLabel(line).content);
  return (
    items.filter(findKnownTerm).length >=
    Math.max(MIN_KNOWN_ITEM_COUNT, items.length * MIN_KNOWN_ITEM_SHARE)
  );
}

/** Returns the skills in one `line` of a skills list, including those outside the vocabulary. */
export function parseSkillList(line: string, heading = ''): Term[] {
  const { label, content } = splitLabel(line);
  const labelKind = LABEL_KINDS.find(([pattern]) =>
    pattern.test(label || (/ and |[&,/]/i.test(heading) ? '' : heading)),
  )?.[1];
  const labelTerm = findTerm(label);
  return [
    ...(labelTerm && !labelTerm.isListOnly && !labelKind ? [applySpelling(labelTerm, label)] : []),
    ...removeDates(content)
      .split('\t')

      .flatMap(cell =>
        splitLabel(cell).label ? parseSkillList(cell) : parseCell(cell, labelKind),
      ),
  ];
}
