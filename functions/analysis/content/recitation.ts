import { splitWords } from './words';

/** Unrelated English needs about 0.6 edits per character of a prompt. */
const MAX_EDITS_PER_CHARACTER = 0.4;
/** A whole transcript is a longer pattern, for which a real answer needs at least 0.6. */
const MAX_TRANSCRIPT_EDITS_PER_CHARACTER = 0.54;
const MIN_TRANSCRIPT_CHARACTER_COUNT = 120;

/** An alignment of a prefix of the pattern with the text from the character offset `start`. */
interface Alignment {
  editCount: number;
  start: number;
}

/** For each character of `text`, the best alignment of `pattern` that ends there (Sellers). */
function alignPattern(text: string, pattern: string): Alignment[] {
  const editCounts = Int32Array.from({ length: pattern.length + 1 }, (_, row) => row);
  const starts = new Int32Array(pattern.length + 1);
  return Array.from({ length: text.length }, (_, offset) => {
    let diagonalEditCount = 0;
    let diagonalStart = offset;
    starts[0] = offset + 1;
    for (let row = 1; row <= pattern.length; row++) {
      const substitutionCount = diagonalEditCount + (pattern[row - 1] === text[offset] ? 0 : 1);
      const gapRow = editCounts[row - 1]! < editCounts[row]! ? row - 1 : row;
      const gapCount = editCounts[gapRow]! + 1;
      const start = substitutionCount <= gapCount ? diagonalStart : starts[gapRow]!;
      diagonalEditCount = editCounts[row]!;
      diagonalStart = starts[row]!;
      editCounts[row] = Math.min(substitutionCount, gapCount);
      starts[row] = start;
    }
    return { editCount: editCounts[pattern.length]!, start: starts[pattern.length]! };
  });
}

/** Returns the character ranges `[start, end)` in which `text` approximates `pattern`. */
function findApproximateMatches(text: string, pattern: string): [number, number][] {
  const bestByStart = new Map<number, { editCount: number; end: number }>();
  for (const [offset, { editCount, start }] of alignPattern(text, pattern).entries()) {
    const maxEditCount =
      bestByStart.get(start)?.editCount ?? MAX_EDITS_PER_CHARACTER * pattern.length;
    if (editCount <= maxEditCount) {
      bestByStart.set(start, { editCount, end: offset + 1 });
    }
  }
  return [...bestByStart].map(([start, { end }]) => [start, end]);
}

/**
 * Flags each of `words` that is part of a reading of `prompt`. Matching is by character, because a
 * misrecognized word usually keeps most of its letters.
 */
export function flagRecitedWords(words: readonly string[], prompt: string): boolean[] {
  const matches = findApproximateMatches(words.join(' '), splitWords(prompt).join(' '));
  let wordStart = 0;
  return words.map(word => {
    const midpoint = wordStart + word.length / 2;
    wordStart += word.length + 1;
    return matches.some(([start, end]) => start <= midpoint && midpoint < end);
  });
}

/** Whether all of `words` are a reading from `prompt`, even with half of them misrecognized. */
export function isWholeRecitation(words: readonly string[], prompt: string): boolean {
  const transcript = words.join(' ');
  return (
    transcript.length >= MIN_TRANSCRIPT_CHARACTER_COUNT &&
    alignPattern(splitWords(prompt).join(' '), transcript).some(
      ({ editCount }) => editCount <= MAX_TRANSCRIPT_EDITS_PER_CHARACTER * transcript.length,
    )
  );
}
