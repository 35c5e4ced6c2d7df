import { removeDates } from './dates';
import verbs from './verbs.json';
import { isMinorWord, removeParentheses, splitWords } from './words';

const MIN_PROSE_WORD_COUNT = 3;
const MIN_LOWER_CASE_SHARE = 0.5;
const ADJECTIVES_ENDING_IN_ED =
  /^(?:accomplished|advanced|certified|chartered|committed|dedicated|disciplined|distinguished|experienced|licensed|limited|motivated|qualified|registered|seasoned|skilled|talented|united)$|-(?:based|focused|minded|motivated|oriented|rounded)$/;

/** Returns the tense of `word` if it can start a resume statement, as in "Cut costs by 5%". */
export function getVerbForm(word: string): 'past' | 'present' | 'passive' | undefined {
  const verb = word.toLowerCase().replace(/^(?:co|re)-|,$/g, '');
  if (verbs.passive.includes(verb)) {
    return 'passive';
  }
  if (verbs.present.includes(verb)) {
    return 'present';
  }
  const isRegularPast =
    /^[a-z-]+[a-df-z]ed$/.test(verb) && verb !== 'red' && !ADJECTIVES_ENDING_IN_ED.test(verb);
  return isRegularPast || verbs.irregularPast.includes(verb) ? 'past' : undefined;
}

/** Whether `text` starts with a capitalized verb, unlike the title "Lead Engineer". */
export function startsWithVerb(text: string): boolean {
  const [first = '', second = ''] = text.split(' ', 2);
  const form = /^\p{Lu}/u.test(first) ? getVerbForm(first) : undefined;
  return form === 'present' ? /^[\p{Ll}\d$£€]/u.test(second) : form !== undefined;
}

/** Whether `text` reads as a sentence, as opposed to a line of titles, names and dates. */
export function isProse(text: string): boolean {
  const allWords = splitWords(removeParentheses(removeDates(text)));
  const words = allWords.filter(word => /^\p{L}/u.test(word) && !isMinorWord(word));
  const lowerCaseCount = words.filter(word => /^\p{Ll}/u.test(word)).length;
  if (startsWithVerb(text) && lowerCaseCount > 0) {
    return true;
  }
  return lowerCaseCount >= Math.max(MIN_PROSE_WORD_COUNT, words.length * MIN_LOWER_CASE_SHARE);
}

export function splitSentences(text: string): string[] {
  return text.split(/(?<!\b(?:St|Dr|Mr|Ms|Mrs|No|vs|\p{Lu}))[.!?] (?=\p{Lu})/u);
}
