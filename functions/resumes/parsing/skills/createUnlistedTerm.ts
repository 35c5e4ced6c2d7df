import { isLocation } from '../entries/phrases';
import { MAX_NAME_LENGTH, type SkillKind } from '../resumeDetails';
import { isStandardHeading } from '../sections/headings';
import { startsWithVerb } from '../text/sentences';
import {
  isDictionaryWord,
  isLetterSpaced,
  isMinorWord,
  isOrdinaryWord,
  normalizeCapitals,
  splitWords,
} from '../text/words';
import listWords from './data/listWords.json';
import { matchTerms } from './findMentions';
import { createKey } from './tokens';
import { hasProperName, PROSE_TERMS, type Term } from './vocabulary';

const MAX_WORD_COUNT = 5;
/** "Guided reading" is a skill. A longer item that starts with a verb is a statement. */
const MAX_PARTICIPLE_PHRASE_WORD_COUNT = 3;
const SKILL_SHAPE = /^(?:\p{L}|\d+[ -]?\p{L})[\p{L}\d &/+#.,'-]+$/u;
const CLAUSE_WORD =
  /\b(?:i|my|am|is|are|have|has|can|who|that|well|others|able|willing|eager|good|per|wpm|years?|months?|licen[cs]e|available|request)\b/i;
const ADJECTIVE_OR_PERSON =
  /(?:ed|ive|ous|ful|able|ible|ly|istic|astic|etic|driven|learner|worker|thinker|attitude|mindset|ethic|personality|manner|nature|approach|outlook|humou?r)$/i;
const ACTIVITY_SUFFIX =
  /(?:ing|[st]ions?|ments?|[ae]nce|sis|ics|ogy|phy|ery|try|ity|ship|apy|opy|ures?|sia)$/i;
const PRODUCT_KINDS: SkillKind[] = ['programmingLanguage', 'technology', 'tool'];

/** The last words of the vocabulary's common nouns: "care", "design", "control". */
const HEAD_NOUN_KEYS = new Set([
  ...listWords.headNouns.map(createKey),
  ...[...PROSE_TERMS.values()]
    .filter(term => !hasProperName(term))
    .map(({ skill }) => createKey(skill.name).split(' ').at(-1)),
]);

function startsWithVendor(text: string): boolean {
  return listWords.vendors.includes(splitWords(text.toLowerCase())[0] ?? '');
}

function isPlausibleSkill(text: string): boolean {
  const words = splitWords(text.toLowerCase().replace(/[&/-]/g, ' '));
  const lastWord = words.at(-1) ?? '';
  const isTrait =
    ADJECTIVE_OR_PERSON.test(lastWord) && words.every(isDictionaryWord) && !startsWithVendor(text);
  const isFragment =
    [words[0] ?? '', lastWord].some(isMinorWord) && !/-|^in (?:situ|vitro|vivo) /i.test(text);
  return (
    SKILL_SHAPE.test(text) &&
    text.length <= MAX_NAME_LENGTH &&
    splitWords(text).length <= MAX_WORD_COUNT &&
    !words.every(word => listWords.nonSkillWords.includes(word) || isMinorWord(word)) &&
    !isFragment &&
    !isTrait &&
    !CLAUSE_WORD.test(text) &&
    !isLetterSpaced(text) &&
    !isLocation(text) &&
    !(startsWithVerb(text) && words.length > MAX_PARTICIPLE_PHRASE_WORD_COUNT) &&
    !isStandardHeading(text)
  );
}

/** Whether `text` names an activity or a subject, as opposed to a product. */
function isCommonNoun(text: string, isListedAsProduct: boolean): boolean {
  const words = text.split(/[ /-]/);
  const lastWord = words.at(-1) ?? '';
  if (/^\p{Ll}+$/u.test(lastWord)) {
    return words.length > 1 || isDictionaryWord(lastWord);
  }
  return (
    !startsWithVendor(text) &&
    isOrdinaryWord(lastWord) &&
    (ACTIVITY_SUFFIX.test(lastWord) ||
      HEAD_NOUN_KEYS.has(createKey(lastWord)) ||
      (!isListedAsProduct &&
        (words.length > 1 || lastWord.endsWith('s')) &&
        words.every(word => isOrdinaryWord(word) || word === '&')))
  );
}

/** Writes the ordinary words of `text` in lower case, and leaves names and acronyms. */
function convertToMidSentenceCase(text: string): string {
  const names = matchTerms(text).filter(({ term }) => hasProperName(term) && !term.isListOnly);
  return text
    .replace(/\p{Lu}[\p{L}\d]*/gu, (word, offset: number) => {
      const isName =
        startsWithVendor(word) ||
        listWords.properAdjectives.includes(word) ||
        names.some(
          ({ term, start, end }) =>
            offset >= start && offset < end && term.skill.name.includes(word),
        );
      const isOrdinary =
        /^\p{Lu}\p{Ll}+$/u.test(word) &&
        !/\p{L}/u.test(text.charAt(offset - 1)) &&
        isOrdinaryWord(word);
      return isOrdinary && !isName ? word.toLowerCase() : word;
    })
    .replaceAll(' & ', ' and ');
}

/** Creates a term for a skill that only this resume names. */
export function createTerm(name: string, kind: SkillKind): Term {
  const careerTrack = matchTerms(name)[0]?.term.skill.careerTrack ?? 'general';

  return {
    id: createKey(name),
    skill: { name, kind, careerTrack },
    needsContext: /^\p{Lu}\p{Ll}+$/u.test(name) && isDictionaryWord(name),
    isListOnly: false,
    isCommonplace: false,
  };
}

/** Returns a term for a list `item` outside the vocabulary, or undefined if it is not a skill. */
export function createUnlistedTerm(
  item: string,
  labelKind: SkillKind | undefined,
): Term | undefined {
  const text = item.includes(' ') || isDictionaryWord(item) ? normalizeCapitals(item) : item;
  if (!isPlausibleSkill(text)) {
    return undefined;
  }
  if (labelKind === 'certification') {
    return createTerm(item, labelKind);
  }
  if (labelKind === 'softSkill' || isCommonNoun(text, labelKind !== undefined)) {
    return createTerm(
      convertToMidSentenceCase(text),
      labelKind === 'softSkill' ? labelKind : inferNounKind(text),
    );
  }
  const productKind = matchTerms(text)
    .map(({ term }) => term.skill.kind)
    .find(kind => PRODUCT_KINDS.includes(kind));
  const vendorKind = startsWithVendor(text) ? 'tool' : 'unclassified';
  return createTerm(
    item,
    labelKind ?? (productKind === 'programmingLanguage' ? 'technology' : productKind) ?? vendorKind,
  );
}

/** Classifies a common noun by its last words: "media law" is a subject, "venue sourcing" an activity. */
function inferNounKind(text: string): SkillKind {
  const head = matchTerms(text).find(({ end }) => end === text.length)?.term.skill.kind;
  if (
    head === 'subject' ||
    /\b(?:laws?|codes?|regulations?|legislation|trends|principles|theory|standards)$/i.test(text)
  ) {
    return 'subject';
  }
  return head === 'activity' ||
    head === 'softSkill' ||
    / \S+(?:ing|tion|ment|sis)$| (?:care|design|control)$/i.test(text)
    ? 'activity'
    : 'unclassified';
}
