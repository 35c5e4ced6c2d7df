import type { TimelineEvent, Word } from './feedback';

const MIN_PARAGRAPH_WORD_COUNT = 15;
const MAX_PARAGRAPH_WORD_COUNT = 60;

export interface TranscriptWord extends Word {
  isFiller: boolean;
  /** The long pause between this word and the next. */
  followingPause: TimelineEvent | undefined;
}

function markWords(words: readonly Word[], events: readonly TimelineEvent[]): TranscriptWord[] {
  const fillers = events.filter(({ type }) => type === 'filledPause' || type === 'fillerPhrase');
  const longPauses = events.filter(({ type }) => type === 'longPause');
  return words.map((word, index) => {
    const midpointSec = (word.startSec + word.endSec) / 2;
    const nextStartSec = words[index + 1]?.startSec ?? Infinity;
    return {
      ...word,
      isFiller: fillers.some(
        filler => filler.startSec <= midpointSec && midpointSec <= filler.endSec,
      ),
      followingPause: longPauses.find(
        pause => pause.startSec > word.startSec && pause.startSec < nextStartSec,
      ),
    };
  });
}

/** Splits at the longest gap between words, until every part is short enough. */
function splitAtPauses(words: TranscriptWord[]): TranscriptWord[][] {
  if (words.length <= MAX_PARAGRAPH_WORD_COUNT) {
    return [words];
  }
  const gapsSec = words
    .map((word, index) => word.startSec - (words[index - 1]?.endSec ?? 0))
    .slice(MIN_PARAGRAPH_WORD_COUNT, -MIN_PARAGRAPH_WORD_COUNT);
  const breakIndex = MIN_PARAGRAPH_WORD_COUNT + gapsSec.indexOf(Math.max(...gapsSec));
  return [words.slice(0, breakIndex), words.slice(breakIndex)].flatMap(splitAtPauses);
}

/** The recognizer gives no punctuation, so paragraphs break where the speaker paused. */
export function createParagraphs(
  words: readonly Word[],
  events: readonly TimelineEvent[],
): TranscriptWord[][] {
  return words.length === 0 ? [] : splitAtPauses(markWords(words, events));
}
