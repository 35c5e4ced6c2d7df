const MIN_WINDOW_WORD_COUNT = 8;
const MAX_WINDOW_WORD_COUNT = 22;
const MIN_LAST_WINDOW_WORD_COUNT = 5;
const CLAUSE_START_PATTERN = /^(and|because|but|if|so|then|when|which|(i|it|we)('\w+)?)$/;

/**
 * Splits unpunctuated `words` into sentence-sized windows at likely clause starts. Unlike windows of
 * a fixed size, these stay the same after an earlier word is inserted or dropped.
 */
export function splitWindows(words: readonly string[]): string[][] {
  const windows: string[][] = [];
  for (const [index, word] of words.entries()) {
    const window = windows.at(-1);
    const fullLength = CLAUSE_START_PATTERN.test(word)
      ? MIN_WINDOW_WORD_COUNT
      : MAX_WINDOW_WORD_COUNT;
    if (
      window &&
      (window.length < fullLength || words.length - index < MIN_LAST_WINDOW_WORD_COUNT)
    ) {
      window.push(word);
    } else {
      windows.push([word]);
    }
  }
  return windows;
}
