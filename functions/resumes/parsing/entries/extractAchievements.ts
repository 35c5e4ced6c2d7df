import { type Achievement, MAX_ACHIEVEMENT_LENGTH } from '../resumeDetails';
import { removeDates } from '../text/dates';
import { getVerbForm, splitSentences } from '../text/sentences';
import { isMinorWord, removeParentheses, splitLabel, splitWords } from '../text/words';
import type { WithEvidence } from './types';

const MIN_WORD_COUNT = 3;
const RESULT = /\d ?(?:%|percent|x\b)|[$£€₹]\d|\bfrom \d.* to \d|\bby \d/i;
/** A number of things, unlike the numbers in "Year 4 pupils" and "ISO 9001 audits". */
const COUNT = /(?:^\S+|(?<!\S)\p{Ll}\S*) \d[\d,.]*[kKM]?\+?[ -]\p{L}{3}/u;
const FIRST_PERSON = /\b(?:I|[Mm]y|me|[Ww]e|[Oo]ur|us)\b/;
const SELF_DESCRIPTION = /\bwith (?:\w+ ){0,2}\d+\+? years|\btrack record\b/;
const LEADING_FILLER = /^(?:I |[A-Z][a-z]+ly (?=\w+ed\b))/;
const CLAUSE_BOUNDARY = /;|,? (?:which|while|resulting|through|by \w+ing)\b|, \w+ing\b/g;

/** Cuts `sentence` at the last clause boundary that fits. Returns '' if none does. */
function shortenSentence(sentence: string): string {
  if (sentence.length <= MAX_ACHIEVEMENT_LENGTH) {
    return sentence;
  }
  const boundaries = [...sentence.slice(0, MAX_ACHIEVEMENT_LENGTH).matchAll(CLAUSE_BOUNDARY)];
  return sentence.slice(0, boundaries.at(-1)?.index ?? 0);
}

/** Rewrites a measurable statement so that it follows "you", or returns undefined. */
function createClause(sentence: string): string | undefined {
  const [statement = ''] = removeParentheses(sentence)
    .replace(LEADING_FILLER, '')
    .split(/;|[.!,]$/);
  const [verb = '', ...otherWords] = splitWords(statement);
  const form = getVerbForm(verb);
  // "Promoted to manager" is passive, but "Promoted 12 events" is not.
  const isPassive =
    form === 'passive' &&
    (!/^(?:promoted|selected|hired)$/i.test(verb) ||
      /^(?:to|as|for|from|by|within|after|twice)$/.test(otherWords[0] ?? ''));
  const clause = shortenSentence(
    [...(isPassive ? ['were'] : []), verb.toLowerCase(), ...otherWords].join(' '),
  );
  const words = splitWords(clause);
  const isComplete =
    words.length >= MIN_WORD_COUNT && !isMinorWord(words.at(-1) ?? '') && !/[()|]/.test(clause);
  const isMeasurable = RESULT.test(removeDates(clause)) || COUNT.test(removeDates(clause));
  return form &&
    isComplete &&
    isMeasurable &&
    !FIRST_PERSON.test(clause) &&
    !SELF_DESCRIPTION.test(clause)
    ? clause
    : undefined;
}

interface AchievementSource {
  employer: string | null;
  evidenceLines: string[];
}

/** Returns the statements with a figure in `sources`. Results precede plain counts. */
export function extractAchievements(sources: AchievementSource[]): WithEvidence<Achievement>[] {
  const achievements = new Map<string, WithEvidence<Achievement>>();
  for (const { employer, evidenceLines } of sources) {
    for (const sentence of evidenceLines.flatMap(line =>
      splitLabel(line).content.split(' • ').flatMap(splitSentences),
    )) {
      const clause = createClause(sentence);
      if (clause && !achievements.has(clause)) {
        achievements.set(clause, { clause, employer, evidenceLines: [sentence] });
      }
    }
  }
  return [...achievements.values()].sort(
    (first, second) => Number(RESULT.test(second.clause)) - Number(RESULT.test(first.clause)),
  );
}
