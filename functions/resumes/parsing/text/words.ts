import model from 'wink-eng-lite-web-model';
import winkNlp, { type Document } from 'wink-nlp';

const MINOR_WORDS = new Set('a an and as at by de du for in la of on or the to with'.split(' '));
const PARENTHESES = / ?\(([^()]*)\)/g;
const MAX_ACRONYM_LENGTH = 4;
/** Short words that are not acronyms when a name is set in capitals. */
const SHORT_WORDS =
  /^(?:air|art|bar|bay|big|box|car|co|day|dr|fox|gas|inc|inn|jr|lab|law|ltd|new|oak|oil|old|one|pvt|red|sea|sky|spa|sr|st|sun|tax|web)$/i;
const MIN_LETTER_SPACED_LENGTH = 3;
const MAX_LETTER_SPACED_LENGTH = 100;
const MIN_SINGLE_LETTER_SHARE = 0.6;
const COMMON_AFFIX = /.{4}(?:ic|al|ous|ing|tions?|ment|omy|ary)$|^(?:Pre|Non|Multi|Anti)$/;
const MIN_COMPOUND_PART_LENGTH = 4;

let emptyDocument: Document | undefined;

/** Whether `word`, in lower case, is an ordinary English word. Most brand names are not. */
export function isDictionaryWord(word: string): boolean {
  emptyDocument ??= winkNlp(model, []).readDoc('');
  return !emptyDocument.isOOV(word.toLowerCase());
}

/** Whether `word` is in the dictionary, or is formed like such a word: "cashflow", "nasogastric". */
export function isOrdinaryWord(word: string): boolean {
  const isCompound = [...word].some((_, index) =>
    [word.slice(0, index), word.slice(index)].every(
      part => part.length >= MIN_COMPOUND_PART_LENGTH && isDictionaryWord(part),
    ),
  );
  return isDictionaryWord(word) || isCompound || COMMON_AFFIX.test(word);
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

/** Whether title case leaves `word` in lower case. */
export function isMinorWord(word: string): boolean {
  return MINOR_WORDS.has(word.toLowerCase());
}

export function isUpperCase(text: string): boolean {
  return /\p{Lu}/u.test(text) && !/\p{Ll}/u.test(text);
}

export function isLetterSpaced(text: string): boolean {
  const words = splitWords(text);
  const letterCount = words.filter(word => word.length === 1).length;
  return (
    words.length <= MAX_LETTER_SPACED_LENGTH &&
    letterCount >= Math.max(MIN_LETTER_SPACED_LENGTH, words.length * MIN_SINGLE_LETTER_SHARE)
  );
}

/** Turns "H E A D C H E F" into "HEAD CHEF". Text that is not one or two words stays spaced. */
export function removeLetterSpacing(text: string): string {
  const letters = text.replaceAll(' ', '');
  const segmentations = [...letters].map((_, index) =>
    splitWords(`${letters.slice(0, index)} ${letters.slice(index)}`),
  );
  return (
    segmentations
      .find(words => words.every(word => word.length > 2 && isDictionaryWord(word)))
      ?.join(' ') ?? text
  );
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function isAcronym(word: string): boolean {
  if (word.length > MAX_ACRONYM_LENGTH || isMinorWord(word) || SHORT_WORDS.test(word)) {
    return false;
  }
  return word.length < MAX_ACRONYM_LENGTH || !isDictionaryWord(word);
}

/** Converts `text` to title case, acronyms excepted, if it is all in capitals. */
export function normalizeCapitals(text: string): string {
  if (!isUpperCase(text)) {
    return text;
  }
  return text.replace(/[\p{L}']+/gu, (word, offset: number) => {
    const lowerCase = word.toLowerCase();
    if (word === 'COM' && text.charAt(offset - 1) === '.') {
      return lowerCase;
    }
    if (isAcronym(word)) {
      return word;
    }

    return offset > 0 && word.length > 1 && isMinorWord(word)
      ? lowerCase
      : capitalizeFirstLetter(lowerCase);
  });
}

/** Splits "Tools: Git, Jira" at the colon. `label` is empty if `text` has none. */
export function splitLabel(text: string): { label: string; content: string } {
  const [, label = '', content = text] =
    /^(\p{L}[\p{L} &/-]{0,40}):(?:\s+|$)(.*)/u.exec(text) ?? [];
  return { label: label.trim(), content };
}

export function removeParentheses(text: string): string {
  return text.replace(PARENTHESES, '');
}

export function extractParentheses(text: string): string[] {
  return Array.from(text.matchAll(PARENTHESES), ([, content = '']) => content);
}

/** Removes separators from both ends of `text`. */
export function trimPunctuation(text: string): string {
  return text.replace(/^[\s,;:|•/()"“”–—-]+/, '').replace(/[\s,;:|•/()"“”–—-]{1,20}$/, '');
}
