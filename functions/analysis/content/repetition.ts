/** A phrase of this length rarely recurs by chance. A shorter one counts only if adjacent. */
const PHRASE_WORD_COUNT = 4;

/** Flags each of `words` that repeats an earlier phrase or restarts one ("I was, I was"). */
export function flagRepeatedWords(words: readonly string[]): boolean[] {
  const isRepeated = words.map(() => false);
  for (let length = 1; length <= PHRASE_WORD_COUNT; length++) {
    const lastStartByPhrase = new Map<string, number>();
    for (let start = 0; start + length <= words.length; start++) {
      const phrase = words.slice(start, start + length).join(' ');
      const lastStart = lastStartByPhrase.get(phrase);
      if (length === PHRASE_WORD_COUNT ? lastStart !== undefined : lastStart === start - length) {
        isRepeated.fill(true, start, start + length);
      }
      lastStartByPhrase.set(phrase, start);
    }
  }
  return isRepeated;
}
