import type { Word } from '@/domain/feedback';

import { getEnclosingSpan } from './timeSpans';
import type { Filler } from './types';
import { createWordSet } from './vocabulary';

const MIN_CLAUSE_PAUSE_SEC = 0.35;

const CLAUSE_OPENERS = createWordSet('and because but so then um well yeah');
const PREPOSITIONS = createWordSet('about at for from in of on over with');
const SUBJECTS_AND_AUXILIARIES = createWordSet(`
  i you we they he she it who i'd you'd we'd they'd i've we've to would wouldn't do don't did didn't
  does doesn't can could will might really just also
`);
const FORMS_OF_BE = createWordSet(`
  am are is was were be been i'm you're we're they're he's she's it's that's
`);
const COMPARISON_WORDS = createWordSet(`
  feel feels felt look looks looked seem seems seemed sound sounds sounded something anything things
  much more not
`);
const INTENSIFIERS_AND_INTERJECTIONS = createWordSet(`
  really super totally literally basically maybe oh okay wow yeah
`);
const COMPARISON_OBJECTS = createWordSet(
  'a all an any every i many most my other that the this you',
);
const WORDS_BEFORE_LITERAL_KNOW = createWordSet(`
  do don't did didn't would will should as if unless until once when whether how what who than let
  letting anyone someone everyone people anything something everything
`);
const OBJECTS_OF_KNOW = createWordSet(`
  about exactly her him how me that them what where whether which who why your
`);
const WORDS_BEFORE_LITERAL_MEAN = createWordSet('do that this what which');
const OBJECTS_OF_MEAN = createWordSet('by every that to what');

/** The words around a phrase. Each is empty at the edge of the answer. */
interface PhraseContext {
  previous: string;
  /** Also empty if a pause follows the phrase. */
  next: string;
  followsPause: boolean;
}

function isFillerLike({ previous, next }: PhraseContext): boolean {
  if (SUBJECTS_AND_AUXILIARIES.has(previous) || COMPARISON_WORDS.has(previous)) {
    return false;
  }
  // "and like" can be a verb: "I work hard and like solving problems".
  const followsOpener =
    CLAUSE_OPENERS.has(previous) && (previous !== 'and' || next === '' || next === 'um');
  return (
    (followsOpener && !COMPARISON_OBJECTS.has(next)) ||
    (PREPOSITIONS.has(previous) && next !== 'minded') ||
    INTENSIFIERS_AND_INTERJECTIONS.has(next)
  );
}

/** True in "I kind of led it", false in "this kind of work". */
function isHedge({ previous }: PhraseContext): boolean {
  return [SUBJECTS_AND_AUXILIARIES, FORMS_OF_BE, CLAUSE_OPENERS].some(set => set.has(previous));
}

function opensClause({ previous, followsPause }: PhraseContext): boolean {
  return followsPause || CLAUSE_OPENERS.has(previous);
}

/** Each phrase with the test of whether it is a filler in its context. The first match applies. */
const PHRASE_RULES: Record<string, (context: PhraseContext) => boolean> = {
  'you know what i mean': () => true,
  'you know': ({ previous, next }) =>
    !WORDS_BEFORE_LITERAL_KNOW.has(previous) && !OBJECTS_OF_KNOW.has(next),
  'i mean': ({ previous, next, followsPause }) =>
    (followsPause || !WORDS_BEFORE_LITERAL_MEAN.has(previous)) && !OBJECTS_OF_MEAN.has(next),
  like: isFillerLike,
  'kind of': isHedge,
  'sort of': isHedge,
  basically: opensClause,
};

function isClauseBoundary(before: Word | undefined, after: Word | undefined): boolean {
  return !before || !after || after.startSec - before.endSec >= MIN_CLAUSE_PAUSE_SEC;
}

/** The words of the filler phrase that starts at `index`. Empty if there is none. */
function matchFillerPhrase(words: readonly Word[], index: number): Word[] {
  for (const [phrase, isFiller] of Object.entries(PHRASE_RULES)) {
    const phraseWords = words.slice(index, index + phrase.split(' ').length);
    if (phraseWords.map(word => word.text).join(' ') !== phrase) {
      continue;
    }
    const [previous, next] = [words[index - 1], words[index + phraseWords.length]];
    const context = {
      previous: previous?.text ?? '',
      next: next && !isClauseBoundary(phraseWords.at(-1), next) ? next.text : '',
      followsPause: isClauseBoundary(previous, phraseWords[0]),
    };
    if (isFiller(context)) {
      return phraseWords;
    }
  }
  return [];
}

/** Finds phrases such as "you know" where they carry no meaning. `words` is in lower case. */
export function findFillerPhrases(words: readonly Word[]): Filler[] {
  const fillers: Filler[] = [];
  let index = 0;
  while (index < words.length) {
    const phraseWords = matchFillerPhrase(words, index);
    if (phraseWords.length > 0) {
      fillers.push({
        type: 'fillerPhrase',
        text: phraseWords.map(word => (word.text === 'i' ? 'I' : word.text)).join(' '),
        ...getEnclosingSpan(phraseWords),
      });
    }
    index += Math.max(1, phraseWords.length);
  }
  return fillers;
}
