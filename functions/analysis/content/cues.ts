/** Joins regular expression sources into one pattern that matches whole words. */
export function createCuePattern(...alternatives: string[]): RegExp {
  return new RegExp(`\\b(${alternatives.join('|')})\\b`, 'g');
}

export function countCues(words: readonly string[], cuePattern: RegExp): number {
  return words.join(' ').match(cuePattern)?.length ?? 0;
}
