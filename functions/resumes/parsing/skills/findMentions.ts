import { isOrdinaryWord, isUpperCase, splitWords } from '../text/words';
import { joinKeys, tokenizeText } from './tokens';
import { applySpelling, hasProperName, PROSE_TERMS, type Term } from './vocabulary';

const MAX_TERM_TOKEN_COUNT = 5;
const CONTEXT_LENGTH = 40;
const PHRASE_BREAK = /[,;:|•()\t]|\. /;
const LIST_SEPARATOR = /^(?: ?[,/|•;(] ?|,? (?:and|or|&) |\t)$/;
const USAGE_CUE = /\b(?:in|[Uu]sing|[Uu]sed?|with) $/;
const MID_SENTENCE = /(?:(?<!\S)[\p{Ll}\d]\S*|ed|^(?:Built|Wrote|Ran|Led|Use)) $|\($/u;
const PROGRAM_NOUN = /^ (?:developer|programm|scripts?\b|code\b|packages?\b|firmware)/i;
const COMPOUND_PREFIX = /\b(?:series|class|grade|vitamin|hepatitis|part|on the|to-|no-) ?$/i;
/** Continues a term into another expression: "C-suite", "Go Live", "R & D", "Unity Hospital". */
const COMPOUND_SUFFIX =
  /^(?:-(?!based)|'|\.\p{L}|\/[Nn]o|\.? (?:&|and) D\b| (?!Developer|Programm|Engineer)\p{Lu}\p{Ll}| (?:live|to market|suite|level)\b)/u;
const MODIFIED_NOUN = /^ (?:teams?|departments?|colleagues|system|software)\b/;
const LANGUAGE_CUE =
  /\b(?:fluen|native|[a-z]+lingual|speak|spoke|conversational|translat|interpret)/i;

interface Match {
  term: Term;
  start: number;
  end: number;
}

/** Returns the longest non-overlapping occurrences of `terms` in `text`, whatever their context. */
export function matchTerms(text: string, terms = PROSE_TERMS): Match[] {
  const tokens = tokenizeText(text);
  const matches: Match[] = [];
  tokens.forEach(({ start }, index) => {
    if (start < (matches.at(-1)?.end ?? 0)) {
      return;
    }
    for (
      const phrase = tokens.slice(index, index + MAX_TERM_TOKEN_COUNT);
      phrase.length > 0;
      phrase.pop()
    ) {
      const term = terms.get(joinKeys(phrase));
      const end = phrase.at(-1)?.end ?? start;
      const written = text.slice(start, end);
      if (term && !PHRASE_BREAK.test(written)) {
        matches.push({ term: applySpelling(term, written), start, end });
        return;
      }
    }
  });
  return matches;
}

/** Whether `written` has the capitals that distinguish a name from a word: "Excel", "SAP". */
function hasExpectedCase(written: string, { skill, needsContext }: Term): boolean {
  if (needsContext) {
    return written === skill.name || written === skill.name.toUpperCase();
  }
  if (isUpperCase(skill.name)) {
    return isUpperCase(written) || /[^A-Z]/.test(skill.name);
  }
  const isAlsoCommonWord = splitWords(written).every(isOrdinaryWord);
  return (
    !/^\p{Lu}\p{Ll}+(?: |$)/u.test(skill.name) || /^\p{Lu}/u.test(written) || !isAlsoCommonWord
  );
}

function isListedBeside(
  text: string,
  first: Match | undefined,
  second: Match | undefined,
): boolean {
  return (
    first !== undefined &&
    second !== undefined &&
    [first, second].every(
      ({ term }) => hasProperName(term) && term.skill.kind !== 'spokenLanguage',
    ) &&
    LIST_SEPARATOR.test(text.slice(first.end, second.start))
  );
}

/** Whether the context of an ambiguous `match` shows that it names a skill. */
function isConfirmedByContext(text: string, match: Match, previous?: Match, next?: Match): boolean {
  const before = text.slice(Math.max(0, match.start - CONTEXT_LENGTH), match.start);
  const after = text.slice(match.end, match.end + CONTEXT_LENGTH);
  if (COMPOUND_PREFIX.test(before) || COMPOUND_SUFFIX.test(after)) {
    return false;
  }
  const isSingleLetter = match.end - match.start === 1;
  return (
    isListedBeside(text, previous, match) ||
    isListedBeside(text, match, next) ||
    PROGRAM_NOUN.test(after) ||
    (isSingleLetter ? USAGE_CUE : MID_SENTENCE).test(before)
  );
}

/** Whether `match` only describes something else: "the marketing team", "self-taught". */
function isModifier(text: string, { start, end }: Match): boolean {
  return (
    /\p{L}-$/u.test(text.slice(Math.max(0, start - 2), start)) ||
    MODIFIED_NOUN.test(text.slice(end))
  );
}

/** Returns the skills that a sentence or header line mentions. */
export function findMentions(text: string, terms = PROSE_TERMS): Term[] {
  const hasLanguageCue = LANGUAGE_CUE.test(text);
  return matchTerms(text, terms)
    .filter(({ term, start, end }) => hasExpectedCase(text.slice(start, end), term))
    .filter((match, index, matches) => {
      const { skill, isListOnly, needsContext } = match.term;
      if (skill.kind === 'spokenLanguage') {
        return hasLanguageCue;
      }
      if (!hasProperName(match.term) && isModifier(text, match)) {
        return false;
      }
      return needsContext
        ? isConfirmedByContext(text, match, matches[index - 1], matches[index + 1])
        : !isListOnly;
    })
    .map(match => match.term);
}
