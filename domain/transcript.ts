import type { TimelineEvent, Word } from './feedback';

const MIN_PARAGRAPH_WORD_COUNT = 25;
const MAX_PARAGRAPH_WORD_COUNT = 55;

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

/** The index of the word after the longest gap that leaves paragraphs of a readable length. */
function findBreakIndex(words: readonly Word[]): number {
  const lastIndex = Math.min(MAX_PARAGRAPH_WORD_COUNT, words.length - MIN_PARAGRAPH_WORD_COUNT);
  const gapsSec = words
    .slice(0, lastIndex + 1)
    .map((word, index) => word.startSec - (words[index - 1]?.endSec ?? 0))
    .slice(MIN_PARAGRAPH_WORD_COUNT);
  return MIN_PARAGRAPH_WORD_COUNT + gapsSec.indexOf(Math.max(...gapsSec));
}

/** The recognizer gives no punctuation, so paragraphs break where the speaker paused. */
export function createParagraphs(
  words: readonly Word[],
  events: readonly TimelineEvent[],
): TranscriptWord[][] {
  const remainingWords = markWords(words, events);
  const paragraphs: TranscriptWord[][] = [];
  while (remainingWords.length > MAX_PARAGRAPH_WORD_COUNT) {
    paragraphs.push(remainingWords.splice(0, findBreakIndex(remainingWords)));
  }
  return remainingWords.length > 0 ? [...paragraphs, remainingWords] : paragraphs;
}
